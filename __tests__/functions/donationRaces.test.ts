import {checkDueDonations} from '../../functions/src/donations/checkDueDonations';
import {HOUR_MS} from '../../src/domain/durations';
import {START_TIME} from '../../test/server/fakeServices';
import {buildDonationInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users, assignDriver, createDonationInStatus, listEventTypes} = workflow;

/** Resolves to "accepted", or to the message that the caller reads. */
function getOutcome(call) {
    return call.then(
        () => 'accepted',
        error => error.details.userMessage,
    );
}

function repeatConcurrently(count, create) {
    return Promise.all(Array.from({length: count}, create));
}

test('one of 20 concurrent claims wins, and every loser is told so', async () => {
    const organizations = await repeatConcurrently(20, () => server.createOrganization());
    const donationId = await createDonationInStatus('open');

    const outcomes = await Promise.all(
        organizations.map(({admin}) => getOutcome(admin.call('claimDonation', {donationId}))),
    );

    expect(outcomes.toSorted()).toEqual([...new Array(19).fill('Already claimed by another organization'), 'accepted']);
    expect(await server.getDonation(donationId)).toMatchObject({orgId: organizations[outcomes.indexOf('accepted')].id});
    expect(await listEventTypes(donationId)).toEqual(['created', 'claimed']);
});

test('a claim against a cancellation ends cancelled, and the staff learn it either way', async () => {
    const donationId = await createDonationInStatus('open');

    const [claimOutcome] = await Promise.all([
        getOutcome(users.admin.call('claimDonation', {donationId})),
        users.donor.call('cancelDonation', {donationId}),
    ]);

    expect([
        ['accepted', ['created', 'claimed', 'cancelled'], ['admin', 'member']],
        ['This donation was cancelled.', ['created', 'cancelled'], []],
    ]).toContainEqual([
        claimOutcome,
        await listEventTypes(donationId),
        await workflow.listRecipients('Donation cancelled'),
    ]);
});

test('a claim against an edit keeps both, and the staff hear of an edit that came second', async () => {
    const donationId = await createDonationInStatus('open');

    await Promise.all([
        users.admin.call('claimDonation', {donationId}),
        users.donor.call('updateDonation', {donationId, donation: buildDonationInput(START_TIME, {quantity: 3})}),
    ]);

    expect(await server.getDonation(donationId)).toMatchObject({status: 'matched', quantity: 3});
    expect([
        [
            ['created', 'claimed', 'edited'],
            ['admin', 'member'],
        ],
        [['created', 'edited', 'claimed'], []],
    ]).toContainEqual([await listEventTypes(donationId), await workflow.listRecipients('Donation changed')]);
});

test('a claim against the expiry job ends either claimed or expired', async () => {
    const donationId = await createDonationInStatus('open');
    const deadline = START_TIME + 2 * HOUR_MS;
    server.clock.setTime(deadline - 1);

    const [claimOutcome] = await Promise.all([
        getOutcome(users.admin.call('claimDonation', {donationId})),
        checkDueDonations({...server.dependencies, clock: {getTime: () => deadline}}),
    ]);

    expect([
        ['accepted', ['created', 'claimed']],
        ['This donation has expired.', ['created', 'expired']],
    ]).toContainEqual([claimOutcome, await listEventTypes(donationId)]);
});

test('10 concurrent assignments to one driver make one route of 20 stops', async () => {
    const donationIds = [];
    while (donationIds.length < 10) {
        donationIds.push(await createDonationInStatus('matched'));
    }

    await Promise.all(donationIds.map(id => assignDriver(id)));

    const routes = await server.listRoutes(users.driver.id);
    expect(routes.map(route => route.donationIds.toSorted())).toEqual([donationIds.toSorted()]);
    expect(routes[0].stops.map(stop => stop.seq)).toEqual([...new Array(20).keys()]);
});

test('a reorder against an assignment keeps the new order and the new stops', async () => {
    const firstId = await createDonationInStatus('assigned');
    const secondId = await createDonationInStatus('assigned');
    const addedId = await createDonationInStatus('matched');
    const [{id: routeId, stops}] = await server.listRoutes(users.driver.id);

    await Promise.all([
        users.driver.call('reorderStops', {routeId, stopIds: [2, 0, 1, 3].map(index => stops[index].id)}),
        assignDriver(addedId),
    ]);

    const donationIds = (await server.getRoute(routeId)).stops.map(stop => stop.donationId);
    expect(donationIds).toEqual([secondId, firstId, firstId, secondId, addedId, addedId]);
});

test('a dropoff against a receipt delivers once and keeps the proof', async () => {
    const donationId = await createDonationInStatus('picked_up');
    const completion = await workflow.buildCompletion(donationId, 'dropoff', {note: 'Left at dock B'});

    await Promise.all([
        users.driver.call('completeStops', completion),
        users.admin.call('confirmReceipt', {donationId, measurement: null}),
    ]);

    expect([['delivered'], ['receipt_confirmed', 'proof_added']]).toContainEqual(
        (await listEventTypes(donationId)).slice(4),
    );
    expect((await server.getRoute(completion.routeId)).stops[1]).toMatchObject({note: 'Left at dock B'});
});
