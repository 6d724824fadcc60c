import {deliverBroadcast} from '../../functions/src/donations/broadcasts/deliverBroadcast';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {START_TIME} from '../../test/server/fakeServices';
import {buildAddressInput, buildDonationInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, createDonationInStatus, getStatus, listRecipients} = setUpWorkflow(server);

const ALL_STAFF = ['admin', 'member', 'otherAdmin'];
const KM_PER_DEGREE = 111.2;

async function runJobsAt(...offsetsMs) {
    for (const offsetMs of offsetsMs) {
        server.clock.setTime(START_TIME + offsetMs);
        await server.runJobs();
    }
}

function editDonation(donationId, overrides) {
    return users.donor.call('updateDonation', {donationId, donation: buildDonationInput(START_TIME, overrides)});
}

/** An address north of both organizations. */
function buildAddressAt(distanceKm) {
    return buildAddressInput({lat: 40.4406 + distanceKm / KM_PER_DEGREE, lng: -79.9959});
}

describe('"New donation nearby"', () => {
    test('reaches the staff within their own radius, once', async () => {
        await server.collections.organizations.doc(users.otherOrganization.id).update({serviceRadiusKm: 25});
        await createDonationInStatus('open', {address: buildAddressAt(20)});

        await runJobsAt(0, 0);

        expect(await listRecipients('New donation nearby')).toEqual(['otherAdmin']);
    });

    test('is not sent for a donation that is already claimed', async () => {
        await createDonationInStatus('matched');

        await runJobsAt(0);

        expect(await listRecipients('New donation nearby')).toEqual([]);
        expect(await server.listDocuments('broadcasts')).toEqual([]);
    });

    test('reaches the other organizations after an unmatch', async () => {
        const donationId = await createDonationInStatus('matched');
        await runJobsAt(0);

        await users.admin.call('unmatchDonation', {donationId});
        await runJobsAt(0);

        expect(await listRecipients('New donation nearby')).toEqual(['otherAdmin']);
    });

    test('reaches only the newly covered organizations after a change of address', async () => {
        await server.collections.organizations.doc(users.otherOrganization.id).update({serviceRadiusKm: 25});
        const donationId = await createDonationInStatus('open', {address: buildAddressAt(20)});

        await editDonation(donationId, {address: buildAddressAt(12)});
        await runJobsAt(0);

        expect(await listRecipients('New donation nearby')).toEqual(ALL_STAFF);
    });

    test('reaches several pages of organizations once when the trigger and the job overlap', async () => {
        const organization = await server.getOrganization(users.organization.id);
        const copyIds = Array.from({length: 25}, (_value, index) => `copy${index}`);
        const batch = server.firestore.batch();
        for (const id of copyIds) {
            batch.set(server.collections.organizations.doc(id), {...organization, id, staffIds: [id]});
        }
        await batch.commit();
        await createDonationInStatus('open');
        const [broadcast] = await server.listDocuments('broadcasts');

        await Promise.all([deliverBroadcast(server.dependencies, broadcast.id), server.runJobs()]);

        const recipientIds = (await server.listDocuments('notifications')).map(({userId}) => userId);
        expect(recipientIds.sort()).toEqual([...copyIds, ...ALL_STAFF.map(key => users[key].id)].sort());
    });
});

