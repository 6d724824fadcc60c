import {DEFAULT_TEMPERATURE_LIMITS} from '../../../src/entities/Organization';
import {buildAddressInput, buildOrganizationInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {createStaffedOrganization} from '../../../test/server/staffedOrganization';

const server = setUpTestServer();
const chicagoAddress = buildAddressInput({text: '5 Lake Street, Chicago', lat: 41.88, lng: -87.63});
let team;
let member;

function buildSettings(overrides = {}) {
    const settings = {timeZone: 'America/New_York', taxId: '', temperatureLimits: DEFAULT_TEMPERATURE_LIMITS};
    return {organization: {...buildOrganizationInput(), ...settings, ...overrides}};
}

beforeEach(async () => {
    await server.reset();
    team = await createStaffedOrganization(server);
    member = await server.addMember(team.organization);
});

test.each(['createInvite', 'revokeInvite', 'removeMember', 'transferAdminRole', 'updateOrganization'])(
    '%s refuses a member, a driver and a donor',
    async operation => {
        const input = {role: 'driver', inviteCode: 'AAAAAAAA', memberId: member.id, ...buildSettings()};

        for (const user of [member, team.driver, team.donor]) {
            await expect(user.call(operation, input)).rejects.toMatchObject({details: {code: 'forbidden'}});
        }
    },
);

describe('transferAdminRole', () => {
    test('swaps the roles of the admin and the member', async () => {
        await team.admin.call('transferAdminRole', {memberId: member.id});

        for (const [{id}, role] of [
            [member, 'npo_admin'],
            [team.admin, 'npo_member'],
        ]) {
            expect((await server.getUser(id)).role).toBe(role);
            expect((await server.getMember(team.organization.id, id)).role).toBe(role);
        }
    });

    test.each(['driver', 'admin'])('refuses the %s as successor', async name => {
        await expect(team.admin.call('transferAdminRole', {memberId: team[name].id})).rejects.toMatchObject({
            details: {code: 'conflict'},
        });
    });

    test('refuses a member of another organization', async () => {
        const {admin} = await server.createOrganization();

        await expect(admin.call('transferAdminRole', {memberId: member.id})).rejects.toMatchObject({
            details: {code: 'not-found'},
        });
    });

    test('leaves one admin after two transfers at once', async () => {
        const successors = [member, await server.addMember(team.organization)];

        await Promise.allSettled(successors.map(({id}) => team.admin.call('transferAdminRole', {memberId: id})));

        expect(await server.listDocuments('users', {role: 'npo_admin'})).toHaveLength(1);
    });
});

describe('updateOrganization', () => {
    const updateOrganization = overrides => team.admin.call('updateOrganization', buildSettings(overrides));
    const getTimeZone = async () => (await server.getOrganization(team.organization.id)).timeZone;

    test('saves the settings', async () => {
        const settings = {
            serviceRadiusKm: 40,
            taxId: '12-3456789',
            timeZone: 'America/Denver',
            temperatureLimits: {chilled: 4, frozen: -18},
        };

        await updateOrganization(settings);

        expect(await server.getOrganization(team.organization.id)).toMatchObject(settings);
    });

    test('copies the name, phone and address to claimed donations and pending dropoffs', async () => {
        const donationId = await team.createAssignedDonation();
        const contact = {name: 'Hillside Pantry', phone: {e164: '+14125550142'}};

        await updateOrganization({...contact, address: chicagoAddress});

        expect((await server.getDonation(donationId)).organization).toEqual(contact);
        expect(await team.findStop(donationId, 'dropoff')).toMatchObject({...contact, address: chicagoAddress});
        expect((await team.findStop(donationId, 'pickup')).name).toBe('Corner Bakery');
    });

    test('tells a driver that the dropoff moved', async () => {
        await team.createAssignedDonation();

        await updateOrganization({address: chicagoAddress});

        expect(await server.listDocuments('notifications', {title: 'Dropoff address changed'})).toMatchObject([
            {userId: team.driver.id},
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
