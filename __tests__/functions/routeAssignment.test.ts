import {DAY_MS, HOUR_MS} from '../../src/domain/durations';
import {LIMITS} from '../../src/entities/limits';
import {START_TIME} from '../../test/server/fakeServices';
import {buildAddressInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users, assignDriver, createDonationInStatus, listEventTypes, listRecipients} = workflow;

async function getRoute(driver = users.driver) {
    const routes = await server.listRoutes(driver.id);
    expect(routes).toHaveLength(1);
    return routes[0];
}

describe('assignDriver', () => {
    test('adds a pickup and a dropoff with all that the driver needs offline', async () => {
        const donationId = await createDonationInStatus('assigned');

        expect(await getRoute()).toMatchObject({
            date: '2027-03-10',
            status: 'planned',
            donationIds: [donationId],
            stops: [
                {seq: 0, kind: 'pickup', address: buildAddressInput(), phone: {e164: users.donor.phone}},
                {seq: 1, kind: 'dropoff', name: 'Riverside Pantry', address: {instructions: 'Loading dock B'}},
            ],
        });
    });

    test('puts a Los Angeles pickup on 31 January at 21:30 on the route of 31 January', async () => {
        const address = buildAddressInput({lat: 34.05, lng: -118.24});
        const organization = await server.createOrganization({address});
        const driver = await server.addDriver(organization);
        server.clock.setTime(Date.parse('2027-01-31T21:30-08:00'));
        const donationId = await server.postDonation(users.donor, {address});
        await organization.admin.call('claimDonation', {donationId});

        await organization.admin.call('assignDriver', {donationIds: [donationId], driverId: driver.id, date: null});

        expect(await getRoute(driver)).toMatchObject({date: '2027-01-31'});
    });

    test('reactivates a completed route', async () => {
        await createDonationInStatus('delivered');
        expect(await getRoute()).toMatchObject({status: 'completed'});
        server.clock.advance(5 * HOUR_MS);

        await createDonationInStatus('assigned');

        expect(await getRoute()).toMatchObject({
            status: 'active',
            stops: ['done', 'done', 'pending', 'pending'].map(status => ({status})),
        });
    });

    test('adds one stop pair and one event when Assign is tapped twice', async () => {
        const donationId = await createDonationInStatus('assigned');

        await assignDriver(donationId);

        expect((await getRoute()).stops).toHaveLength(2);
        expect(await listEventTypes(donationId)).toEqual(['created', 'claimed', 'assigned']);
    });

    test('assigns several donations in order, with one notification to the driver', async () => {
        const donationIds = [await createDonationInStatus('matched'), await createDonationInStatus('matched')];

        await users.admin.call('assignDriver', {donationIds, driverId: users.driver.id, date: null});

        expect(await getRoute()).toMatchObject({donationIds});
        expect(await server.listNotifications(users.driver.id)).toMatchObject([{title: 'New pickups'}]);
    });

    test('assigns none of several donations if one is refused', async () => {
        const donationIds = [await createDonationInStatus('matched'), await createDonationInStatus('open')];

        await expect(
            users.admin.call('assignDriver', {donationIds, driverId: users.driver.id, date: null}),
        ).rejects.toMatchObject({details: {code: 'forbidden'}});
        expect(await server.listRoutes(users.driver.id)).toEqual([]);
    });

    test('moves the stops and the contact access to another driver, and tells the first', async () => {
        const donationId = await createDonationInStatus('assigned');

        await assignDriver(donationId, users.otherDriver);

        expect(await server.listRoutes(users.driver.id)).toEqual([]);
        expect(await getRoute(users.otherDriver)).toMatchObject({donationIds: [donationId]});
        expect(await server.getContact(donationId)).toMatchObject({driverId: users.otherDriver.id});
        expect(await listRecipients('Pickup taken off your route')).toEqual(['driver']);
    });

    test('moves a pickup to another day of its window', async () => {
        const donationId = await createDonationInStatus('assigned', {windowEnd: START_TIME + DAY_MS});

        await assignDriver(donationId, users.driver, '2027-03-11');

        expect(await getRoute()).toMatchObject({date: '2027-03-11'});
    });

    test('refuses a day outside the window', async () => {
        const donationId = await createDonationInStatus('matched');

        await expect(assignDriver(donationId, users.driver, '2027-03-11')).rejects.toMatchObject({
            details: {fieldErrors: {date: expect.any(String)}},
        });
    });

    test('refuses a driver of another organization', async () => {
        const donationId = await createDonationInStatus('matched');
        const foreignDriver = await server.addDriver(users.otherOrganization);

        await expect(assignDriver(donationId, foreignDriver)).rejects.toMatchObject({details: {code: 'conflict'}});
    });

    test('fills a route up to the stop limit and no further', async () => {
        await createDonationInStatus('assigned');
        const route = await getRoute();
        const stops = new Array(LIMITS.stopsPerRoute - 2).fill(route.stops[0]);
        await server.collections.routes.doc(route.id).update({stops});
        await createDonationInStatus('assigned');

        await expect(createDonationInStatus('assigned')).rejects.toThrow('Stop limit exceeded');
    });
});

