import {DateTime} from 'luxon';
import type {EpochMs, IsoDate, IsoMonth} from '../../entities/fields';
import {addDays, toIsoDate} from '../routeDates';

/** Both days are included. */
export interface DateRange {
    firstDate: IsoDate;
    lastDate: IsoDate;
}

export function toIsoMonth(date: IsoDate): IsoMonth {
    return date.slice(0, 'yyyy-MM'.length);
}

export function getYear(dateOrMonth: IsoDate | IsoMonth): number {
    return Number(dateOrMonth.slice(0, 'yyyy'.length));
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
    return toIsoMonth(toIsoDate(DateTime.fromISO(month, {zone: 'utc'}).plus({months: monthCount}).toMillis(), 'utc'));
}

export function getMonthRange(month: IsoMonth): DateRange {
    return {firstDate: `${month}-01`, lastDate: addDays(`${addMonths(month, 1)}-01`, -1)};
}

export function getYearRange(year: number): DateRange {
    return {firstDate: `${year}-01-01`, lastDate: `${year}-12-31`};
}

export function listRangePresets(today: IsoDate): {label: string; range: DateRange}[] {
    const month = toIsoMonth(today);
    const year = getYear(today);
    return [
        {label: 'This month', range: getMonthRange(month)},
        {label: 'Last month', range: getMonthRange(addMonths(month, -1))},
        {label: String(year), range: getYearRange(year)},
        {label: String(year - 1), range: getYearRange(year - 1)},
    ];
}

/** The years in which an account that was created at `createdAt` can have deliveries in any zone, newest first. */
export function listRecordYears(createdAt: EpochMs, today: IsoDate): number[] {
    const firstYear = getYear(addDays(toIsoDate(createdAt, 'utc'), -1));
    const currentYear = getYear(today);
    return Array.from({length: Math.max(1, currentYear - firstYear + 1)}, (_, index) => currentYear - index);
}

/** "Mar 10, 2027". A record outlives "Today", and always states its year. */
export function formatRecordDate(date: IsoDate): string {
    return DateTime.fromISO(date, {zone: 'utc'}).toLocaleString(DateTime.DATE_MED);
}

/** "March 2027" */
export function formatMonth(month: IsoMonth): string {
    return DateTime.fromISO(month, {zone: 'utc'}).toLocaleString({month: 'long', year: 'numeric'});
}

/** "M" */
export function formatMonthInitial(month: IsoMonth): string {
    return DateTime.fromISO(month, {zone: 'utc'}).toLocaleString({month: 'narrow'});
}
