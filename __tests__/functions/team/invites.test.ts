import {DAY_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {setUpTestServer} from '../../../test/server/setUpTestServer';

const server = setUpTestServer();
let organization;

const createInvite = async (options?) =>
    (await organization.admin.call('createInvite', {role: 'driver'}, options)).invite;

beforeEach(async () => {
    organization = await server.createOrganization();
});

describe('createInvite', () => {
    test('stores an unused invite for one role that is valid for seven days', async () => {
        const {id} = await createInvite();

        expect(await server.getDocument(`invites/${id}`)).toEqual({
            id,
            orgId: organization.id,
            role: 'driver',
            expiresAt: server.clock.getTime() + 7 * DAY_MS,
            usedBy: null,
        });
    });

    test('generates eight characters without look-alikes', async () => {
        for (let index = 0; index < 20; index++) {
            expect((await createInvite()).id).toMatch(/^[^0OQ1IL2Z5S8BUVa-z]{8}$/);
        }
    });

    test('returns the same invite for a repeated request id', async () => {
        expect(await createInvite({requestId: 'invite1'})).toEqual(await createInvite({requestId: 'invite1'}));
    });

    test('refuses an invite for the admin role', async () => {
        await expect(organization.admin.call('createInvite', {role: 'npo_admin'})).rejects.toMatchObject({
            details: {code: 'invalid-input'},
        });
    });

    test('refuses the invite after the daily limit', async () => {
        await createInvite();
        await server.collections.rateLimits.doc(`invites_${organization.id}`).update({count: LIMITS.invitesPerDay - 1});
        await createInvite();

        await expect(createInvite()).rejects.toMatchObject({details: {code: 'rate-limited'}});
    });
});

describe('revokeInvite', () => {
    test('deletes the invite', async () => {
        const {id} = await createInvite();

        await organization.admin.call('revokeInvite', {inviteCode: id});

        expect(await server.getDocument(`invites/${id}`)).toBeUndefined();
    });

    test('treats another organization’s invite as unknown', async () => {
        const [{id}, {admin}] = await Promise.all([createInvite(), server.createOrganization()]);

        await expect(admin.call('revokeInvite', {inviteCode: id})).rejects.toMatchObject({
            details: {code: 'not-found'},
        });
    });

    test('tells the admin that the invite was already used', async () => {
        const driver = await server.addDriver(organization);
        const [{id}] = await server.listDocuments('invites', {usedBy: driver.id});

        await expect(organization.admin.call('revokeInvite', {inviteCode: id})).rejects.toMatchObject({
            details: {code: 'conflict'},
        });
    });
});
