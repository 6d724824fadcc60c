import {HOUR_MS} from '../../src/domain/durations';
import {buildPhotoInput} from '../../test/buildPhotoInput';
import {START_TIME} from '../../test/server/fakeServices';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users, buildCompletion, completeStop, createDonationInStatus, failStop, getStatus, listEventTypes} = workflow;
const photo = buildPhotoInput();

async function getRoute() {
    return (await server.listRoutes(users.driver.id)).at(-1);
}

async function listStopStatuses() {
    return (await getRoute()).stops.map(stop => `${stop.kind} ${stop.status}`);
}

describe('startRoute', () => {
    test('activates a planned route', async () => {
        await createDonationInStatus('assigned');

        await users.driver.call('startRoute', {routeId: (await getRoute()).id});

        expect(await getRoute()).toMatchObject({status: 'active'});
    });

    test('does not recreate a route that was deleted', async () => {
        const donationId = await createDonationInStatus('assigned');
        const routeId = (await getRoute()).id;
        await users.admin.call('unmatchDonation', {donationId});

        await users.driver.call('startRoute', {routeId});

        expect(await getRoute()).toBeUndefined();
    });

    test('refuses another driver', async () => {
        await createDonationInStatus('assigned');

        await expect(users.otherDriver.call('startRoute', {routeId: (await getRoute()).id})).rejects.toMatchObject({
            details: {code: 'forbidden'},
        });
    });
});

describe('completeStops', () => {
    test('activates a route that was never started', async () => {
        await createDonationInStatus('picked_up');

        expect(await getRoute()).toMatchObject({status: 'active'});
    });

    test.each([
        ['5 hours slow', -5 * HOUR_MS, 0],
        ['plausible', HOUR_MS / 2, HOUR_MS / 2],
        ['5 hours fast', 5 * HOUR_MS, HOUR_MS],
    ])('limits a device time that is %s to the span since the assignment', async (_name, offset, expectedOffset) => {
        const donationId = await createDonationInStatus('assigned');
        server.clock.advance(HOUR_MS);

        await completeStop(donationId, 'pickup', {doneAt: START_TIME + offset});

        expect(await server.getDonation(donationId)).toMatchObject({pickedUpAt: START_TIME + expectedOffset});
    });

    test('never dates a delivery before its pickup', async () => {
        const donationId = await createDonationInStatus('assigned');
        server.clock.advance(HOUR_MS);
        await completeStop(donationId, 'pickup');

        await completeStop(donationId, 'dropoff', {doneAt: START_TIME});

        expect(await server.getDonation(donationId)).toMatchObject({deliveredAt: START_TIME + HOUR_MS});
    });

    test('refuses a dropoff before its pickup', async () => {
        const donationId = await createDonationInStatus('assigned');

        await expect(completeStop(donationId, 'dropoff')).rejects.toMatchObject({details: {code: 'conflict'}});
    });

    test('refuses a completion with neither photo nor note', async () => {
        const donationId = await createDonationInStatus('assigned');

        await expect(completeStop(donationId, 'pickup', {note: ' '})).rejects.toMatchObject({
            details: {userMessage: 'Add a photo or a note.'},
        });
    });

    test('records one event and one photo when Mark done is tapped twice', async () => {
        const donationId = await createDonationInStatus('assigned');

        await completeStop(donationId, 'pickup', {photo});
        await completeStop(donationId, 'pickup', {photo, doneAt: START_TIME + 1});

        expect((await listEventTypes(donationId)).slice(3)).toEqual(['picked_up']);
        expect(await server.listDocuments('photos')).toHaveLength(1);
    });

    test('keeps a second, different proof of a completed stop', async () => {
        const donationId = await createDonationInStatus('picked_up');

        await completeStop(donationId, 'pickup', {note: 'From the other phone'});

        expect((await server.listEvents(donationId)).at(-1)).toMatchObject({
            type: 'proof_added',
            note: 'From the other phone',
        });
    });

    test('completes several dropoffs with one photo that both donors can read', async () => {
        const firstId = await createDonationInStatus('picked_up');
        const secondId = await createDonationInStatus('picked_up', {donor: users.homeDonor});
        const [first, second] = await Promise.all([firstId, secondId].map(id => buildCompletion(id, 'dropoff')));

        await users.driver.call('completeStops', {...first, photo, stops: [...first.stops, ...second.stops]});

        expect(await getRoute()).toMatchObject({status: 'completed'});
        expect(await server.listDocuments('photos')).toMatchObject([
            {kind: 'proof', orgId: users.organization.id, donorIds: [users.donor.id, users.homeDonor.id]},
        ]);
    });

    test('notifies each staff member once of dropoffs that are completed together', async () => {
        const firstId = await createDonationInStatus('picked_up');
        const secondId = await createDonationInStatus('picked_up', {donor: users.homeDonor});
        const [first, second] = await Promise.all([firstId, secondId].map(id => buildCompletion(id, 'dropoff')));

        await users.driver.call('completeStops', {...first, stops: [...first.stops, ...second.stops]});

        expect(await workflow.listRecipients('Delivered')).toEqual(['admin', 'donor', 'homeDonor', 'member']);
    });

    test('does not repeat "Delivered" when it only adds a proof', async () => {
        const donationId = await createDonationInStatus('delivered');

        await completeStop(donationId, 'dropoff', {photo});

        expect(await workflow.listRecipients('Delivered')).toEqual(['admin', 'donor', 'member']);
    });

    test('only adds its proof after the staff have confirmed receipt', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await users.admin.call('confirmReceipt', {donationId, measurement: null});
        expect(await getRoute()).toMatchObject({status: 'completed'});

        const result = await completeStop(donationId, 'dropoff', {photo});

        expect(result).toEqual({conflictStopIds: []});
        expect((await listEventTypes(donationId)).slice(4)).toEqual(['receipt_confirmed', 'proof_added']);
        expect((await getRoute()).stops[1].photoUrl).toBe((await server.listDocuments('photos'))[0].id);
    });
});

