import {getDefaultAssignmentDate, groupByRouteDate, listAssignmentDates} from '../../src/domain/assignmentDates';
import {buildDonation} from '../../test/buildEntities';

const TIME_ZONE = 'America/New_York';
const NOW = Date.parse('2027-03-10T10:00-05:00');

function buildWindowDonation(startDay, endDay, overrides = {}) {
    const windowStart = Date.parse(`2027-03-${startDay}T09:00-05:00`);
    return buildDonation({windowStart, windowEnd: Date.parse(`2027-03-${endDay}T21:30-05:00`), ...overrides});
}

test('offers the days that lie within every window', () => {
    const donations = [buildWindowDonation(10, 12), buildWindowDonation(10, 11)];

    expect(listAssignmentDates(donations, TIME_ZONE, NOW)).toEqual(['2027-03-10', '2027-03-11']);
});

test('offers each donation’s own date first when the windows start on different days', () => {
    const donations = [buildWindowDonation(10, 11), buildWindowDonation(11, 11)];

    expect(listAssignmentDates(donations, TIME_ZONE, NOW)).toEqual([null, '2027-03-11']);
});

test.each([
    ['2027-03-11', '2027-03-11'],
    ['2027-03-09', '2027-03-10'],
    [null, '2027-03-10'],
])('a donation with routeDate %s defaults to %s', (routeDate, expected) => {
    const donations = [buildWindowDonation(10, 11, {routeDate})];

    expect(getDefaultAssignmentDate(donations, ['2027-03-10', '2027-03-11'])).toBe(expected);
});

test('a null date puts each donation on its default route date', () => {
    const [later, sooner] = [buildWindowDonation(12, 12), buildWindowDonation(10, 10)];

    expect(groupByRouteDate([later, sooner], null, TIME_ZONE, NOW)).toEqual([
        {date: '2027-03-10', donations: [sooner]},
        {date: '2027-03-12', donations: [later]},
    ]);
});
