import type {Page} from '@playwright/test';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {toIsoDate} from '../../src/domain/routeDates';
import type {Food} from '../../src/entities/Donation';
import type {Town} from '../../test/acceptance/createTown';
import {expect, getVisibleText, selectTab} from '../../test/acceptance/fixtures';
import {hangRequests, setOffline} from '../../test/acceptance/network';
import {buildPhotoInput} from '../../test/buildPhotoInput';
import {createActor} from '../../test/server/createActor';
import {buildDonationInput} from '../../test/server/inputs';
import {createDonationSteps} from '../seed/createDonationSteps';
import {sampleFoods} from '../seed/sampleFoods';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';
import {TIME_ZONE} from './timeZones';

const LONG_TITLE = 'Roasted vegetable and chickpea tagine with preserved lemon and herbed couscous';

function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', {name}).first().click();
}

async function setUpTown(town: Town) {
    const [donor, organization] = await Promise.all([
        town.createDonor({displayName: 'Juniper Kitchen'}),
        town.createOrganization({name: 'Eastside Pantry'}),
    ]);

    /** `position` is in km north and east of the organization, and `window` in minutes from now. */
    function postFood(food: Food, position: [number, number], window: [number, number] = [0, 180]) {
        const windowStart = Date.now() + window[0] * MINUTE_MS;
        const windowEnd = Date.now() + window[1] * MINUTE_MS;
        return town.postDonation(donor, {...food, address: town.buildAddress(...position), windowStart, windowEnd});
    }

    return {donor, organization, admin: organization.admin, postFood};
}

test('feed', async ({town, openApp}) => {
    const {admin, postFood} = await setUpTown(town);
    const page = await openApp(admin);
    await expect(getVisibleText(page, 'No open donations nearby')).toBeVisible();
    await captureScreen(page, 'nonprofit-feed-empty');

    await postFood(sampleFoods.yogurt, [6, -8], [0, 45]);
    await postFood(sampleFoods.bread, [4, 8], [120, 210]);
    await postFood(sampleFoods.apples, [-8, 4], [1500, 1620]);
    await expect(getVisibleText(page, '3 donations')).toBeVisible();
    await captureScreen(page, 'nonprofit-feed-filled');

    await postFood({...sampleFoods.lasagna, title: LONG_TITLE}, [-8, 4]);
    await pressButton(page, '2 donations');
    await captureScreen(page, 'nonprofit-feed-selected-long-text');

    await pressButton(page, 'Category');
    await page.getByRole('checkbox', {name: 'Frozen'}).click();
    await pressButton(page, 'Done');
    await captureScreen(page, 'nonprofit-feed-filtered-empty');

    await pressButton(page, 'Clear filters');
    await pressButton(page, 'Claim Greek yogurt');
    await expect(getVisibleText(page, 'No drivers yet')).toBeVisible();
    await captureScreen(page, 'nonprofit-assign-empty');

    await pressButton(page, 'Assign later');
    await setOffline(page, true);
    await pressButton(page, 'Claim Sourdough loaves');
    await captureScreen(page, 'nonprofit-feed-offline-error');
});

test('assignment', async ({town, openApp}) => {
    const {organization, admin, postFood} = await setUpTown(town);
    const driver = await town.addDriver(organization);
    const absentDriver = await town.addDriver(organization, {displayName: 'Amara Nwosu-Castellanos de la Fuente'});
    await town.addDriver(organization, {displayName: 'Lena Fischer'});
    await absentDriver.call('setDayOff', {date: toIsoDate(Date.now(), TIME_ZONE), isDayOff: true});
    await createDonationSteps(town.dependencies).claimAndAssign(
        admin,
        driver,
        await postFood(sampleFoods.cans, [2, 2]),
    );
    await postFood(sampleFoods.yogurt, [3, 1], [0, 1500]);
    for (const northKm of [10, -10]) {
        const food = northKm > 0 ? sampleFoods.bread : sampleFoods.soup;
        await admin.call('claimDonation', {donationId: await postFood(food, [northKm, 0], [120, 140])});
    }
    const page = await openApp(admin);

    await pressButton(page, 'Claim Greek yogurt');
    await page.getByRole('radio', {name: 'Lena Fischer'}).click();
    await captureScreen(page, 'nonprofit-assign-filled');

    await pressButton(page, 'Assign to Lena Fischer');
    await selectTab(page, 'Pickups');
    await pressButton(page, 'Select several');
    await page.getByRole('checkbox', {name: 'Select Sourdough loaves'}).click();
    await captureScreen(page, 'nonprofit-pickups-selecting');

    await page.getByRole('checkbox', {name: 'Select Lentil soup'}).click();
    await pressButton(page, 'Assign 2 pickups');
    await page.getByRole('radio', {name: 'Diego Novak'}).click();
    await captureScreen(page, 'nonprofit-assign-warning');

    await pressButton(page, 'Assign anyway');
    await selectTab(page, 'Assigned');
    await captureScreen(page, 'nonprofit-pickups-assigned');

    await pressButton(page, 'Routes');
    await expect(getVisibleText(page, 'Lena Fischer')).toBeVisible();
    await captureScreen(page, 'nonprofit-routes-filled');

    await pressButton(page, 'Previous day');
    await expect(getVisibleText(page, 'No routes on this day')).toBeVisible();
    await captureScreen(page, 'nonprofit-routes-empty');

    await hangRequests(page, 'firestore');
    await pressButton(page, 'Previous day');
    await captureScreen(page, 'nonprofit-routes-loading');
});

