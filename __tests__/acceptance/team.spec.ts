import {generateRandomPhone} from '../../test/acceptance/createTown';
import {expect, getVisibleText, test} from '../../test/acceptance/fixtures';
import {
    clickButton,
    confirmDialog,
    fillField,
    generateInvite,
    openTeam,
    signUpOrganization,
    signUpWithInvite,
} from '../../test/acceptance/signUp';

/** Every value that the app has stored through AsyncStorage, which uses IndexedDB in the preview. */
async function readDeviceStorage(page) {
    return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

test('check 11: a user who joins with a driver invite sees "No stops today"', async ({openApp}) => {
    const [adminPage, driverPage] = await Promise.all([openApp(), openApp()]);
    await signUpOrganization(adminPage, {phone: generateRandomPhone()});
    const inviteCode = await generateInvite(adminPage, 'Driver');

    await signUpWithInvite(driverPage, {phone: generateRandomPhone(), inviteCode: inviteCode.toLowerCase()});

    await expect(getVisibleText(driverPage, 'No stops today')).toBeVisible();
    await expect(adminPage.getByRole('button', {name: 'Call Diego Novak'})).toBeVisible();
});

test('a removed member lands on Role Setup, and the cached phone numbers are erased', async ({town, openApp}) => {
    const organization = await town.createOrganization();
    const [member, driver] = await Promise.all([town.addMember(organization), town.addDriver(organization)]);
    const [adminPage, memberPage] = await Promise.all([openApp(organization.admin), openApp(member)]);
    await openTeam(memberPage);
    await expect.poll(() => readDeviceStorage(memberPage)).toContain(driver.phone);

    await openTeam(adminPage);
    await clickButton(adminPage, 'Manage Mina Patel');
    await clickButton(adminPage, 'Remove from team');
    await confirmDialog(adminPage, 'Remove');

    await expect(getVisibleText(memberPage, 'You’re no longer on a team')).toBeVisible();
    await expect.poll(() => readDeviceStorage(memberPage)).not.toContain(driver.phone);
});

test('the admin’s edits to the organization and the profile are stored', async ({town, openApp}) => {
    const {id, admin} = await town.createOrganization();
    const page = await openApp(admin);
    await openTeam(page);

    await clickButton(page, 'Edit organization');
    await fillField(page, 'Service radius', '25');
    await page.getByLabel('Time zone').selectOption('America/Chicago');
    await clickButton(page, 'Save');
    await clickButton(page, 'Back');
    await clickButton(page, 'Edit profile');
    await fillField(page, 'Contact phone', '(412) 555-0142 x23');
    await clickButton(page, 'Save');

    await expect(getVisibleText(page, '(412) 555-0142 ext. 23')).toBeVisible();
    expect((await town.getUser(admin.id)).phone).toEqual({e164: '+14125550142', extension: '23'});
    expect(await town.getOrganization(id)).toMatchObject({serviceRadiusKm: 25, timeZone: 'America/Chicago'});
});
