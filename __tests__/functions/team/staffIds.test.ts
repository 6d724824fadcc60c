import {setUpTestServer} from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const getStaffIds = async ({id}) => (await server.getOrganization(id)).staffIds;

test('lists the admin and each member who joins, but no driver', async () => {
    const organization = await server.createOrganization();

    const member = await server.addMember(organization);
    await server.addDriver(organization);

    expect(await getStaffIds(organization)).toEqual([organization.admin.id, member.id]);
});

test('omits a removed member', async () => {
    const organization = await server.createOrganization();
    const member = await server.addMember(organization);

    await organization.admin.call('removeMember', {memberId: member.id});

    expect(await getStaffIds(organization)).toEqual([organization.admin.id]);
});

test('omits an admin who deleted the account', async () => {
    const organization = await server.createOrganization();
    const member = await server.addMember(organization);

    await server.deleteAccount(organization.admin);

    expect(await getStaffIds(organization)).toEqual([member.id]);
});
