import {HOUR_MS} from '../../src/domain/durations';
import {ALLERGENS} from '../../src/entities/Donation';
import {expect, getVisibleText} from '../../test/acceptance/fixtures';
import {setOffline} from '../../test/acceptance/network';
import {openDonation} from '../../test/acceptance/openDonation';
import {clickButton} from '../../test/acceptance/signUp';
import {createDonationSteps} from '../seed/createDonationSteps';
import {sampleFoods} from '../seed/sampleFoods';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';

test('detail for the donor', async ({town, openApp}) => {
    const donor = await town.createDonor({displayName: 'Juniper Kitchen'});
    const organization = await town.createOrganization({name: 'Eastside Pantry'});
    const driver = await town.addDriver(organization, {displayName: 'Sam Rivera'});
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const donationId = await town.postDonation(donor, sampleFoods.lasagna);
    const page = await openApp(donor);

    await openDonation(page, donationId);
    await expect(page.getByRole('button', {name: 'Edit'})).toBeVisible();
    await captureScreen(page, 'detail-donor-open');

    await claimAndAssign(organization.admin, driver, donationId);
    await expect(getVisibleText(page, 'is sending a driver')).toBeVisible();
    await captureScreen(page, 'detail-donor-assigned');
    await clickButton(page, 'Ask to cancel');
    await captureScreen(page, 'detail-request-cancellation');
    await clickButton(page, 'Close');

    await completeStop(driver, donationId, 'pickup', 'Four trays, all cold');
    await expect(getVisibleText(page, 'On its way to')).toBeVisible();
    await page.getByRole('heading', {name: 'Veggie lasagna'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'detail-donor-in-transit');

    await completeStop(driver, donationId, 'dropoff', 'Left with the kitchen team');
    await expect(page.getByRole('button', {name: 'Donate again'})).toBeVisible();
    await setOffline(page, true);
    await page.getByRole('button', {name: 'View receipt'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'detail-donor-timeline-offline');
});

test('detail for the staff and the driver', async ({town, openApp}) => {
    const donor = await town.createDonor({donorType: 'home', displayName: 'María Guadalupe Fernández-Okonkwo'});
    const organization = await town.createOrganization({name: 'St. Bartholomew’s Community Kitchen and Food Bank'});
    const driver = await town.addDriver(organization);
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const donationId = await town.postDonation(donor, {
        ...sampleFoods.lasagna,
        title: 'Wedding buffet: roasted vegetables, saffron rice, flatbreads and three desserts',
        allergens: [...ALLERGENS],
        bestBefore: Date.now() + 30 * HOUR_MS,
    });
    const page = await openApp(organization.admin);

    await openDonation(page, donationId);
    await expect(page.getByRole('button', {name: 'Claim', exact: true})).toBeVisible();
    await captureScreen(page, 'detail-staff-open-long-text');

    await claimAndAssign(organization.admin, driver, donationId);
    await donor.call('requestCancellation', {donationId, note: 'The guests took more home than we expected.'});
    await page.getByRole('button', {name: 'Keep pickup'}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'detail-staff-cancellation-request');

    const driverPage = await openApp(driver);
    await openDonation(driverPage, donationId);
    await expect(driverPage.getByRole('button', {name: 'Mark picked up'})).toBeVisible();
    await captureScreen(driverPage, 'detail-driver-assigned');

    await completeStop(driver, donationId, 'pickup', 'Six trays');
    await clickButton(page, 'Confirm receipt');
    await captureScreen(page, 'detail-confirm-receipt');

    await clickButton(page, 'Close');
    await openDonation(page, 'deleted');
    await expect(getVisibleText(page, 'No longer available')).toBeVisible();
    await captureScreen(page, 'detail-unavailable');
});
