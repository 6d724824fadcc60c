import {createDonationSteps} from '../../dev/seed/createDonationSteps';
import {expect, getVisibleText, selectTab, test} from '../../test/acceptance/fixtures';

test('staff clear Needs attention with the action on each row', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const {admin} = organization;
    const driver = await town.addDriver(organization);
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    const [breadId, soupId, yogurtId] = await Promise.all([
        town.postDonation(donor, {title: 'Rye bread'}),
        town.postDonation(donor, {title: 'Lentil soup'}),
        town.postDonation(donor, {title: 'Greek yogurt', storage: 'chilled'}),
    ]);
    await claimAndAssign(admin, driver, soupId);
    await claimAndAssign(admin, driver, yogurtId);
    await completeStop(driver, yogurtId, 'pickup', 'Two crates');
    const page = await openApp(admin);
    await selectTab(page, 'Pickups');

    await admin.call('claimDonation', {donationId: breadId});
    await donor.call('requestCancellation', {donationId: soupId, note: 'It was served after all'});
    await admin.call('confirmReceipt', {
        donationId: yogurtId,
        measurement: {quantity: null, weightKg: null, temperatureC: 9},
    });
    await page.getByRole('button', {name: 'Needs attention, 3'}).click();

    await page.getByRole('button', {name: 'Accept: Lentil soup'}).click();
    await page.getByRole('alertdialog').getByRole('button', {name: 'Cancel donation'}).click();
    await page.getByRole('button', {name: 'Assign driver: Rye bread'}).click();
    await page.getByRole('button', {name: 'Assign to Diego Novak'}).click();
    await expect(getVisibleText(page, 'Measured 9 °C. Your limit is 5 °C.')).toBeVisible();
    await page.getByRole('button', {name: 'Mark as checked: Greek yogurt'}).click();

    await expect(page.getByRole('heading', {name: 'All clear'})).toBeVisible();
    expect(await town.getDonation(soupId)).toMatchObject({status: 'cancelled'});
    expect(await town.getDonation(breadId)).toMatchObject({status: 'assigned'});
});
