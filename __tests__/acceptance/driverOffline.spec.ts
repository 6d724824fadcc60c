import {
    completeNextStop,
    createDriverTeam,
    expandStop,
    getStop,
    startRoute,
    takeProofPhoto,
} from '../../test/acceptance/driverRoute';
import {expect, getVisibleText, test} from '../../test/acceptance/fixtures';
import {hangRequests, restartApp, setOffline} from '../../test/acceptance/network';

async function listStatusChanges(town, donationId) {
    return (await town.listEvents(donationId)).map(event => event.toStatus);
}

async function setAppVisibility(page, visibilityState) {
    await page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', {value, configurable: true});
        document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
}

test('check 8: a pickup with a photo queues in airplane mode and reaches the donor on reconnect', async ({
    town,
    openApp,
}) => {
    const {driver, assignPickup} = await createDriverTeam(town);
    const {donor, donationId} = await assignPickup('yogurt');
    const [page, donorPage] = await Promise.all([openApp(driver), openApp(donor)]);
    await expect(getStop(page, 1)).toBeVisible();
    await setOffline(page, true);

    await startRoute(page);
    await page.getByRole('button', {name: 'Mark done'}).click();
    await takeProofPhoto(page);
    await page.getByRole('button', {name: 'Confirm pickup'}).click();

    await expect(getStop(page, 1).getByText('Queued')).toBeVisible();
    await expect(donorPage.getByRole('button', {name: 'Greek yogurt, Assigned'})).toBeVisible();

    await setOffline(page, false);

    await expect(donorPage.getByRole('button', {name: 'Greek yogurt, In transit'})).toBeVisible();
    await expect(getStop(page, 1)).not.toContainText('Queued');
    const [route] = await town.listRoutes(driver.id);
    expect((await town.getDonation(donationId)).status).toBe('picked_up');
    expect(await town.getDocument(`photos/${route.stops[0].photoUrl}`)).toMatchObject({kind: 'proof'});
});

test('an offline cold start keeps queued stops and later contacts, and the day then syncs once', async ({
    town,
    openApp,
}) => {
    const {driver, assignPickup} = await createDriverTeam(town);
    const bread = await assignPickup('bread');
    const yogurt = await assignPickup('yogurt');
    const page = await openApp(driver);
    await expect(getStop(page, 4)).toBeAttached();
    await setOffline(page, true);
    await startRoute(page);
    await completeNextStop(page, 'From the baker');

    await restartApp(page);

    await expect(getVisibleText(page, /Offline – last updated \d\d:\d\d/)).toBeVisible();
    await expect(getStop(page, 1)).toContainText('Queued');
    await expandStop(page, 3);
    await expect(getStop(page, 3)).toContainText('940 Mill Avenue');
    await expect(getStop(page, 3)).toContainText('(412) 555-0142');
    await expect(getStop(page, 3)).toContainText('Side door, ring twice');

    await getStop(page, 3).getByRole('button', {name: 'Mark done'}).click();
    await page.getByRole('textbox', {name: 'Note'}).fill('From the manager');
    await page.getByRole('textbox', {name: 'Amount collected'}).fill('12');
    await page.getByRole('button', {name: 'Confirm pickup'}).dblclick();
    await completeNextStop(page, 'Both in the cooler');
    await expect(page.getByRole('heading', {name: 'Route complete'})).toBeVisible();
    await setOffline(page, false);

    await expect(getVisibleText(page, 'Your team has every update')).toBeVisible();
    for (const {donationId} of [bread, yogurt]) {
        expect(await listStatusChanges(town, donationId)).toEqual([
            'open',
            'matched',
            'assigned',
            'picked_up',
            'delivered',
        ]);
    }
    expect((await town.getDonation(yogurt.donationId)).collected.quantity).toBe(12);
});

test('queues a completion under one banner while connected requests hang', async ({town, openApp}) => {
    const {driver, assignPickup} = await createDriverTeam(town);
    const {donationId} = await assignPickup('bread');
    const page = await openApp(driver);
    await expect(getStop(page, 1)).toBeVisible();
    const releaseRequests = await hangRequests(page, 'firestore', 'functions');

    await startRoute(page);
    await completeNextStop(page, 'From the baker');

    await expect(getStop(page, 1)).toContainText('Queued');
    // The request times out after 15 s, and the reopened listener after another 10 s.
    await expect(getVisibleText(page, /Offline – last updated/)).toHaveCount(1, {timeout: 60_000});
    await expect(page.getByRole('alert').filter({hasNotText: 'Offline'})).toHaveCount(0);

    await releaseRequests();

    await expect(getStop(page, 1)).not.toContainText('Queued', {timeout: 60_000});
    expect(await listStatusChanges(town, donationId)).toEqual(['open', 'matched', 'assigned', 'picked_up']);
});

test('on resume, a stop that was unmatched in the background is gone, with a notice', async ({town, openApp}) => {
    const {staff, driver, assignPickup} = await createDriverTeam(town);
    const {donationId} = await assignPickup('bread');
    await assignPickup('yogurt');
    const page = await openApp(driver);
    await expect(getStop(page, 1)).toContainText('Hearth Bakery');
    await setAppVisibility(page, 'hidden');
    await setOffline(page, true);
    await staff.call('unmatchDonation', {donationId});

    await setOffline(page, false);
    await setAppVisibility(page, 'visible');

    await expect(
        getVisibleText(page, 'You no longer need to pick up Sourdough loaves at Hearth Bakery.'),
    ).toBeVisible();
    await expect(getStop(page, 1)).toContainText('Corner Market');
    await expect(getStop(page, 3)).toHaveCount(0);
});

test('keeps the proof of a queued pickup that was unmatched, and says whom to call', async ({town, openApp}) => {
    const {organization, staff, driver, assignPickup} = await createDriverTeam(town);
    const {donationId} = await assignPickup('bread');
    const page = await openApp(driver);
    await expect(getStop(page, 1)).toBeVisible();
    await setOffline(page, true);
    await startRoute(page);
    await completeNextStop(page, 'From the baker');
    await staff.call('unmatchDonation', {donationId});

    await setOffline(page, false);

    await expect(page.getByTestId('queue-problem')).toContainText('From the baker');
    await expect(page.getByRole('button', {name: 'Call Riverside Pantry'})).toBeVisible();
    expect(await town.listDocuments('reports', {orgId: organization.id})).toMatchObject([{note: 'From the baker'}]);
});
