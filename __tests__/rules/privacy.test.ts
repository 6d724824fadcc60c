import {doc, getDoc} from 'firebase/firestore/lite';
import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';
import {HOUR_MS} from '../../src/domain/durations';
import {readDatabase} from '../../test/access/databaseSnapshot';
import {isAllowed, setUpRulesClients} from '../../test/access/setUpRulesClients';
import {buildPhotoInput} from '../../test/buildPhotoInput';
import type {Actor} from '../../test/server/createActor';
import {
    buildAddressInput,
    buildDonationInput,
    buildOrganizationInput,
    buildProfileInput,
} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, assignDriver, buildCompletion, completeStop, failStop, createDonationInStatus} = setUpWorkflow(server);
const getClient = setUpRulesClients(server.projectId);

const homeAddress = buildAddressInput({
    text: '77 Alder Court, Pittsburgh, PA 15222',
    lat: 40.447391,
    lng: -79.985617,
    instructions: 'Key under the blue pot',
});
const DONOR_NAME = 'Hana Lindqvist';
const DRIVER_NAME = 'Diego Novak';

/** The house is searched for by its street alone, so that a reformatted address is found too. */
function listContactValues(): string[] {
    const {lat, lng, instructions} = homeAddress;
    return [users.homeDonor.phone, 'Alder Court', String(lat), String(lng), instructions];
}

function listHouseholdValues(): string[] {
    return [DONOR_NAME, ...listContactValues()];
}

/** What the claiming organization's people are called or have written, as `setUpWorkflow` has them. */
const TEAM_VALUES = ['Ada Okafor', DRIVER_NAME, 'Rang twice', 'Handed over at the door'];

function createHomeDonation(status: Parameters<typeof createDonationInStatus>[0]) {
    return createDonationInStatus(status, {donor: users.homeDonor, address: homeAddress});
}

/** Requests every document in the database as `user`. The rules let nobody list a document that they cannot get. */
async function listReadableDocuments(user: Actor) {
    const documents = [...(await readDatabase(server.firestore))];
    const results = await Promise.all(documents.map(([path]) => isAllowed(getDoc(doc(getClient(user.id), path)))));
    return documents.filter((_document, index) => results[index]);
}

/** Those of `values` that occur anywhere in the documents that `user` can read. */
async function findVisibleValues(user: Actor, values: string[]): Promise<string[]> {
    const text = JSON.stringify(await listReadableDocuments(user));
    return values.filter(value => text.includes(value));
}

async function registerNewAdmin() {
    const {admin} = await server.createOrganization({name: 'Newcomer Kitchen'});
    await admin.call('updateProfile', {
        profile: buildProfileInput({displayName: 'Nia Brooks'}),
        donorType: null,
    });
    return admin;
}

function handBackPickup(donationId: string) {
    return users.driver.call('handBackPickup', {donationId, reason: 'unwell', note: 'Rang twice'});
}

function unmatchDonation(donationId: string) {
    return users.admin.call('unmatchDonation', {donationId});
}

const driverChanges = [
    ['a failed pickup', (donationId: string) => failStop(donationId, 'pickup')],
    ['a hand back', handBackPickup],
    ['a driver change', (donationId: string) => assignDriver(donationId, users.otherDriver)],
] as const;
const histories = [['an assignment', async () => {}], ...driverChanges] as const;

describe('an Open home donation', () => {
    test('shows a new organization only the town and a position within 500 m', async () => {
        const donationId = await createHomeDonation('open');
        const admin = await registerNewAdmin();

        const donation = (await getDoc(doc(getClient(admin.id), 'donations', donationId))).data();

        expect(donation).toMatchObject({pickupAddress: expect.stringMatching(/^Pittsburgh/), donorName: null});
        expect(calculateDistanceKm(donation, homeAddress)).toBeLessThan(0.5);
    });

    test('leaves nothing private in what a new organization reads, its notifications included', async () => {
        const admin = await registerNewAdmin();
        await createHomeDonation('open');
        await server.runJobs();

        const visibleValues = await findVisibleValues(admin, ['New donation nearby', ...listHouseholdValues()]);

        expect(visibleValues).toEqual(['New donation nearby']);
    });
});

test('an Open business donation shows its name and address, but not its phone or instructions', async () => {
    await createDonationInStatus('open', {address: homeAddress});
    const values = ['Corner Bakery', 'Alder Court', users.donor.phone, homeAddress.instructions];

    expect(await findVisibleValues(await registerNewAdmin(), values)).toEqual(['Corner Bakery', 'Alder Court']);
});

