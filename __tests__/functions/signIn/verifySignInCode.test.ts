import {MINUTE_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {generatePhone} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {buildWrongCode, requestCode, signIn} from '../../../test/server/signIn';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
let phone;
let code;

const verifyCode = (typedCode, options?) =>
    server.signedOut.call('verifySignInCode', {phone, code: typedCode}, options);
const buildRefusal = text => ({details: {code: 'invalid-input', fieldErrors: {code: expect.stringContaining(text)}}});

async function submitWrongCodes(count, options?) {
    for (let offset = 1; offset <= count; offset++) {
        await verifyCode(buildWrongCode(code, offset), options).catch(() => null);
    }
}

beforeEach(async () => {
    phone = generatePhone();
    code = await requestCode(server, phone);
});

test('issues a token and reports that a new number has no account', async () => {
    await expect(verifyCode(code)).resolves.toEqual({customToken: expect.any(String), hasAccount: false});
});

test('signs a registered number in to its account', async () => {
    const donor = await server.createDonor();

    expect(await signIn(server, donor.phone)).toMatchObject({id: donor.id, hasAccount: true});
});

test('gives a number a new uid and no account after its account is deleted', async () => {
    const donor = await server.createDonor();
    await server.deleteAccount(donor);

    const user = await signIn(server, donor.phone);

    expect(user.hasAccount).toBe(false);
    expect(user.id).not.toBe(donor.id);
});

test('keeps the phone number out of the uid', async () => {
    expect((await signIn(server, phone)).id).not.toContain(phone.slice(-7));
});

test('accepts a code typed with a space', async () => {
    await expect(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).resolves.toHaveProperty('customToken');
});

test('refuses a wrong code', async () => {
    await expect(verifyCode(buildWrongCode(code))).rejects.toMatchObject(buildRefusal('isn’t right'));
});

test('refuses the code for another number', async () => {
    await expect(server.signedOut.call('verifySignInCode', {phone: generatePhone(), code})).rejects.toMatchObject(
        buildRefusal('Ask for a new one'),
    );
});

test('refuses a code after ten minutes', async () => {
    server.clock.advance(LIMITS.signInCodeValidMinutes * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject(buildRefusal('expired'));
});

test('refuses a code that was used', async () => {
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(buildRefusal('already used'));
});

test('refuses a guess for a number that has just signed in like one for an unknown number', async () => {
    await verifyCode(code);
    const guessCode = guessedPhone =>
        server.signedOut
            .call('verifySignInCode', {phone: guessedPhone, code: buildWrongCode(code)})
            .catch(error => error.details);

    expect(await guessCode(phone)).toEqual(await guessCode(generatePhone()));
});

test('answers a retry of the request that used the code', async () => {
    await verifyCode(code, {requestId: 'verify1'});

    await expect(verifyCode(code, {requestId: 'verify1'})).resolves.toHaveProperty('customToken');
});

test('refuses a wrong code under the request id that used the right one', async () => {
    await verifyCode(code, {requestId: 'verify1'});

    await expect(verifyCode(buildWrongCode(code), {requestId: 'verify1'})).rejects.toMatchObject(
        buildRefusal('isn’t right'),
    );
});

test('accepts the code on the fifth attempt', async () => {
    await submitWrongCodes(LIMITS.signInAttemptsPerCode - 1);

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});

test('refuses the code after five wrong ones, even if they shared a request id', async () => {
    await submitWrongCodes(LIMITS.signInAttemptsPerCode, {requestId: 'verify1'});

    await expect(verifyCode(code)).rejects.toMatchObject(buildRefusal('Too many wrong codes'));
});

test('counts the retries of one wrong code as one attempt', async () => {
    for (let index = 0; index < LIMITS.signInAttemptsPerCode; index++) {
        await submitWrongCodes(1);
    }

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});

test('evaluates only five of twelve parallel guesses', async () => {
    const errors = await Promise.all(
        Array.from({length: 12}, (_, index) => verifyCode(buildWrongCode(code, index + 1)).catch(error => error)),
    );

    const messages = errors.map(error => error.details.userMessage);
    expect(messages.filter(message => message.includes('isn’t right'))).toHaveLength(LIMITS.signInAttemptsPerCode - 1);
    expect(messages.filter(message => message.includes('Too many wrong codes'))).toHaveLength(8);
    await expect(verifyCode(code)).rejects.toMatchObject(buildRefusal('Too many wrong codes'));
});

test('accepts one of two parallel uses of the right code', async () => {
    const outcomes = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

    expect(outcomes.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
