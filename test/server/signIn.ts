import type {TestServer} from './setUpTestServer';

/** Requests a sign-in code for `phone` and returns the code in the latest SMS to it. */
export async function requestCode(server: TestServer, phone: string): Promise<string> {
    await server.signedOut.call('sendSignInCode', {phone});
    return readLatestCode(server, phone);
}

export function readLatestCode(server: TestServer, phone: string): string {
    const code = server.smsSender.messages.findLast(message => message.phone === phone)?.text.match(/\d{6}/)?.[0];
    if (!code) {
        throw new Error(`No SMS with a code was sent: phone=${phone}`);
    }
    return code;
}

/** A code that differs from `code`, and from the result for any other `offset`. */
export function buildWrongCode(code: string, offset = 1): string {
    return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

export async function signIn(server: TestServer, phone: string) {
    const code = await requestCode(server, phone);
    const {customToken, hasAccount} = await server.signedOut.call('verifySignInCode', {phone, code});
    const {uid} = JSON.parse(Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString()) as {uid: string};
    return {...server.getActor(uid), phone, hasAccount};
}
