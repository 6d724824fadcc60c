import {DateTime} from 'luxon';
import type {IsoDate, IsoMonth} from '../../entities/fields';
import {toIsoDate} from '../routeDates';

export function toIsoMonth(date: IsoDate): IsoMonth {
    return date.slice(0, 'yyyy-MM'.length);
}

export function getYear(dateOrMonth: IsoDate | IsoMonth): number {
    return Number(dateOrMonth.slice(0, 'yyyy'.length));
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
    return toIsoMonth(toIsoDate(DateTime.fromISO(month, {zone: 'utc'}).plus({months: monthCount}).toMillis(), 'utc'));
}
