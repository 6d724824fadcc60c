import {buildAddressInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, createDonationInStatus, listRecipients} = setUpWorkflow(server);

const removeMember = ({id}) => users.admin.call('removeMember', {memberId: id});

test('leaves the profile without a role or organization', async () => {
    const {member} = users;

    await removeMember(member);

    expect(await server.getUser(member.id)).toMatchObject({role: null, orgId: null, displayName: 'Mina Patel'});
    expect(await server.getMember(users.organization.id, member.id)).toBeUndefined();
});

test('refuses the next operation of a removed member who is still signed in', async () => {
    const {member} = users;
    const donationId = await server.postDonation(users.donor);

    await removeMember(member);

    await expect(member.call('claimDonation', {donationId})).rejects.toMatchObject({details: {code: 'forbidden'}});
});

test('returns a driver’s Assigned donation to Matched and ends the access to its contact', async () => {
    const donationId = await createDonationInStatus('assigned');

    await removeMember(users.driver);

    expect(await server.getDonation(donationId)).toMatchObject({
        status: 'matched',
        driverId: null,
        issue: {type: 'driver_removed'},
    });
    expect((await server.getContact(donationId)).driverId).toBeNull();
    expect(await server.listRoutes(users.driver.id)).toEqual([]);
});

test('tells the staff about the unassigned donations and the food on board', async () => {
    await createDonationInStatus('assigned');
    await createDonationInStatus('assigned');
    const donationId = await createDonationInStatus('picked_up');

    await removeMember(users.driver);

    expect(await server.listNotifications(users.admin.id)).toEqual(
        expect.arrayContaining([
            expect.objectContaining({title: 'Driver needed', body: expect.stringContaining('2 donations')}),
            expect.objectContaining({title: 'Food still on board', donationId}),
        ]),
    );
});

test('tells the donor that the announced pickup is delayed', async () => {
    await createDonationInStatus('assigned');

    await removeMember(users.driver);

    expect(await listRecipients('Pickup delayed')).toEqual(['donor']);
});

test('leaves food on board In transit, flagged for the staff', async () => {
    const donationId = await createDonationInStatus('picked_up');

    await removeMember(users.driver);

    expect(await server.getDonation(donationId)).toMatchObject({status: 'picked_up', issue: {type: 'driver_removed'}});
});

test('refuses to remove the admin', async () => {
    await expect(removeMember(users.admin)).rejects.toMatchObject({details: {code: 'conflict'}});
});

test('refuses to remove a member of another organization', async () => {
    const driver = await server.addDriver(users.otherOrganization);

    await expect(removeMember(driver)).rejects.toMatchObject({details: {code: 'not-found'}});
});

test('leaves no donation with a driver who is removed during the assignment', async () => {
    const {member} = users;
    const donationId = await createDonationInStatus('matched');

    const [assignment] = await Promise.all([
        member.call('assignDriver', {donationIds: [donationId], driverId: users.driver.id, date: null}).then(
            () => 'assigned',
            error => error.details.code,
        ),
        removeMember(users.driver),
    ]);

    expect(['assigned', 'conflict']).toContain(assignment);
    expect(await server.getDonation(donationId)).toMatchObject({status: 'matched', driverId: null});
    expect(await server.listRoutes(users.driver.id)).toEqual([]);
});

test('sends a removed driver nothing more about the food on board', async () => {
    const donationId = await createDonationInStatus('picked_up');
    await removeMember(users.driver);
    const expectedNotifications = await server.listNotifications(users.driver.id);
    const organization = await server.getOrganization(users.organization.id);

    await users.admin.call('updateOrganization', {organization: {...organization, address: buildAddressInput()}});
    await users.admin.call('confirmReceipt', {donationId, measurement: null});

    expect(await server.listNotifications(users.driver.id)).toEqual(expectedNotifications);
});
