import {HOUR_MS} from '../../src/domain/durations';
import {DONATION_STATUSES} from '../../src/entities/Donation';
import {START_TIME} from '../../test/server/fakeServices';
import {buildDonationInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users} = workflow;

async function createDonationInStatus(status) {
    if (status !== 'expired') {
        return workflow.createDonationInStatus(status);
    }
    const donationId = await workflow.createDonationInStatus('open');
    server.clock.advance(2 * HOUR_MS);
    await server.runJobs();
    return donationId;
}

// Written out from the product rules, independently of the transition table: the resulting status by source status.
const OPERATIONS = [
    {
        name: 'updateDonation',
        expectedStatuses: {open: 'open', matched: 'matched'},
        call: donationId =>
            users.donor.call('updateDonation', {donationId, donation: buildDonationInput(START_TIME, {quantity: 5})}),
    },
    {
        name: 'cancelDonation',
        expectedStatuses: {open: 'cancelled', matched: 'cancelled'},
        call: donationId => users.donor.call('cancelDonation', {donationId}),
    },
    {
        name: 'requestCancellation',
        expectedStatuses: {assigned: 'assigned'},
        call: donationId => users.donor.call('requestCancellation', {donationId, note: ''}),
    },
    {
        name: 'claimDonation',
        expectedStatuses: {open: 'matched'},
        call: donationId => users.member.call('claimDonation', {donationId}),
    },
    {
        name: 'assignDriver',
        expectedStatuses: {matched: 'assigned', assigned: 'assigned'},
        call: donationId => workflow.assignDriver(donationId, users.otherDriver),
    },
    {
        name: 'unmatchDonation',
        expectedStatuses: {matched: 'open', assigned: 'open'},
        call: donationId => users.member.call('unmatchDonation', {donationId}),
    },
    {
        name: 'handBackPickup',
        expectedStatuses: {assigned: 'matched'},
        call: donationId => users.driver.call('handBackPickup', {donationId, reason: 'unwell', note: ''}),
    },
    {
        name: 'confirmReceipt',
        expectedStatuses: {picked_up: 'delivered', delivered: 'delivered'},
        call: donationId =>
            users.member.call('confirmReceipt', {
                donationId,
                measurement: {quantity: 18, weightKg: null, temperatureC: null},
            }),
    },
];

describe.each(DONATION_STATUSES)('a donation in status %s', status => {
    const allowedOperations = OPERATIONS.filter(({expectedStatuses}) => status in expectedStatuses);

    for (const {name, call, expectedStatuses} of allowedOperations) {
        test(`accepts ${name} and is then ${expectedStatuses[status]}`, async () => {
            const donationId = await createDonationInStatus(status);
            const {eventCount} = await server.getDonation(donationId);

            await call(donationId);

            const newEvents = (await server.listEvents(donationId)).slice(eventCount);
            expect(await workflow.getStatus(donationId)).toBe(expectedStatuses[status]);
            expect([newEvents[0].fromStatus, newEvents.at(-1).toStatus]).toEqual([status, expectedStatuses[status]]);
        });
    }

    test('refuses every other operation and stays unchanged', async () => {
        const donationId = await createDonationInStatus(status);
        const expectedDonation = await server.getDonation(donationId);

        for (const {call} of OPERATIONS.filter(operation => !allowedOperations.includes(operation))) {
            await expect(call(donationId)).rejects.toMatchObject({
                details: {code: expect.stringMatching(/^(conflict|forbidden)$/)},
            });
        }

        expect(await server.getDonation(donationId)).toEqual(expectedDonation);
    });
});

test('records the whole job as one ordered timeline', async () => {
    const donationId = await createDonationInStatus('delivered');

    expect(await server.listEvents(donationId)).toMatchObject([
        {seq: 0, type: 'created', fromStatus: null, toStatus: 'open', actorId: users.donor.id, actorName: null},
        {seq: 1, type: 'claimed', fromStatus: 'open', toStatus: 'matched', actorName: 'Ada Okafor'},
        {seq: 2, type: 'assigned', fromStatus: 'matched', toStatus: 'assigned', orgName: 'Riverside Pantry'},
        {seq: 3, type: 'picked_up', fromStatus: 'assigned', toStatus: 'picked_up', actorName: 'Diego Novak'},
        {seq: 4, type: 'delivered', fromStatus: 'picked_up', toStatus: 'delivered', note: 'Handed over at the door'},
    ]);
});

test.each([
    ['matched', 'Donation matched', ['donor']],
    ['assigned', 'Driver assigned', ['donor']],
    ['assigned', 'New pickup', ['driver']],
    ['picked_up', 'Picked up', ['admin', 'donor', 'member']],
    ['delivered', 'Delivered', ['admin', 'donor', 'member']],
])('reaching %s sends "%s" to %j', async (status, title, expectedRecipients) => {
    await createDonationInStatus(status);

    expect(await workflow.listRecipients(title)).toEqual(expectedRecipients);
});

test('a confirmed receipt sends "Delivered" to the donor, the driver and the other staff', async () => {
    const donationId = await createDonationInStatus('picked_up');

    await users.admin.call('confirmReceipt', {donationId, measurement: null});

    expect(await workflow.listRecipients('Delivered')).toEqual(['donor', 'driver', 'member']);
});

test('a failed push blocks neither the claim nor its stored notification', async () => {
    const donationId = await createDonationInStatus('open');
    await users.donor.call('registerPushToken', {pushToken: 'donor-device'});
    const send = jest.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway is unreachable'));

    await users.admin.call('claimDonation', {donationId});

    expect(send).toHaveBeenCalledTimes(1);
    expect(await workflow.getStatus(donationId)).toBe('matched');
    expect(await workflow.listRecipients('Donation matched')).toEqual(['donor']);
});
