import {DAY_MS, HOUR_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {buildAddressInput, buildOrganizationInput, buildProfileInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';

const server = setUpTestServer();
const buildInput = (fields = {}) => ({profile: buildProfileInput(), unitSystem: 'imperial', ...fields});
const registerDonor = (user, fields = {}, options?) =>
    user.call('registerDonor', buildInput({donorType: 'home', ...fields}), options);

describe('registerDonor', () => {
    test('saves the profile with the town and time zone of its address', async () => {
        const user = await server.createSignedInUser();

        await registerDonor(user);

        expect(await server.getUser(user.id)).toMatchObject({
            authSubject: user.id,
            role: 'donor',
            donorType: 'home',
            orgId: null,
            address: {town: 'Pittsburgh, PA', timeZone: 'America/New_York'},
            preferences: {unitSystem: 'imperial', mutedNotificationTypes: []},
        });
    });

    test.each([null, undefined])('saves a phone whose extension is %s without one', async extension => {
        const user = await server.createSignedInUser();

        await registerDonor(user, {profile: buildProfileInput({phone: {e164: '+14125550142', extension}})});

        expect((await server.getUser(user.id)).phone).toEqual({e164: '+14125550142'});
    });

    test('ignores a role in the input', async () => {
        const user = await server.createSignedInUser();

        await registerDonor(user, {
            role: 'npo_admin',
            profile: {...buildProfileInput(), role: 'npo_admin', orgId: 'a'},
        });

        expect(await server.getUser(user.id)).toMatchObject({role: 'donor', orgId: null});
    });

    test('refuses a caller who is signed out', async () => {
        await expect(registerDonor(server.signedOut)).rejects.toMatchObject({details: {code: 'unauthenticated'}});
    });

    test('refuses a user who has a role', async () => {
        const {admin} = await server.createOrganization();

        await expect(registerDonor(admin)).rejects.toMatchObject({details: {code: 'conflict'}});
    });

    test('answers a retry of the request that set the role', async () => {
        const user = await server.createSignedInUser();
        await registerDonor(user, {}, {requestId: 'register1'});

        await expect(registerDonor(user, {}, {requestId: 'register1'})).resolves.toBeNull();
    });

    test('refuses the token of a deleted user', async () => {
        const donor = await server.createDonor();
        await server.deleteAccount(donor);

        await expect(registerDonor(donor)).rejects.toMatchObject({details: {code: 'unauthenticated'}});
    });

    test('refuses an Auth user who verified no phone number', async () => {
        const {uid} = await server.dependencies.auth.createUser({});

        await expect(registerDonor(server.getActor(uid))).rejects.toMatchObject({details: {code: 'unauthenticated'}});
    });

    test('gives a removed member a new role', async () => {
        const organization = await server.createOrganization();
        const member = await server.addMember(organization);
        await organization.admin.call('removeMember', {memberId: member.id});

        await registerDonor(member);

        expect(await server.getUser(member.id)).toMatchObject({role: 'donor', orgId: null});
    });
});

describe('registerOrganization', () => {
    test('makes the caller the admin', async () => {
        const {id, admin} = await server.createOrganization();

        expect(await server.getUser(admin.id)).toMatchObject({role: 'npo_admin', orgId: id});
        expect(await server.getMember(id, admin.id)).toMatchObject({role: 'npo_admin', displayName: 'Ada Okafor'});
    });

    test('takes the time zone from the address of the organization', async () => {
        const {id} = await server.createOrganization({address: buildAddressInput({lat: 34.05, lng: -118.24})});

        expect((await server.getOrganization(id)).timeZone).toBe('America/Los_Angeles');
    });

    test.each([0, 101, 2.5])('refuses a radius of %s km', async serviceRadiusKm => {
        const user = await server.createSignedInUser();
        const input = buildInput({organization: buildOrganizationInput({serviceRadiusKm})});

        await expect(user.call('registerOrganization', input)).rejects.toMatchObject({
            details: {fieldErrors: {'organization.serviceRadiusKm': expect.stringContaining('km')}},
        });
    });
});

describe('joinOrganization', () => {
    let organization;
    let user;
    let inviteCode;

    const join = (actor, code) => actor.call('joinOrganization', buildInput({inviteCode: code}));
    const buildRefusal = text => ({details: {fieldErrors: {inviteCode: expect.stringContaining(text)}}});

    async function submitWrongCodes(count) {
        for (let index = 0; index < count; index++) {
            await join(user, 'AAAAAAAA').catch(() => null);
        }
    }

    beforeEach(async () => {
        [organization, user] = await Promise.all([server.createOrganization(), server.createSignedInUser()]);
        inviteCode = (await organization.admin.call('createInvite', {role: 'driver'})).invite.id;
    });

    test('gives the user the role of the invite', async () => {
        await expect(join(user, inviteCode)).resolves.toEqual({orgId: organization.id});

        expect(await server.getUser(user.id)).toMatchObject({role: 'driver', orgId: organization.id});
        expect(await server.getMember(organization.id, user.id)).toMatchObject({role: 'driver', daysOff: []});
    });

    test('accepts a code in lower case with spaces and a hyphen', async () => {
        const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)} `.toLowerCase();

        await expect(join(user, typedCode)).resolves.toEqual({orgId: organization.id});
    });

    test('refuses an unknown code', async () => {
        await expect(join(user, 'AAAAAAAA')).rejects.toMatchObject(buildRefusal('isn’t valid'));
    });

    test('refuses a code after seven days', async () => {
        server.clock.advance(LIMITS.inviteValidDays * DAY_MS);

        await expect(join(user, inviteCode)).rejects.toMatchObject(buildRefusal('expired'));
    });

    test('admits one of two users who use one code at once, and tells the other', async () => {
        const otherUser = await server.createSignedInUser();

        const outcomes = await Promise.allSettled([join(user, inviteCode), join(otherUser, inviteCode)]);

        expect(outcomes.filter(({status}) => status === 'rejected')).toMatchObject([
            {reason: buildRefusal('already used')},
        ]);
        expect(await server.listDocuments(`organizations/${organization.id}/members`, {role: 'driver'})).toHaveLength(
            1,
        );
    });

    test('refuses even a valid code after ten wrong guesses', async () => {
        await submitWrongCodes(LIMITS.inviteGuessesPerHour);

        await expect(join(user, inviteCode)).rejects.toMatchObject({details: {code: 'rate-limited'}});
    });

    test('allows guesses again after an hour', async () => {
        await submitWrongCodes(LIMITS.inviteGuessesPerHour);
        server.clock.advance(HOUR_MS);

        await expect(join(user, inviteCode)).resolves.toEqual({orgId: organization.id});
    });

    test('refuses to join a full team', async () => {
        const batch = server.firestore.batch();
        for (let index = 1; index < LIMITS.membersPerOrganization; index++) {
            batch.set(server.collections.getMembers(organization.id).doc(), {role: 'driver'});
        }
        await batch.commit();

        await expect(join(user, inviteCode)).rejects.toMatchObject(buildRefusal('team is full'));
    });
});
