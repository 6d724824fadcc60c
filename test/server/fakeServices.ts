import type {EpochMs} from '../../src/entities/fields';

/** Wednesday 10 March 2027, 10:00 in Pittsburgh. */
export const START_TIME = Date.UTC(2027, 2, 10, 15);

export function createFakeClock() {
    let time = START_TIME;
    return {
        getTime: () => time,
        setTime(newTime: EpochMs) {
            time = newTime;
        },
        advance(durationMs: number) {
            time += durationMs;
        },
    };
}

export function createFakeSmsSender() {
    const messages: {phone: string; text: string}[] = [];
    return {
        messages,
        async send(phone: string, text: string) {
            messages.push({phone, text});
        },
    };
}

export function createFakePushSender() {
    const messages: {token: string; title: string; body: string; data: Record<string, string>}[] = [];
    return {
        messages,
        async send(token: string, title: string, body: string, data: Record<string, string>) {
            messages.push({token, title, body, data});
        },
    };
}
