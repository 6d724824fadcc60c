import {createStore, del, get, keys, set} from 'idb-keyval';
import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';

import type {FileStorageAdapter} from '../../src/adapters/FileStorageAdapter';
import {STAND_IN_KEYS} from './standInKeys';

// A day of proof photos exceeds localStorage's quota.
const store = createStore('standIn.files', 'files');

async function readBase64(fileName: string): Promise<string | null> {
    return (await get<string>(fileName, store)) ?? null;
}

export const fileStorageStandIn: FileStorageAdapter = {
    readBase64,
    async writeBase64(fileName, base64) {
        if (localStorage.getItem(STAND_IN_KEYS.isStorageFull) === 'true') {
            throw new Error(`Storage is full: fileName=${fileName}`);
        }
        await set(fileName, base64, store);
    },
    deleteFile: fileName => del(fileName, store),
    listFileNames: () => keys<string>(store),
    async getDisplayUri(fileName) {
        const base64 = await readBase64(fileName);
        return base64 === null ? null : `data:image/jpeg;base64,${base64}`;
    },
    async readAsset(asset) {
        const {httpServerLocation, name, type} = getAssetByID(asset);
        const uri = `${httpServerLocation}/${name}.${type}`;
        const response = await fetch(uri);
        if (!response.ok) {
            throw new Error(`Asset request failed: uri=${uri} status=${response.status}`);
        }
        return new Uint8Array(await response.arrayBuffer());
    },
};
