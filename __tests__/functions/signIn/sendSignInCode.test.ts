import {createSignInPolicy} from '../../../functions/src/signIn/createSignInPolicy';
import {HOUR_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {findDocumentsContaining} from '../../../test/server/findDocumentsContaining';
import {generatePhone} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {readLatestCode, requestCode} from '../../../test/server/signIn';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const sendCode = (phone, options?) => server.signedOut.call('sendSignInCode', {phone}, options);
const rateLimited = {details: {code: 'rate-limited'}};

async function sendCodes(count, getPhone, options?) {
    for (let index = 0; index < count; index++) {
        await sendCode(getPhone(), options);
    }
}

beforeEach(server.reset);
afterEach(() => jest.restoreAllMocks());

test('texts a six-digit code in plain ASCII', async () => {
    const phone = generatePhone();

    await sendCode(phone);

    expect(server.smsSender.messages).toEqual([{phone, text: expect.stringMatching(/^\d{6} [ -~]+$/)}]);
});

test('stores neither the code nor the number', async () => {
    const phone = generatePhone();

    const code = await requestCode(server, phone);

    expect(await findDocumentsContaining(server.firestore, [`"${code}"`, phone.slice(2)])).toEqual([]);
});

test('replies the same whether or not the number has an account', async () => {
    const donor = await server.createDonor();

    expect(await sendCode(donor.phone)).toEqual(await sendCode(generatePhone()));
});

test('sends one text for a repeated request id', async () => {
    const phone = generatePhone();

    await sendCode(phone, {requestId: 'send1'});
    await sendCode(phone, {requestId: 'send1'});

    expect(server.smsSender.messages).toHaveLength(1);
});

test.each([
    ['does not exist', '+15550000000', 'This number doesn’t exist. Check the area code.'],
    ['is in another country', '+447911123456', 'Gleanway can’t text numbers in this country yet.'],
    ['shares +1 with an allowed country', '+18762101234', 'Gleanway can’t text numbers in this country yet.'],
])('refuses a number that %s', async (_description, phone, message) => {
    await expect(sendCode(phone)).rejects.toMatchObject({details: {fieldErrors: {phone: message}}});
    expect(server.smsSender.messages).toEqual([]);
});

describe('limits', () => {
    test('refuses a sixth code for one number within an hour', async () => {
        const phone = generatePhone();
        await sendCodes(LIMITS.signInSendsPerNumberPerHour, () => phone);

        await expect(sendCode(phone, {ipAddress: '192.0.2.2'})).rejects.toMatchObject(rateLimited);
    });

    test('sends to a limited number again after an hour', async () => {
        const phone = generatePhone();
        await sendCodes(LIMITS.signInSendsPerNumberPerHour, () => phone);
        server.clock.advance(HOUR_MS);

        await sendCode(phone);

        expect(server.smsSender.messages).toHaveLength(LIMITS.signInSendsPerNumberPerHour + 1);
    });

    test('limits one caller across numbers, and no other caller', async () => {
        await sendCodes(LIMITS.signInSendsPerCallerPerHour, generatePhone, {ipAddress: '192.0.2.7'});

        await expect(sendCode(generatePhone(), {ipAddress: '192.0.2.7'})).rejects.toMatchObject(rateLimited);
        await expect(sendCode(generatePhone(), {ipAddress: '192.0.2.8'})).resolves.toBeNull();
    });

    test('counts the addresses of one IPv6 network as one caller', async () => {
        jest.spyOn(server.dependencies, 'getSignInPolicy').mockReturnValue({
            ...createSignInPolicy(['US']),
            sendsPerCallerPerHour: 1,
        });
        await sendCode(generatePhone(), {ipAddress: '2001:db8::1'});

        await expect(sendCode(generatePhone(), {ipAddress: '2001:0db8:0:0:5::2'})).rejects.toMatchObject(rateLimited);
        await expect(sendCode(generatePhone(), {ipAddress: '2001:db8:0:1::1'})).resolves.toBeNull();
    });

    test('limits one country across callers, and no other country', async () => {
        jest.spyOn(server.dependencies, 'getSignInPolicy').mockReturnValue({
            ...createSignInPolicy(['us', ' CA']),
            sendsPerCountryPerHour: 2,
        });
        await sendCodes(2, generatePhone);

        await expect(sendCode(generatePhone(), {ipAddress: '192.0.2.9'})).rejects.toMatchObject(rateLimited);
        await expect(sendCode('+14165550142')).resolves.toBeNull();
    });
});

describe('when the SMS gateway fails', () => {
    const failNextSend = () => jest.spyOn(server.smsSender, 'send').mockRejectedValueOnce(new Error('status=500'));

    test('says that no code was sent', async () => {
        failNextSend();

        await expect(sendCode(generatePhone())).rejects.toMatchObject({
            details: {code: 'unavailable', userMessage: expect.stringContaining('couldn’t text you a code')},
        });
    });

    test('a retry of the request sends a code, however often it failed', async () => {
        const phone = generatePhone();
        for (let index = 0; index <= LIMITS.signInSendsPerNumberPerHour; index++) {
            failNextSend();
            await sendCode(phone, {requestId: 'send1'}).catch(() => null);
        }

        await sendCode(phone, {requestId: 'send1'});

        expect(readLatestCode(server, phone)).toMatch(/^\d{6}$/);
    });

    test('the previous code still works', async () => {
        const phone = generatePhone();
        const code = await requestCode(server, phone);
        failNextSend();
        await sendCode(phone).catch(() => null);

        await expect(server.signedOut.call('verifySignInCode', {phone, code})).resolves.toHaveProperty('customToken');
    });
});
