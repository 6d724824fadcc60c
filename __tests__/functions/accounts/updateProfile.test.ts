import {buildAddressInput, buildProfileInput} from '../../../test/server/inputs';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, createDonationInStatus} = setUpWorkflow(server);
const phone = {e164: '+14125550142', extension: '23'};
const profile = buildProfileInput({displayName: 'Zoë 李 🥖', phone});
const updateProfile = (user, fields = {}) => user.call('updateProfile', {profile, donorType: null, ...fields});

test('saves the name, phone and address', async () => {
    const address = buildAddressInput({text: '1 Main St', lat: 39.8, lng: -89.64});

    await updateProfile(users.donor, {profile: {...profile, address}});

    expect(await server.getUser(users.donor.id)).toMatchObject({
        displayName: 'Zoë 李 🥖',
        phone,
        donorType: 'business',
        address: {...address, timeZone: 'America/Chicago'},
    });
});

test('copies a donor’s name and phone to an active donation, its contact and its pickup stop', async () => {
    const donationId = await createDonationInStatus('assigned');

    await updateProfile(users.donor);

    expect((await server.getDonation(donationId)).donorName).toBe(profile.displayName);
    expect(await server.getContact(donationId)).toMatchObject({name: profile.displayName, phone});
    expect(await server.getStop(donationId, 'pickup')).toMatchObject({name: profile.displayName, phone});
});

test('does not put the phone back on a finished pickup', async () => {
    const donationId = await createDonationInStatus('picked_up');

    await updateProfile(users.donor);

    expect((await server.getStop(donationId, 'pickup')).phone).toBeNull();
});

test('hides the name and address on Open donations when a business becomes a home', async () => {
    const donationId = await server.postDonation(users.donor);

    await updateProfile(users.donor, {donorType: 'home'});

    expect(await server.getDonation(donationId)).toMatchObject({donorName: null, pickupAddress: 'Pittsburgh, PA'});
});

test('keeps a home’s Open donation private when the donor becomes a business', async () => {
    const donor = users.homeDonor;
    const donationId = await server.postDonation(donor);

    await updateProfile(donor, {donorType: 'business'});

    expect(await server.getDonation(donationId)).toMatchObject({donorName: null, pickupAddress: 'Pittsburgh, PA'});
});

test('copies a driver’s name to the team list and the assigned donations', async () => {
    const donationId = await createDonationInStatus('assigned');

    await updateProfile(users.driver);

    expect(await server.getMember(users.organization.id, users.driver.id)).toMatchObject({
        displayName: profile.displayName,
        phone,
    });
    expect((await server.getDonation(donationId)).driverName).toBe(profile.displayName);
});

test('gives a driver no donor type', async () => {
    await updateProfile(users.driver, {donorType: 'business'});

    expect(await server.getUser(users.driver.id)).toMatchObject({role: 'driver', donorType: null});
});

test('refuses a user without a profile', async () => {
    await expect(updateProfile(await server.createSignedInUser())).rejects.toMatchObject({
        details: {code: 'forbidden'},
    });
});
