import {setUpDeviceTests} from '../../test/client/setUpDeviceTests';
import {startDriverDay} from '../../test/client/startDriverDay';
import {waitForState} from '../../test/client/waitForState';

const tests = setUpDeviceTests();
const {server} = tests;

/** Two donations, with both pickups marked done offline. */
async function startDayWithQueuedPickups() {
    const day = await startDriverDay(tests, 2);
    day.device.setOnline(false);
    for (const stop of day.stops.filter(({kind}) => kind === 'pickup')) {
        await day.completeStop(stop);
    }
    return day;
}

async function reconnectAndSend({device}) {
    device.setOnline(true);
    await device.waitUntilSent();
}

test('keeps the pickup of a donation that was unmatched offline as a conflict, and sends the next', async () => {
    const day = await startDayWithQueuedPickups();
    const [donationId] = day.donationIds;
    await day.organization.admin.call('unmatchDonation', {donationId});

    await reconnectAndSend(day);

    const {name, phone} = await server.getOrganization(day.organization.id);
    expect(day.device.getProblems()).toMatchObject([
        {type: 'conflict', stops: [{donationId, kind: 'pickup'}], organization: {name, phone}},
    ]);
    expect(await day.readServerState()).toEqual({eventTypes: [[], ['picked_up']], photoCount: 2, reportCount: 1});
});

test('reports the pickup of a donation that was given to another driver offline', async () => {
    const day = await startDayWithQueuedPickups();
    const otherDriver = await server.addDriver(day.organization);
    const [donationId] = day.donationIds;
    await day.organization.admin.call('assignDriver', {
        donationIds: [donationId],
        driverId: otherDriver.id,
        date: null,
    });

    await reconnectAndSend(day);

    expect(day.device.getProblems()).toMatchObject([{type: 'conflict', stops: [{donationId}]}]);
    expect(await day.readServerState()).toEqual({eventTypes: [[], ['picked_up']], photoCount: 2, reportCount: 1});
    expect(await server.getDonation(donationId)).toMatchObject({status: 'assigned', driverId: otherDriver.id});
});

test('adds only the proof to a dropoff whose receipt was confirmed offline', async () => {
    const day = await startDriverDay(tests);
    await day.completeStop(day.stops[0]);
    await day.device.waitUntilQueueIsEmpty();
    day.device.setOnline(false);
    await day.completeStop(day.stops[1]);
    await day.organization.admin.call('confirmReceipt', {donationId: day.donationIds[0], measurement: null});

    day.device.setOnline(true);
    await day.device.waitUntilQueueIsEmpty();

    const eventTypes = [['picked_up', 'proof_added']];
    expect(await day.readServerState()).toEqual({eventTypes, photoCount: 2, reportCount: 0});
});

test('keeps a conflict and its photo across a restart until the driver dismisses it', async () => {
    const day = await startDriverDay(tests);
    const {device} = day;
    device.setOnline(false);
    await day.completeStop(day.stops[0]);
    await day.organization.admin.call('unmatchDonation', {donationId: day.donationIds[0]});
    device.faults.push('lostResponse');
    await reconnectAndSend(day);

    await device.restart();
    await device.waitForRoutes();
    const [{entryId}] = device.getProblems();
    const photoUri = await device.client.stopQueue.getPhotoUri(entryId);
    await device.client.stopQueue.dismissProblem(entryId);

    expect(photoUri).toMatch(/\.jpg$/);
    expect(day.getStoredCounts()).toEqual({entryCount: 0, fileCount: 0});
    expect(await day.readServerState()).toEqual({eventTypes: [[]], photoCount: 1, reportCount: 1});
});

test('delivers the entries of a removed driver to the organization as conflict reports', async () => {
    const day = await startDayWithQueuedPickups();
    const {device} = day;
    await day.organization.admin.call('removeMember', {memberId: day.driver.id});
    // Only Firestore is back, so the session changes before any entry is sent.
    device.firestoreProxy.resume();
    await waitForState(device.client.session, ({status}) => status === 'needsRole');

    await reconnectAndSend(day);

    expect(device.getProblems()).toMatchObject([{type: 'conflict'}, {type: 'conflict'}]);
    expect(await day.readServerState()).toEqual({eventTypes: [[], []], photoCount: 2, reportCount: 2});
});

test('keeps a refused dropoff with the reason of the server, and lets the driver redo it', async () => {
    const day = await startDriverDay(tests);
    const {device, stops} = day;
    await day.completeStop(stops[1]);
    await device.waitUntilSent();

    await day.completeStop(stops[0]);
    await day.completeStop(stops[1]);
    await device.waitUntilSent();

    expect(device.getProblems()).toMatchObject([
        {type: 'refused', userMessage: 'Mark the pickup as done before its dropoff.'},
    ]);
    expect((await day.readServerState()).eventTypes).toEqual([['picked_up', 'delivered']]);
});

test('applies a pickup whose photo file is missing, and tells the driver', async () => {
    const day = await startDriverDay(tests);
    day.device.setOnline(false);
    await day.completeStop(day.stops[0]);
    day.device.fileStorage.files.clear();

    await reconnectAndSend(day);

    expect(day.device.getProblems()).toMatchObject([{type: 'photo_missing'}]);
    expect(await day.readServerState()).toEqual({eventTypes: [['picked_up']], photoCount: 0, reportCount: 0});
});

test('returns the donation to Matched after a failed pickup that was reported offline', async () => {
    const day = await startDriverDay(tests);
    const {device} = day;
    device.setOnline(false);
    await device.client.stopQueue.failStop(day.route, day.stops[0], {reason: 'nobody_there', note: ''});
    const offlineStops = device.getRoutes()[0].stops;

    device.setOnline(true);
    await device.waitUntilQueueIsEmpty();

    const failedPickup = {kind: 'pickup', status: 'failed'};
    expect(offlineStops).toMatchObject([failedPickup]);
    expect(device.getRoutes()[0].stops).toMatchObject([failedPickup]);
    expect((await server.getDonation(day.donationIds[0])).status).toBe('matched');
});
