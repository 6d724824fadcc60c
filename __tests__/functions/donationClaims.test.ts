import {DAY_MS, HOUR_MS} from '../../src/domain/durations';
import {LIMITS} from '../../src/entities/limits';
import {START_TIME} from '../../test/server/fakeServices';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users, createDonationInStatus, listEventTypes, listRecipients} = workflow;

describe('a lost claim', () => {
    test.each([
        ['matched', 'otherAdmin', 'already-claimed', 'Already claimed by another organization'],
        ['delivered', 'otherAdmin', 'already-claimed', 'Already claimed by another organization'],
        ['matched', 'member', 'conflict', 'Your organization has already claimed this donation.'],
        ['cancelled', 'admin', 'conflict', 'This donation was cancelled.'],
    ])('of a %s donation by %s is refused as %s', async (status, userKey, code, userMessage) => {
        const donationId = await createDonationInStatus(status);

        await expect(users[userKey].call('claimDonation', {donationId})).rejects.toMatchObject({
            details: {code, userMessage},
        });
    });

    test('at the deadline says that the donation has expired, before the job has run', async () => {
        const donationId = await createDonationInStatus('open');
        server.clock.advance(2 * HOUR_MS);

        await expect(users.admin.call('claimDonation', {donationId})).rejects.toMatchObject({
            details: {code: 'conflict', userMessage: 'This donation has expired.'},
        });
    });

    test('of an unknown id is refused as not-found', async () => {
        await expect(users.admin.call('claimDonation', {donationId: 'unknown'})).rejects.toMatchObject({
            details: {code: 'not-found'},
        });
    });
});

describe('the daily limit on home claims', () => {
    beforeEach(() =>
        server.collections.rateLimits
            .doc(`homeClaims_${users.organization.id}`)
            .set({count: LIMITS.homeClaimsPerDay - 1, expiresAt: START_TIME + DAY_MS}),
    );

    test('accepts the last claim and refuses the next, by any staff member', async () => {
        await createDonationInStatus('matched', {donor: users.homeDonor});
        const donationId = await server.postDonation(users.homeDonor);

        await expect(users.member.call('claimDonation', {donationId})).rejects.toMatchObject({
            details: {code: 'rate-limited'},
        });
    });

    test('does not apply to a business’s donation', async () => {
        await createDonationInStatus('matched', {donor: users.homeDonor});

        expect(await workflow.getStatus(await createDonationInStatus('matched'))).toBe('matched');
    });
});

describe('unmatchDonation', () => {
    test('deletes a route that has no other stop', async () => {
        await users.admin.call('unmatchDonation', {donationId: await createDonationInStatus('assigned')});

        expect(await server.listRoutes(users.driver.id)).toEqual([]);
    });

    test('tells the donor and the driver', async () => {
        await users.admin.call('unmatchDonation', {donationId: await createDonationInStatus('assigned')});

        expect(await listRecipients('Donation unmatched')).toEqual(['donor']);
        expect(await listRecipients('Pickup taken off your route')).toEqual(['driver']);
    });

    test('is refused past the organization’s daily limit', async () => {
        const donationId = await createDonationInStatus('matched');
        const rateLimit = server.collections.rateLimits.doc(`unmatches_${users.organization.id}`);
        await rateLimit.set({count: LIMITS.unmatchesPerDay, expiresAt: START_TIME + DAY_MS});

        await expect(users.member.call('unmatchDonation', {donationId})).rejects.toMatchObject({
            details: {code: 'rate-limited'},
        });
    });
});

test('cancelling a Matched donation notifies its staff', async () => {
    await users.donor.call('cancelDonation', {donationId: await createDonationInStatus('matched')});

    expect(await listRecipients('Donation cancelled')).toEqual(['admin', 'member']);
});

describe('a cancellation request', () => {
    let donationId;

    beforeEach(async () => {
        donationId = await createDonationInStatus('assigned');
        await users.donor.call('requestCancellation', {donationId, note: 'The fridge broke'});
    });

    test('reaches the staff and the driver', async () => {
        expect(await listRecipients('Cancellation requested')).toEqual(['admin', 'driver', 'member']);
    });

    test('cannot be made twice', async () => {
        await expect(users.donor.call('requestCancellation', {donationId, note: ''})).rejects.toMatchObject({
            details: {userMessage: 'You’ve already asked to cancel this donation.'},
        });
    });

    test('when accepted, unmatches and cancels the donation', async () => {
        await users.admin.call('answerCancellation', {donationId, isAccepted: true});

        expect((await listEventTypes(donationId)).slice(-2)).toEqual(['unmatched', 'cancelled']);
        expect(await server.listRoutes(users.driver.id)).toEqual([]);
        expect(await listRecipients('Donation cancelled')).toEqual(['donor', 'driver', 'member']);
    });

    test('when declined, keeps the assignment', async () => {
        await users.admin.call('answerCancellation', {donationId, isAccepted: false});

        expect(await server.getDonation(donationId)).toMatchObject({status: 'assigned', cancellationRequest: null});
        expect(await listRecipients('The pickup is still on')).toEqual(['donor', 'driver']);
    });

    test('cannot be answered twice', async () => {
        await users.admin.call('answerCancellation', {donationId, isAccepted: false});

        await expect(users.member.call('answerCancellation', {donationId, isAccepted: true})).rejects.toMatchObject({
            details: {code: 'conflict'},
        });
    });

    test('can still be accepted after the driver hands the pickup back', async () => {
        await users.driver.call('handBackPickup', {donationId, reason: 'other', note: ''});

        await users.admin.call('answerCancellation', {donationId, isAccepted: true});

        expect(await server.getDonation(donationId)).toMatchObject({status: 'cancelled', issue: null});
    });

    test('is settled by the pickup, and the donor is told', async () => {
        await workflow.completeStop(donationId, 'pickup');

        expect(await server.getDonation(donationId)).toMatchObject({status: 'picked_up', cancellationRequest: null});
        expect(await listRecipients('Too late to cancel')).toEqual(['donor']);
    });
});
