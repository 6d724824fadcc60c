import type {BrowserContext} from '@playwright/test';

/**
 * Returns a function that ends every Firestore channel that `context` has opened. The emulator keeps the channel of a
 * closed page and queues each later change for it, which slows down the writes of all following tests.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
    const channelUrlsBySessionId = new Map<string, URL>();

    context.on('request', request => {
        const url = new URL(request.url());
        const sessionId = url.searchParams.get('SID');
        if (url.pathname.endsWith('/channel') && sessionId && request.method() === 'POST') {
            channelUrlsBySessionId.set(sessionId, url);
        }
    });

    return async () => {
        await Promise.all(
            [...channelUrlsBySessionId.values()].map(url => {
                url.searchParams.set('TYPE', 'terminate');
                return fetch(url, {method: 'POST'});
            }),
        );
    };
}
