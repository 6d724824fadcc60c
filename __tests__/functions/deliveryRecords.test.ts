import {runTransaction} from '../../functions/src/core/runTransaction';
import {recordDelivery} from '../../functions/src/records/recordDelivery';
import {DAY_MS, HOUR_MS} from '../../src/domain/durations';
import {buildReceipt} from '../../src/domain/records/buildReceipt';
import {buildDeliveriesCsv, buildMonthlyWeightCsv} from '../../src/domain/records/csvExports';
import {summarizeImpact} from '../../src/domain/records/summarizeImpact';
import {parseCsv} from '../../test/parseCsv';
import {findDocumentsContaining} from '../../test/server/findDocumentsContaining';
import {setUpTestServer} from '../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../test/server/setUpWorkflow';

const KG_PER_POUND = 0.45359237;

const server = setUpTestServer();
const {users, buildCompletion, completeStop, failStop, createDonationInStatus} = setUpWorkflow(server);

function buildMeasurement(values) {
    return {quantity: null, weightKg: null, temperatureC: null, ...values};
}

function confirmReceipt(donationId, values) {
    return users.admin.call('confirmReceipt', {donationId, measurement: buildMeasurement(values)});
}

async function getSummary(ownerId, month = '2027-03') {
    const totalsList = await server.listDocuments('impactTotals', {ownerId, month});
    return summarizeImpact(totalsList, month, 'month');
}

async function getTotal(ownerId, month?) {
    return (await getSummary(ownerId, month)).total;
}

describe('a month of mixed deliveries', () => {
    function setLocalTime(dateTime) {
        server.clock.setTime(Date.parse(`${dateTime}-04:00`));
    }

    async function deliverMeasured(food, values) {
        const donationId = await createDonationInStatus('assigned', food);
        await completeStop(donationId, 'pickup', {measurement: buildMeasurement(values)});
        await completeStop(donationId, 'dropoff');
        return donationId;
    }

    async function deliverMonth() {
        setLocalTime('2027-03-31T23:30');
        await createDonationInStatus('delivered', {title: 'March apples', quantity: 100, unit: 'kg'});

        setLocalTime('2027-04-01T00:10');
        await createDonationInStatus('delivered', {category: 'produce', quantity: 25 * KG_PER_POUND, unit: 'kg'});
        setLocalTime('2027-04-05T10:00');
        await deliverMeasured({quantity: 20, unit: 'boxes'}, {quantity: 12, weightKg: 30.5});
        setLocalTime('2027-04-08T10:00');
        await deliverMeasured({quantity: 5, unit: 'boxes'}, {quantity: 3});
        setLocalTime('2027-04-12T10:00');
        await failStop(await createDonationInStatus('picked_up', {quantity: 500, unit: 'kg'}), 'dropoff');

        setLocalTime('2027-04-15T10:00');
        const replayedId = await createDonationInStatus('picked_up', {category: 'dairy', quantity: 8, unit: 'kg'});
        const completion = await buildCompletion(replayedId, 'dropoff');
        for (const requestId of ['first-request', 'first-request', 'second-request']) {
            await users.driver.call('completeStops', completion, {requestId});
        }

        setLocalTime('2027-04-20T10:00');
        const lateId = await createDonationInStatus('assigned', {category: 'prepared', quantity: 40, unit: 'servings'});
        server.clock.advance(3 * HOUR_MS);
        await completeStop(lateId, 'pickup');
        await completeStop(lateId, 'dropoff');
        setLocalTime('2027-04-25T10:00');
        await createDonationInStatus('delivered', {donor: users.homeDonor, quantity: 2, unit: 'kg'});

        // This is 1 May in UTC, and the correction comes in May in every zone.
        setLocalTime('2027-04-30T21:30');
        const correctedId = await createDonationInStatus('delivered', {category: 'produce', quantity: 15, unit: 'kg'});
        setLocalTime('2027-05-02T09:00');
        await confirmReceipt(correctedId, {quantity: 14.2});
    }

    async function listDeliveries(filters) {
        const deliveries = await server.listDocuments('deliveries', filters);
        return deliveries.sort((first, second) => first.deliveredAt - second.deliveredAt);
    }

    // April, for the business: 25 lb (11.33981 kg) + 30.5 + 8 + 14.2 = 64.03981 kg = 141.184 lb = 117.65 meals.
    // With the home's 2 kg: 66.03981 kg = 145.593 lb = 121.33 meals. Neither weighed: 3 boxes and 40 servings.
    test('the Impact tab, the receipt and the CSV equal independently computed totals', async () => {
        await deliverMonth();
        const orgId = users.organization.id;
        const april = (await listDeliveries({orgId})).filter(({date}) => date.startsWith('2027-04'));
        const unweighed = {servings: 40, boxes: 3};
        const expectedTotal = {deliveryCount: 7, onTimeCount: 6, weightKg: 66.039809, mealCount: 121, ...unweighed};

        const {total, categories} = await getSummary(orgId, '2027-04');
        expect(total).toEqual(expectedTotal);
        expect(categories.map(({category, weightKg}) => [category, weightKg])).toEqual([
            ['bakery', 32.5],
            ['produce', 25.539809],
            ['dairy', 8],
            ['prepared', 0],
        ]);
        expect(await getTotal(users.driver.id, '2027-04')).toEqual(expectedTotal);
        expect(await getTotal(users.donor.id, '2027-04')).toMatchObject({weightKg: 64.039809, mealCount: 118});
        expect(await getTotal(orgId, '2027-03')).toMatchObject({deliveryCount: 1, weightKg: 100});
        expect(await getTotal(orgId, '2027-05')).toMatchObject({deliveryCount: 0, weightKg: 0});

        const receipt = buildReceipt(
            await listDeliveries({donorId: users.donor.id}),
            await users.donor.call('getReceiptIssuer', {orgId}),
            {year: 2027, issuedDate: '2027-05-02', unitSystem: 'imperial'},
        );
        // The year adds March's 100 kg: 164.03981 kg = 361.646 lb.
        expect(receipt.total).toBe('361.65 lb, plus 40 servings and 3 boxes not weighed');
        expect(await server.listDocuments('yearlyTotals', {donorId: users.donor.id})).toMatchObject([
            {year: 2027, counters: {deliveryCount: 7, weightMg: 164_039_809}},
        ]);

        const deliveryRows = parseCsv(buildDeliveriesCsv(april, 'metric'));
        expect(deliveryRows.map(row => row['Weight (kg)'])).toEqual(['11.34', '30.5', '', '8', '', '2', '14.2']);
        expect(deliveryRows.at(-1)).toMatchObject({Date: '2027-04-30', Time: '21:30'});
        expect(parseCsv(buildMonthlyWeightCsv(april, {firstDate: '2027-04-01', lastDate: '2027-04-30'}))).toMatchObject(
            [
                {
                    Donor: 'Corner Bakery',
                    'Weight (lb)': '141.184',
                    'Servings not weighed': '40',
                    'Boxes not weighed': '3',
                },
                {Donor: 'Hana Lindqvist', 'Weight (lb)': '4.409', Deliveries: '1'},
            ],
        );
    });
});

