import {postDueSeries} from '../../functions/src/series/postDueSeries';
import {LIMITS} from '../../src/entities/limits';
import {buildSeriesInput} from '../../test/buildSeries';
import {setUpTestServer} from '../../test/server/setUpTestServer';

// The clock starts on Wednesday 10 March 2027 at 10:00 in Pittsburgh. Daylight saving time starts on 14 March.
const server = setUpTestServer();
const seriesId = 'bread';
const FIRST_DATE = '2027-03-11';
const FIRST_ID = `${seriesId}_${FIRST_DATE}`;
const SECOND_ID = `${seriesId}_2027-03-18`;
const FIRST_POST_TIME = '2027-03-10T18:00-05:00';
const SECOND_POST_TIME = '2027-03-17T18:00-04:00';

let donor;

beforeEach(async () => {
    await server.reset();
    donor = await server.createDonor();
});

const saveSeries = (overrides = {}) => donor.call('saveSeries', {seriesId, series: buildSeriesInput(overrides)});
const setPaused = isPaused => donor.call('setSeriesPaused', {seriesId, isPaused});
const setSkipped = (isSkipped, date = FIRST_DATE) => donor.call('setSeriesDateSkipped', {seriesId, date, isSkipped});

function runJobAt(isoTime) {
    server.clock.setTime(Date.parse(isoTime));
    return postDueSeries(server.dependencies);
}

async function getStatusesById() {
    const donations = await server.listDocuments('donations', {seriesId});
    return Object.fromEntries(donations.map(({id, status}) => [id, status]));
}

async function postFirstDate() {
    await saveSeries();
    await runJobAt(FIRST_POST_TIME);
}

async function claimFirstDate() {
    const organization = await server.createOrganization();
    await postFirstDate();
    await organization.admin.call('claimDonation', {donationId: FIRST_ID});
    return organization;
}

describe('posting', () => {
    test('posts nothing more than a day before the window', async () => {
        await saveSeries();

        await runJobAt('2027-03-10T17:59-05:00');

        expect(await getStatusesById()).toEqual({});
    });

    test('posts a date as an ordinary Open donation a day before its window', async () => {
        await saveSeries({bestBeforeOffsetMinutes: 60});

        await runJobAt(FIRST_POST_TIME);

        expect(await server.getDonation(FIRST_ID)).toMatchObject({
            status: 'open',
            donorId: donor.id,
            title: 'Day-old bread',
            windowStart: Date.parse('2027-03-11T18:00-05:00'),
            windowEnd: Date.parse('2027-03-11T20:00-05:00'),
            bestBefore: Date.parse('2027-03-11T21:00-05:00'),
        });
    });

    test('posts a date that is less than a day away when the series is saved', async () => {
        await saveSeries({weekdays: [3]});

        expect(await getStatusesById()).toEqual({'bread_2027-03-10': 'open'});
    });

    test('posts a date once when two runs overlap', async () => {
        await saveSeries();

        await Promise.all([runJobAt(FIRST_POST_TIME), runJobAt(FIRST_POST_TIME)]);

        expect(await getStatusesById()).toEqual({[FIRST_ID]: 'open'});
    });

    test('keeps the local time after daylight saving time starts', async () => {
        await postFirstDate();

        await runJobAt(SECOND_POST_TIME);

        expect((await server.getDonation(SECOND_ID)).windowStart).toBe(Date.parse('2027-03-18T18:00-04:00'));
    });

    test('posts the rest of a window that began during missed runs', async () => {
        await saveSeries();

        await runJobAt('2027-03-11T19:00-05:00');

        expect((await server.getDonation(FIRST_ID)).windowStart).toBe(Date.parse('2027-03-11T19:00-05:00'));
    });

    test('omits a date that ended during missed runs', async () => {
        await saveSeries();

        await runJobAt(SECOND_POST_TIME);

        expect(await getStatusesById()).toEqual({[SECOND_ID]: 'open'});
    });

    test('does not post a date again after the donor cancelled its donation', async () => {
        await postFirstDate();
        await donor.call('cancelDonation', {donationId: FIRST_ID});

        await saveSeries({quantity: 9});

        expect(await getStatusesById()).toEqual({[FIRST_ID]: 'cancelled'});
    });

    test('posts nothing after the account is deleted', async () => {
        await saveSeries();
        await server.deleteAccount(donor);

        await runJobAt(FIRST_POST_TIME);

        expect(await server.listDocuments('donations')).toEqual([]);
    });

    test('another driver who covers one date changes only that date', async () => {
        const organization = await server.createOrganization();
        const [driver, coverDriver] = [await server.addDriver(organization), await server.addDriver(organization)];
        const assign = (donationId, {id}) =>
            organization.admin.call('assignDriver', {donationIds: [donationId], driverId: id, date: null});
        const [thursdayId, fridayId] = [FIRST_ID, 'bread_2027-03-12'];
        await saveSeries({weekdays: [4, 5]});
        await runJobAt('2027-03-11T18:00-05:00');
        for (const donationId of [thursdayId, fridayId]) {
            await organization.admin.call('claimDonation', {donationId});
            await assign(donationId, driver);
        }
        const readUnaffected = () =>
            Promise.all([server.getDonation(fridayId), server.getDocument('donationSeries/bread')]);
        const expectedDocuments = await readUnaffected();

        await assign(thursdayId, coverDriver);

        expect((await server.getDonation(thursdayId)).driverId).toBe(coverDriver.id);
        expect(await readUnaffected()).toEqual(expectedDocuments);
    });
});

