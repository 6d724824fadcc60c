import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';
import {buildAddressInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const workflow = setUpWorkflow(server);
const {users} = workflow;
const address = buildAddressInput();

function createHomeDonation(status, overrides = {}) {
    return workflow.createDonationInStatus(status, {donor: users.homeDonor, ...overrides});
}

function listPrivateValues(documents) {
    const text = JSON.stringify(documents);
    const privateValues = ['Hana', 'Orchard Lane', address.instructions, `${address.lat}`, users.homeDonor.phone];
    return privateValues.filter(value => text.includes(value));
}

test('an Open home donation shows the town and a position within 400 m', async () => {
    const donation = await server.getDonation(await createHomeDonation('open'));

    expect(listPrivateValues(donation)).toEqual([]);
    expect(donation.pickupAddress).toBe('Pittsburgh, PA');
    expect(calculateDistanceKm(donation, address)).toBeLessThan(0.4);
});

test('two neighboring homes show the same position', async () => {
    const neighborAddress = {...address, lat: address.lat + 0.0003, lng: address.lng + 0.0003};
    const {lat, lng} = await server.getDonation(await createHomeDonation('open'));

    const neighborId = await createHomeDonation('open', {address: neighborAddress});

    expect(await server.getDonation(neighborId)).toMatchObject({lat, lng});
});

test('a claim shows the donor’s name', async () => {
    expect(await server.getDonation(await createHomeDonation('matched'))).toMatchObject({donorName: 'Hana Lindqvist'});
});

test.each([
    ['open', false, false],
    ['matched', true, false],
    ['assigned', true, true],
    ['picked_up', true, true],
    ['delivered', true, false],
])('in status %s the contact names the organization: %s, the driver: %s', async (status, hasOrg, hasDriver) => {
    expect(await server.getContact(await createHomeDonation(status))).toMatchObject({
        orgId: hasOrg ? users.organization.id : null,
        driverId: hasDriver ? users.driver.id : null,
    });
});

test('cancelling a Matched donation ends the organization’s access to the household', async () => {
    const donationId = await createHomeDonation('matched');

    await users.homeDonor.call('cancelDonation', {donationId});

    expect(listPrivateValues(await server.getDonation(donationId))).toEqual([]);
    expect(await server.getContact(donationId)).toMatchObject({orgId: null});
});

test('an unmatch after a failed pickup restores the donation and its contact as they were posted', async () => {
    const donationId = await createHomeDonation('open');
    const [postedDonation, postedContact] = [await server.getDonation(donationId), await server.getContact(donationId)];
    await users.admin.call('claimDonation', {donationId});
    await workflow.assignDriver(donationId);
    await users.homeDonor.call('requestCancellation', {donationId, note: 'Call me first'});
    await workflow.failStop(donationId, 'pickup');

    await users.admin.call('unmatchDonation', {donationId});

    expect(await server.getDonation(donationId)).toEqual({...postedDonation, eventCount: 6});
    expect(await server.getContact(donationId)).toEqual(postedContact);
});

test.each(['completeStop', 'failStop'])('a pickup keeps nothing private after %s', async step => {
    await workflow[step](await createHomeDonation('assigned'), 'pickup');

    expect(listPrivateValues(await server.listRoutes(users.driver.id))).toEqual([]);
});

test('no notification or event of a delivery names the household', async () => {
    await createHomeDonation('open');
    await createHomeDonation('delivered');
    await server.runJobs();

    const documents = [
        ...(await server.listDocuments('notifications')),
        ...(await server.listDocuments('statusEvents')),
    ];

    expect(documents.map(({type}) => type)).toEqual(expect.arrayContaining(['donation_nearby', 'delivered']));
    expect(listPrivateValues(documents)).toEqual([]);
});
