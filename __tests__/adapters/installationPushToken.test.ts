import AsyncStorage from '@react-native-async-storage/async-storage';

import {createInstallationPushToken} from '../../src/adapters/shared/createInstallationPushToken';

beforeEach(() => AsyncStorage.clear());

test('keeps the token across a restart', async () => {
    const token = await createInstallationPushToken().getToken();

    expect(await createInstallationPushToken().getToken()).toBe(token);
});

test('gives another installation another token', async () => {
    const token = await createInstallationPushToken().getToken();
    await AsyncStorage.clear();

    expect(await createInstallationPushToken().getToken()).not.toBe(token);
});

test('gives concurrent first calls the same token', async () => {
    const {getToken} = createInstallationPushToken();

    const [firstToken, secondToken] = await Promise.all([getToken(), getToken()]);

    expect(secondToken).toBe(firstToken);
});

test('recovers after a failed storage write', async () => {
    const {getToken} = createInstallationPushToken();
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));
    await expect(getToken()).rejects.toThrow('Storage is full');

    expect(await getToken()).toMatch(/^[0-9a-f-]{36}$/);
});

test('gives a new token after the old one is deleted', async () => {
    const {getToken, deleteToken} = createInstallationPushToken();

    const [oldToken, , newToken] = await Promise.all([getToken(), deleteToken(), getToken()]);

    expect(newToken).not.toBe(oldToken);
});
