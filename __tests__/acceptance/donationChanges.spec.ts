import {createDonationSteps} from '../../dev/seed/createDonationSteps';
import {HOUR_MS} from '../../src/domain/durations';
import {expect, getVisibleText, selectTab, test} from '../../test/acceptance/fixtures';
import {restartApp} from '../../test/acceptance/network';
import {openDonation} from '../../test/acceptance/openDonation';
import {clickButton, confirmDialog, fillField} from '../../test/acceptance/signUp';
import {createActor} from '../../test/server/createActor';

test('check 9: a donation whose window has passed shows Expired, and NPOs cannot claim it', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const [donorPage, staffPage] = await Promise.all([openApp(donor), openApp(organization.admin)]);
    const windowStart = Date.now() - 3 * HOUR_MS;
    const donorInPast = createActor({...town.dependencies, clock: {getTime: () => windowStart}}, donor.id);
    const donationId = await town.postDonation(donorInPast, {windowStart});
    await town.postDonation(donor, {title: 'Fresh bagels'});

    await restartApp(donorPage);

    await expect(donorPage.getByRole('button', {name: /Sourdough loaves.*Expired/})).toBeVisible();
    await expect(staffPage.getByRole('button', {name: /^Claim /})).toHaveAccessibleName('Claim Fresh bagels');
    await openDonation(staffPage, donationId);
    await expect(getVisibleText(staffPage, /Time ran out|No longer available/)).toBeVisible();
    await expect(staffPage.getByRole('button', {name: 'Claim'})).toHaveCount(0);
});

test('check 10: cancelling a Matched donation tells the NPO and removes it from Pickups', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const donationId = await town.postDonation(donor);
    await organization.admin.call('claimDonation', {donationId});
    const [donorPage, staffPage] = await Promise.all([openApp(donor), openApp(organization.admin)]);
    await selectTab(staffPage, 'Pickups');
    await expect(staffPage.getByRole('tab', {name: 'Matched, 1'})).toBeVisible();

    await clickButton(donorPage, 'Sourdough loaves');
    await clickButton(donorPage, 'Cancel donation');
    await confirmDialog(donorPage, 'Cancel donation');

    await expect(staffPage.getByRole('button', {name: 'Sourdough loaves'})).toHaveCount(0);
    await selectTab(staffPage, 'Alerts');
    await expect(staffPage.getByRole('button', {name: /cancelled/i})).toBeVisible();
});

test('staff accept the donor’s request to cancel an Assigned donation', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const driver = await town.addDriver(organization);
    const donationId = await town.postDonation(donor);
    await createDonationSteps(town.dependencies).claimAndAssign(organization.admin, driver, donationId);
    const [donorPage, staffPage] = await Promise.all([openApp(donor), openApp(organization.admin)]);

    await clickButton(donorPage, 'Sourdough loaves');
    await clickButton(donorPage, 'Ask to cancel');
    await fillField(donorPage, 'What changed? (optional)', 'The oven broke');
    await clickButton(donorPage, 'Send request');
    await openDonation(staffPage, donationId);
    await clickButton(staffPage, 'Accept');
    await confirmDialog(staffPage, 'Cancel donation');

    await expect(getVisibleText(donorPage, 'This donation was cancelled')).toBeVisible();
    expect(await town.listRoutes(driver.id)).toEqual([]);
});

test('staff confirm receipt of a partial load, and the donor sees what remains', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const driver = await town.addDriver(organization);
    const donationId = await town.postDonation(donor, {quantity: 20, unit: 'boxes'});
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    await claimAndAssign(organization.admin, driver, donationId);
    await completeStop(driver, donationId, 'pickup', 'Loaded');
    const [donorPage, staffPage] = await Promise.all([openApp(donor), openApp(organization.admin)]);
    await clickButton(donorPage, 'Sourdough loaves');

    await openDonation(staffPage, donationId);
    await clickButton(staffPage, 'Confirm receipt');
    await staffPage.getByRole('textbox', {name: 'Amount received'}).fill('12');
    await clickButton(staffPage, 'Confirm receipt');

    await expect(getVisibleText(donorPage, 'Taken: 12 boxes. Remaining: 8 boxes.')).toBeVisible();
});