test('pickups', async ({town, openApp}) => {
    const {donor, organization, admin, postFood} = await setUpTown(town);
    const driver = await town.addDriver(organization);
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const page = await openApp(admin);
    await selectTab(page, 'Pickups');
    await expect(getVisibleText(page, 'Nothing waiting for a driver')).toBeVisible();
    await captureScreen(page, 'nonprofit-pickups-empty');

    async function assignFood(food: Food) {
        const donationId = await postFood(food, [2, 2]);
        await claimAndAssign(admin, driver, donationId);
        return donationId;
    }

    await admin.call('claimDonation', {
        donationId: await postFood({...sampleFoods.lasagna, title: LONG_TITLE}, [1, 1]),
    });
    await donor.call('requestCancellation', {donationId: await assignFood(sampleFoods.soup), note: 'We served it'});
    await completeStop(driver, await assignFood(sampleFoods.apples), 'pickup', 'Six boxes');

    const warmId = await assignFood(sampleFoods.yogurt);
    await completeStop(driver, warmId, 'pickup', 'Two crates');
    await admin.call('confirmReceipt', {
        donationId: warmId,
        measurement: {quantity: 18, weightKg: null, temperatureC: 9},
    });

    const conflictId = await assignFood(sampleFoods.peas);
    const route = (await town.listRoutes(driver.id)).find(({donationIds}) => donationIds.includes(conflictId));
    const stopId = route?.stops.find(stop => stop.donationId === conflictId)?.id ?? '';
    await admin.call('unmatchDonation', {donationId: conflictId});
    await driver.call('completeStops', {
        routeId: route?.id ?? '',
        stops: [{stopId, donationId: conflictId, kind: 'pickup'}],
        doneAt: Date.now(),
        note: 'Four bags, in the cooler',
        photo: buildPhotoInput(),
        measurement: null,
    });

    const postedAt = Date.now() - 2.4 * HOUR_MS;
    const pastDependencies = {...town.dependencies, clock: {getTime: () => postedAt}};
    const overdueId = `overdue-${organization.id}`;
    await createActor(pastDependencies, donor.id).call('createDonation', {
        donationId: overdueId,
        donation: buildDonationInput(postedAt, {address: town.buildAddress()}),
    });
    await claimAndAssign(createActor(pastDependencies, admin.id), driver, overdueId);

    await expect(page.getByRole('button', {name: 'Needs attention, 5'})).toBeVisible();
    await captureScreen(page, 'nonprofit-pickups-attention');

    await pressButton(page, 'Needs attention, 5');
    await captureScreen(page, 'nonprofit-attention-filled-long-text');
    await page.getByRole('button', {name: 'Mark resolved'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'nonprofit-attention-reports');

    await pressButton(page, 'Back');
    await page.getByRole('searchbox').fill('apples');
    await captureScreen(page, 'nonprofit-pickups-search-empty');

    await pressButton(page, 'See In transit');
    await setOffline(page, true);
    await captureScreen(page, 'nonprofit-pickups-offline');

    await pressButton(page, 'Routes');
    await captureScreen(page, 'nonprofit-routes-offline');
});