describe('an Assigned home donation', () => {
    beforeEach(() => createHomeDonation('assigned'));

    test.each(['admin', 'member', 'driver'])('shows the household to the %s', async userName => {
        expect(await findVisibleValues(users[userName], listHouseholdValues())).toEqual(listHouseholdValues());
    });

    test.each(['otherDriver', 'otherAdmin', 'donor'])('hides the household from the %s', async userName => {
        expect(await findVisibleValues(users[userName], listHouseholdValues())).toEqual([]);
    });

    test('shows the donor the organization’s phone and the driver’s name, and no person’s phone', async () => {
        const organizationPhone = (await server.getOrganization(users.organization.id)).phone.e164;
        const values = [organizationPhone, DRIVER_NAME, users.driver.phone, users.admin.phone, users.member.phone];

        expect(await findVisibleValues(users.homeDonor, values)).toEqual([organizationPhone, DRIVER_NAME]);
    });

    test.each([
        ['admin', true],
        ['member', true],
        ['otherDriver', false],
        ['otherAdmin', false],
    ])('the driver’s phone is visible to the %s: %s', async (userName, isVisible) => {
        const visibleValues = await findVisibleValues(users[userName], [users.driver.phone]);

        expect(visibleValues.length > 0).toBe(isVisible);
    });
});

test('a teammate’s home address and push token are hidden from the admin', async () => {
    const profile = {displayName: DRIVER_NAME, phone: {e164: users.driver.phone}, address: homeAddress};
    await users.driver.call('updateProfile', {profile, donorType: null});
    await users.driver.call('registerPushToken', {pushToken: 'driver-installation'});

    expect(await findVisibleValues(users.admin, ['Alder Court', 'driver-installation'])).toEqual([]);
});

test.each(driverChanges)('%s hides the household from the earlier driver', async (_description, changeDriver) => {
    await changeDriver(await createHomeDonation('assigned'));

    expect(await findVisibleValues(users.driver, listHouseholdValues())).toEqual([]);
});

describe.each(histories)('after %s and an unmatch', (_description, runStep) => {
    beforeEach(async () => {
        const donationId = await createHomeDonation('assigned');
        await runStep(donationId);
        await unmatchDonation(donationId);
    });

    test('the earlier organization and its drivers read nothing of the household', async () => {
        const formerReaders = [users.admin, users.driver, users.otherDriver];

        const visibleValues = await Promise.all(
            formerReaders.map(user => findVisibleValues(user, listHouseholdValues())),
        );

        expect(visibleValues).toEqual([[], [], []]);
    });

    test('a new organization reads nothing of the household or of the earlier claim', async () => {
        const values = [...listHouseholdValues(), ...TEAM_VALUES, 'Riverside Pantry', users.organization.id];

        expect(await findVisibleValues(await registerNewAdmin(), values)).toEqual([]);
    });
});

describe('after a failed pickup, an unmatch and another organization’s claim', () => {
    let newAdmin: Actor;
    let donationId: string;

    beforeEach(async () => {
        donationId = await createHomeDonation('assigned');
        await users.homeDonor.call('requestCancellation', {donationId, note: 'Away until Friday'});
        await failStop(donationId, 'pickup');
        await unmatchDonation(donationId);
        newAdmin = await registerNewAdmin();
        await newAdmin.call('claimDonation', {donationId});
    });

    test('the new organization’s staff and driver read no earlier name or note', async () => {
        const newOrgId = (await server.getUser(newAdmin.id)).orgId;
        const newDriver = await server.addDriver({id: newOrgId, admin: newAdmin}, {displayName: 'Omar Farouk'});
        await newAdmin.call('assignDriver', {donationIds: [donationId], driverId: newDriver.id, date: null});
        const values = [...TEAM_VALUES, 'Away until Friday'];

        expect([await findVisibleValues(newAdmin, values), await findVisibleValues(newDriver, values)]).toEqual([
            [],
            [],
        ]);
    });

    test('the earlier organization reads nothing of the new claim', async () => {
        expect(await findVisibleValues(users.admin, ['Nia Brooks', 'Newcomer Kitchen', DONOR_NAME])).toEqual([]);
    });

    test('the donor reads both organizations’ names and notes', async () => {
        const values = ['Ada Okafor', DRIVER_NAME, 'Rang twice', 'Nia Brooks'];

        expect(await findVisibleValues(users.homeDonor, values)).toEqual(values);
    });

    test('the donor was told of both claims and of the unmatch', async () => {
        const titles = (await server.listNotifications(users.homeDonor.id)).map(({title}) => title);

        expect(titles.filter(title => /matched$/.test(title)).sort()).toEqual([
            'Donation matched',
            'Donation matched',
            'Donation unmatched',
        ]);
    });
});

