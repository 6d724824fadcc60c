import {HOUR_MS} from '../../src/domain/durations';
import {buildJpeg, buildJpegSegment, buildPhotoInput} from '../../test/buildPhotoInput';
import {countPendingEntries} from '../../test/client/countPendingEntries';
import {setUpDeviceTests} from '../../test/client/setUpDeviceTests';
import {startDriverDay} from '../../test/client/startDriverDay';
import {waitForState} from '../../test/client/waitForState';

const tests = setUpDeviceTests();
const {server} = tests;

const PICKED_UP_ONCE = {eventTypes: [['picked_up']], photoCount: 1, reportCount: 0};
const DELIVERED_ONCE = {eventTypes: [['picked_up', 'delivered']], photoCount: 2, reportCount: 0};

/** A JPEG of 240 KB, near the limit, that is padded with comment segments of `text`. */
function buildLargePhoto(text) {
    const padding = buildJpegSegment(0xfe, Buffer.alloc(60_000, text));
    return {...buildPhotoInput(), imageBase64: buildJpeg(padding, padding, padding, padding).toString('base64')};
}

async function expectSynced(day, expectedServerState) {
    await day.device.waitUntilQueueIsEmpty();
    expect(await day.readServerState()).toEqual(expectedServerState);
    expect(day.getStoredCounts()).toEqual({entryCount: 0, fileCount: 0});
}

test('sends the entries that were queued before a restart', async () => {
    const day = await startDriverDay(tests);
    const {device, route, stops} = day;
    device.setOnline(false);
    await device.client.stopQueue.startRoute(route);
    await day.completeStop(stops[0]);
    await day.completeStop(stops[1]);

    await device.restart();
    await device.waitForRoutes();
    const offlineStops = device.getRoutes()[0].stops;
    device.setOnline(true);

    const queuedStop = {status: 'done', queuedEntryId: expect.any(String)};
    expect(offlineStops).toMatchObject([queuedStop, queuedStop]);
    await expectSynced(day, DELIVERED_ONCE);
    expect(device.getRequests().map(({operation}) => operation)).toEqual([
        'startRoute',
        'completeStops',
        'completeStops',
    ]);
});

test.each(['hungRequest', 'hungResponse'])('applies an entry once after a restart during a %s', async fault => {
    const day = await startDriverDay(tests);
    day.device.faults.push(fault);
    await day.completeStop(day.stops[0]);
    await day.device.waitForRequests(1);

    await day.device.restart();

    await expectSynced(day, PICKED_UP_ONCE);
});

test('applies an entry once when the response is lost after the commit', async () => {
    const day = await startDriverDay(tests);
    day.device.faults.push('lostResponse');

    await day.completeStop(day.stops[0]);

    await expectSynced(day, PICKED_UP_ONCE);
    const [firstRequest, secondRequest] = day.device.getRequests();
    expect(secondRequest.requestId).toBe(firstRequest.requestId);
});

test('queues while the network is connected but requests hang, and retries after the timeout', async () => {
    const day = await startDriverDay(tests);
    const {device, stops} = day;
    device.faults.push('hungRequest');
    device.firestoreProxy.pause();

    await day.completeStop(stops[0]);
    await day.completeStop(stops[1]);
    const {lastError} = await waitForState(device.client.stopQueue.store, state => state.lastError);
    device.firestoreProxy.resume();

    expect(lastError.details.code).toBe('timeout');
    await expectSynced(day, DELIVERED_ONCE);
});

test('refreshes an ID token that the server rejects as expired', async () => {
    const day = await startDriverDay(tests);
    const refreshToken = jest.spyOn(day.device.client.firebase.auth.currentUser, 'getIdToken');
    day.device.faults.push('expiredToken');

    await day.completeStop(day.stops[0]);

    await expectSynced(day, PICKED_UP_ONCE);
    expect(refreshToken).toHaveBeenCalledWith(true);
});

test('keeps an entry when the refreshed ID token is rejected too', async () => {
    const day = await startDriverDay(tests);
    day.device.faults.push('expiredToken', 'expiredToken');

    await day.completeStop(day.stops[0]);

    await expectSynced(day, PICKED_UP_ONCE);
});

