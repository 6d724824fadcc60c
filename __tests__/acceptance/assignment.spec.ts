import {createDonationSteps} from '../../dev/seed/createDonationSteps';
import {MINUTE_MS} from '../../src/domain/durations';
import {toIsoDate} from '../../src/domain/routeDates';
import {expect, getVisibleText, selectTab, test} from '../../test/acceptance/fixtures';

test('check 6: assigning a driver adds both stops and updates the donor’s card', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const driver = await town.addDriver(organization);
    const donationId = await town.postDonation(donor);
    const [donorPage, staffPage] = await Promise.all([openApp(donor), openApp(organization.admin)]);
    await staffPage.getByRole('button', {name: 'Claim Sourdough loaves'}).click();
    await expect(donorPage.getByRole('button', {name: 'Sourdough loaves, Matched'})).toBeVisible();

    await staffPage.getByRole('radio', {name: 'Diego Novak'}).click();
    await staffPage.getByRole('button', {name: 'Assign to Diego Novak'}).click();

    // The 5 s start at the status change: before it, the emulator may have to start a process for the function.
    await expect.poll(async () => (await town.getDonation(donationId)).status, {intervals: [100]}).toBe('assigned');
    await expect(donorPage.getByRole('button', {name: 'Sourdough loaves, Assigned'})).toBeVisible({timeout: 5000});
    const [route] = await town.listRoutes(driver.id);
    expect(route).toMatchObject({
        date: toIsoDate(route.createdAt, 'America/New_York'),
        stops: [
            {donationId, kind: 'pickup'},
            {donationId, kind: 'dropoff'},
        ],
    });
});

test('staff assign several donations in one step, after a warning about a double booking', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const driver = await town.addDriver(organization);
    const windowStart = Date.now() + 120 * MINUTE_MS;
    const window = {windowStart, windowEnd: windowStart + 20 * MINUTE_MS};
    for (const [title, northKm] of Object.entries({'North loaves': 10, 'South loaves': -10})) {
        const donationId = await town.postDonation(donor, {title, address: town.buildAddress(northKm), ...window});
        await organization.admin.call('claimDonation', {donationId});
    }
    const page = await openApp(organization.admin);
    await selectTab(page, 'Pickups');

    await page.getByRole('button', {name: 'Select several'}).click();
    await page.getByRole('checkbox', {name: 'Select North loaves'}).click();
    await page.getByRole('checkbox', {name: 'Select South loaves'}).click();
    await page.getByRole('button', {name: 'Assign 2 pickups'}).click();
    await expect(getVisibleText(page, 'Not every window can be met')).toBeVisible();
    await page.getByRole('button', {name: 'Assign anyway'}).click();

    await expect(page.getByRole('tab', {name: 'Assigned, 2'})).toBeVisible();
    expect((await town.listRoutes(driver.id)).map(route => route.stops.length)).toEqual([4]);
});

test('staff change the driver without releasing the claim', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const firstDriver = await town.addDriver(organization);
    const secondDriver = await town.addDriver(organization, {displayName: 'Lena Fischer'});
    const donationId = await town.postDonation(donor);
    await createDonationSteps(town.dependencies).claimAndAssign(organization.admin, firstDriver, donationId);
    const page = await openApp(organization.admin);
    await selectTab(page, 'Pickups');
    await selectTab(page, 'Assigned');

    await page.getByRole('button', {name: 'Change driver: Sourdough loaves'}).click();
    await expect(page.getByRole('radio', {name: /Diego Novak.*Current driver/})).toBeChecked();
    await page.getByRole('radio', {name: 'Lena Fischer'}).click();
    await page.getByRole('button', {name: 'Assign to Lena Fischer'}).click();

    await expect(page.getByRole('button', {name: /^Sourdough loaves, .*Lena Fischer/})).toBeVisible();
    expect(await town.getDonation(donationId)).toMatchObject({orgId: organization.id, driverId: secondDriver.id});
    expect(await town.listRoutes(firstDriver.id)).toEqual([]);
});
