import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {DonationInput, DonationStatus} from '../../src/entities/Donation';
import type {OperationInput} from '../../src/entities/operations/operations';
import type {StopKind} from '../../src/entities/Route';
import type {Actor} from './createActor';
import type {TestServer} from './setUpTestServer';

async function createUsers(server: TestServer) {
    const [donor, homeDonor, organization, otherOrganization] = await Promise.all([
        server.createDonor(),
        server.createDonor({donorType: 'home', displayName: 'Hana Lindqvist'}),
        server.createOrganization(),
        server.createOrganization({name: 'Hilltop Shelter'}),
    ]);
    return {
        donor,
        homeDonor,
        organization,
        otherOrganization,
        admin: organization.admin,
        otherAdmin: otherOrganization.admin,
        member: await server.addMember(organization),
        driver: await server.addDriver(organization),
        otherDriver: await server.addDriver(organization, {displayName: 'Noor Haddad'}),
    };
}

/**
 * Gives each test of a file the same donors and organizations and nothing else, with steps that take a donation through
 * the real operations. Call it at the top level; `users` is filled before the first test.
 */
export function setUpWorkflow(server: TestServer) {
    const users = {} as Awaited<ReturnType<typeof createUsers>>;
    let userDocuments: QueryDocumentSnapshot[] = [];

    beforeAll(async () => {
        Object.assign(users, await createUsers(server));
        const snapshots = await Promise.all(
            ['users', 'organizations', 'members'].map(name => server.firestore.collectionGroup(name).get()),
        );
        userDocuments = snapshots.flatMap(snapshot => snapshot.docs);
    });

    beforeEach(async () => {
        await server.reset();
        const batch = server.firestore.batch();
        userDocuments.forEach(snapshot => batch.set(snapshot.ref, snapshot.data()));
        await batch.commit();
    });

    function assignDriver(donationId: string, driver: Actor = users.driver, date: string | null = null) {
        return users.admin.call('assignDriver', {donationIds: [donationId], driverId: driver.id, date});
    }

    /** The donation's latest stop of `kind` on the routes of `users.driver`, as the driver's queue refers to it. */
    async function findStop(donationId: string, kind: StopKind) {
        const stops = (await server.listRoutes(users.driver.id)).flatMap(route =>
            route.stops
                .filter(stop => stop.donationId === donationId && stop.kind === kind)
                .map(stop => ({routeId: route.id, stop: {stopId: stop.id, donationId, kind}})),
        );
        const latestStop = stops.at(-1);
        if (!latestStop) {
            throw new Error(`Driver has no such stop: donationId=${donationId} kind=${kind}`);
        }
        return latestStop;
    }

    type Completion = OperationInput<'completeStops'>;

    async function buildCompletion(donationId: string, kind: StopKind, overrides: Partial<Completion> = {}) {
        const {routeId, stop} = await findStop(donationId, kind);
        const proof = {note: 'Handed over at the door', photo: null, measurement: null};
        return {routeId, stops: [stop], doneAt: server.clock.getTime(), ...proof, ...overrides};
    }

    async function completeStop(donationId: string, kind: StopKind, overrides: Partial<Completion> = {}) {
        return users.driver.call('completeStops', await buildCompletion(donationId, kind, overrides));
    }

    async function buildFailure(donationId: string, kind: StopKind): Promise<OperationInput<'failStop'>> {
        const reason = kind === 'pickup' ? 'nobody_there' : 'closed';
        return {...(await findStop(donationId, kind)), doneAt: server.clock.getTime(), reason, note: 'Rang twice'};
    }

    async function failStop(donationId: string, kind: StopKind) {
        return users.driver.call('failStop', await buildFailure(donationId, kind));
    }

    /** Returns the donation's id. */
    async function createDonationInStatus(
        status: Exclude<DonationStatus, 'expired'>,
        {donor = users.donor, ...overrides}: Partial<DonationInput> & {donor?: Actor} = {},
    ): Promise<string> {
        const donationId = await server.postDonation(donor, overrides);
        const steps = [
            () => users.admin.call('claimDonation', {donationId}),
            () => assignDriver(donationId),
            () => completeStop(donationId, 'pickup'),
            () => completeStop(donationId, 'dropoff'),
        ];
        const stepCounts = {open: 0, cancelled: 0, matched: 1, assigned: 2, picked_up: 3, delivered: 4};
        for (const runStep of steps.slice(0, stepCounts[status])) {
            await runStep();
        }
        if (status === 'cancelled') {
            await donor.call('cancelDonation', {donationId});
        }
        return donationId;
    }

    async function getStatus(donationId: string) {
        return (await server.getDonation(donationId))?.status;
    }

    async function listEventTypes(donationId: string) {
        return (await server.listEvents(donationId)).map(event => event.type);
    }

    function findNotifications(user: Actor, title: string) {
        return server.listDocuments('notifications', {userId: user.id, title});
    }

    /** The sorted keys in `users` of those who received a notification with `title`, once for each notification. */
    async function listRecipients(title: string) {
        const notifications = await server.listDocuments('notifications', {title});
        return notifications.map(({userId}) => Object.entries(users).find(([, {id}]) => id === userId)?.[0]).sort();
    }

    return {
        users,
        assignDriver,
        buildCompletion,
        buildFailure,
        completeStop,
        failStop,
        createDonationInStatus,
        getStatus,
        listEventTypes,
        findNotifications,
        listRecipients,
    };
}
