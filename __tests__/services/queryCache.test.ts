import {MINUTE_MS} from '../../src/domain/durations';
import {buildUserQuery} from '../../src/services/queries/documentQueries';
import {buildDonorActiveQuery} from '../../src/services/queries/donationQueries';
import {setUpDeviceTests} from '../../test/client/setUpDeviceTests';
import {startDriverDay} from '../../test/client/startDriverDay';
import {waitForQuery, waitForState} from '../../test/client/waitForState';
import cacheVersion1 from '../../test/fixtures/cacheVersion1.json';
import {toStoredValues} from '../../test/fixtures/toStoredValues';

const tests = setUpDeviceTests();
const {server, startDevice} = tests;

/** A donor's device that has loaded and cached a list of two donations. */
async function startDonorDevice() {
    const donor = await server.createDonor();
    const donationIds = [await server.postDonation(donor), await server.postDonation(donor)];
    const device = await startDevice(donor.id);
    const query = buildDonorActiveQuery(donor.id);
    const waitForList = (isExpected?) => waitForQuery(device.client.liveQueries, query, isExpected);
    const retainList = () => device.client.liveQueries.retainQuery(query);
    retainList();
    const {items} = await waitForList();
    await flushStorage();
    return {donor, donationIds, device, query, items, retainList, waitForList};
}

/** The memory storage settles in microtasks, which all run before the next macrotask. */
function flushStorage() {
    return new Promise(setImmediate);
}

function readCacheText(device) {
    return [...device.cacheStorage.values].flat().join();
}

describe('a cold start', () => {
    test('shows the user and the cached list before Auth or Firestore has replied', async () => {
        const {device, items, retainList, waitForList} = await startDonorDevice();
        device.authProxy.pause();
        device.firestoreProxy.pause();

        await device.restart();
        await waitForState(device.client.session, ({status}) => status === 'ready');
        retainList();

        expect(await waitForList(state => state.items)).toMatchObject({status: 'pending', items});
        expect(device.client.firebase.auth.currentUser).toBeNull();
    });

    test('keeps the cache when an offline listener emits an empty snapshot', async () => {
        const {device, query, items, retainList, waitForList} = await startDonorDevice();
        const cacheText = readCacheText(device);
        device.firestoreProxy.pause();
        await device.restart();
        const {firebase, liveQueries, session, reconnect} = device.client;
        await firebase.auth.authStateReady();
        retainList();
        await waitForList(state => state.items);
        const snapshot = new Promise(resolve => {
            const stopListening = query.listen(firebase.firestore, {
                onItems(...result) {
                    stopListening();
                    resolve(result);
                },
            });
        });

        // Disabling the network makes the SDK emit what it has, as its 10 s connection timeout would.
        await reconnect();

        expect(await snapshot).toEqual([[], true]);
        expect(liveQueries.getQueryState(query).items).toEqual(items);
        expect(session.getState().status).toBe('ready');
        expect(readCacheText(device)).toBe(cacheText);
    });

    test.each([
        ['truncated', '{"version":1,"items":[{'],
        ['of an unknown version', '{"version":99,"items":[],"updatedAt":0}'],
    ])('fetches a list again whose cache entry is %s', async (_description, text) => {
        const {device, query, items, retainList, waitForList} = await startDonorDevice();

        await device.restart(() => device.cacheStorage.values.set(query.key, text));
        retainList();

        expect(await waitForList(state => state.items)).toMatchObject({status: 'live', items});
        await flushStorage();
        expect(JSON.parse(device.cacheStorage.values.get(query.key)).items).toEqual(items);
    });

    test('opens a cache of format version 1', async () => {
        const device = await startDevice((await server.createDonor()).id);
        device.authProxy.pause();

        await device.restart(() => device.cacheStorage.setMany(toStoredValues(cacheVersion1)));
        await device.waitForRoutes();

        expect(device.client.session.getState().user.displayName).toBe('Diego Novak');
        expect(device.client.connection.getState().lastUpdatedAt).toBe(1804690800000);
        expect(device.getRoutes()[0].stops).toMatchObject([
            {phone: {e164: '+14125550142'}, address: {text: '12 Butler Street', instructions: 'Side door'}},
        ]);
    });

    test('reports the time of the suspension as the last update', async () => {
        const {device} = await startDonorDevice();
        const suspendedAt = Date.now() + 20 * MINUTE_MS;
        const deviceClock = jest.spyOn(Date, 'now').mockReturnValue(suspendedAt);
        device.client.liveQueries.markSuspended();
        deviceClock.mockRestore();
        await flushStorage();
        device.setOnline(false);

        await device.restart();
        await waitForState(device.client.session, ({status}) => status === 'ready');

        expect(device.client.connection.getState().lastUpdatedAt).toBe(suspendedAt);
    });
});

