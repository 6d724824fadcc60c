import {DateTime} from 'luxon';
import type {DonationTimes} from '../entities/Donation';
import type {EpochMs, IsoDate} from '../entities/fields';

export function toIsoDate(time: EpochMs, timeZone: string): IsoDate {
    return DateTime.fromMillis(time, {zone: timeZone}).toFormat('yyyy-MM-dd', {locale: 'en-US'});
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
    return toIsoDate(DateTime.fromISO(date, {zone: 'utc'}).plus({days: dayCount}).toMillis(), 'utc');
}

type PickupWindow = Pick<DonationTimes, 'windowStart' | 'windowEnd'>;

/** The later of today and the day on which the window starts, in the organization's `timeZone`. */
export function getDefaultRouteDate(window: PickupWindow, timeZone: string, now: EpochMs): IsoDate {
    return toIsoDate(Math.max(now, window.windowStart), timeZone);
}

/** The days that staff may choose for a pickup. An overdue pickup still has today. */
export function listRouteDates(window: PickupWindow, timeZone: string, now: EpochMs): IsoDate[] {
    const firstDate = getDefaultRouteDate(window, timeZone, now);
    // A window that ends at midnight has no time on the following day.
    const lastDate = toIsoDate(window.windowEnd - 1, timeZone);
    const dates = [firstDate];
    for (let date = addDays(firstDate, 1); date <= lastDate; date = addDays(date, 1)) {
        dates.push(date);
    }
    return dates;
}

/** The earliest time at which a route on `date` can start. */
export function getRouteStartTime(date: IsoDate, timeZone: string, now: EpochMs): EpochMs {
    return Math.max(now, DateTime.fromISO(date, {zone: timeZone}).toMillis());
}

export function buildRouteId(orgId: string, driverId: string, date: IsoDate): string {
    return `${orgId}_${driverId}_${date}`;
}
