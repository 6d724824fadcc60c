import type {FileStorageAdapter} from '../src/adapters/FileStorageAdapter';

/** Imports no React Native, so tests that run in Node can use it. `files` maps a file name to its base64 content. */
export function createFakeFileStorage() {
    const files = new Map<string, string>();
    const assets = new Map<number, Uint8Array>();
    const adapter: FileStorageAdapter = {
        async writeBase64(fileName, base64) {
            files.set(fileName, base64);
        },
        readBase64: async fileName => files.get(fileName) ?? null,
        async deleteFile(fileName) {
            files.delete(fileName);
        },
        listFileNames: async () => [...files.keys()],
        getDisplayUri: async fileName => (files.has(fileName) ? `file:///documents/${fileName}` : null),
        async readAsset(asset) {
            const bytes = assets.get(asset);
            if (!bytes) {
                throw new Error(`Asset is not in the fake's assets map: asset=${asset}`);
            }
            return bytes;
        },
    };
    return {...adapter, files, assets};
}