test.each([
    ['cancels a Matched donation', 'matched', donationId => users.homeDonor.call('cancelDonation', {donationId})],
    ['deletes the account after a delivery', 'delivered', () => server.deleteAccount(users.homeDonor)],
] as const)('the organization reads nothing of a household that %s', async (_description, status, runStep) => {
    await runStep(await createHomeDonation(status));

    expect(await findVisibleValues(users.admin, listHouseholdValues())).toEqual([]);
});

test('a delivery ends the driver’s access to the household’s phone and address', async () => {
    await createHomeDonation('delivered');

    expect(await findVisibleValues(users.driver, listContactValues())).toEqual([]);
});

test.each(['member', 'driver'])('a removed %s reads nothing of a donation in transit', async userName => {
    await createHomeDonation('picked_up');

    await users.admin.call('removeMember', {memberId: users[userName].id});

    expect(await findVisibleValues(users[userName], listHouseholdValues())).toEqual([]);
});

test('a removed driver who registers an organization reads nothing of the food on board', async () => {
    await createHomeDonation('picked_up');
    await users.admin.call('removeMember', {memberId: users.driver.id});

    await users.driver.call('registerOrganization', {
        profile: buildProfileInput(),
        unitSystem: 'metric',
        organization: buildOrganizationInput(),
    });

    expect(await findVisibleValues(users.driver, listHouseholdValues())).toEqual([]);
});

describe('a proof photo', () => {
    async function listProofReaders(): Promise<string[]> {
        const userNames = ['homeDonor', 'donor', 'admin', 'member', 'driver', 'otherDriver', 'otherAdmin'];
        const results = await Promise.all(userNames.map(name => findVisibleValues(users[name], ['"kind":"proof"'])));
        return userNames.filter((_name, index) => results[index].length > 0);
    }

    test('is readable by the donor, the staff and the driver who took it', async () => {
        await completeStop(await createHomeDonation('assigned'), 'pickup', {photo: buildPhotoInput()});

        expect(await listProofReaders()).toEqual(['homeDonor', 'admin', 'member', 'driver']);
    });

    test('that arrives after another organization’s claim stays with the earlier organization', async () => {
        const donationId = await createHomeDonation('assigned');
        const completion = await buildCompletion(donationId, 'pickup', {photo: buildPhotoInput()});
        await unmatchDonation(donationId);
        await users.otherAdmin.call('claimDonation', {donationId});

        await users.driver.call('completeStops', completion);

        expect(await listProofReaders()).toEqual(['admin', 'member', 'driver']);
    });
});

test('no notification or push message holds a household’s details, a person’s name or a note', async () => {
    for (const userName of ['homeDonor', 'admin', 'driver', 'otherAdmin']) {
        await users[userName].call('registerPushToken', {pushToken: userName});
    }
    const donationId = await createHomeDonation('matched');
    const donation = buildDonationInput(server.clock.getTime(), {address: {...homeAddress, instructions: 'Gate 4821'}});
    await users.homeDonor.call('updateDonation', {donationId, donation});
    for (const [, changeDriver] of driverChanges) {
        await assignDriver(donationId);
        await changeDriver(donationId);
    }
    await users.homeDonor.call('requestCancellation', {donationId, note: 'Away until Friday'});
    await unmatchDonation(donationId);
    await failStop(await createHomeDonation('picked_up'), 'dropoff');
    await createHomeDonation('delivered');
    await users.homeDonor.call('cancelDonation', {donationId: await createHomeDonation('matched')});
    server.clock.advance(1.5 * HOUR_MS);
    await server.runJobs();

    const texts = [await server.listDocuments('notifications'), server.pushSender.messages].map(list =>
        JSON.stringify(list),
    );

    const values = ['Expiring soon', ...listHouseholdValues(), ...TEAM_VALUES, 'Gate 4821', 'Away until Friday'];
    expect(texts.map(text => values.filter(value => text.includes(value)))).toEqual([
        ['Expiring soon'],
        ['Expiring soon'],
    ]);
});
