import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, completeStop, createDonationInStatus, findNotifications, listEventTypes, listRecipients} =
    setUpWorkflow(server);

const buildMeasurement = values => ({quantity: null, weightKg: null, temperatureC: null, ...values});

async function pickUpDonation(values, overrides = {}) {
    const donationId = await createDonationInStatus('assigned', overrides);
    await completeStop(donationId, 'pickup', {measurement: buildMeasurement(values)});
    return donationId;
}

function confirmReceipt(donationId, values) {
    return users.admin.call('confirmReceipt', {donationId, measurement: buildMeasurement(values)});
}

test('a load of 12 of 20 boxes tells the donor and the staff that 8 remain', async () => {
    const donationId = await pickUpDonation({quantity: 12});

    expect(await server.getDonation(donationId)).toMatchObject({quantity: 20, collected: {quantity: 12}});
    expect(await listRecipients('Partly picked up')).toEqual(['admin', 'donor', 'member']);
    expect(await findNotifications(users.donor, 'Partly picked up')).toMatchObject([
        {body: 'The driver took 12 boxes of “Sourdough loaves”, with 8 boxes remaining.'},
    ]);
});

test('each recipient reads the remaining weight in their own units', async () => {
    await server.collections.users.doc(users.donor.id).update({'preferences.unitSystem': 'imperial'});

    await pickUpDonation({quantity: 10}, {unit: 'kg'});

    expect((await findNotifications(users.donor, 'Partly picked up'))[0].body).toContain('22.05 lb remaining');
    expect((await findNotifications(users.admin, 'Partly picked up'))[0].body).toContain('10 kg remaining');
});

test.each([
    ['chilled', 5, null],
    ['chilled', 5.1, {temperatureC: 5.1, limitC: 5}],
    ['frozen', -10, {temperatureC: -10, limitC: -12}],
    ['ambient', 30, null],
])('%s food at %d °C gets the flag %j', async (storage, temperatureC, temperatureFlag) => {
    const donationId = await pickUpDonation({temperatureC}, {storage});

    expect((await server.getDonation(donationId)).temperatureFlag).toEqual(temperatureFlag);
});

test('two warm readings file one report, with the higher one, and notify once', async () => {
    const donationId = await pickUpDonation({temperatureC: 8}, {storage: 'chilled'});

    await confirmReceipt(donationId, {temperatureC: 11});

    expect(await server.listDocuments('reports')).toMatchObject([{type: 'temperature', donationId, temperatureC: 11}]);
    expect(await listRecipients('Temperature too high')).toEqual(['admin', 'member']);
});

test('correcting a mistyped reading removes the flag and its report', async () => {
    const donationId = await pickUpDonation({}, {storage: 'chilled'});
    await confirmReceipt(donationId, {temperatureC: 40});

    await confirmReceipt(donationId, {temperatureC: 4});

    expect(await server.getDonation(donationId)).toMatchObject({temperatureFlag: null});
    expect(await server.listDocuments('reports')).toEqual([]);
});

test('confirming the same receipt twice records one event', async () => {
    const donationId = await pickUpDonation({});

    await confirmReceipt(donationId, {quantity: 19});
    await confirmReceipt(donationId, {quantity: 19});

    expect((await listEventTypes(donationId)).slice(4)).toEqual(['receipt_confirmed']);
});
