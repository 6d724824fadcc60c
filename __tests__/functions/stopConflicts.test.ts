import {deleteDocuments} from '../../functions/src/jobs/deleteDocuments';
import {buildPhotoInput} from '../../test/buildPhotoInput';
import {buildProfileInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users, assignDriver, buildCompletion, createDonationInStatus, listRecipients} = workflow;
const photo = buildPhotoInput();

const unmatchDonation = donationId => users.admin.call('unmatchDonation', {donationId});
const removeDriver = () => users.admin.call('removeMember', {memberId: users.driver.id});

const PLAN_CHANGES = {
    'an unmatch': unmatchDonation,
    'a change of driver': donationId => assignDriver(donationId, users.otherDriver),
    'a change of driver and back': async donationId => {
        await assignDriver(donationId, users.otherDriver);
        await assignDriver(donationId);
    },
    'a cancellation': async donationId => {
        await users.donor.call('requestCancellation', {donationId, note: ''});
        await users.admin.call('answerCancellation', {donationId, isAccepted: true});
    },
    'the driver’s removal': removeDriver,
    'the driver’s removal and registration as a donor': async () => {
        await removeDriver();
        const input = {profile: buildProfileInput(), unitSystem: 'metric', donorType: 'home'};
        await users.driver.call('registerDonor', input);
    },
};

test.each(Object.keys(PLAN_CHANGES))('a pickup sent after %s is kept as a report with its proof', async name => {
    const donationId = await createDonationInStatus('assigned');
    const measurement = {quantity: 12, weightKg: null, temperatureC: null};
    const completion = await buildCompletion(donationId, 'pickup', {photo, measurement});
    await PLAN_CHANGES[name](donationId);
    const expectedDonation = await server.getDonation(donationId);

    const result = await users.driver.call('completeStops', completion);

    const [storedPhoto] = await server.listDocuments('photos', {orgId: users.organization.id});
    expect(result).toEqual({conflictStopIds: [completion.stops[0].stopId]});
    expect(await server.getDonation(donationId)).toEqual(expectedDonation);
    expect(await server.listDocuments('reports')).toMatchObject([
        {orgId: users.organization.id, donationId, note: completion.note, photoUrl: storedPhoto.id, measurement},
    ]);
});

test('a dropoff whose pickup conflicted is a conflict too', async () => {
    const donationId = await createDonationInStatus('assigned');
    const completions = [await buildCompletion(donationId, 'pickup'), await buildCompletion(donationId, 'dropoff')];
    await assignDriver(donationId, users.otherDriver);

    for (const completion of completions) {
        await users.driver.call('completeStops', completion);
    }

    expect((await server.listDocuments('reports')).map(report => report.stopKind).sort()).toEqual([
        'dropoff',
        'pickup',
    ]);
});

test('a reported issue that conflicts keeps its reason', async () => {
    const donationId = await createDonationInStatus('assigned');
    const failure = await workflow.buildFailure(donationId, 'pickup');
    await unmatchDonation(donationId);

    await users.driver.call('failStop', failure);

    expect(await server.listDocuments('reports')).toMatchObject([
        {stopStatus: 'failed', note: 'Nobody was there: Rang twice'},
    ]);
});

test('the other dropoffs of a call are applied when one conflicts', async () => {
    const unmatchedId = await createDonationInStatus('assigned');
    const pickedUpId = await createDonationInStatus('picked_up');
    const [stale, valid] = await Promise.all([unmatchedId, pickedUpId].map(id => buildCompletion(id, 'dropoff')));
    await unmatchDonation(unmatchedId);

    const result = await users.driver.call('completeStops', {...valid, stops: [...stale.stops, ...valid.stops]});

    expect(result).toEqual({conflictStopIds: [stale.stops[0].stopId]});
    expect(await workflow.getStatus(pickedUpId)).toBe('delivered');
});

describe('a replay after the request record is cleaned up', () => {
    async function sendTwice(operation, input) {
        const firstResult = await users.driver.call(operation, input, {requestId: 'queued'});
        await deleteDocuments(server.collections.requests);
        expect(await users.driver.call(operation, input, {requestId: 'queued'})).toEqual(firstResult);
    }

    test('does not report a conflict again', async () => {
        const donationId = await createDonationInStatus('assigned');
        const completion = await buildCompletion(donationId, 'pickup', {photo});
        await unmatchDonation(donationId);

        await sendTwice('completeStops', completion);

        expect(await server.listDocuments('reports')).toHaveLength(1);
        expect(await server.listDocuments('photos')).toHaveLength(1);
        expect(await listRecipients('Offline conflict')).toEqual(['admin', 'member']);
    });

    test('does not turn an applied failure into a conflict', async () => {
        const donationId = await createDonationInStatus('assigned');

        await sendTwice('failStop', await workflow.buildFailure(donationId, 'pickup'));

        expect(await server.listDocuments('reports')).toEqual([]);
    });
});

describe('an entry without a matching assignment', () => {
    async function expectRefusal(user, completion) {
        await expect(user.call('completeStops', completion)).rejects.toMatchObject({details: {code: 'forbidden'}});
        expect([...(await server.listDocuments('reports')), ...(await server.listDocuments('photos'))]).toEqual([]);
    }

    test('is refused for another driver’s stop, even under the caller’s own route id', async () => {
        const completion = await buildCompletion(await createDonationInStatus('assigned'), 'pickup', {photo});
        const routeId = completion.routeId.replace(users.driver.id, users.otherDriver.id);

        await expectRefusal(users.otherDriver, {...completion, routeId});
    });

    test('is refused for the caller’s stop with another donation’s id', async () => {
        const completion = await buildCompletion(await createDonationInStatus('assigned'), 'pickup', {photo});
        const donationId = await createDonationInStatus('matched');

        await expectRefusal(users.driver, {...completion, stops: [{...completion.stops[0], donationId}]});
    });
});

test('a stop accepts at most five different entries', async () => {
    const donationId = await createDonationInStatus('assigned');
    const completion = await buildCompletion(donationId, 'pickup');
    await unmatchDonation(donationId);
    for (const note of ['1', '2', '3', '4', '5']) {
        await users.driver.call('completeStops', {...completion, note});
    }

    await expect(users.driver.call('completeStops', completion)).rejects.toThrow('Entry limit exceeded');
});

test('the staff resolve a report', async () => {
    const donationId = await createDonationInStatus('assigned');
    const completion = await buildCompletion(donationId, 'pickup');
    await unmatchDonation(donationId);
    await users.driver.call('completeStops', completion);
    const [{id: reportId}] = await server.listDocuments('reports');

    await users.member.call('resolveReport', {reportId});

    expect(await server.listDocuments('reports')).toMatchObject([{resolvedAt: server.clock.getTime()}]);
});
