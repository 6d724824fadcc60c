import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {runTransaction} from '../../functions/src/core/runTransaction';
import {incrementTotals} from '../../functions/src/records/incrementTotals';
import {DAY_MS} from '../../src/domain/durations';
import {toIsoDate} from '../../src/domain/routeDates';
import type {Delivery} from '../../src/entities/Delivery';
import type {Town} from '../../test/acceptance/createTown';
import {expect, getVisibleText, selectTab} from '../../test/acceptance/fixtures';
import {hangRequests, setOffline} from '../../test/acceptance/network';
import {openDonation} from '../../test/acceptance/openDonation';
import {clickButton} from '../../test/acceptance/signUp';
import {buildDelivery} from '../../test/buildDelivery';
import {createDonationSteps} from '../seed/createDonationSteps';
import {sampleFoods} from '../seed/sampleFoods';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';
import {TIME_ZONE} from './timeZones';

const LONG_DONOR_NAME = 'Pâtisserie María Guadalupe Fernández-Okonkwo & Daughters';
const LONG_ORGANIZATION_NAME = 'St. Bartholomew’s Community Kitchen and Food Bank';

/** A year of deliveries that become more frequent towards today. */
function storeHistory(town: Town, parties: Partial<Delivery>, deliveryCount: number) {
    const foods = Object.values(sampleFoods);
    return runTransaction(town.dependencies, async context => {
        for (let index = 0; index < deliveryCount; index++) {
            const {title, category, unit, quantity} = foods[index % foods.length] ?? sampleFoods.lasagna;
            const deliveredAt = context.now - Math.round(340 * (index / deliveryCount) ** 1.4 * DAY_MS);
            const delivery = buildDelivery({
                ...parties,
                ...{id: randomUUID(), title, category, unit, quantity, deliveredAt},
                ...(unit !== 'kg' && index % 5 !== 0 && {weightKg: 8 + (index % 13)}),
                date: toIsoDate(deliveredAt, TIME_ZONE),
                isOnTime: index % 16 !== 3,
            });
            context.documents.set(context.collections.deliveries.doc(delivery.id), delivery);
            incrementTotals(context, delivery, undefined);
        }
    });
}

function openRow(page: Page, name: string) {
    return page.getByRole('button', {name}).click();
}

test('impact and records for the donor', async ({town, openApp}) => {
    const donor = await town.createDonor({displayName: 'Juniper Kitchen'});
    const organization = await town.createOrganization({name: 'Eastside Pantry'});
    await organization.admin.call('confirmReceiptStatement', {});
    const page = await openApp(donor);

    await selectTab(page, 'Impact');
    await expect(getVisibleText(page, 'Every delivery adds up')).toBeVisible();
    await captureScreen(page, 'impact-empty');
    await openRow(page, 'Yearly summaries');
    await expect(getVisibleText(page, 'No deliveries in')).toBeVisible();
    await captureScreen(page, 'impact-yearly-list-empty');
    await clickButton(page, 'Back');

    const names = {donorName: 'Juniper Kitchen', organizationName: 'Eastside Pantry'};
    await storeHistory(town, {...names, donorId: donor.id, orgId: organization.id, driverId: null}, 60);
    await expect(getVisibleText(page, 'Month by month')).toBeVisible();
    await page.getByRole('heading', {name: 'Your impact'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'impact-donor');
    await page.getByRole('button', {name: 'Export a spreadsheet'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'impact-donor-categories');

    await openRow(page, 'Yearly summaries');
    const restoreRequests = await hangRequests(page, 'functions');
    await openRow(page, 'Eastside Pantry');
    await captureScreen(page, 'impact-yearly-summary-loading');
    await restoreRequests();
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await captureScreen(page, 'impact-yearly-summary-error');
    await clickButton(page, 'Retry');
    await expect(page.getByRole('button', {name: 'Share PDF'})).toBeVisible();
    await captureScreen(page, 'impact-yearly-summary');
    await clickButton(page, 'Close');

    await setOffline(page, true);
    await openRow(page, 'Eastside Pantry');
    await captureScreen(page, 'impact-yearly-summary-offline');
    await clickButton(page, 'Close');
    await clickButton(page, 'Back');
    await setOffline(page, false);

    await town.postDonation(donor, sampleFoods.lasagna);
    await selectTab(page, 'Donations');
    await expect(getVisibleText(page, 'Veggie lasagna')).toBeVisible();
    await captureScreen(page, 'impact-donor-home-card');
});

test('impact and records for the staff', async ({town, openApp}) => {
    const donor = await town.createDonor({displayName: LONG_DONOR_NAME});
    const organization = await town.createOrganization({name: LONG_ORGANIZATION_NAME});
    const driver = await town.addDriver(organization);
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const donationId = await town.postDonation(donor, sampleFoods.lasagna);
    await claimAndAssign(organization.admin, driver, donationId);
    await completeStop(driver, donationId, 'pickup', 'Four trays');
    await completeStop(driver, donationId, 'dropoff', 'Left with the kitchen team');
    for (const [index, donorName] of ['Juniper Kitchen', 'Hilltop Grocer', null].entries()) {
        const parties = {donorName, donorReference: `D-${index}`, donorId: null, driverId: null};
        await storeHistory(town, {...parties, orgId: organization.id}, 110 - 40 * index);
    }
    const page = await openApp(organization.admin);

    await selectTab(page, 'Impact');
    await expect(getVisibleText(page, 'Month by month')).toBeVisible();
    await captureScreen(page, 'impact-staff');
    await page.getByRole('tab', {name: 'This month'}).click();
    await clickButton(page, 'Show figures');
    await captureScreen(page, 'impact-staff-month-figures');

    await openRow(page, 'Yearly summaries');
    await expect(getVisibleText(page, 'Former donor')).toBeVisible();
    await captureScreen(page, 'impact-yearly-list');
    await clickButton(page, 'Back');

    await openRow(page, 'Export a spreadsheet');
    await captureScreen(page, 'impact-export');
    const restoreRequests = await hangRequests(page, 'firestore');
    await clickButton(page, 'Export CSV');
    await captureScreen(page, 'impact-export-running');
    await restoreRequests();
    await clickButton(page, 'Close');

    await openDonation(page, donationId);
    await clickButton(page, 'View receipt');
    await expect(page.getByRole('button', {name: 'Share PDF'})).toBeVisible();
    await captureScreen(page, 'impact-receipt-unconfirmed');
    await clickButton(page, 'Review statement');
    await captureScreen(page, 'impact-receipt-confirm-statement');
    await clickButton(page, 'Yes, confirm');
    await expect(page.getByRole('button', {name: 'Review statement'})).toBeHidden();
    await captureScreen(page, 'impact-receipt-long-text');

    const driverPage = await openApp(driver);
    await selectTab(driverPage, 'Impact');
    await expect(getVisibleText(driverPage, 'Month by month')).toBeVisible();
    await captureScreen(driverPage, 'impact-driver-unweighed');
});
