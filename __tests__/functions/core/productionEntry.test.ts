import {deleteApp, getApp} from 'firebase-admin/app';
import * as functions from '../../../functions/src';
import {getCallerAddress} from '../../../functions/src/core/getCallerAddress';
import {LIMITS} from '../../../src/entities/limits';
import {getUploadTimeout} from '../../../src/stores/stopQueue/sendEntry';

afterAll(() => deleteApp(getApp()));

// The emulator lets a function read a secret that is not bound to it.
test.each(Object.keys(functions))('%s is bound to both gateway secrets', name => {
    const secretNames = functions[name].__endpoint.secretEnvironmentVariables.map(({key}) => key);

    expect(secretNames).toEqual(['SMS_GATEWAY_SECRET', 'PUSH_GATEWAY_SECRET']);
});

test.each(['onUserDeleted', 'onBroadcastCreated'])('%s is retried after a failure', name => {
    expect(functions[name].__endpoint.eventTrigger.retry).toBe(true);
});

test('the api function’s timeout exceeds the app’s timeout for the largest photo', () => {
    const photo = {
        imageBase64: Buffer.alloc(LIMITS.photoBytes).toString('base64'),
        thumbnailBase64: Buffer.alloc(LIMITS.thumbnailBytes).toString('base64'),
    };

    expect(functions.api.__endpoint.timeoutSeconds * 1000).toBeGreaterThan(getUploadTimeout(photo));
});

test('a refusal reaches the client as the details of an HttpsError', async () => {
    const data = {operation: 'sendSignInCode', requestId: 'a', input: {phone: '412'}};

    await expect(functions.api.run({data, rawRequest: {headers: {}, socket: {}}})).rejects.toMatchObject({
        code: 'invalid-argument',
        details: {code: 'invalid-input', fieldErrors: {phone: 'Enter a phone number with its area code.'}},
    });
});

test('the caller’s address ignores the X-Forwarded-For entries that the client sent', () => {
    const request = {headers: {'x-forwarded-for': '198.51.100.1, 192.0.2.7'}, socket: {remoteAddress: '203.0.113.1'}};

    expect(getCallerAddress(request)).toBe('192.0.2.7');
});
