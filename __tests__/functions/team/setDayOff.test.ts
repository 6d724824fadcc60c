import {DAY_MS, HOUR_MS} from '../../../src/domain/durations';
import {addDays} from '../../../src/domain/routeDates';
import {LIMITS} from '../../../src/entities/limits';
import {setUpTestServer} from '../../../test/server/setUpTestServer';
import {setUpWorkflow} from '../../../test/server/setUpWorkflow';

const server = setUpTestServer();
const {users, createDonationInStatus, listRecipients} = setUpWorkflow(server);
const TODAY = '2027-03-10';

const setDayOff = (date, isDayOff = true) => users.driver.call('setDayOff', {date, isDayOff});
const getDaysOff = async () => (await server.getMember(users.organization.id, users.driver.id)).daysOff;

test('keeps the days sorted and distinct', async () => {
    await setDayOff('2027-03-20');
    await setDayOff('2027-03-12');
    await setDayOff('2027-03-20');

    expect(await getDaysOff()).toEqual(['2027-03-12', '2027-03-20']);
});

test('clears a day', async () => {
    await setDayOff('2027-03-20');

    await setDayOff('2027-03-20', false);

    expect(await getDaysOff()).toEqual([]);
});

test('prunes the days that have passed', async () => {
    await setDayOff(TODAY);
    server.clock.advance(DAY_MS);

    await setDayOff('2027-03-20');

    expect(await getDaysOff()).toEqual(['2027-03-20']);
});

test('accepts the organization’s today after midnight UTC', async () => {
    server.clock.advance(12 * HOUR_MS);

    await setDayOff(TODAY);

    expect(await getDaysOff()).toEqual([TODAY]);
});

test.each([
    ['2027-03-09', 'That day has already passed.'],
    ['2028-06-01', 'Choose a day within the next year.'],
])('refuses %s', async (date, message) => {
    await expect(setDayOff(date)).rejects.toMatchObject({details: {fieldErrors: {date: message}}});
});

test('refuses a day beyond the limit', async () => {
    const daysOff = Array.from({length: LIMITS.daysOff}, (_, index) => addDays(TODAY, index + 1));
    await server.collections.getMembers(users.organization.id).doc(users.driver.id).update({daysOff});

    await expect(setDayOff(TODAY)).rejects.toMatchObject({
        details: {userMessage: 'You can mark at most 120 days off.'},
    });
});

test('tells the staff once when the driver has a pickup on that day', async () => {
    await createDonationInStatus('assigned');

    await setDayOff(TODAY);
    await setDayOff(TODAY);

    expect(await listRecipients('Driver has a day off')).toEqual(['admin', 'member']);
});

test('refuses a user who is not a driver', async () => {
    await expect(users.admin.call('setDayOff', {date: TODAY, isDayOff: true})).rejects.toMatchObject({
        details: {code: 'forbidden'},
    });
});
