import {EventEmitter, once} from 'node:events';
import type {RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import type {LiveQuery} from '../../src/services/LiveQuery';
import {buildDonationContactQuery} from '../../src/services/queries/documentQueries';
import {buildClaimedDonationsQuery} from '../../src/services/queries/donationQueries';
import {buildDriverRoutesQuery} from '../../src/services/queries/driverRoutesQuery';
import {buildStopEntry} from '../../test/access/buildStopEntry';
import {loadRules} from '../../test/access/loadRules';
import type {Actor} from '../../test/server/createActor';
import type {TestUser} from '../../test/server/createBuilders';
import {buildProfileInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';

// The emulator can fail to clear a project whose listeners have just closed, so each test has its own users instead.
const server = setUpTestServer({}, {shouldClearOnClose: false});

let environment: RulesTestEnvironment;
let users: Record<string, TestUser>;
let orgId: string;
let donationId: string;

function assignDriver(driver: Actor) {
    return users.admin.call('assignDriver', {donationIds: [donationId], driverId: driver.id, date: null});
}

async function failPickup() {
    const entry = await buildStopEntry(server, donationId, 'pickup');
    return users.driver.call('failStop', {...entry, reason: 'nobody_there'});
}

beforeEach(async () => {
    // The SDK logs every refused listener.
    setLogLevel('silent');
    environment = await loadRules(server.projectId);
    const organization = await server.createOrganization();
    orgId = organization.id;
    users = {
        donor: await server.createDonor(),
        admin: organization.admin,
        member: await server.addMember(organization),
        driver: await server.addDriver(organization),
        otherDriver: await server.addDriver(organization),
    };
    donationId = await server.postDonation(users.donor);
    await users.admin.call('claimDonation', {donationId});
    await assignDriver(users.driver);
});

afterEach(() => environment.cleanup());

/** Listens as `user`. `waitForResult` resolves to the next items from the server as JSON, or to the error's code. */
function startListener(user: Actor, liveQuery: LiveQuery<never>) {
    const emitter = new EventEmitter();
    liveQuery.listen(environment.authenticatedContext(user.id).firestore(), {
        onItems(items, isFromCache) {
            if (!isFromCache) {
                emitter.emit('result', JSON.stringify(items));
            }
        },
        onError: error => emitter.emit('result', error.code),
    });
    return {waitForResult: async (): Promise<string> => (await once(emitter, 'result'))[0]};
}

/** What one listener receives before and after `runStep`. */
async function observeChange(user: Actor, liveQuery: LiveQuery<never>, runStep: () => Promise<unknown>) {
    const {waitForResult} = startListener(user, liveQuery);
    const before = await waitForResult();
    const [after] = await Promise.all([waitForResult(), runStep()]);
    return {before, after};
}

function unmatchDonation() {
    return users.admin.call('unmatchDonation', {donationId});
}

describe.each([
    ['an unmatch', unmatchDonation],
    ['a driver change', () => assignDriver(users.otherDriver)],
    ['a failed pickup', failPickup],
    ['a hand back', () => users.driver.call('handBackPickup', {donationId, reason: 'unwell', note: ''})],
])('%s', (_description, runStep) => {
    test('ends the driver’s listener on the contact', async () => {
        const results = await observeChange(users.driver, buildDonationContactQuery(donationId), runStep);

        expect(results).toEqual({before: expect.stringContaining(users.donor.phone), after: 'permission-denied'});
    });

    test('takes the phone out of the driver’s live routes', async () => {
        const routesQuery = buildDriverRoutesQuery(orgId, users.driver.id);

        const {before, after} = await observeChange(users.driver, routesQuery, runStep);

        expect(before).toContain(users.donor.phone);
        expect(
            JSON.parse(after)
                .flatMap(({stops}) => stops.map(({phone}) => phone))
                .filter(Boolean),
        ).toEqual([]);
    });
});

test('an unmatch ends the staff’s listener on the contact', async () => {
    const results = await observeChange(users.member, buildDonationContactQuery(donationId), unmatchDonation);

    expect(results).toEqual({before: expect.stringContaining(users.donor.phone), after: 'permission-denied'});
});

test('a removed member’s open listener is refused instead of receiving the next change', async () => {
    const results = await observeChange(users.member, buildDonationContactQuery(donationId), async () => {
        await users.admin.call('removeMember', {memberId: users.member.id});
        await users.donor.call('updateProfile', {profile: buildProfileInput(), donorType: null});
    });

    expect(results).toEqual({before: expect.stringContaining(users.donor.phone), after: 'permission-denied'});
});

test.each([
    ['member', 'the contact', () => buildDonationContactQuery(donationId)],
    ['member', 'the claimed donations', () => buildClaimedDonationsQuery(orgId)],
    ['driver', 'the routes', () => buildDriverRoutesQuery(orgId, users.driver.id)],
])('a removed %s’s next read of %s is refused', async (userName, _description, buildQuery) => {
    const before = await startListener(users[userName], buildQuery()).waitForResult();

    await users.admin.call('removeMember', {memberId: users[userName].id});

    const after = await startListener(users[userName], buildQuery()).waitForResult();
    expect({before, after}).toEqual({before: expect.stringContaining(donationId), after: 'permission-denied'});
});
