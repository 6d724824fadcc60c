import type {IncomingMessage} from 'node:http';

/** Google's front end appends the peer's address to X-Forwarded-For. The client controls every earlier entry. */
export function getCallerAddress({headers, socket}: Pick<IncomingMessage, 'headers' | 'socket'>): string {
    const forwardedAddress = String(headers['x-forwarded-for'] ?? '')
        .split(',')
        .at(-1)
        ?.trim();
    return forwardedAddress || socket.remoteAddress || 'unknown';
}
