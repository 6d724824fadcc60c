import {DEFAULT_TEMPERATURE_LIMITS} from '../../../src/entities/Organization';
import {buildAddressInput, buildOrganizationInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, createDonationInStatus} = setUpWorkflow(server);
const chicagoAddress = buildAddressInput({text: '5 Lake Street, Chicago', lat: 41.88, lng: -87.63});

function buildSettings(overrides = {}) {
    const settings = {timeZone: 'America/New_York', taxId: '', temperatureLimits: DEFAULT_TEMPERATURE_LIMITS};
    return {organization: {...buildOrganizationInput(), ...settings, ...overrides}};
}

test.each(['createInvite', 'revokeInvite', 'removeMember', 'transferAdminRole', 'updateOrganization'])(
    '%s refuses a member, a driver and a donor',
    async operation => {
        const input = {role: 'driver', inviteCode: 'AAAAAAAA', memberId: users.member.id, ...buildSettings()};

        for (const user of [users.member, users.driver, users.donor]) {
            await expect(user.call(operation, input)).rejects.toMatchObject({details: {code: 'forbidden'}});
        }
    },
);

describe('transferAdminRole', () => {
    test('swaps the roles of the admin and the member', async () => {
        await users.admin.call('transferAdminRole', {memberId: users.member.id});

        for (const [{id}, role] of [
            [users.member, 'npo_admin'],
            [users.admin, 'npo_member'],
        ]) {
            expect((await server.getUser(id)).role).toBe(role);
            expect((await server.getMember(users.organization.id, id)).role).toBe(role);
        }
    });

    test.each(['driver', 'admin'])('refuses the %s as successor', async name => {
        await expect(users.admin.call('transferAdminRole', {memberId: users[name].id})).rejects.toMatchObject({
            details: {code: 'conflict'},
        });
    });

    test('refuses a member of another organization', async () => {
        const {admin} = users.otherOrganization;

        await expect(admin.call('transferAdminRole', {memberId: users.member.id})).rejects.toMatchObject({
            details: {code: 'not-found'},
        });
    });

    test('leaves one admin after two transfers at once', async () => {
        const successors = [users.member, await server.addMember(users.organization)];

        await Promise.allSettled(successors.map(({id}) => users.admin.call('transferAdminRole', {memberId: id})));

        expect(await server.listDocuments('users', {role: 'npo_admin', orgId: users.organization.id})).toHaveLength(1);
    });
});

describe('updateOrganization', () => {
    const updateOrganization = overrides => users.admin.call('updateOrganization', buildSettings(overrides));
    const getTimeZone = async () => (await server.getOrganization(users.organization.id)).timeZone;

    test('saves the settings', async () => {
        const settings = {
            serviceRadiusKm: 40,
            taxId: '12-3456789',
            timeZone: 'America/Denver',
            temperatureLimits: {chilled: 4, frozen: -18},
        };

        await updateOrganization(settings);

        expect(await server.getOrganization(users.organization.id)).toMatchObject(settings);
    });

    test('copies the name, phone and address to claimed donations and pending dropoffs', async () => {
        const donationId = await createDonationInStatus('assigned');
        const contact = {name: 'Hillside Pantry', phone: {e164: '+14125550142'}};

        await updateOrganization({...contact, address: chicagoAddress});

        expect((await server.getDonation(donationId)).organization).toEqual(contact);
        expect(await server.getStop(donationId, 'dropoff')).toMatchObject({...contact, address: chicagoAddress});
        expect((await server.getStop(donationId, 'pickup')).name).toBe('Corner Bakery');
    });

    test.each([
        ['a new address', chicagoAddress],
        ['a moved pin', {...buildOrganizationInput().address, lat: 40.46}],
    ])('tells a driver that the dropoff has %s', async (_description, address) => {
        await createDonationInStatus('assigned');

        await updateOrganization({address});

        expect(await server.listDocuments('notifications', {title: 'Dropoff address changed'})).toMatchObject([
            {userId: users.driver.id},
        ]);
    });

    test('moves a time zone that was never changed with the address', async () => {
        await updateOrganization({address: chicagoAddress});

        expect(await getTimeZone()).toBe('America/Chicago');
    });

    test('keeps a chosen time zone when the address changes', async () => {
        await updateOrganization({timeZone: 'America/Denver'});

        await updateOrganization({timeZone: 'America/Denver', address: chicagoAddress});

        expect(await getTimeZone()).toBe('America/Denver');
    });

    test('refuses an unknown time zone', async () => {
        await expect(updateOrganization({timeZone: 'Mars/Olympus'})).rejects.toMatchObject({
            details: {fieldErrors: {'organization.timeZone': 'Choose a time zone.'}},
        });
    });
});