describe('handBackPickup', () => {
    test('keeps the claim, and gives the staff the reason', async () => {
        const donationId = await createDonationInStatus('assigned');

        await users.driver.call('handBackPickup', {donationId, reason: 'unwell', note: 'Fever'});

        expect(await server.getDonation(donationId)).toMatchObject({
            orgId: users.organization.id,
            driverId: null,
            issue: {type: 'handed_back', reason: 'unwell', note: 'Fever'},
        });
        expect(await listRecipients('Pickup handed back')).toEqual(['admin', 'member']);
    });

    test('leaves an issue that the next assignment clears', async () => {
        const donationId = await createDonationInStatus('assigned');
        await users.driver.call('handBackPickup', {donationId, reason: 'unwell', note: ''});

        await assignDriver(donationId, users.otherDriver);

        expect(await server.getDonation(donationId)).toMatchObject({issue: null, driverName: 'Noor Haddad'});
    });
});

describe('reorderStops', () => {
    let routeId;
    let stopIds;

    beforeEach(async () => {
        await createDonationInStatus('assigned');
        await createDonationInStatus('assigned');
        const route = await getRoute();
        routeId = route.id;
        stopIds = route.stops.map(stop => stop.id);
    });

    const selectStopIds = (...indexes) => indexes.map(index => stopIds[index]);

    test('stores the new order', async () => {
        await users.driver.call('reorderStops', {routeId, stopIds: selectStopIds(2, 0, 1, 3)});

        expect((await getRoute()).stops).toMatchObject(selectStopIds(2, 0, 1, 3).map((id, seq) => ({id, seq})));
    });

    test('keeps omitted stops at the end and ignores unknown ids', async () => {
        await users.driver.call('reorderStops', {routeId, stopIds: ['removed', ...selectStopIds(2, 3)]});

        expect((await getRoute()).stops.map(stop => stop.id)).toEqual(selectStopIds(2, 3, 0, 1));
    });

    test('tells the driver when the staff reorder', async () => {
        await users.member.call('reorderStops', {routeId, stopIds: selectStopIds(2, 0, 1, 3)});

        expect(await listRecipients('Route updated')).toEqual(['driver']);
    });

    test('refuses a dropoff above its pickup', async () => {
        await expect(users.driver.call('reorderStops', {routeId, stopIds: selectStopIds(1, 0)})).rejects.toMatchObject({
            details: {userMessage: 'A dropoff has to come after its pickup.'},
        });
    });

    test('refuses a route that has started', async () => {
        await users.driver.call('startRoute', {routeId});

        await expect(users.driver.call('reorderStops', {routeId, stopIds})).rejects.toMatchObject({
            details: {code: 'conflict'},
        });
    });
});