describe('the cache is erased', () => {
    test('at sign-out', async () => {
        const {device, query} = await startDonorDevice();

        await device.signOut();
        await flushStorage();

        expect(device.cacheStorage.values.size).toBe(0);
        expect(device.client.liveQueries.getQueryState(query).items).toBeUndefined();
    });

    test('when another account signs in', async () => {
        const {device, donor, waitForList} = await startDonorDevice();
        const otherDonor = await server.createDonor();

        await device.client.signIn(otherDonor.id);
        await waitForList(({status}) => status === 'denied');
        await flushStorage();

        expect(readCacheText(device)).not.toContain(donor.id);
    });

    test('when a signed-in driver is removed', async () => {
        const {device, organization, driver, donor} = await startDriverDay(tests);
        await flushStorage();
        expect(readCacheText(device)).toContain(donor.phone);

        await organization.admin.call('removeMember', {memberId: driver.id});
        await waitForState(device.client.session, ({status}) => status === 'needsRole');
        await flushStorage();

        expect([...device.cacheStorage.values.keys()]).toEqual(['owner', `users/${driver.id}`]);
    });

    test('when a driver was removed while the app was closed', async () => {
        const {device, organization, driver} = await startDriverDay(tests);
        device.setOnline(false);
        await organization.admin.call('removeMember', {memberId: driver.id});

        await device.restart();
        await device.waitForRoutes();
        device.setOnline(true);
        await waitForState(device.client.session, ({status}) => status === 'needsRole');
        await flushStorage();

        expect([...device.cacheStorage.values.keys()]).toEqual(['owner', `users/${driver.id}`]);
    });
});

describe('a listener', () => {
    test('catches up after a reconnection', async () => {
        const {device, donor, waitForList} = await startDonorDevice();
        device.setOnline(false);
        await waitForList(({status}) => status === 'pending');
        await server.postDonation(donor);

        device.setOnline(true);

        expect((await waitForList(({items}) => items.length > 2)).items).toHaveLength(3);
    });

    test('drops a stop that was unmatched while the app was suspended', async () => {
        const {device, organization, donationIds} = await startDriverDay(tests);
        device.client.liveQueries.markSuspended();
        device.firestoreProxy.pause();
        await organization.admin.call('unmatchDonation', {donationId: donationIds[0]});

        await device.client.reconnect();
        device.firestoreProxy.resume();

        await waitForState(device.client.serverRoutes, ({routes}) => routes.length === 0);
        expect(device.getRoutes()).toEqual([]);
    });

    test('does not count the suspended time as up to date', async () => {
        const {device, donor} = await startDonorDevice();
        const {liveQueries, connection, reconnect} = device.client;
        liveQueries.markSuspended();
        const {lastUpdatedAt} = connection.getState();
        device.firestoreProxy.pause();
        jest.spyOn(Date, 'now').mockReturnValue(lastUpdatedAt + 20 * MINUTE_MS);

        await reconnect();
        await waitForQuery(liveQueries, buildUserQuery(donor.id), ({status}) => status === 'pending');

        expect(connection.getState().lastUpdatedAt).toBe(lastUpdatedAt);
    });

    test('reports the server as unreachable on a silent connection, until it replies', async () => {
        const {device} = await startDonorDevice();
        const {connection, reconnect} = device.client;
        device.firestoreProxy.pause();

        await reconnect();
        const offlineState = await waitForState(connection, state => !state.isServerReachable);
        device.firestoreProxy.resume();
        await waitForState(connection, state => state.isServerReachable);

        expect(offlineState.isNetworkConnected).toBe(true);
    });

    test('keeps the object of a donation that did not change', async () => {
        const {donor, items, waitForList} = await startDonorDevice();

        await donor.call('cancelDonation', {donationId: items[0].id});

        expect((await waitForList(state => state.items.length === 1)).items[0]).toBe(items[1]);
    });

    test('keeps the cached list and user when the server confirms them', async () => {
        const {device, donor, retainList, waitForList} = await startDonorDevice();
        device.firestoreProxy.pause();
        await device.restart();
        retainList();
        const {items} = await waitForList(state => state.items);
        const session = await waitForState(device.client.session, ({status}) => status === 'ready');

        device.firestoreProxy.resume();
        await waitForQuery(device.client.liveQueries, buildUserQuery(donor.id));

        expect((await waitForList()).items).toBe(items);
        expect(device.client.session.getState()).toBe(session);
    });
});