describe('totals', () => {
    test('food whose dropoff failed counts in no total', async () => {
        await failStop(await createDonationInStatus('picked_up'), 'dropoff');

        expect(await server.listDocuments('impactTotals')).toEqual([]);
        expect(await server.listDocuments('deliveries')).toEqual([]);
    });

    test('food whose dropoff failed counts once the staff confirm receipt', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await failStop(donationId, 'dropoff');

        await confirmReceipt(donationId, {weightKg: 9});

        expect(await getTotal(users.donor.id)).toMatchObject({deliveryCount: 1, weightKg: 9});
    });

    test('10 kg and 3 unweighed boxes are reported separately', async () => {
        await createDonationInStatus('delivered', {quantity: 10, unit: 'kg'});
        await createDonationInStatus('delivered', {quantity: 3, unit: 'boxes'});

        expect(await getTotal(users.donor.id)).toMatchObject({weightKg: 10, mealCount: 18, boxes: 3});
    });

    test('a weight added later moves the boxes out of the unweighed total', async () => {
        const donationId = await createDonationInStatus('delivered', {quantity: 3, unit: 'boxes'});

        await confirmReceipt(donationId, {weightKg: 21});

        expect(await getTotal(users.organization.id)).toMatchObject({deliveryCount: 1, weightKg: 21, boxes: 0});
    });

    test('a correction that changes no counter keeps the totals', async () => {
        const donationId = await createDonationInStatus('delivered', {quantity: 10, unit: 'kg', storage: 'chilled'});

        await confirmReceipt(donationId, {temperatureC: 3});

        expect(await getTotal(users.organization.id)).toMatchObject({deliveryCount: 1, weightKg: 10});
    });

    test('repeated corrections leave no rounding error', async () => {
        const donationId = await createDonationInStatus('delivered', {quantity: 0.1, unit: 'kg'});

        for (const quantity of [9999.7, 0.2, 25 * KG_PER_POUND, 0.3]) {
            await confirmReceipt(donationId, {quantity});
        }

        expect((await getTotal(users.organization.id)).weightKg).toBe(0.3);
    });

    test('recording a delivery again changes nothing', async () => {
        const donation = await server.getDonation(await createDonationInStatus('delivered'));

        await runTransaction(server.dependencies, context => recordDelivery(context, donation));

        expect(await getTotal(users.organization.id)).toMatchObject({deliveryCount: 1, boxes: 20});
    });

    test('dropoffs that are completed together each count', async () => {
        const first = await buildCompletion(await createDonationInStatus('picked_up'), 'dropoff');
        const second = await buildCompletion(await createDonationInStatus('picked_up'), 'dropoff');

        await users.driver.call('completeStops', {...second, stops: [...first.stops, ...second.stops]});

        expect(await getTotal(users.organization.id)).toMatchObject({deliveryCount: 2, boxes: 40});
    });

    test('a correction stays in the month of delivery after the organization changes its zone', async () => {
        server.clock.setTime(Date.parse('2027-03-31T22:00-04:00'));
        const donationId = await createDonationInStatus('delivered', {quantity: 10, unit: 'kg'});
        await server.collections.organizations.doc(users.organization.id).update({timeZone: 'Europe/Paris'});

        await confirmReceipt(donationId, {quantity: 7});

        expect(await getTotal(users.organization.id, '2027-03')).toMatchObject({weightKg: 7});
    });
});

