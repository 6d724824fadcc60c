import type {Page} from '@playwright/test';
import {generateRandomPhone} from '../../test/acceptance/createTown';
import {startRoute} from '../../test/acceptance/driverRoute';
import {expect} from '../../test/acceptance/fixtures';
import {submitSignIn} from '../../test/acceptance/signIn';
import {previewUrl} from '../ports';
import {STAND_IN_KEYS} from '../standIns/standInKeys';
import {captureScreen, captureTallScreen} from './captureScreen';
import {test} from './fixtures';
import {createScreenCases, SCREEN_ROLES, visitScreen} from './screenCases';

const LARGE_TEXT_OPTIONS = {
    storageState: {
        cookies: [],
        origins: [{origin: new URL(previewUrl).origin, localStorage: [{name: STAND_IN_KEYS.fontScale, value: '2'}]}],
    },
};

async function captureLargeText(page: Page, name: string) {
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
    await captureScreen(page, `large-text-${name}`);
    await captureTallScreen(page, `large-text-${name}`);
}

for (const screenRole of SCREEN_ROLES) {
    test(`${screenRole} screens at 200% text`, async ({town, openApp}) => {
        const {usersByRole, casesByRole} = await createScreenCases(town);
        const page = await openApp(usersByRole[screenRole], LARGE_TEXT_OPTIONS);

        for (const screenCase of casesByRole[screenRole]) {
            await visitScreen(page, screenCase, () => captureLargeText(page, screenCase.name));
        }
        if (screenRole === 'driver') {
            await startRoute(page);
            await captureLargeText(page, 'driver-route-active');
        }
    });
}

test('onboarding at 200% text', async ({openApp}) => {
    const page = await openApp(undefined, LARGE_TEXT_OPTIONS);
    await page.getByRole('button', {name: 'Create account'}).waitFor();
    await captureLargeText(page, 'onboarding-welcome');
    await submitSignIn(page, generateRandomPhone(), 'Create account');
    await page.getByRole('button', {name: 'Donate food'}).waitFor();
    await captureLargeText(page, 'onboarding-roles');
    await page.getByRole('button', {name: 'Donate food'}).click();
    await captureLargeText(page, 'onboarding-donor');
});
