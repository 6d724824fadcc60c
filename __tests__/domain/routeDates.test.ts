import {addDays, getDefaultRouteDate, listRouteDates} from '../../src/domain/routeDates';

const ZONE = 'America/Los_Angeles';
const NOW = Date.parse('2027-01-31T12:00-08:00');

const buildWindow = (start, end) => ({windowStart: Date.parse(start), windowEnd: Date.parse(end)});

test('the default date of an evening pickup is its local day, not the UTC day', () => {
    const window = buildWindow('2027-01-31T21:30-08:00', '2027-01-31T23:00-08:00');

    expect(getDefaultRouteDate(window, ZONE, NOW)).toBe('2027-01-31');
});

test.each([
    ['that began yesterday', '2027-01-30T09:00-08:00', '2027-02-01T09:00-08:00', ['2027-01-31', '2027-02-01']],
    ['that is over', '2027-01-29T09:00-08:00', '2027-01-29T11:00-08:00', ['2027-01-31']],
    ['that ends at midnight', '2027-02-02T20:00-08:00', '2027-02-03T00:00-08:00', ['2027-02-02']],
    [
        'across the start of daylight saving time',
        '2027-03-13T23:30-08:00',
        '2027-03-15T00:30-07:00',
        ['2027-03-13', '2027-03-14', '2027-03-15'],
    ],
])('lists the route dates of a window %s', (_description, start, end, expectedDates) => {
    expect(listRouteDates(buildWindow(start, end), ZONE, NOW)).toEqual(expectedDates);
});

test('addDays crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
