import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';

import type {FileStorageAdapter} from '../FileStorageAdapter';

/** AppDelegate.swift excludes the directory of this name from backups. */
const DIRECTORY_NAME = 'files';

// The system may purge the cache directory, which would lose the proof photos of queued stops.
function openDirectory(): Directory {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    directory.create({idempotent: true});
    return directory;
}

function findFile(fileName: string): File | null {
    const file = new File(openDirectory(), fileName);
    return file.exists ? file : null;
}

export const nativeFileStorage: FileStorageAdapter = {
    writeBase64: async (fileName, base64) => new File(openDirectory(), fileName).write(base64, {encoding: 'base64'}),
    readBase64: async fileName => findFile(fileName)?.base64() ?? null,
    deleteFile: async fileName => findFile(fileName)?.delete(),
    listFileNames: async () =>
        openDirectory()
            .list()
            .map(({name}) => name),
    getDisplayUri: async fileName => findFile(fileName)?.uri ?? null,
    async readAsset(asset) {
        // An asset is a Metro URL in a debug build and a raw resource in an Android release. This copies it to a file.
        const {localUri, uri} = await Asset.fromModule(asset).downloadAsync();
        return new File(localUri ?? uri).bytes();
    },
};
