import {buildDeliveriesCsv, buildMonthlyWeightCsv} from '../../src/domain/records/csvExports';
import {createRecordService} from '../../src/services/createRecordService';
import {buildDelivery} from '../../test/buildDelivery';
import {setUpDeviceTests} from '../../test/client/setUpDeviceTests';
import {parseCsv} from '../../test/parseCsv';

const MARCH = {firstDate: '2027-03-01', lastDate: '2027-03-31'};
const BATCH_SIZE = 500;

const {server, startDevice} = setUpDeviceTests();

async function storeDeliveries(overridesList) {
    for (let index = 0; index < overridesList.length; index += BATCH_SIZE) {
        const batch = server.firestore.batch();
        for (const overrides of overridesList.slice(index, index + BATCH_SIZE)) {
            const reference = server.collections.deliveries.doc();
            batch.set(reference, buildDelivery({id: reference.id, ...overrides}));
        }
        await batch.commit();
    }
}

async function startReader(user) {
    const device = await startDevice(user.id);
    const {listDeliveries} = createRecordService(device.client.firebase.firestore);
    const profile = await server.getUser(user.id);
    return {device, listDeliveries: (filter, options?) => listDeliveries(profile, filter, options)};
}

test('an export of 5,000 deliveries contains each of them once', async () => {
    const {id: orgId, admin} = await server.createOrganization();
    // Many deliveries share a date, so that pages end within a day.
    await storeDeliveries(
        Array.from({length: 5000}, (_, index) => ({
            orgId,
            date: `2027-03-1${index % 7}`,
            donorReference: `D-${index % 50}`,
            quantity: 25 * 0.45359237,
        })),
    );
    const {listDeliveries} = await startReader(admin);
    const onProgress = jest.fn();

    const deliveries = await listDeliveries(MARCH, {onProgress});

    const donationIds = parseCsv(buildDeliveriesCsv(deliveries, 'imperial')).map(row => row['Donation ID']);
    expect([donationIds.length, new Set(donationIds).size]).toEqual([5000, 5000]);
    const monthlyRows = parseCsv(buildMonthlyWeightCsv(deliveries, MARCH));
    expect(monthlyRows.map(row => row['Weight (lb)'])).toEqual(Array(50).fill('2500'));
    expect(onProgress).toHaveBeenCalledWith({readCount: 2500, totalCount: 5000});
});

test('a range includes its first and last day and no other', async () => {
    const donor = await server.createDonor();
    const dates = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
    await storeDeliveries(dates.map(date => ({donorId: donor.id, date})));
    const {listDeliveries} = await startReader(donor);

    expect(await listDeliveries(MARCH)).toMatchObject([{date: '2027-03-01'}, {date: '2027-03-31'}]);
});

test('a donor reference selects the deliveries of one donor', async () => {
    const {id: orgId, admin} = await server.createOrganization();
    await storeDeliveries(['D-1', 'D-2'].map(donorReference => ({orgId, donorReference})));
    const {listDeliveries} = await startReader(admin);

    expect(await listDeliveries({...MARCH, donorReference: 'D-2'})).toMatchObject([{donorReference: 'D-2'}]);
});

test('a driver cannot read the organization’s deliveries', async () => {
    const {listDeliveries} = await startReader(await server.addDriver(await server.createOrganization()));

    await expect(listDeliveries(MARCH)).rejects.toMatchObject({code: 'permission-denied'});
});

test('an aborted read rejects instead of returning a part', async () => {
    const {listDeliveries} = await startReader(await server.createDonor());

    await expect(listDeliveries(MARCH, {signal: AbortSignal.abort()})).rejects.toThrow('Read was aborted');
});
