import {listCalendarWeeks} from '../../src/domain/listCalendarWeeks';

test.each([
    ['US', '2027-01-31', '2027-03-06'],
    ['DE', '2027-02-01', '2027-02-28'],
])('covers February 2027 with the whole weeks of %s', (countryCode, expectedFirstDate, expectedLastDate) => {
    const dates = listCalendarWeeks('2027-02-17', countryCode).flat();

    expect([dates[0], dates.at(-1)]).toEqual([expectedFirstDate, expectedLastDate]);
});
