import {GrpcStatus} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {handleRequest} from '../../../functions/src/handleRequest';
import {buildAddressInput, buildProfileInput, generatePhone} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const user = server.getActor('user1');
const getLogText = () => JSON.stringify([logger.info, logger.warn, logger.error].map(log => log.mock.calls));

afterEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
});

test.each([
    ['no payload', null],
    ['an unknown operation', {operation: 'dropTables', requestId: 'a', input: {}}],
    ['an inherited property as the operation', {operation: 'constructor', requestId: 'a', input: {}}],
    ['no request id', {operation: 'checkAccountDeletion', input: {}}],
    ['a path as the request id', {operation: 'checkAccountDeletion', requestId: 'a/b', input: {}}],
    ['no input', {operation: 'checkAccountDeletion', requestId: 'a'}],
])('refuses %s', async (_description, payload) => {
    await expect(
        handleRequest(server.dependencies, {userId: 'user1', ipAddress: '192.0.2.1'}, payload),
    ).rejects.toMatchObject({
        details: {code: 'invalid-input'},
    });
});

test('names each invalid field by its dotted path', async () => {
    const profile = buildProfileInput({displayName: ' ', address: buildAddressInput({text: 'x'.repeat(201), lat: 91})});

    const error = await user.call('updateProfile', {profile, donorType: null}).catch(refusal => refusal);

    expect(error.details.fieldErrors).toEqual({
        'profile.displayName': 'Enter your name.',
        'profile.address.text': 'Use at most 200 characters.',
        'profile.address.lat': 'Check what you entered.',
    });
});

test.each([
    ['a lock timeout', GrpcStatus.ABORTED, 'Transaction lock timeout.'],
    ['a closed transaction', GrpcStatus.INVALID_ARGUMENT, 'Transaction is invalid or closed.'],
    ['an outage', GrpcStatus.UNAVAILABLE, 'No connection established'],
])('reports %s that outlasts the retries as unavailable', async (_description, code, message) => {
    jest.spyOn(server.firestore, 'runTransaction').mockRejectedValue(Object.assign(new Error(message), {code}));

    await expect(user.call('checkAccountDeletion', {})).rejects.toMatchObject({details: {code: 'unavailable'}});
});

test('logs a defect and keeps its message from the caller', async () => {
    jest.spyOn(server.firestore, 'runTransaction').mockRejectedValue(new TypeError('orgId is undefined'));

    const error = await user.call('checkAccountDeletion', {}).catch(failure => failure);

    expect(error.details).toEqual({code: 'unknown', userMessage: 'Something went wrong. Please try again.'});
    expect(getLogText()).toContain('orgId is undefined');
});

describe('the log', () => {
    test('holds no number or code when the SMS sender’s error quotes them', async () => {
        const phone = generatePhone();
        const send = jest.spyOn(server.smsSender, 'send').mockImplementation(async (recipient, text) => {
            throw new Error(`Rejected ${recipient}, (412) 555-${recipient.slice(-4)}: ${text}`);
        });

        await server.signedOut.call('sendSignInCode', {phone}).catch(() => null);

        expect(getLogText()).toContain('SMS failed');
        expect(getLogText()).not.toMatch(new RegExp(`555-?${phone.slice(-4)}|${send.mock.calls[0][1].slice(0, 6)}`));
    });

    test('holds none of the input of a failed operation', async () => {
        const profile = buildProfileInput();
        jest.spyOn(server.firestore, 'runTransaction').mockRejectedValue(new Error('Defect'));

        await user.call('joinOrganization', {profile, unitSystem: 'metric', inviteCode: 'ACDEFGHJ'}).catch(() => null);

        expect(getLogText()).toContain('operation=joinOrganization');
        expect(getLogText()).not.toMatch(new RegExp(`Orchard|Rivera|ACDEFGHJ|${profile.phone.e164.slice(2)}`));
    });
});

test('completes an operation and stores its notification when the push fails', async () => {
    const organization = await server.createOrganization();
    const member = await server.addMember(organization);
    await member.call('registerPushToken', {pushToken: 'device1'});
    jest.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('status=503'));

    await organization.admin.call('transferAdminRole', {memberId: member.id});

    expect(await server.listNotifications(member.id)).toHaveLength(1);
    expect(getLogText()).toContain('Push failed');
});
