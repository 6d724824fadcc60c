import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {LIMITS} from '../../src/entities/limits';
import {START_TIME} from '../../test/server/fakeServices';
import {buildAddressInput, buildDonationInput} from '../../test/server/inputs';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, createDonationInStatus, findNotifications, listEventTypes, listRecipients} = setUpWorkflow(server);

function saveDonation(operation, donationId, overrides = {}, donor = users.donor) {
    return donor.call(operation, {donationId, donation: buildDonationInput(START_TIME, overrides)});
}

describe('createDonation', () => {
    test('shows the name and exact address of a business', async () => {
        const {text, lat, lng} = buildAddressInput();

        const donationId = await server.postDonation(users.donor);

        expect(await server.getDonation(donationId)).toMatchObject({
            status: 'open',
            donorName: 'Corner Bakery',
            pickupAddress: text,
            lat,
            lng,
            timeZone: 'America/New_York',
        });
    });

    test.each([
        ['a 10-minute window', {windowEnd: START_TIME + 10 * MINUTE_MS}, 'donation.windowEnd'],
        ['a start 6 minutes ago', {windowStart: START_TIME - 6 * MINUTE_MS}, 'donation.windowStart'],
        ['a best-before time before the window', {bestBefore: START_TIME - 1}, 'donation.bestBefore'],
        ['a quantity of 0', {quantity: 0}, 'donation.quantity'],
        ['a quantity above the limit', {quantity: LIMITS.quantity + 1}, 'donation.quantity'],
    ])('refuses %s and names the field', async (_description, overrides, expectedField) => {
        await expect(server.postDonation(users.donor, overrides)).rejects.toMatchObject({
            details: {code: 'invalid-input', fieldErrors: {[expectedField]: expect.any(String)}},
        });
    });

    test('posts once when Save is tapped twice', async () => {
        await saveDonation('createDonation', 'bread');
        await saveDonation('createDonation', 'bread');

        expect(await listEventTypes('bread')).toEqual(['created']);
    });

    test('treats a changed retry as an edit, even after the window has begun', async () => {
        await saveDonation('createDonation', 'bread');
        server.clock.advance(10 * MINUTE_MS);

        await saveDonation('createDonation', 'bread', {quantity: 7});

        expect(await server.listDocuments('donations')).toMatchObject([{quantity: 7}]);
        expect(await listEventTypes('bread')).toEqual(['created', 'edited']);
    });

    test('refuses the id of another donor’s donation', async () => {
        await saveDonation('createDonation', 'bread');

        await expect(saveDonation('createDonation', 'bread', {}, users.homeDonor)).rejects.toMatchObject({
            details: {code: 'forbidden'},
        });
    });

    test('refuses a donation past the daily limit', async () => {
        const rateLimit = server.collections.rateLimits.doc(`donations_${users.donor.id}`);
        await rateLimit.set({count: LIMITS.donationsPerDay - 1, expiresAt: START_TIME + DAY_MS});
        await server.postDonation(users.donor);

        await expect(server.postDonation(users.donor)).rejects.toMatchObject({details: {code: 'rate-limited'}});
    });
});

describe('updateDonation', () => {
    test('tells the staff when a Matched donation moves to the next day', async () => {
        const donationId = await createDonationInStatus('matched');

        await saveDonation('updateDonation', donationId, {windowStart: START_TIME + DAY_MS});

        expect(await listRecipients('Donation changed')).toEqual(['admin', 'member']);
        expect((await findNotifications(users.admin, 'Donation changed'))[0].body).toBe(
            'The donor changed “Sourdough loaves”: pickup window, best-before time. ' +
                'Pickup is now from Thu, Mar 11 at 10:00 AM to Thu, Mar 11 at 12:00 PM.',
        );
    });

    test('notifies nobody of a save that changes nothing', async () => {
        const donationId = await createDonationInStatus('matched', {allergens: ['milk', 'gluten']});

        await saveDonation('updateDonation', donationId, {allergens: ['gluten', 'milk']});

        expect(await listRecipients('Donation changed')).toEqual([]);
    });

    test('refuses to move the start into the past', async () => {
        const donationId = await createDonationInStatus('open');
        server.clock.advance(HOUR_MS);

        await expect(saveDonation('updateDonation', donationId, {windowStart: START_TIME + 1})).rejects.toMatchObject({
            details: {fieldErrors: {'donation.windowStart': expect.any(String)}},
        });
    });

    test('stores a new address in the contact document', async () => {
        const donationId = await createDonationInStatus('matched');
        const address = buildAddressInput({text: '9 Mill Road, Pittsburgh', lat: 40.46});

        await saveDonation('updateDonation', donationId, {address});

        expect(await server.getContact(donationId)).toMatchObject({address, orgId: users.organization.id});
    });
});
