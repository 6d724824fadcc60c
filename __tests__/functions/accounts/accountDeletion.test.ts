import {cleanUpAccount} from '../../../functions/src/accounts/deletion/cleanUpAccount';
import {DELIVERY_GRACE_MS} from '../../../functions/src/team/dissolveOrganization';
import {MINUTE_MS} from '../../../src/domain/durations';
import {buildPhotoInput} from '../../../test/buildPhotoInput';
import {findDocumentsContaining} from '../../../test/server/findDocumentsContaining';
import {buildAddressInput, buildProfileInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../../test/server/setUpWorkflow';
import {signIn} from '../../../test/server/signIn';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const {users, buildCompletion, completeStop, createDonationInStatus, getStatus} = setUpWorkflow(server);
const listTitles = async user => (await server.listNotifications(user.id)).map(({title}) => title);

afterEach(() => jest.restoreAllMocks());

describe('checkAccountDeletion', () => {
    test('allows a donor, a driver and a user without a profile', async () => {
        const callers = [users.donor, users.driver, await server.createSignedInUser()];

        const results = await Promise.all(callers.map(user => user.call('checkAccountDeletion', {})));

        expect(results).toEqual(callers.map(() => ({closesOrganization: false})));
    });

    test('tells an admin without other staff that the organization closes', async () => {
        await expect(users.otherAdmin.call('checkAccountDeletion', {})).resolves.toEqual({closesOrganization: true});
    });

    test('refuses an admin who has other staff', async () => {
        await expect(users.admin.call('checkAccountDeletion', {})).rejects.toMatchObject({details: {code: 'conflict'}});
    });

    test('refuses a caller who is signed out', async () => {
        await expect(server.signedOut.call('checkAccountDeletion', {})).rejects.toMatchObject({
            details: {code: 'unauthenticated'},
        });
    });
});

describe('a deleted donor', () => {
    test('has every donation cancelled that is not yet picked up', async () => {
        const donationIds = [
            await server.postDonation(users.donor),
            await createDonationInStatus('matched'),
            await createDonationInStatus('assigned'),
        ];

        await server.deleteAccount(users.donor);

        expect(await Promise.all(donationIds.map(getStatus))).toEqual(['cancelled', 'cancelled', 'cancelled']);
    });

    test('has an Assigned donation unmatched first, and its staff and driver told', async () => {
        const donationId = await createDonationInStatus('assigned');

        await server.deleteAccount(users.donor);

        expect((await server.listEvents(donationId)).slice(-2).map(({type}) => type)).toEqual([
            'unmatched',
            'cancelled',
        ]);
        expect(await server.listRoutes(users.driver.id)).toEqual([]);
        expect(await listTitles(users.admin)).toContain('Donation cancelled');
        expect(await listTitles(users.driver)).toContain('Donation cancelled');
    });

    test('has food in transit delivered', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await server.deleteAccount(users.donor);

        await completeStop(donationId, 'dropoff');

        expect(await server.getDonation(donationId)).toMatchObject({
            status: 'delivered',
            donorId: null,
            donorName: null,
        });
    });

    test('leaves no id, name, phone, address or note in any document', async () => {
        const {donor} = users;
        const address = buildAddressInput({
            text: '77 Quince Way, Pittsburgh',
            instructions: 'Gate code 4711',
            lat: 40.44617,
        });
        const fields = {address, notes: 'Ask for Marta'};
        const {photoId} = await donor.call('uploadPhoto', {photo: buildPhotoInput()});
        await server.postDonation(donor, {...fields, photoUrls: [photoId]});
        await createDonationInStatus('delivered', fields);
        await completeStop(await createDonationInStatus('assigned', fields), 'pickup', {photo: buildPhotoInput()});
        await donor.call('requestCancellation', {
            donationId: await createDonationInStatus('assigned', fields),
            note: 'Marta is ill',
        });
        await server.collections.donationSeries.add({donorId: donor.id, address});
        await server.runJobs();

        await server.deleteAccount(donor);

        const traces = [donor.id, 'Corner Bakery', donor.phone, 'Quince', 'Gate code', '40.44617', 'Marta', photoId];
        expect(await findDocumentsContaining(server.firestore, traces)).toEqual([]);
    });

    test('leaves no sign-in record', async () => {
        await signIn(server, users.donor.phone);

        await server.deleteAccount(users.donor);

        expect(await server.listDocuments('signInCodes')).toEqual([]);
    });

    test('leaves another donor’s donation unchanged', async () => {
        const donationId = await server.postDonation(users.homeDonor);
        const donation = await server.getDonation(donationId);

        await server.deleteAccount(users.donor);

        expect(await server.getDonation(donationId)).toEqual(donation);
    });

    test('cannot post with a remaining ID token', async () => {
        await server.deleteAccount(users.donor);

        await expect(server.postDonation(users.donor)).rejects.toMatchObject({details: {code: 'forbidden'}});
    });
});

