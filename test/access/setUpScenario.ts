import {beginAccountDeletion} from '../../functions/src/accounts/deletion/beginAccountDeletion';
import {DAY_MS} from '../../src/domain/durations';
import type {DonationInput} from '../../src/entities/Donation';
import type {StopKind} from '../../src/entities/Route';
import {buildPhotoInput} from '../buildPhotoInput';
import {buildSeriesInput} from '../buildSeries';
import type {Actor} from '../server/createActor';
import {generatePhone} from '../server/inputs';
import type {TestServer} from '../server/setUpTestServer';
import {requestCode} from '../server/signIn';
import {buildStopEntry} from './buildStopEntry';
import {readDatabase} from './databaseSnapshot';

async function createCallers(server: TestServer) {
    const [noProfile, donor, otherDonor, deletedUser, organization, otherOrganization] = await Promise.all([
        server.createSignedInUser(),
        server.createDonor({donorType: 'home'}),
        server.createDonor(),
        server.createDonor(),
        server.createOrganization(),
        server.createOrganization({name: 'Hilltop Shelter'}),
    ]);
    const callers = {
        signedOut: server.signedOut,
        noProfile,
        donor,
        otherDonor,
        member: await server.addMember(organization),
        admin: organization.admin,
        otherStaff: otherOrganization.admin,
        driver: await server.addDriver(organization),
        otherDriver: await server.addDriver(organization),
        removedMember: await server.addDriver(organization),
        deletedUser,
    };
    return {callers, orgId: organization.id};
}

type Callers = Awaited<ReturnType<typeof createCallers>>['callers'];

/** Returns the ids of the donor's donations, by their state. */
async function createDonations(server: TestServer, {donor, admin, driver, removedMember}: Callers) {
    async function postWithPhoto(overrides: Partial<DonationInput> = {}) {
        const {photoId} = await donor.call('uploadPhoto', {photo: buildPhotoInput()});
        return server.postDonation(donor, {photoUrls: [photoId], storage: 'chilled', ...overrides});
    }

    async function postMatched(overrides?: Partial<DonationInput>) {
        const donationId = await postWithPhoto(overrides);
        await admin.call('claimDonation', {donationId});
        return donationId;
    }

    async function postAssigned(assignee: Actor, overrides?: Partial<DonationInput>) {
        const donationId = await postMatched(overrides);
        await admin.call('assignDriver', {donationIds: [donationId], driverId: assignee.id, date: null});
        return donationId;
    }

    async function completeStop(assignee: Actor, donationId: string, kind: StopKind) {
        const {stop, ...entry} = await buildStopEntry(server, donationId, kind);
        // The reading exceeds the limit for chilled food, which creates a report.
        const measurement = {quantity: null, weightKg: null, temperatureC: 9};
        await assignee.call('completeStops', {...entry, stops: [stop], photo: buildPhotoInput(), measurement});
    }

    async function postPickedUp(assignee: Actor) {
        const donationId = await postAssigned(assignee);
        await completeStop(assignee, donationId, 'pickup');
        return donationId;
    }

    // Tomorrow's route stays Planned while the driver completes today's stops.
    const tomorrow = {windowStart: server.clock.getTime() + DAY_MS};
    const ids = {
        open: await postWithPhoto(),
        matched: await postMatched(),
        assigned: await postAssigned(driver, tomorrow),
        cancellationRequested: await postAssigned(driver, tomorrow),
        dropoffFailed: await postPickedUp(driver),
        delivered: await postPickedUp(driver),
        withRemovedDriver: await postPickedUp(removedMember),
        cancelled: await postMatched(),
    };
    await donor.call('requestCancellation', {donationId: ids.cancellationRequested, note: ''});
    await driver.call('failStop', {...(await buildStopEntry(server, ids.dropoffFailed, 'dropoff')), reason: 'closed'});
    await completeStop(driver, ids.delivered, 'dropoff');
    await donor.call('cancelDonation', {donationId: ids.cancelled});
    return ids;
}

/** Stops after the deletion's first step, so every document that names the user still exists. */
async function deleteDonorProfile(server: TestServer, {deletedUser, admin}: Callers) {
    const donationId = await server.postDonation(deletedUser);
    await admin.call('claimDonation', {donationId});
    // A bulk deletion fires no Auth trigger.
    await server.dependencies.auth.deleteUsers([deletedUser.id]);
    await beginAccountDeletion(server.dependencies, {uid: deletedUser.id, phoneNumber: deletedUser.phone});
    return donationId;
}

/** Creates, through the real operations, every kind of caller and a document of every collection. */
async function createScenario(server: TestServer) {
    const {callers, orgId} = await createCallers(server);
    const {donor, admin, removedMember} = callers;
    const donationIds = await createDonations(server, callers);
    const seriesId = 'weekly-bread';
    const signInPhone = generatePhone();

    await donor.call('saveSeries', {seriesId, series: buildSeriesInput()});
    await donor.call('registerPushToken', {pushToken: 'donor-installation'});
    await admin.call('removeMember', {memberId: removedMember.id});

    return {
        callers,
        orgId,
        seriesId,
        now: server.clock.getTime(),
        donationIds: {...donationIds, ofDeletedUser: await deleteDonorProfile(server, callers)},
        pendingPickup: await buildStopEntry(server, donationIds.assigned, 'pickup'),
        inviteCode: (await admin.call('createInvite', {role: 'npo_member'})).invite.id,
        unattachedPhotoId: (await donor.call('uploadPhoto', {photo: buildPhotoInput()})).photoId,
        signIn: {phone: signInPhone, code: await requestCode(server, signInPhone)},
        snapshot: await readDatabase(server.firestore),
    };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Call it at the top level of a test file. The result is filled before the first test. */
export function setUpScenario(server: TestServer): Scenario {
    const scenario = {} as Scenario;
    beforeAll(async () => {
        Object.assign(scenario, await createScenario(server));
    });
    return scenario;
}