describe('the expiry warning', () => {
    const listExpiringPushes = () => server.pushSender.messages.filter(({data}) => data.type === 'expiring');

    test('is not sent while more than an hour is left', async () => {
        await createDonationInStatus('open');

        await runJobsAt(HOUR_MS - 1);

        expect(await listRecipients('Expiring soon')).toEqual([]);
    });

    test('reaches the donor and the staff in range', async () => {
        await createDonationInStatus('open');

        await runJobsAt(HOUR_MS);

        expect(await listRecipients('Expiring soon')).toEqual(['admin', 'donor', 'member', 'otherAdmin']);
    });

    test.each([
        ['on', [], 1],
        ['off', ['expiring'], 0],
    ])(
        'with the toggle %s (muted: %j) has a push count of %d after two runs',
        async (_state, mutedTypes, expectedCount) => {
            const donor = server.collections.users.doc(users.donor.id);
            await donor.update({pushToken: 'donor-device', 'preferences.mutedNotificationTypes': mutedTypes});
            await createDonationInStatus('open');

            await runJobsAt(HOUR_MS, HOUR_MS + MINUTE_MS);

            expect(listExpiringPushes()).toHaveLength(expectedCount);
        },
    );

    test('waits five minutes for a donation that is posted with under an hour left', async () => {
        await createDonationInStatus('open', {windowEnd: START_TIME + 30 * MINUTE_MS});

        await runJobsAt(MINUTE_MS);
        expect(await listRecipients('Expiring soon')).toEqual([]);

        await runJobsAt(5 * MINUTE_MS);
        expect(await listRecipients('Expiring soon')).toContain('donor');
    });

    test.each([
        ['the deadline', {windowEnd: START_TIME + 2.5 * HOUR_MS}, 2],
        ['the amount', {quantity: 3}, 1],
    ])('after an edit of %s (%j) has a total count of %d', async (_field, overrides, expectedCount) => {
        const donationId = await createDonationInStatus('open');
        await runJobsAt(HOUR_MS);

        await editDonation(donationId, overrides);
        await runJobsAt(1.5 * HOUR_MS);

        expect(await server.listDocuments('notifications', {userId: users.donor.id})).toHaveLength(expectedCount);
    });
});

describe('expiry', () => {
    test('happens at the best-before time when that precedes the window’s end, with no actor', async () => {
        const donationId = await createDonationInStatus('open', {bestBefore: START_TIME + HOUR_MS});

        await runJobsAt(HOUR_MS);

        expect((await server.listEvents(donationId)).at(-1)).toMatchObject({toStatus: 'expired', actorId: null});
    });

    test('leaves a claimed donation alone', async () => {
        const donationId = await createDonationInStatus('matched');

        await runJobsAt(DAY_MS);

        expect(await getStatus(donationId)).toBe('matched');
    });

    test('follows an unmatch after the deadline', async () => {
        const donationId = await createDonationInStatus('matched');
        await runJobsAt(DAY_MS);

        await users.admin.call('unmatchDonation', {donationId});
        await runJobsAt(DAY_MS);

        expect(await getStatus(donationId)).toBe('expired');
    });

    test('clears a backlog of three pages in one run', async () => {
        const donation = await server.getDonation(await createDonationInStatus('open'));
        const batch = server.firestore.batch();
        for (let index = 0; index < 400; index++) {
            batch.set(server.collections.donations.doc(`copy${index}`), {...donation, id: `copy${index}`});
        }
        await batch.commit();

        await runJobsAt(2 * HOUR_MS);

        expect(await server.listDocuments('donations', {status: 'expired', nextCheckAt: null})).toHaveLength(401);
    });
});

describe('a Needs attention alert', () => {
    const times = {windowStart: START_TIME + 3 * HOUR_MS, bestBefore: START_TIME + 8 * HOUR_MS};

    test.each([
        ['No driver yet', 'matched', 2 * HOUR_MS],
        ['Pickup overdue', 'assigned', 5 * HOUR_MS],
        ['Past best before', 'picked_up', 8 * HOUR_MS],
    ])('"%s" in status %s reaches its staff once, when due', async (title, status, dueOffsetMs) => {
        await createDonationInStatus(status, times);

        await runJobsAt(dueOffsetMs - 1);
        expect(await listRecipients(title)).toEqual([]);

        await runJobsAt(dueOffsetMs, dueOffsetMs + MINUTE_MS);
        expect(await listRecipients(title)).toEqual(['admin', 'member']);
    });

    test('is only the most urgent one when several are due together', async () => {
        await createDonationInStatus('matched', times);

        await runJobsAt(DAY_MS, DAY_MS);

        expect(await server.listNotifications(users.admin.id)).toMatchObject([{title: 'Past best before'}]);
    });
});
