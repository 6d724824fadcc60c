import {DateTime} from 'luxon';
import type {IsoDate} from '../entities/fields';
import {addDays} from './routeDates';

const WEEKDAY_COUNT = 7;
const MONDAY = 1;
const SUNDAY = 7;
// Hermes lacks Intl.Locale, which would supply the first day of the week.
const SUNDAY_FIRST_COUNTRY_CODES = ['US', 'CA', 'MX', 'BR', 'PR', 'JP', 'KR', 'TW', 'HK', 'PH', 'IN', 'IL', 'ZA'];

/** The whole weeks that cover the month of `date`, including the days of the adjacent months. */
export function listCalendarWeeks(date: IsoDate, countryCode: string): IsoDate[][] {
    const firstDate = `${date.slice(0, 7)}-01`;
    const {weekday, daysInMonth = 0} = DateTime.fromISO(firstDate, {zone: 'utc'});
    const firstWeekday = SUNDAY_FIRST_COUNTRY_CODES.includes(countryCode) ? SUNDAY : MONDAY;
    const leadingDayCount = (weekday - firstWeekday + WEEKDAY_COUNT) % WEEKDAY_COUNT;

    return Array.from({length: Math.ceil((leadingDayCount + daysInMonth) / WEEKDAY_COUNT)}, (_, weekIndex) =>
        Array.from({length: WEEKDAY_COUNT}, (_day, dayIndex) =>
            addDays(firstDate, weekIndex * WEEKDAY_COUNT + dayIndex - leadingDayCount),
        ),
    );
}
