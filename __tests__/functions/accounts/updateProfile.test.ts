import {buildAddressInput, buildProfileInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {createStaffedOrganization} from '../../../test/server/staffedOrganization';

const server = setUpTestServer();
const phone = {e164: '+14125550142', extension: '23'};
const profile = buildProfileInput({displayName: 'Zoë 李 🥖', phone});
const updateProfile = (user, fields = {}) => user.call('updateProfile', {profile, donorType: null, ...fields});
let team;

beforeEach(async () => {
    await server.reset();
    team = await createStaffedOrganization(server);
});

test('saves the name, phone and address', async () => {
    const address = buildAddressInput({text: '1 Main St', lat: 39.8, lng: -89.64});

    await updateProfile(team.donor, {profile: {...profile, address}});

    expect(await server.getUser(team.donor.id)).toMatchObject({
        displayName: 'Zoë 李 🥖',
        phone,
        donorType: 'business',
        address: {...address, timeZone: 'America/Chicago'},
    });
});

test('copies a donor’s name and phone to an active donation, its contact and its pickup stop', async () => {
    const donationId = await team.createAssignedDonation();

    await updateProfile(team.donor);

    expect((await server.getDonation(donationId)).donorName).toBe(profile.displayName);
    expect(await server.getContact(donationId)).toMatchObject({name: profile.displayName, phone});
    expect(await team.findStop(donationId, 'pickup')).toMatchObject({name: profile.displayName, phone});
});

test('does not put the phone back on a finished pickup', async () => {
    const donationId = await team.createPickedUpDonation();

    await updateProfile(team.donor);

    expect((await team.findStop(donationId, 'pickup')).phone).toBeNull();
});

test('hides the name and address on Open donations when a business becomes a home', async () => {
    const donationId = await server.postDonation(team.donor);

    await updateProfile(team.donor, {donorType: 'home'});

    expect(await server.getDonation(donationId)).toMatchObject({donorName: null, pickupAddress: 'Pittsburgh, PA'});
});

test('keeps a home’s Open donation private when the donor becomes a business', async () => {
    const donor = await server.createDonor({donorType: 'home'});
    const donationId = await server.postDonation(donor);

    await updateProfile(donor, {donorType: 'business'});

    expect(await server.getDonation(donationId)).toMatchObject({donorName: null, pickupAddress: 'Pittsburgh, PA'});
});

test('copies a driver’s name to the team list and the assigned donations', async () => {
    const donationId = await team.createAssignedDonation();

    await updateProfile(team.driver);

    expect(await server.getMember(team.organization.id, team.driver.id)).toMatchObject({
        displayName: profile.displayName,
        phone,
    });
    expect((await server.getDonation(donationId)).driverName).toBe(profile.displayName);
});

test('gives a driver no donor type', async () => {
    await updateProfile(team.driver, {donorType: 'business'});

    expect(await server.getUser(team.driver.id)).toMatchObject({role: 'driver', donorType: null});
});

test('refuses a user without a profile', async () => {
    await expect(updateProfile(await server.createSignedInUser())).rejects.toMatchObject({
        details: {code: 'forbidden'},
    });
});
