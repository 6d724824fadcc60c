import type {Page} from '@playwright/test';
import {DateTime} from 'luxon';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {addPhoto, fillFood, getDonorCard, openDonationForm} from '../../test/acceptance/donationForm';
import {expect, getVisibleText} from '../../test/acceptance/fixtures';
import {hangRequests, setOffline} from '../../test/acceptance/network';
import {buildSeriesInput} from '../../test/buildSeries';
import {createDonationSteps} from '../seed/createDonationSteps';
import {STAND_IN_KEYS} from '../standIns/standInKeys';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';
import {TIME_ZONE} from './timeZones';

const LONG_TITLE = 'Roasted vegetable lasagna with béchamel, left from a two-hundred-guest wedding';

function clickButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', {name, exact: true}).first().click();
}

function scrollTo(page: Page, text: string) {
    return getVisibleText(page, text, {exact: true}).evaluate(element => element.scrollIntoView());
}

test('donor home', async ({town, openApp}) => {
    const donor = await town.createDonor({displayName: 'Juniper Kitchen'});
    const organization = await town.createOrganization({name: 'Eastside Pantry'});
    const driver = await town.addDriver(organization);
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const page = await openApp(donor);
    await expect(getVisibleText(page, 'No donations yet')).toBeVisible();
    await captureScreen(page, 'donor-home-empty');

    const greensId = await town.postDonation(donor, {title: 'Mixed greens', category: 'produce', unit: 'kg'});
    await claimAndAssign(organization.admin, driver, greensId);
    await completeStop(driver, greensId, 'pickup', 'Two crates, all fresh');
    await completeStop(driver, greensId, 'dropoff', 'Left with the kitchen');
    await claimAndAssign(
        organization.admin,
        driver,
        await town.postDonation(donor, {title: 'Veggie lasagna', category: 'prepared'}),
    );
    await town.postDonation(donor, {windowEnd: Date.now() + 45 * MINUTE_MS});
    await expect(getDonorCard(page, 'Sourdough loaves', 'Open')).toBeVisible();
    await captureScreen(page, 'donor-home-filled');

    await town.postDonation(donor, {
        title: LONG_TITLE,
        category: 'prepared',
        windowStart: Date.now() - 4 * MINUTE_MS,
        windowEnd: Date.now() + 30 * HOUR_MS,
    });
    await expect(getDonorCard(page, LONG_TITLE, 'Open')).toBeVisible();
    await setOffline(page, true);
    await captureScreen(page, 'donor-home-offline-long-text');
});

test('donation form', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor());
    await openDonationForm(page);
    await captureScreen(page, 'donor-form-empty');
    await clickButton(page, 'Post donation');
    await captureScreen(page, 'donor-form-error');

    await fillFood(page, {title: 'Sourdough loaves'});
    await page.getByRole('combobox', {name: 'Unit'}).selectOption('servings');
    await page.getByRole('radio', {name: 'Tonight'}).click();
    await captureScreen(page, 'donor-form-filled');

    await addPhoto(page);
    await page.getByRole('button', {name: 'View photo 1', exact: true}).waitFor();
    const releaseRequests = await hangRequests(page, 'functions');
    await addPhoto(page);
    await page.getByRole('checkbox', {name: 'Wheat / gluten'}).click();
    await scrollTo(page, 'Photos');
    await captureScreen(page, 'donor-form-uploading');
    await releaseRequests();
    await setOffline(page, true);
    await clickButton(page, 'Post donation');
    await captureScreen(page, 'donor-form-offline');
    await clickButton(page, 'Close');
    await captureScreen(page, 'donor-form-discard');
});

test('camera and viewer', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor());
    await openDonationForm(page);
    await addPhoto(page);
    await clickButton(page, 'Add photo');
    await captureScreen(page, 'photo-camera-ready');
    await clickButton(page, 'Take photo');
    await captureScreen(page, 'photo-camera-review');
    await clickButton(page, 'Use photo');
    await clickButton(page, /^View photo 1/);
    await captureScreen(page, 'photo-viewer-filled');
    await clickButton(page, 'Close');

    await page.evaluate(key => localStorage.setItem(key, 'denied'), STAND_IN_KEYS.getPermissionKey('camera'));
    await clickButton(page, 'Add photo');
    await captureScreen(page, 'photo-camera-denied');
});

test('edit form', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const organization = await town.createOrganization();
    const donationId = await town.postDonation(donor);
    const page = await openApp(donor);
    await getDonorCard(page, 'Sourdough loaves', 'Open').click();
    await clickButton(page, /^Edit/);
    await expect(page.getByRole('button', {name: 'Save changes'})).toBeVisible();

    await createDonationSteps(town.dependencies).claimAndAssign(
        organization.admin,
        await town.addDriver(organization),
        donationId,
    );
    await expect(page.getByRole('button', {name: 'Save changes'})).toBeDisabled();
    await captureScreen(page, 'donor-form-assigned');
});

test('weekly donations', async ({town, openApp}) => {
    const donor = await town.createDonor();
    const page = await openApp(donor);
    const weeklyButton = page.getByRole('button', {name: 'Weekly donations'});
    await weeklyButton.waitFor();
    const releaseRequests = await hangRequests(page, 'firestore');
    await weeklyButton.click();
    await captureScreen(page, 'donor-weekly-loading');
    await releaseRequests();
    await expect(page.getByRole('heading', {name: 'Set it once'})).toBeVisible();
    await captureScreen(page, 'donor-weekly-empty');

    const firstPickup = DateTime.now().setZone(TIME_ZONE).plus({hours: 3});
    const schedule = {
        startMinute: firstPickup.hour * 60,
        endMinute: firstPickup.hour * 60 + 120,
        address: town.buildAddress(),
    };
    const weekdays = [firstPickup.weekday, firstPickup.plus({days: 3}).weekday];
    await donor.call('saveSeries', {seriesId: `${donor.id}-bread`, series: buildSeriesInput({...schedule, weekdays})});
    await donor.call('saveSeries', {
        seriesId: `${donor.id}-lasagna`,
        series: buildSeriesInput({...schedule, title: LONG_TITLE, category: 'prepared'}),
    });
    await donor.call('setSeriesPaused', {seriesId: `${donor.id}-lasagna`, isPaused: true});
    await expect(getVisibleText(page, 'Paused')).toBeVisible();
    await captureScreen(page, 'donor-weekly-filled');

    await clickButton(page, /^Day-old bread/);
    await page.getByRole('button', {name: /^Skip/}).nth(2).click();
    await expect(getVisibleText(page, 'Skipped')).toBeVisible();
    await captureScreen(page, 'donor-series-filled');
    await clickButton(page, 'Pause');
    await captureScreen(page, 'donor-series-pause');
    await clickButton(page, 'Keep it going');
    await clickButton(page, 'Edit');
    await scrollTo(page, 'How much?');
    await captureScreen(page, 'donor-series-form');
});
