import type {Page} from '@playwright/test';
import {ports, previewUrl} from '../../dev/ports';

/** Airplane mode. */
export async function setOffline(page: Page, isOffline: boolean) {
    await page.context().setOffline(isOffline);
}

/** Restarts the app. A phone has the app's files installed, so they load in airplane mode too. */
export async function restartApp(page: Page) {
    const isAppFile = (url: URL) => url.href.startsWith(previewUrl) && url.pathname !== '/status';
    await page.context().route(isAppFile, async route => route.fulfill({response: await route.fetch()}));
    // Chromium treats a fulfilled document as public, and asks before it lets one reach the emulators on loopback.
    await page.context().grantPermissions(['local-network-access']);
    await page.reload();
}

/** The device stays connected, but new requests to these emulators get no reply until the result is called. */
export async function hangRequests(page: Page, ...emulators: ('auth' | 'firestore' | 'functions')[]) {
    const isEmulatorUrl = (url: URL) => emulators.some(emulator => url.port === String(ports[emulator]));
    const abortRequests: (() => Promise<void>)[] = [];
    await page.context().route(isEmulatorUrl, route => void abortRequests.push(() => route.abort()));
    return async () => {
        await Promise.allSettled(abortRequests.map(abortRequest => abortRequest()));
        await page.context().unroute(isEmulatorUrl);
    };
}
