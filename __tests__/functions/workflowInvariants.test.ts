import fc from 'fast-check';
import {MINUTE_MS} from '../../src/domain/durations';
import {validateStopOrder} from '../../src/domain/validateStopOrder';
import {buildDonationInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users} = setUpWorkflow(server);

const SEEDS = [1, 2, 3, 4];
const STEP_COUNT = 90;
const USER_KEYS = ['donor', 'homeDonor', 'admin', 'member', 'otherAdmin', 'driver', 'otherDriver'];
const REFUSAL_CODES = ['invalid-input', 'forbidden', 'not-found', 'conflict', 'already-claimed'];
const STATUS_CHANGES = [
    'null>open',
    'open>matched',
    'open>cancelled',
    'open>expired',
    'matched>assigned',
    'matched>open',
    'matched>cancelled',
    'assigned>matched',
    'assigned>open',
    'assigned>picked_up',
    'picked_up>delivered',
];

const selectItem = (items, choice) => items[choice % items.length];

/** Each step names its usual caller and builds its input. `stop` may have left its route, as in an offline queue. */
const STEPS = {
    updateDonation: ({donation}) => [
        donation.donorId,
        {donationId: donation.id, donation: buildDonationInput(server.clock.getTime())},
    ],
    cancelDonation: ({donation}) => [donation.donorId, {donationId: donation.id}],
    requestCancellation: ({donation}) => [donation.donorId, {donationId: donation.id, note: ''}],
    answerCancellation: ({donation, choice}) => [
        users.member.id,
        {donationId: donation.id, isAccepted: choice % 2 === 0},
    ],
    claimDonation: ({donation}) => [users.admin.id, {donationId: donation.id}],
    unmatchDonation: ({donation}) => [users.admin.id, {donationId: donation.id}],
    assignDriver: ({donation, choice}) => [
        users.member.id,
        {donationIds: [donation.id], driverId: selectItem([users.driver, users.otherDriver], choice).id, date: null},
    ],
    handBackPickup: ({donation}) => [donation.driverId, {donationId: donation.id, reason: 'other', note: ''}],
    resendDriver: ({donation}) => [users.admin.id, {donationId: donation.id}],
    confirmReceipt: ({donation}) => [users.admin.id, {donationId: donation.id, measurement: null}],
    startRoute: ({route}) => route && [route.driverId, {routeId: route.id}],
    reorderStops: ({route, choice}) =>
        route && [route.driverId, {routeId: route.id, stopIds: [selectItem(route.stops, choice).id]}],
    completeStops: ({route, stop}) =>
        route && [
            route.driverId,
            {routeId: route.id, stops: [stop], doneAt: 0, note: 'Done', photo: null, measurement: null},
        ],
    failStop: ({route, stop}) =>
        route && [route.driverId, {routeId: route.id, stop, doneAt: 0, reason: 'other', note: ''}],
};

// Steps that move a donation forward are more frequent, so that a run reaches the late statuses.
const stepArbitrary = fc.record({
    operation: fc.oneof(
        {weight: 5, arbitrary: fc.constantFrom(...Object.keys(STEPS))},
        {weight: 6, arbitrary: fc.constantFrom('claimDonation', 'assignDriver', 'completeStops')},
        {weight: 1, arbitrary: fc.constant('runJobs')},
    ),
    userKey: fc.oneof({weight: 6, arbitrary: fc.constant(null)}, {weight: 1, arbitrary: fc.constantFrom(...USER_KEYS)}),
    donationChoice: fc.nat(999),
    choice: fc.nat(999),
});

async function readState() {
    const [donations, contacts, routes, events] = await Promise.all(
        ['donations', 'donationContacts', 'routes', 'statusEvents'].map(path => server.listDocuments(path)),
    );
    return {donations, contacts, routes, events};
}