test('keeps the order and plausible times when the device clock jumps by hours', async () => {
    const day = await startDriverDay(tests);
    const {device, stops, route} = day;
    device.setOnline(false);
    const now = Date.now();
    const deviceClock = jest.spyOn(Date, 'now').mockReturnValue(now + 5 * HOUR_MS);
    await day.completeStop(stops[0]);
    deviceClock.mockReturnValue(now - 7 * HOUR_MS);
    await day.completeStop(stops[1]);
    deviceClock.mockRestore();

    await device.restart();
    device.setOnline(true);

    await expectSynced(day, DELIVERED_ONCE);
    const [pickup, dropoff] = (await server.getRoute(route.id)).stops;
    expect(pickup.doneAt).toBeGreaterThanOrEqual(pickup.assignedAt);
    expect(dropoff.doneAt).toBeGreaterThanOrEqual(pickup.doneAt);
    expect(dropoff.doneAt).toBeLessThanOrEqual(Date.now());
});

test('rejects when the storage write fails, and applies the repeated attempt once', async () => {
    const day = await startDriverDay(tests);
    jest.spyOn(day.device.queueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(day.completeStop(day.stops[0])).rejects.toThrow('SQLITE_FULL');
    expect(day.device.getRoutes()[0].stops[0].status).toBe('pending');
    await day.completeStop(day.stops[0]);

    await expectSynced(day, PICKED_UP_ONCE);
});

test('keeps a confirmed stop done across a restart when the listener has not reported it', async () => {
    const day = await startDriverDay(tests);
    const {device} = day;
    device.firestoreProxy.pause();
    await day.completeStop(day.stops[0]);
    await device.waitUntilSent();

    await device.restart();
    await device.waitForRoutes();
    const [pickup] = device.getRoutes()[0].stops;
    device.firestoreProxy.resume();

    expect(pickup.status).toBe('done');
    expect(pickup.queuedEntryId).toBeUndefined();
    await expectSynced(day, PICKED_UP_ONCE);
    expect(device.getRequests()).toHaveLength(1);
});

test('never shows a stop as pending or a route as absent while its entries are sent', async () => {
    const day = await startDriverDay(tests);
    const {device, stops} = day;
    device.setOnline(false);
    await day.completeStop(stops[0]);
    await day.completeStop(stops[1]);
    const shownStatuses = new Set();
    const recordStatus = () => shownStatuses.add(device.getRoutes()[0]?.status);
    device.client.stopQueue.store.subscribe(recordStatus);
    device.client.serverRoutes.subscribe(recordStatus);

    device.setOnline(true);

    await expectSynced(day, DELIVERED_ONCE);
    expect([...shownStatuses]).toEqual(['completed']);
});

test('sends nothing under another account, and resumes when the driver signs in again', async () => {
    const day = await startDriverDay(tests);
    const {device, driver} = day;
    const otherDriver = await server.addDriver(day.organization);
    device.setOnline(false);
    await day.completeStop(day.stops[0]);
    await device.signOut();
    device.setOnline(true);

    await device.client.signIn(otherDriver.id);
    await device.restart();
    await device.waitForRoutes();
    await device.client.stopQueue.sendAll();
    expect(device.client.stopQueue.store.getState()).toMatchObject({userId: otherDriver.id, entries: []});
    await device.signOut();
    await device.client.signIn(driver.id);

    await expectSynced(day, PICKED_UP_ONCE);
    expect(device.getRequests().map(({userId}) => userId)).toEqual([driver.id]);
});

test('syncs a day of 40 stops with photos that was done wholly offline', async () => {
    const day = await startDriverDay(tests, 20);
    const {device, route, stops} = day;
    device.setOnline(false);
    await device.client.stopQueue.startRoute(route);
    for (const stop of stops) {
        await day.completeStop(stop, {photo: buildLargePhoto(stop.id)});
    }
    await device.restart();
    await device.waitForRoutes();
    expect(countPendingEntries(device.client.stopQueue)).toBe(41);

    device.setOnline(true);
    await device.waitForRequests(20);

    const eventTypes = day.donationIds.map(() => ['picked_up', 'delivered']);
    await expectSynced(day, {eventTypes, photoCount: 40, reportCount: 0});
    expect((await server.getRoute(route.id)).status).toBe('completed');
}, 180_000);
