import type {Page} from '@playwright/test';
import {DAY_MS, HOUR_MS} from '../../src/domain/durations';
import {
    completeNextStop,
    createDriverTeam,
    expandStop,
    getStop,
    takeProofPhoto,
} from '../../test/acceptance/driverRoute';
import {expect} from '../../test/acceptance/fixtures';
import {setOffline} from '../../test/acceptance/network';
import {STAND_IN_KEYS} from '../standIns/standInKeys';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';

function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', {name}).click();
}

function setStandInValue(page: Page, key: string, value: string) {
    return page.evaluate(entry => localStorage.setItem(entry.key, entry.value), {key, value});
}

test('a day on the route', async ({town, openApp}) => {
    const {driver, assignPickup} = await createDriverTeam(town);
    const page = await openApp(driver);
    await expect(page.getByRole('heading', {name: 'No stops today'})).toBeVisible();
    await captureScreen(page, 'driver-route-empty');

    await assignPickup('lasagna');
    await assignPickup('yogurt');
    await setStandInValue(page, STAND_IN_KEYS.position, JSON.stringify(town.buildAddress(2.4, -2)));
    await expect(getStop(page, 4)).toBeAttached();
    await captureScreen(page, 'driver-route-planned');

    await page.getByRole('button', {name: 'Move down'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'driver-route-planned-expanded');
    await getStop(page, 1).getByRole('button', {expanded: true}).click();

    await pressButton(page, 'Show where I am');
    await pressButton(page, 'Suggest best order');
    await page.getByRole('heading', {name: 'Estimated arrivals'}).waitFor();
    await captureScreen(page, 'driver-suggestion');
    await pressButton(page, 'Use this order');

    await expect(getStop(page, 2)).toContainText('Pickup');
    await setOffline(page, true);
    await pressButton(page, 'Start route');
    await pressButton(page, 'Mark done');
    await captureScreen(page, 'driver-complete-pickup');
    await takeProofPhoto(page);
    await page.getByRole('textbox', {name: 'Amount collected'}).fill('12');
    await page.getByRole('textbox', {name: 'Temperature'}).fill('9');
    await captureScreen(page, 'driver-complete-partial');
    await pressButton(page, 'Confirm pickup');
    await expect(page.getByRole('alert').filter({hasText: 'Saved'})).toBeVisible();
    await expect(page.getByRole('alert').filter({hasText: 'Saved'})).toBeHidden();
    await captureScreen(page, 'driver-route-offline');

    await completeNextStop(page, 'From the manager');
    await pressButton(page, 'Mark done');
    await pressButton(page, 'Confirm 2 dropoffs');
    await captureScreen(page, 'driver-complete-dropoffs');
    await takeProofPhoto(page);
    await pressButton(page, 'Confirm 2 dropoffs');
    await setOffline(page, false);
    await expect(page.getByText('Your team has every update')).toBeVisible();
    await expandStop(page, 1);
    await captureScreen(page, 'driver-route-completed');
});

test('changes of plan', async ({town, openApp}) => {
    const {staff, driver, assignPickup} = await createDriverTeam(town);
    const title = 'Crème brûlée, vegetable samosas and assorted canapés from the spring fundraiser';
    const first = await assignPickup('lasagna', {title});
    const second = await assignPickup('peas');
    const windowStart = Date.now() + DAY_MS;
    await assignPickup('bread', {windowStart, windowEnd: windowStart + HOUR_MS});
    await first.donor.call('requestCancellation', {donationId: first.donationId, note: 'Our fridge failed.'});
    const page = await openApp(driver);
    await pressButton(page, 'Start route');
    await getStop(page, 1).getByText('Donor asked to cancel').scrollIntoViewIfNeeded();
    await captureScreen(page, 'driver-route-cancellation');

    await pressButton(page, 'Report an issue');
    await page.getByRole('radio', {name: 'Nobody was there'}).click();
    await captureScreen(page, 'driver-report-issue');
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');

    await pressButton(page, 'Days off');
    await page.getByRole('checkbox', {name: 'has stops'}).first().click();
    await pressButton(page, 'Mark day off');
    await captureScreen(page, 'driver-days-off');
    await pressButton(page, /^Back$/);

    await setOffline(page, true);
    await pressButton(page, 'Hand back');
    await captureScreen(page, 'driver-hand-back-offline');
    await pressButton(page, 'Close');

    await pressButton(page, 'Mark done');
    await takeProofPhoto(page);
    await page.getByRole('textbox', {name: 'Note'}).fill('Four trays, handed over by the chef');
    await pressButton(page, 'Confirm pickup');
    await expect(getStop(page, 1)).toContainText('Queued');
    await staff.call('unmatchDonation', {donationId: first.donationId});
    await staff.call('unmatchDonation', {donationId: second.donationId});
    await setOffline(page, false);
    await expect(page.getByTestId('queue-problem')).toBeVisible();
    await captureScreen(page, 'driver-route-conflict');

    await page.getByRole('tab', {name: 'Tomorrow'}).click();
    await pressButton(page, 'Got it');
    await pressButton(page, 'Dismiss');
    await captureScreen(page, 'driver-route-upcoming');

    await setStandInValue(page, STAND_IN_KEYS.getPermissionKey('camera'), 'denied');
    await pressButton(page, 'Mark done');
    await page.getByRole('textbox', {name: 'Note'}).fill('Done');
    await pressButton(page, 'Confirm pickup');
    await captureScreen(page, 'driver-complete-camera-denied');
});
