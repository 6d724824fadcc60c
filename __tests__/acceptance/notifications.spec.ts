import {NOTIFICATION_TAP_EVENT, STAND_IN_KEYS} from '../../dev/standIns/standInKeys';
import {expect, getVisibleText, selectTab, test} from '../../test/acceptance/fixtures';
import {clickButton} from '../../test/acceptance/signUp';

function readShownNotifications(page) {
    return page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? '[]'), STAND_IN_KEYS.shownNotifications);
}

/** A donor is prompted only after the active donations have loaded, and nothing is shown without the permission. */
async function waitForPermission(page) {
    const permissionKey = STAND_IN_KEYS.getPermissionKey('notifications');
    await expect.poll(() => page.evaluate(key => localStorage.getItem(key), permissionKey)).toBe('granted');
}

async function listUnreadNotifications(town, userId) {
    return (await town.listNotifications(userId)).filter(({readAt}) => readAt === null);
}

async function createClaimedDonation(town) {
    const [donor, {admin}] = await Promise.all([town.createDonor(), town.createOrganization()]);
    const donationId = await town.postDonation(donor);
    await admin.call('claimDonation', {donationId});
    return {donor, admin, donationId};
}

test('a new alert appears as a local notification that opens the donation', async ({town, openApp}) => {
    const {donor, admin, donationId} = await createClaimedDonation(town);
    const page = await openApp(donor);
    await waitForPermission(page);
    await expect(page.getByRole('tab', {name: 'Alerts'})).toContainText('1');

    await admin.call('unmatchDonation', {donationId});
    await expect.poll(() => readShownNotifications(page)).toMatchObject([{title: 'Donation unmatched'}]);
    const [{data}] = await readShownNotifications(page);
    await page.evaluate(
        ([type, detail]) => dispatchEvent(new CustomEvent(type, {detail})),
        [NOTIFICATION_TAP_EVENT, data],
    );

    await expect(getVisibleText(page, 'Timeline')).toBeVisible();
});

test('a muted type stays in the list until it is marked read, without a local notification', async ({
    town,
    openApp,
}) => {
    const {donor, admin, donationId} = await createClaimedDonation(town);
    const page = await openApp(donor);
    await waitForPermission(page);
    await selectTab(page, 'Profile');
    await clickButton(page, 'Notifications');
    await page.getByRole('switch', {name: 'Changes of plan'}).click();
    await expect
        .poll(async () => (await town.getUser(donor.id)).preferences.mutedNotificationTypes)
        .toEqual(['plan_changed']);
    await clickButton(page, 'Back');

    await admin.call('unmatchDonation', {donationId});
    await selectTab(page, 'Alerts');
    await expect(getVisibleText(page, '2 unread')).toBeVisible();
    expect(await readShownNotifications(page)).toEqual([]);

    await clickButton(page, 'Mark all read');
    await expect(getVisibleText(page, 'All caught up')).toBeVisible();
    await expect.poll(() => listUnreadNotifications(town, donor.id)).toEqual([]);
});
