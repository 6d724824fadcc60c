import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {createPickupReminders} from '../../src/services/createPickupReminders';
import {buildDonation, buildRoute, buildStopPair, buildUser} from '../../test/buildEntities';
import {createQueueFixture} from '../../test/client/createQueueFixture';
import {createFakeLocalNotifications} from '../../test/createFakeLocalNotifications';
import {START_TIME} from '../../test/server/fakeServices';

const WINDOW_START = START_TIME + 2 * HOUR_MS;
const route = buildRoute({stops: buildStopPair(buildDonation({windowStart: WINDOW_START}))});

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function startReminders(routes, notifications = createFakeLocalNotifications()) {
    const fixture = createQueueFixture({routes});
    const reminders = createPickupReminders(fixture.session, fixture.serverRoutes, fixture.queue.store, notifications);
    await flushTasks();
    return {...fixture, ...reminders, notifications, listScheduled: () => [...notifications.scheduled.values()]};
}

beforeEach(() => jest.useFakeTimers({now: START_TIME}));

test('schedules one reminder 30 minutes before the window of a pickup', async () => {
    const {listScheduled} = await startReminders([route]);

    expect(listScheduled()).toMatchObject([{fireAt: WINDOW_START - 30 * MINUTE_MS, data: {donationId: 'donation'}}]);
});

test('names only the food and the window', async () => {
    const [{title, body}] = (await startReminders([route])).listScheduled();

    expect(title).toBe('Pickup coming up');
    expect(body).toMatch(/^Sourdough loaves · Today, 12:00–2:00\sPM( EST)?$/);
});

test('reminds on the morning of the route when the staff chose a later day of the window', async () => {
    const stops = buildStopPair(buildDonation({windowStart: START_TIME, windowEnd: START_TIME + 2 * DAY_MS}));

    const {listScheduled} = await startReminders([buildRoute({stops, date: '2027-03-11'})]);

    expect(listScheduled()).toMatchObject([{fireAt: Date.parse('2027-03-11T08:00-05:00')}]);
});

test('schedules nothing for a window that has begun', async () => {
    const {listScheduled} = await startReminders([buildRoute()]);

    expect(listScheduled()).toEqual([]);
});

test('schedules the earliest 64, and the next when one is done', async () => {
    const pickups = Array.from({length: 70}, (_value, index) => {
        return buildStopPair(buildDonation({id: `donation${index}`, windowStart: WINDOW_START + index * MINUTE_MS}))[0];
    });
    const {listScheduled, serverRoutes} = await startReminders([buildRoute({stops: pickups.toReversed()})]);
    const listDonationIds = () => listScheduled().map(({data}) => data.donationId);
    expect(listDonationIds()).toEqual(pickups.slice(0, 64).map(({donationId}) => donationId));

    serverRoutes.setState({routes: [buildRoute({stops: pickups.slice(1)})]});
    await flushTasks();

    expect(listDonationIds()).toEqual(pickups.slice(1, 65).map(({donationId}) => donationId));
});

test.each([
    ['the stop goes', ({serverRoutes}) => serverRoutes.setState({routes: []})],
    [
        'the pickup is completed offline',
        ({queue}) => queue.completeStops(route, [route.stops[0]], {note: 'Collected', photo: null, measurement: null}),
    ],
    ['the driver signs out', ({session}) => session.setState({status: 'signedOut', userId: null, user: null})],
    [
        'the driver mutes reminders',
        ({session}) =>
            session.setState({user: buildUser('driver', {preferences: {mutedNotificationTypes: ['pickup_reminder']}})}),
    ],
])('cancels the reminder when %s', async (_description, applyChange) => {
    const fixture = await startReminders([route]);

    await applyChange(fixture);
    await flushTasks();

    expect(fixture.listScheduled()).toEqual([]);
});

test('removes a reminder that is already shown when its stop goes', async () => {
    const {notifications, listScheduled, serverRoutes} = await startReminders([route]);
    await notifications.show(listScheduled()[0]);
    notifications.scheduled.clear();

    serverRoutes.setState({routes: []});
    await flushTasks();

    expect(notifications.shown.size).toBe(0);
});

test('keeps a reminder that is due but not yet delivered', async () => {
    const {listScheduled, syncReminders} = await startReminders([route]);
    jest.setSystemTime(WINDOW_START - 29 * MINUTE_MS);

    await syncReminders();

    expect(listScheduled()).toHaveLength(1);
});

test('keeps the reminders of the previous run until the routes are known', async () => {
    const {notifications} = await startReminders([route]);

    const {listScheduled} = await startReminders(undefined, notifications);

    expect(listScheduled()).toHaveLength(1);
});
