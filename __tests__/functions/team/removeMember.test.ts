import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {createStaffedOrganization} from '../../../test/server/staffedOrganization';

const server = setUpTestServer();
let team;

const removeMember = ({id}) => team.admin.call('removeMember', {memberId: id});

beforeEach(async () => {
    await server.reset();
    team = await createStaffedOrganization(server);
});

test('leaves the profile without a role or organization', async () => {
    const member = await server.addMember(team.organization);

    await removeMember(member);

    expect(await server.getUser(member.id)).toMatchObject({role: null, orgId: null, displayName: 'Mina Patel'});
    expect(await server.getMember(team.organization.id, member.id)).toBeUndefined();
});

test('refuses the next operation of a removed member who is still signed in', async () => {
    const [member, donationId] = await Promise.all([
        server.addMember(team.organization),
        server.postDonation(team.donor),
    ]);

    await removeMember(member);

    await expect(member.call('claimDonation', {donationId})).rejects.toMatchObject({details: {code: 'forbidden'}});
});

test('returns a driver’s Assigned donation to Matched and ends the access to its contact', async () => {
    const donationId = await team.createAssignedDonation();

    await removeMember(team.driver);

    expect(await server.getDonation(donationId)).toMatchObject({
        status: 'matched',
        driverId: null,
        issue: {type: 'driver_removed'},
    });
    expect((await server.getContact(donationId)).driverId).toBeNull();
    expect(await server.listRoutes(team.driver.id)).toEqual([]);
});

test('tells the staff about the unassigned donations and the food on board', async () => {
    await team.createAssignedDonation();
    await team.createAssignedDonation();
    const donationId = await team.createPickedUpDonation();

    await removeMember(team.driver);

    expect(await server.listNotifications(team.admin.id)).toEqual(
        expect.arrayContaining([
            expect.objectContaining({title: 'Driver needed', body: expect.stringContaining('2 donations')}),
            expect.objectContaining({title: 'Food still on board', donationId}),
        ]),
    );
});

test('leaves food on board In transit, flagged for the staff', async () => {
    const donationId = await team.createPickedUpDonation();

    await removeMember(team.driver);

    expect(await server.getDonation(donationId)).toMatchObject({status: 'picked_up', issue: {type: 'driver_removed'}});
});

test('refuses to remove the admin', async () => {
    await expect(removeMember(team.admin)).rejects.toMatchObject({details: {code: 'conflict'}});
});

test('refuses to remove a member of another organization', async () => {
    const driver = await server.addDriver(await server.createOrganization());

    await expect(removeMember(driver)).rejects.toMatchObject({details: {code: 'not-found'}});
});

test('leaves no donation with a driver who is removed during the assignment', async () => {
    const [member, donationId] = await Promise.all([server.addMember(team.organization), team.createMatchedDonation()]);

    const [assignment] = await Promise.all([
        member.call('assignDriver', {donationIds: [donationId], driverId: team.driver.id, date: null}).then(
            () => 'assigned',
            error => error.details.code,
        ),
        removeMember(team.driver),
    ]);

    expect(['assigned', 'conflict']).toContain(assignment);
    expect(await server.getDonation(donationId)).toMatchObject({status: 'matched', driverId: null});
    expect(await server.listRoutes(team.driver.id)).toEqual([]);
});
