import {DAY_MS} from '../../src/domain/durations';
import {LIMITS} from '../../src/entities/limits';
import {parsePayload} from '../../functions/src/core/parsePayload';
import {createSignInPolicy} from '../../functions/src/signIn/createSignInPolicy';
import {buildPhotoInput} from '../../test/buildPhotoInput';
import {buildSeriesInput} from '../../test/buildSeries';
import {START_TIME} from '../../test/server/fakeServices';
import {
    buildAddressInput,
    buildDonationInput,
    buildOrganizationInput,
    buildProfileInput,
} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';

const server = setUpTestServer();

const buildText = (length: number) => 'x'.repeat(length);
const buildIds = (count: number) => Array.from({length: count}, (_id, index) => `id${index}`);
const buildBase64Jpeg = (byteCount: number) =>
    Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff])).toString('base64');

function buildPost(overrides) {
    return ['createDonation', {donationId: 'bread', donation: buildDonationInput(START_TIME, overrides)}];
}

function buildReceipt(values) {
    const measurement = {quantity: null, weightKg: null, temperatureC: null, ...values};
    return ['confirmReceipt', {donationId: 'bread', measurement}];
}

function buildSettings(overrides) {
    const settings = {timeZone: 'America/New_York', taxId: '', temperatureLimits: {chilled: 5, frozen: -12}};
    return ['updateOrganization', {organization: {...buildOrganizationInput(), ...settings, ...overrides}}];
}

function buildUpload(overrides) {
    return ['uploadPhoto', {photo: {...buildPhotoInput(), ...overrides}}];
}

function buildJoin(inviteCode: string) {
    return ['joinOrganization', {profile: buildProfileInput(), unitSystem: 'metric', inviteCode}];
}

function buildProfileUpdate(displayName: string) {
    return ['updateProfile', {profile: buildProfileInput({displayName}), donorType: null}];
}

function buildCompletion(note: string) {
    const stops = [{stopId: 'stop', donationId: 'bread', kind: 'pickup'}];
    return ['completeStops', {routeId: 'route', stops, doneAt: START_TIME, note, photo: null, measurement: null}];
}

// The offset leads from the limit to the nearest refused value. Base64 counts bytes in groups of three.
describe.each([
    ['titleMinLength', -1, 'donation.title', length => buildPost({title: buildText(length)})],
    ['titleLength', 1, 'donation.title', length => buildPost({title: buildText(length)})],
    ['noteLength', 1, 'donation.notes', length => buildPost({notes: buildText(length)})],
    ['noteLength', 1, 'note', length => buildCompletion(buildText(length))],
    [
        'addressLength',
        1,
        'donation.address.text',
        length => buildPost({address: buildAddressInput({text: buildText(length)})}),
    ],
    [
        'instructionsLength',
        1,
        'donation.address.instructions',
        length => buildPost({address: buildAddressInput({instructions: buildText(length)})}),
    ],
    ['quantity', 1, 'donation.quantity', quantity => buildPost({quantity})],
    ['photosPerDonation', 1, 'donation.photoUrls', count => buildPost({photoUrls: buildIds(count)})],
    ['photoBytes', 1, 'photo.imageBase64', byteCount => buildUpload({imageBase64: buildBase64Jpeg(byteCount)})],
    [
        'thumbnailBytes',
        2,
        'photo.thumbnailBase64',
        byteCount => buildUpload({thumbnailBase64: buildBase64Jpeg(byteCount)}),
    ],
    ['quantity', 1, 'measurement.quantity', quantity => buildReceipt({quantity})],
    ['weightKg', 1, 'measurement.weightKg', weightKg => buildReceipt({weightKg})],
    ['minTemperatureC', -1, 'measurement.temperatureC', temperatureC => buildReceipt({temperatureC})],
    ['maxTemperatureC', 1, 'measurement.temperatureC', temperatureC => buildReceipt({temperatureC})],
    ['nameLength', 1, 'profile.displayName', length => buildProfileUpdate(buildText(length))],
    ['nameLength', 1, 'organization.name', length => buildSettings({name: buildText(length)})],
    ['taxIdLength', 1, 'organization.taxId', length => buildSettings({taxId: buildText(length)})],
    ['minServiceRadiusKm', -1, 'organization.serviceRadiusKm', serviceRadiusKm => buildSettings({serviceRadiusKm})],
    ['maxServiceRadiusKm', 1, 'organization.serviceRadiusKm', serviceRadiusKm => buildSettings({serviceRadiusKm})],
    ['inviteCodeLength', 1, 'inviteCode', length => buildJoin(buildText(length))],
    ['signInCodeLength', 1, 'code', length => ['verifySignInCode', {phone: '+14125550100', code: '1'.repeat(length)}]],
    [
        'donationsPerAssignment',
        1,
        'donationIds',
        count => ['assignDriver', {donationIds: buildIds(count), driverId: 'driver', date: null}],
    ],
])('%s, offset %d, in %s', (limitName, offset, fieldPath, buildRequest) => {
    test('accepts the limit itself', () => {
        const [operation, input] = buildRequest(LIMITS[limitName]);

        expect(parsePayload({operation, requestId: 'request', input})).toMatchObject({operation});
    });

    test('refuses the next value with a message for the field', async () => {
        const [operation, input] = buildRequest(LIMITS[limitName] + offset);

        await expect(server.signedOut.call(operation, input)).rejects.toMatchObject({
            details: {code: 'invalid-input', fieldErrors: {[fieldPath]: expect.not.stringMatching(/^Check what/)}},
        });
    });
});

test('accepts the last photo of the daily limit and refuses the next', async () => {
    const donor = await server.createDonor();
    const record = {count: LIMITS.photosPerDay - 1, expiresAt: START_TIME + DAY_MS};
    await server.collections.rateLimits.doc(`photos_${donor.id}`).set(record);

    await donor.call('uploadPhoto', {photo: buildPhotoInput()});

    await expect(donor.call('uploadPhoto', {photo: buildPhotoInput()})).rejects.toMatchObject({
        details: {code: 'rate-limited'},
    });
});

test('refuses to skip a weekly date beyond windowAheadDays', async () => {
    const donor = await server.createDonor();
    await donor.call('saveSeries', {seriesId: 'bread', series: buildSeriesInput()});
    const skipDate = (date: string) => donor.call('setSeriesDateSkipped', {seriesId: 'bread', date, isSkipped: true});

    // The Thursdays 57 and 64 days after START_TIME.
    await expect(skipDate('2027-05-06')).resolves.toBeNull();
    await expect(skipDate('2027-05-13')).rejects.toMatchObject({details: {fieldErrors: {date: expect.any(String)}}});
});

test('the production sign-in policy has the stated limit per country', () => {
    expect(createSignInPolicy(['US']).sendsPerCountryPerHour).toBe(LIMITS.signInSendsPerCountryPerHour);
});
