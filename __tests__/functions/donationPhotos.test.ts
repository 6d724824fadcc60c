import {DAY_MS} from '../../src/domain/durations';
import {buildJpeg, buildJpegSegment, buildPhotoInput} from '../../test/buildPhotoInput';
import {START_TIME} from '../../test/server/fakeServices';
import {buildDonationInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users} = setUpWorkflow(server);

async function uploadPhoto(jpeg = buildJpeg()) {
    return (await users.donor.call('uploadPhoto', {photo: buildPhotoInput(jpeg)})).photoId;
}

async function expectStoredPhotos(expectedPhotos) {
    expect(await server.listDocuments('photos')).toMatchObject(expectedPhotos);
    expect(await server.listDocuments('thumbnails')).toMatchObject(expectedPhotos);
}

const PHOTO_REFUSAL = {details: {fieldErrors: {'donation.photoUrls': expect.any(String)}}};

test('stores both sizes without their EXIF segment', async () => {
    await uploadPhoto(buildJpeg(buildJpegSegment(0xe1, 'Exif\0\0GPS 40.4461 -79.9873')));

    await expectStoredPhotos([{base64: buildJpeg().toString('base64')}]);
});

test('refuses a truncated JPEG', async () => {
    await expect(uploadPhoto(buildJpeg().subarray(0, 40))).rejects.toMatchObject({details: {code: 'invalid-input'}});
});

test('attaches an uploaded photo when the donation is saved', async () => {
    const id = await uploadPhoto();

    const donationId = await server.postDonation(users.donor, {photoUrls: [id]});

    await expectStoredPhotos([{id, donationId, ownerId: users.donor.id, base64: buildJpeg().toString('base64')}]);
});

test('refuses another donor’s photo', async () => {
    const photoUrls = [await uploadPhoto()];

    await expect(server.postDonation(users.homeDonor, {photoUrls})).rejects.toMatchObject(PHOTO_REFUSAL);
});

test('refuses a photo that another donation shows', async () => {
    const photoUrls = [await uploadPhoto()];
    await server.postDonation(users.donor, {photoUrls});

    await expect(server.postDonation(users.donor, {photoUrls})).rejects.toMatchObject(PHOTO_REFUSAL);
});

test('deletes a photo that an edit removes', async () => {
    const [keptId, removedId] = [await uploadPhoto(), await uploadPhoto()];
    const donationId = await server.postDonation(users.donor, {photoUrls: [keptId, removedId]});

    await users.donor.call('updateDonation', {
        donationId,
        donation: buildDonationInput(START_TIME, {photoUrls: [keptId]}),
    });

    await expectStoredPhotos([{id: keptId}]);
});

test('the job deletes only the photos that stayed unattached for a day', async () => {
    const attachedId = await uploadPhoto();
    await server.postDonation(users.donor, {photoUrls: [attachedId]});
    await uploadPhoto();
    server.clock.advance(DAY_MS + 1);
    const recentId = await uploadPhoto();

    await server.runJobs();

    await expectStoredPhotos([attachedId, recentId].sort().map(id => ({id})));
});
