import {setUpTestServer} from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

test('moves the token from the account that used the device before', async () => {
    const [previousUser, user] = await Promise.all([server.createDonor(), server.createDonor()]);
    await previousUser.call('registerPushToken', {pushToken: 'device1'});

    await user.call('registerPushToken', {pushToken: 'device1'});

    expect((await server.getUser(previousUser.id)).pushToken).toBeNull();
    expect((await server.getUser(user.id)).pushToken).toBe('device1');
});

test('keeps a token that is registered twice', async () => {
    const user = await server.createDonor();
    await user.call('registerPushToken', {pushToken: 'device2'});

    await user.call('registerPushToken', {pushToken: 'device2'});

    expect((await server.getUser(user.id)).pushToken).toBe('device2');
});

test('refuses a user without a profile', async () => {
    const user = await server.createSignedInUser();

    await expect(user.call('registerPushToken', {pushToken: 'device3'})).rejects.toMatchObject({
        details: {code: 'forbidden'},
    });
});
