import {test as base, expect, type BrowserContextOptions, type Page} from '@playwright/test';
import {createTown, type Town} from './createTown';
import {signIn} from './signIn';
import {trackListenChannels} from './trackListenChannels';

interface Fixtures {
    town: Town;
    /** Opens the app in a new browser context, which is one user's phone, and signs `user` in when given. */
    openApp(user?: {phone: string}, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
    // Playwright reads a fixture's dependencies from the destructuring pattern, so the pattern is required.
    // eslint-disable-next-line no-empty-pattern
    town: async ({}, provide) => provide(await createTown()),

    openApp: async ({browser}, provide) => {
        const cleanups: (() => Promise<void>)[] = [];
        const pageErrors: string[] = [];

        await provide(async (user, options) => {
            const context = await browser.newContext(options);
            const endListenChannels = trackListenChannels(context);
            cleanups.push(async () => {
                await context.unrouteAll({behavior: 'ignoreErrors'});
                await context.close();
                await endListenChannels();
            });
            const page = await context.newPage();
            page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
            await page.goto('/');
            if (user) {
                await signIn(page, user.phone);
            }
            return page;
        });

        await Promise.all(cleanups.map(cleanUp => cleanUp()));
        expect(pageErrors, 'uncaught errors in the app').toEqual([]);
    },
});

/** Covered screens stay mounted, so a text query has to exclude hidden matches. */
export function getVisibleText(page: Page, text: string | RegExp, options?: {exact: boolean}) {
    return page.getByText(text, options).filter({visible: true});
}

export async function selectTab(page: Page, name: string) {
    await page.getByRole('tab', {name}).click();
}

export {expect};