describe('failStop', () => {
    test('returns a failed pickup to Matched, removes its dropoff and tells the staff', async () => {
        const donationId = await createDonationInStatus('assigned');

        await failStop(donationId, 'pickup');

        expect(await server.getDonation(donationId)).toMatchObject({status: 'matched', issue: {type: 'pickup_failed'}});
        expect(await listStopStatuses()).toEqual(['pickup failed']);
        expect(await workflow.listRecipients('Pickup failed')).toEqual(['admin', 'member']);
    });

    test('leaves a failed dropoff In transit and tells the staff', async () => {
        const donationId = await createDonationInStatus('picked_up');

        await failStop(donationId, 'dropoff');

        expect(await server.getDonation(donationId)).toMatchObject({status: 'picked_up', deliveredAt: null});
        expect(await workflow.listRecipients('Dropoff failed')).toEqual(['admin', 'member']);
    });

    test('lets the staff confirm receipt after a failed dropoff', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await failStop(donationId, 'dropoff');

        await users.admin.call('confirmReceipt', {donationId, measurement: null});

        expect(await server.getDonation(donationId)).toMatchObject({status: 'delivered', issue: null});
    });
});

describe('resendDriver', () => {
    test('adds a dropoff to the route of the day, which delivers the donation', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await failStop(donationId, 'dropoff');
        server.clock.advance(24 * HOUR_MS);

        await users.admin.call('resendDriver', {donationId});
        await completeStop(donationId, 'dropoff');

        expect(await getRoute()).toMatchObject({date: '2027-03-11', stops: [{kind: 'dropoff', status: 'done'}]});
        expect(await getStatus(donationId)).toBe('delivered');
    });

    test('is refused when no dropoff has failed', async () => {
        const donationId = await createDonationInStatus('picked_up');

        await expect(users.admin.call('resendDriver', {donationId})).rejects.toMatchObject({
            details: {code: 'conflict'},
        });
    });
});
