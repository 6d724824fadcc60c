import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {createStore} from 'zustand/vanilla';

import {nativeSharing} from '../../src/adapters/native/nativeSharing';
import {watchSharedFileAccess} from '../../src/services/watchSharedFileAccess';

jest.mock('expo-file-system', () => require('../../test/createFakeExpoFileSystem').createFakeExpoFileSystem());
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const receipt = {fileName: 'receipt.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([37, 80])};

test('shares a file that holds the bytes, with its MIME type', async () => {
    await nativeSharing.shareFile(receipt);

    const [uri, {mimeType}] = shareAsync.mock.lastCall;
    expect({bytes: await new File(uri).bytes(), mimeType}).toEqual({bytes: receipt.bytes, mimeType: receipt.mimeType});
});

test('replaces path and URI delimiters in the file name, and keeps accents', async () => {
    await nativeSharing.shareFile({...receipt, fileName: 'Café 24/7 #1?.pdf'});

    expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/shared/Café-24-7-1-.pdf');
});

test.each([
    ['ready', true],
    ['signedOut', false],
    ['needsRole', false],
])('when the session becomes %s, a shared file exists: %s', async (status, expected) => {
    const session = createStore(() => ({status: 'ready'}));
    watchSharedFileAccess(session, nativeSharing);
    await nativeSharing.shareFile(receipt);

    session.setState({status});

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(expected);
});
