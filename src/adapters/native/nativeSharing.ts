import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import type {SharingAdapter} from '../SharingAdapter';

// A file name may hold an organization's name, and these characters would change the path or break its URI.
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}._-]+/gu;

function openDirectory(): Directory {
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({idempotent: true});
    return directory;
}

export const nativeSharing: SharingAdapter = {
    async shareFile({fileName, mimeType, bytes}) {
        // The file stays in the cache, because an Android app may read it after the share sheet has closed.
        const file = new File(openDirectory(), fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
        file.write(bytes);
        await shareAsync(file.uri, {mimeType});
    },
    async shareText(text) {
        await Share.share({message: text});
    },
    async deleteSharedFiles() {
        openDirectory()
            .list()
            .forEach(file => file.delete());
    },
};