describe('account deletion', () => {
    test('the organization keeps a deleted donor’s deliveries without the name or address', async () => {
        await createDonationInStatus('delivered', {donor: users.homeDonor});

        await server.deleteAccount(users.homeDonor);

        expect(await getTotal(users.organization.id)).toMatchObject({deliveryCount: 1});
        expect(await server.listDocuments('deliveries')).toMatchObject([{donorName: null, donorAddress: null}]);
        expect(await findDocumentsContaining(server.firestore, ['Lindqvist'])).toEqual([]);
    });

    test.each(['donor', 'driver'])('a correction does not restore a deleted %s’s totals', async role => {
        const donationId = await createDonationInStatus('delivered');
        await server.deleteAccount(users[role]);

        await confirmReceipt(donationId, {weightKg: 5});

        expect(await server.listDocuments('impactTotals', {ownerId: users[role].id})).toEqual([]);
    });

    test('food in transit from a deleted donor counts for the organization', async () => {
        const donationId = await createDonationInStatus('picked_up');
        await server.deleteAccount(users.donor);

        await completeStop(donationId, 'dropoff');

        expect(await getTotal(users.organization.id)).toMatchObject({deliveryCount: 1});
        expect(await server.listDocuments('deliveries')).toMatchObject([{donorId: null, donorAddress: null}]);
    });
});

describe('receipt details', () => {
    const getIssuer = donor => donor.call('getReceiptIssuer', {orgId: users.organization.id});

    test('a donor gets only what a receipt prints', async () => {
        await createDonationInStatus('delivered');

        expect(await getIssuer(users.donor)).toEqual({
            name: 'Riverside Pantry',
            address: '400 Market Street, Pittsburgh, PA 15222',
            taxId: '',
            isStatementConfirmed: false,
        });
    });

    test('a donor without a delivery to the organization is refused', async () => {
        await createDonationInStatus('delivered');
        await createDonationInStatus('picked_up', {donor: users.homeDonor});

        await expect(getIssuer(users.homeDonor)).rejects.toMatchObject({details: {code: 'forbidden'}});
    });

    test('the confirmed statement applies to an earlier delivery', async () => {
        await createDonationInStatus('delivered');

        await users.admin.call('confirmReceiptStatement', {});

        expect(await getIssuer(users.donor)).toMatchObject({isStatementConfirmed: true});
    });

    test('confirming again keeps the time of the first confirmation', async () => {
        const confirmedAt = server.clock.getTime();
        await users.admin.call('confirmReceiptStatement', {});
        server.clock.advance(DAY_MS);

        await users.admin.call('confirmReceiptStatement', {});

        expect((await server.getOrganization(users.organization.id)).receiptStatementConfirmedAt).toBe(confirmedAt);
    });

    test.each(['member', 'driver', 'donor'])('a %s cannot confirm the statement', async role => {
        await expect(users[role].call('confirmReceiptStatement', {})).rejects.toMatchObject({
            details: {code: 'forbidden'},
        });
    });
});
