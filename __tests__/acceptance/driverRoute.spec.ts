import {DateTime} from 'luxon';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {
    completeNextStop,
    createDriverTeam,
    dragStopAbove,
    getStop,
    listScheduledNotifications,
    startRoute,
} from '../../test/acceptance/driverRoute';
import {expect, getVisibleText, test} from '../../test/acceptance/fixtures';

test('check 7: dragging a dropoff above its pickup is rejected', async ({town, openApp}) => {
    const {driver, assignPickup, listStopNames} = await createDriverTeam(town);
    await assignPickup('bread');
    const page = await openApp(driver);

    await dragStopAbove(page, 2, 1);

    await expect(page.getByRole('alert')).toContainText('A dropoff has to come after its pickup.');
    await expect(getStop(page, 1)).toContainText('Hearth Bakery');
    await expect(getStop(page, 2)).toContainText('Dropoff');
    expect(await listStopNames()).toEqual(['pickup Sourdough loaves', 'dropoff Sourdough loaves']);
});

test('saves a valid drag and a move by button', async ({town, openApp}) => {
    const {driver, assignPickup, listStopNames} = await createDriverTeam(town);
    await assignPickup('bread');
    await assignPickup('yogurt');
    const page = await openApp(driver);

    await dragStopAbove(page, 3, 2);
    await expect(getStop(page, 2)).toContainText('Corner Market');
    await getStop(page, 1).getByRole('button', {name: 'Move down'}).click();

    await expect
        .poll(listStopNames)
        .toEqual([
            'pickup Greek yogurt',
            'pickup Sourdough loaves',
            'dropoff Sourdough loaves',
            'dropoff Greek yogurt',
        ]);
});

test('keeps Mark done in view on a small phone as the route progresses', async ({town, openApp}) => {
    const {driver, assignPickup} = await createDriverTeam(town);
    await assignPickup('bread');
    const page = await openApp(driver, {viewport: {width: 320, height: 568}});

    await startRoute(page);
    await expect(page.getByRole('button', {name: 'Mark done'})).toBeInViewport({ratio: 1});
    await completeNextStop(page, 'From the baker');

    await expect(getStop(page, 2).getByRole('button', {name: 'Mark done'})).toBeInViewport({ratio: 1});
});

test('applies the suggested order only once the driver accepts it', async ({town, openApp}) => {
    const {driver, assignPickup, listStopNames} = await createDriverTeam(town);
    await assignPickup('lasagna');
    await assignPickup('peas');
    const initialStopNames = await listStopNames();
    const page = await openApp(driver);

    await page.getByRole('button', {name: 'Suggest best order'}).click();
    await expect(page.getByRole('heading', {name: /km less driving/})).toBeVisible();
    await expect(page.getByRole('heading', {name: 'Estimated arrivals'})).toBeVisible();
    expect(await listStopNames()).toEqual(initialStopNames);
    await page.getByRole('button', {name: 'Use this order'}).click();

    await expect(getStop(page, 2)).toContainText('Pickup');
    expect((await listStopNames()).map(name => name.split(' ')[0])).toEqual(['pickup', 'pickup', 'dropoff', 'dropoff']);
    await page.getByRole('button', {name: 'Suggest best order'}).click();
    await expect(page.getByRole('heading', {name: 'This order is already the best'})).toBeVisible();
});

test('hands a pickup back with a reason, and the organization keeps its claim', async ({town, openApp}) => {
    const {organization, staff, driver, assignPickup} = await createDriverTeam(town);
    const {donationId} = await assignPickup('bread');
    const page = await openApp(driver);

    await page.getByRole('button', {name: 'Hand back'}).click();
    await page.getByRole('radio', {name: 'Vehicle trouble'}).click();
    await page.getByRole('button', {name: 'Hand back pickup'}).click();

    await expect(page.getByRole('heading', {name: 'No stops today'})).toBeVisible();
    expect(await town.getDonation(donationId)).toMatchObject({
        status: 'matched',
        orgId: organization.id,
        issue: {type: 'handed_back', reason: 'vehicle_trouble'},
    });
    expect(await town.listNotifications(staff.id)).toContainEqual(
        expect.objectContaining({title: 'Pickup handed back'}),
    );
});

test('marks a day off after a warning about its stops', async ({town, openApp}) => {
    const {organization, driver, assignPickup} = await createDriverTeam(town);
    await assignPickup('bread');
    const [route] = await town.listRoutes(driver.id);
    const page = await openApp(driver);

    await page.getByRole('button', {name: 'Days off'}).click();
    await page.getByRole('checkbox', {name: 'has stops'}).click();
    await expect(page.getByRole('alertdialog')).toContainText('You have 2 stops that day');
    await page.getByRole('button', {name: 'Mark day off'}).click();

    await expect(page.getByRole('checkbox', {name: 'has stops'})).toBeChecked();
    await expect.poll(async () => (await town.getMember(organization.id, driver.id)).daysOff).toEqual([route.date]);
});

test('schedules a reminder for an upcoming pickup and cancels it when the stop goes', async ({town, openApp}) => {
    const {staff, driver, assignPickup} = await createDriverTeam(town);
    const windowStart = DateTime.now().setZone('America/New_York').plus({days: 3}).set({hour: 12}).toMillis();
    const {donationId} = await assignPickup('bread', {windowStart, windowEnd: windowStart + HOUR_MS});
    const page = await openApp(driver);

    await page.getByRole('tablist', {name: 'Route day'}).getByRole('tab').last().click();
    await expect(getVisibleText(page, '77 Canal Road')).toBeVisible();
    await expect
        .poll(() => listScheduledNotifications(page))
        .toMatchObject([{data: {donationId}, fireAt: windowStart - 30 * MINUTE_MS}]);

    await staff.call('unmatchDonation', {donationId});

    await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
});