describe('saveSeries', () => {
    test('updates a date that is still Open', async () => {
        await postFirstDate();

        await saveSeries({quantity: 3, startMinute: 17 * 60});

        expect(await server.getDonation(FIRST_ID)).toMatchObject({
            status: 'open',
            quantity: 3,
            windowStart: Date.parse('2027-03-11T17:00-05:00'),
        });
    });

    test('keeps an Open date whose window is about to end', async () => {
        await postFirstDate();
        server.clock.setTime(Date.parse('2027-03-11T19:55-05:00'));

        await saveSeries({quantity: 3});

        expect(await server.getDonation(FIRST_ID)).toMatchObject({
            status: 'open',
            windowStart: Date.parse('2027-03-11T18:00-05:00'),
        });
    });

    test('withdraws an Open date whose weekday was removed', async () => {
        await postFirstDate();

        await saveSeries({weekdays: [1]});

        expect(await getStatusesById()).toEqual({[FIRST_ID]: 'cancelled'});
    });

    test('leaves a claimed date alone', async () => {
        await claimFirstDate();
        const claimedDonation = await server.getDonation(FIRST_ID);

        await saveSeries({quantity: 3, weekdays: [1]});

        expect(await server.getDonation(FIRST_ID)).toEqual(claimedDonation);
    });

    test('refuses a window of 15 minutes', async () => {
        await expect(saveSeries({endMinute: 18 * 60 + 15})).rejects.toMatchObject({
            details: {fieldErrors: {'series.endMinute': expect.stringContaining('15 minutes')}},
        });
    });

    test('refuses a series beyond the limit per donor', async () => {
        for (let index = 0; index < LIMITS.seriesPerDonor; index++) {
            await donor.call('saveSeries', {seriesId: `series${index}`, series: buildSeriesInput()});
        }

        await expect(saveSeries()).rejects.toMatchObject({details: {code: 'conflict'}});
    });
});

describe('setSeriesDateSkipped', () => {
    test('posts the following date but not the skipped one', async () => {
        await saveSeries();
        await setSkipped(true);

        await runJobAt(FIRST_POST_TIME);
        await runJobAt(SECOND_POST_TIME);

        expect(await getStatusesById()).toEqual({[SECOND_ID]: 'open'});
    });

    test('withdraws a posted date, and posts it again when it is restored', async () => {
        await postFirstDate();

        await setSkipped(true);
        await setSkipped(false);

        expect(await getStatusesById()).toEqual({[FIRST_ID]: 'cancelled', [`${FIRST_ID}-r2`]: 'open'});
    });

    test('refuses a claimed date and names the organization', async () => {
        await claimFirstDate();

        await expect(setSkipped(true)).rejects.toMatchObject({
            details: {code: 'conflict', userMessage: expect.stringContaining('Riverside Pantry')},
        });
    });

    test.each(['2027-03-12', '2027-03-04', '2027-09-16'])('refuses %s, which is not an upcoming date', async date => {
        await saveSeries();

        await expect(setSkipped(true, date)).rejects.toMatchObject({details: {code: 'invalid-input'}});
    });
});

describe.each([
    ['setSeriesPaused', {isPaused: true}],
    ['endSeries', {}],
])('%s', (operation, input) => {
    test('withdraws the Open date and posts no later one', async () => {
        await postFirstDate();

        await donor.call(operation, {seriesId, ...input});
        await runJobAt(SECOND_POST_TIME);

        expect(await getStatusesById()).toEqual({[FIRST_ID]: 'cancelled'});
    });

    test('leaves a claimed date alone', async () => {
        await claimFirstDate();

        await donor.call(operation, {seriesId, ...input});

        expect(await getStatusesById()).toEqual({[FIRST_ID]: 'matched'});
    });
});

test('resuming posts the date that pausing withdrew', async () => {
    await postFirstDate();
    await setPaused(true);

    await setPaused(false);

    expect(await getStatusesById()).toEqual({[FIRST_ID]: 'cancelled', [`${FIRST_ID}-r2`]: 'open'});
});

test.each([
    ['saveSeries', {series: buildSeriesInput()}],
    ['setSeriesPaused', {isPaused: true}],
    ['setSeriesDateSkipped', {date: FIRST_DATE, isSkipped: true}],
    ['endSeries', {}],
])('%s refuses another donor', async (operation, input) => {
    await saveSeries();
    const otherDonor = await server.createDonor();

    await expect(otherDonor.call(operation, {seriesId, ...input})).rejects.toMatchObject({
        details: {code: 'forbidden'},
    });
});
