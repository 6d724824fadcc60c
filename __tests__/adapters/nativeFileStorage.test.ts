import {contents, File} from 'expo-file-system';

import {nativeFileStorage} from '../../src/adapters/native/nativeFileStorage';

jest.mock('expo-file-system', () => require('../../test/createFakeExpoFileSystem').createFakeExpoFileSystem());
jest.mock('expo-asset', () => ({
    Asset: {fromModule: () => ({downloadAsync: async () => ({uri: 'font', localUri: 'file:///cache/font.ttf'})})},
}));

const photoBase64 = '/9j/4AAQ';

beforeEach(() => contents.clear());

test('reads back the bytes that it wrote', async () => {
    await nativeFileStorage.writeBase64('proof.jpg', photoBase64);

    expect(await nativeFileStorage.readBase64('proof.jpg')).toBe(photoBase64);
});

test('stores files in the document directory, which the system does not purge', async () => {
    await nativeFileStorage.writeBase64('proof.jpg', photoBase64);

    expect(await nativeFileStorage.getDisplayUri('proof.jpg')).toBe('file:///documents/files/proof.jpg');
});

test('lists the names of the files that were not deleted', async () => {
    await nativeFileStorage.writeBase64('first.jpg', photoBase64);
    await nativeFileStorage.writeBase64('second.jpg', photoBase64);

    await nativeFileStorage.deleteFile('first.jpg');

    expect(await nativeFileStorage.listFileNames()).toEqual(['second.jpg']);
});

test.each(['readBase64', 'getDisplayUri'])('%s resolves to null for a missing file', async functionName => {
    expect(await nativeFileStorage[functionName]('missing.jpg')).toBeNull();
});

test('deleting a missing file succeeds', async () => {
    await expect(nativeFileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('turns a synchronous write failure into a rejection', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('ENOSPC');
    });

    await expect(nativeFileStorage.writeBase64('proof.jpg', photoBase64)).rejects.toThrow('ENOSPC');
});

test('reads an asset from its local copy', async () => {
    new File('file:///cache/font.ttf').write(new Uint8Array([0, 1]));

    expect(await nativeFileStorage.readAsset(1)).toEqual(new Uint8Array([0, 1]));
});