describe('a deleted driver', () => {
    test('has three assignments returned to Matched, and the staff told', async () => {
        const donationIds = [
            await createDonationInStatus('assigned'),
            await createDonationInStatus('assigned'),
            await createDonationInStatus('assigned'),
        ];

        await server.deleteAccount(users.driver);

        expect(await Promise.all(donationIds.map(getStatus))).toEqual(['matched', 'matched', 'matched']);
        expect(await listTitles(users.admin)).toContain('Driver needed');
    });

    test('leaves the history without name, phone or photos', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await completeStop(donationId, 'dropoff', {photo: buildPhotoInput()});
        const [{id: photoId}] = await server.listDocuments('photos');

        await server.deleteAccount(users.driver);

        expect(await findDocumentsContaining(server.firestore, ['Diego Novak', users.driver.phone, photoId])).toEqual(
            [],
        );
        expect((await server.listEvents(donationId)).at(-1)).toMatchObject({
            type: 'delivered',
            actorId: null,
            actorRole: 'driver',
        });
    });

    test('leaves a conflict report its note, and no reference to the deleted photo', async () => {
        const donationId = await createDonationInStatus('assigned');
        const completion = await buildCompletion(donationId, 'pickup', {photo: buildPhotoInput()});
        await users.admin.call('unmatchDonation', {donationId});
        await users.driver.call('completeStops', completion);

        await server.deleteAccount(users.driver);

        expect(await server.listDocuments('reports')).toMatchObject([{note: completion.note, photoUrl: null}]);
    });

    test('leaves food on board for the staff to confirm', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await server.deleteAccount(users.driver);

        await users.admin.call('confirmReceipt', {donationId, measurement: null});

        expect(await getStatus(donationId)).toBe('delivered');
    });
});

describe('a deleted admin with other staff', () => {
    test('is succeeded by the longest-standing member', async () => {
        server.clock.advance(MINUTE_MS);
        await server.addMember(users.organization);
        const donationId = await createDonationInStatus('assigned');

        await server.deleteAccount(users.admin);

        expect(await server.listDocuments('users', {role: 'npo_admin', orgId: users.organization.id})).toMatchObject([
            {id: users.member.id},
        ]);
        expect((await server.getOrganization(users.organization.id)).closedAt).toBeNull();
        expect(await getStatus(donationId)).toBe('assigned');
    });

    test('leaves no id or name in any document', async () => {
        const profile = buildProfileInput({displayName: 'Ines Quill', phone: {e164: users.admin.phone}});
        await users.admin.call('updateProfile', {profile, donorType: null});
        await createDonationInStatus('delivered');

        await server.deleteAccount(users.admin);

        expect(
            await findDocumentsContaining(server.firestore, [users.admin.id, 'Ines Quill', users.admin.phone]),
        ).toEqual([]);
    });
});

describe('a deleted admin without other staff', () => {
    beforeEach(() => users.admin.call('removeMember', {memberId: users.member.id}));

    test('closes the organization and releases its claims', async () => {
        const donationIds = [await createDonationInStatus('matched'), await createDonationInStatus('assigned')];

        await server.deleteAccount(users.admin);

        expect((await server.getOrganization(users.organization.id)).closedAt).toBe(server.clock.getTime());
        expect(await Promise.all(donationIds.map(getStatus))).toEqual(['open', 'open']);
        expect(await listTitles(users.donor)).toContain('Donation unmatched');
    });

    test('leaves no driver or invite', async () => {
        await users.admin.call('createInvite', {role: 'npo_member'});

        await server.deleteAccount(users.admin);

        expect(await server.getUser(users.driver.id)).toMatchObject({role: null, orgId: null});
        expect(await server.listDocuments('invites')).toEqual([]);
    });

    test('keeps a driver until the food on board is delivered', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await server.deleteAccount(users.admin);

        await completeStop(donationId, 'dropoff');
        await server.runJobs();

        expect(await getStatus(donationId)).toBe('delivered');
        expect((await server.getUser(users.driver.id)).role).toBeNull();
    });

    test('removes a driver who has not delivered after the grace period', async () => {
        await createDonationInStatus('picked_up');
        await server.deleteAccount(users.admin);
        server.clock.advance(DELIVERY_GRACE_MS);

        await server.runJobs();

        expect((await server.getUser(users.driver.id)).role).toBeNull();
    });

    test('leaves undelivered food In transit during the grace period', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await server.deleteAccount(users.admin);
        server.clock.advance(DELIVERY_GRACE_MS - 1);

        await server.runJobs();

        expect(await getStatus(donationId)).toBe('picked_up');
    });
});

describe('the cleanup', () => {
    test('changes nothing when the trigger is delivered again', async () => {
        const donationId = await createDonationInStatus('assigned');
        await server.deleteAccount(users.donor);
        const events = await server.listEvents(donationId);

        await cleanUpAccount(server.dependencies, {uid: users.donor.id, phoneNumber: users.donor.phone});

        expect(await server.listEvents(donationId)).toEqual(events);
    });

    test('completes by itself after an interruption', async () => {
        const donationId = await server.postDonation(users.donor);
        const runTransaction = server.firestore.runTransaction.bind(server.firestore);
        jest.spyOn(server.firestore, 'runTransaction')
            .mockImplementationOnce(runTransaction)
            .mockRejectedValueOnce(new Error('Connection lost'));
        await expect(server.deleteAccount(users.donor)).rejects.toThrow('failureCount=1');
        server.clock.advance(5 * MINUTE_MS);

        await server.runJobs();

        expect(await getStatus(donationId)).toBe('cancelled');
        expect(await findDocumentsContaining(server.firestore, [users.donor.id])).toEqual([]);
    });

    test('succeeds for a user who never completed Role Setup', async () => {
        await server.deleteAccount(await server.createSignedInUser());

        expect(await server.listDocuments('accountDeletions')).toEqual([]);
    });
});
