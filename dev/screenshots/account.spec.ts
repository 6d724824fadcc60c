import {expect, getVisibleText, selectTab} from '../../test/acceptance/fixtures';
import {setOffline} from '../../test/acceptance/network';
import {clickButton, confirmDialog, openTeam} from '../../test/acceptance/signUp';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';

const LONG_NAME = 'María Guadalupe Fernández-Okonkwo de la Cruz';

test('profile and alerts', async ({town, openApp}) => {
    const [donor, organization] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const page = await openApp(donor);
    await selectTab(page, 'Alerts');
    await expect(getVisibleText(page, 'No alerts yet')).toBeVisible();
    await captureScreen(page, 'alerts-empty-permission');
    await clickButton(page, 'Turn on');

    const donationId = await town.postDonation(donor);
    await organization.admin.call('claimDonation', {donationId});
    await clickButton(page, 'Mark all read');
    await expect(getVisibleText(page, 'All caught up')).toBeVisible();
    await organization.admin.call('unmatchDonation', {donationId});
    await organization.admin.call('claimDonation', {donationId});
    await expect(getVisibleText(page, '2 unread')).toBeVisible();
    await captureScreen(page, 'alerts-filled');

    await selectTab(page, 'Profile');
    await captureScreen(page, 'profile-donor');
    for (const [buttonName, screenName, exitName] of [
        ['Edit profile', 'edit', 'Close'],
        ['Notifications', 'notifications', 'Back'],
        ['Credits', 'credits', 'Back'],
        ['Delete account', 'delete', 'Back'],
    ] as const) {
        await clickButton(page, buttonName);
        await captureScreen(page, `profile-${screenName}`);
        await clickButton(page, exitName);
    }

    await setOffline(page, true);
    await clickButton(page, 'Sign out');
    await captureScreen(page, 'profile-sign-out-offline');
});

test('team', async ({town, openApp}) => {
    const organization = await town.createOrganization();
    const page = await openApp(organization.admin);
    await setOffline(page, true);
    await openTeam(page);
    await captureScreen(page, 'team-offline');

    await setOffline(page, false);
    await expect(getVisibleText(page, 'No drivers yet')).toBeVisible();
    await captureScreen(page, 'team-empty');

    await Promise.all([town.addMember(organization, {displayName: LONG_NAME}), town.addDriver(organization)]);
    await clickButton(page, 'Invite someone');
    await captureScreen(page, 'team-invite-role');
    await clickButton(page, 'Generate code');
    await expect(page.getByRole('button', {name: 'Share invite'})).toBeVisible();
    await captureScreen(page, 'team-invite-code');
    await clickButton(page, 'Close');
    await captureScreen(page, 'team-filled');

    await clickButton(page, 'Edit organization');
    await page.getByRole('textbox', {name: 'Frozen limit'}).focus();
    await captureScreen(page, 'team-organization');
    await clickButton(page, 'Close');

    await clickButton(page, `Manage ${LONG_NAME}`);
    await captureScreen(page, 'team-member');
    await clickButton(page, 'Close');
    await clickButton(page, 'Back');
    await clickButton(page, 'Delete account');
    await clickButton(page, 'Delete my account');
    await expect(page.getByRole('button', {name: 'Choose a new admin'})).toBeVisible();
    await captureScreen(page, 'profile-delete-handover');

    await clickButton(page, 'Choose a new admin');
    await clickButton(page, `Manage ${LONG_NAME}`);
    await clickButton(page, 'Make admin');
    await confirmDialog(page, 'Hand over');
    await openTeam(page);
    await captureScreen(page, 'team-as-staff');
});

test('removed member', async ({town, openApp}) => {
    const organization = await town.createOrganization();
    const driver = await town.addDriver(organization, {displayName: LONG_NAME});
    const page = await openApp(driver);
    await selectTab(page, 'Profile');
    await captureScreen(page, 'profile-driver-long');

    await organization.admin.call('removeMember', {memberId: driver.id});
    await expect(getVisibleText(page, 'You’re no longer on a team')).toBeVisible();
    await captureScreen(page, 'onboarding-roles-removed');
});
