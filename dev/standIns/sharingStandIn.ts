import type {SharingAdapter} from '../../src/adapters/SharingAdapter';
import {createStoredList} from './createStoredList';
import {STAND_IN_KEYS} from './standInKeys';

export const sharingStandIn: SharingAdapter = {
    async shareFile({fileName, mimeType, bytes}) {
        const anchor = document.createElement('a');
        anchor.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type: mimeType}));
        anchor.download = fileName;
        anchor.click();
        URL.revokeObjectURL(anchor.href);
    },
    async shareText(text) {
        createStoredList<string>(STAND_IN_KEYS.sharedTexts).appendItem(text);
    },
    // A download belongs to the browser, so the page keeps no copy.
    async deleteSharedFiles() {},
};