function expectEventsToReplay(donation, events) {
    let status = null;
    events
        .toSorted((first, second) => first.seq - second.seq)
        .forEach((event, index) => {
            expect(event).toMatchObject({seq: index, fromStatus: status});
            expect([...STATUS_CHANGES, `${status}>${status}`]).toContain(`${status}>${event.toStatus}`);
            status = event.toStatus;
        });
    expect(donation).toMatchObject({status, eventCount: events.length});
}

function expectStopsToAgree(donation, routes) {
    const pendingStops = routes.flatMap(route =>
        route.stops
            .filter(stop => stop.donationId === donation.id && stop.status === 'pending')
            .map(({kind}) => ({kind, routeId: route.id, driverId: route.driverId})),
    );
    const expectedKinds = {assigned: ['pickup', 'dropoff'], picked_up: donation.issue ? [] : ['dropoff']};
    const {status, routeId, driverId} = donation;
    expect(pendingStops).toEqual((expectedKinds[status] ?? []).map(kind => ({kind, routeId, driverId})));
}

function expectRouteToBeConsistent({stops, status, donationIds}) {
    expect(validateStopOrder(stops).isValid).toBe(true);
    expect(stops.map(stop => stop.seq)).toEqual([...stops.keys()]);
    expect(new Set(donationIds)).toEqual(new Set(stops.map(stop => stop.donationId)));
    expect(status === 'completed').toBe(stops.every(stop => stop.status !== 'pending'));
}

function expectInvariants({donations, contacts, routes, events}) {
    for (const donation of donations) {
        expectEventsToReplay(
            donation,
            events.filter(event => event.donationId === donation.id),
        );
        expectStopsToAgree(donation, routes);
        const contact = contacts.find(({id}) => id === donation.id);
        expect([null, donation.orgId]).toContain(contact.orgId);
        expect([null, donation.driverId]).toContain(contact.driverId);
    }
    routes.forEach(expectRouteToBeConsistent);
}

/** Keeps two donations unfinished, and returns their ids in posting order. */
async function replenishDonations(donationIds, {donations}) {
    const finalStatuses = ['delivered', 'cancelled', 'expired'];
    const activeIds = donationIds.filter(
        id => !finalStatuses.includes(donations.find(donation => donation.id === id).status),
    );
    while (activeIds.length < 2) {
        activeIds.push(await server.postDonation(selectItem([users.donor, users.homeDonor], donations.length)));
    }
    return activeIds;
}

async function runStep({operation, userKey, choice}, donation, route) {
    if (operation === 'runJobs') {
        server.clock.advance(45 * MINUTE_MS);
        return server.runJobs();
    }
    const routeStop =
        route && selectItem(route.stops.filter(stop => stop.donationId === donation.id).slice(-2), choice);
    const stop = routeStop && {stopId: routeStop.id, donationId: donation.id, kind: routeStop.kind};
    const [usualUserId, input] = STEPS[operation]({donation, route, stop, choice}) ?? [];
    const userId = userKey === null ? usualUserId : users[userKey].id;
    if (userId && input) {
        await server
            .getActor(userId)
            .call(operation, input)
            .catch(error => expect(REFUSAL_CODES).toContain(error.details.code));
    }
}

test.each(SEEDS)('random operations by random roles keep the invariants (seed %d)', async seed => {
    const lastRoutesByDonationId = new Map();
    let donationIds = [];
    let state = await readState();

    for (const step of fc.sample(fc.noBias(stepArbitrary), {seed, numRuns: STEP_COUNT})) {
        donationIds = await replenishDonations(donationIds, state);
        const donation = await server.getDonation(selectItem(donationIds, step.donationChoice));
        const currentRoute = state.routes.find(route => route.id === donation.routeId);
        lastRoutesByDonationId.set(donation.id, currentRoute ?? lastRoutesByDonationId.get(donation.id));

        await runStep(step, donation, lastRoutesByDonationId.get(donation.id));

        state = await readState();
        expectInvariants(state);
    }
    expect(state.events.map(event => event.toStatus)).toContain('picked_up');
});
