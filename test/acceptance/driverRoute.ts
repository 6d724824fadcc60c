import {expect, type Page} from '@playwright/test';
import {STAND_IN_KEYS} from '../../dev/standIns/standInKeys';
import {sampleFoods} from '../../dev/seed/sampleFoods';
import type {DonationInput} from '../../src/entities/Donation';
import type {Town} from './createTown';

const SAMPLE_PICKUPS = {
    lasagna: {donorName: 'Juniper Kitchen', text: '218 Alder Street', northKm: 2, eastKm: -4},
    yogurt: {donorName: 'Corner Market', text: '940 Mill Avenue', northKm: 3, eastKm: 1},
    bread: {donorName: 'Hearth Bakery', text: '77 Canal Road', northKm: 1.5, eastKm: 5},
    peas: {donorName: 'Northside Grocer', text: '5 Depot Lane', northKm: 4, eastKm: -2},
};

/** An organization with one driver, and a function that puts a new donor's food on that driver's route. */
export async function createDriverTeam(town: Town) {
    const organization = await town.createOrganization();
    const driver = await town.addDriver(organization);

    async function assignPickup(foodName: keyof typeof SAMPLE_PICKUPS, overrides: Partial<DonationInput> = {}) {
        const {donorName, text, northKm, eastKm} = SAMPLE_PICKUPS[foodName];
        const address = town.buildAddress(northKm, eastKm, {text});
        const donor = await town.createDonor({displayName: donorName, address, phone: {e164: '+14125550142'}});
        const donationId = await town.postDonation(donor, {...sampleFoods[foodName], address, ...overrides});
        await organization.admin.call('claimDonation', {donationId});
        await organization.admin.call('assignDriver', {donationIds: [donationId], driverId: driver.id, date: null});
        return {donor, donationId};
    }

    /** The stored order, as "<kind> <title>". */
    async function listStopNames() {
        const routes = await town.listRoutes(driver.id);
        return routes.flatMap(route => route.stops.map(stop => `${stop.kind} ${stop.donation.title}`));
    }

    return {organization, staff: organization.admin, driver, assignPickup, listStopNames};
}

export function getStop(page: Page, stopNumber: number) {
    return page.getByTestId(`stop-${stopNumber}`);
}

export async function expandStop(page: Page, stopNumber: number) {
    await getStop(page, stopNumber).getByRole('button', {expanded: false}).click();
}

/** Takes a photo from the Mark done form, and returns to the form. */
export async function takeProofPhoto(page: Page) {
    await page.getByRole('button', {name: 'Take photo'}).click();
    await expect(page.getByRole('textbox', {name: 'Note'})).toBeHidden();
    await page.getByRole('button', {name: 'Take photo'}).click();
    await page.getByRole('button', {name: 'Use photo'}).click();
    await expect(page.getByRole('button', {name: 'View proof photo'})).toBeVisible();
}

export async function startRoute(page: Page) {
    await page.getByRole('button', {name: 'Start route'}).click();
    await expect(page.getByRole('button', {name: 'Start route'})).toBeHidden();
}

export async function completeNextStop(page: Page, note: string) {
    await page.getByRole('button', {name: 'Mark done'}).click();
    await page.getByRole('textbox', {name: 'Note'}).fill(note);
    await page.getByRole('button', {name: /^Confirm/}).click();
    await expect(page.getByRole('textbox', {name: 'Note'})).toBeHidden();
}

/** Drags a stop by its handle until its top edge is just below the top edge of another stop. */
export async function dragStopAbove(page: Page, stopNumber: number, targetStopNumber: number) {
    // The list scrolls by itself while a stop is held near its edge, so the window is made tall enough to hold it.
    await page.setViewportSize({width: 390, height: 1600});
    const handle = getStop(page, stopNumber).getByTestId('drag-handle');
    await handle.hover();
    const [handleBox, targetBox] = await Promise.all([
        handle.boundingBox(),
        getStop(page, targetStopNumber).boundingBox(),
    ]);
    if (!handleBox || !targetBox) {
        throw new Error(`Stop is not visible: stopNumber=${stopNumber} targetStopNumber=${targetStopNumber}`);
    }
    await page.mouse.down();
    // The list marks the dragged stop with a thicker border.
    await expect(getStop(page, stopNumber)).toHaveCSS('border-top-width', '2px');
    const handleCenterX = handleBox.x + handleBox.width / 2;
    // In a browser, a first movement of 15 px or more goes to the list's scroll handler, even with scrolling disabled.
    await page.mouse.move(handleCenterX, handleBox.y + handleBox.height / 2 - 8, {steps: 4});
    await page.mouse.move(handleCenterX, targetBox.y + handleBox.height / 2 - 10, {steps: 20});
    await expect
        .poll(async () => (await getStop(page, targetStopNumber).boundingBox())?.y)
        .toBeGreaterThan(targetBox.y);
    await page.mouse.up();
}

export function listScheduledNotifications(page: Page) {
    return page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? '[]'), STAND_IN_KEYS.scheduledNotifications);
}
