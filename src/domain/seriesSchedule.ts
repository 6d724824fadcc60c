import {DateTime} from 'luxon';
import type {DonationTimes} from '../entities/Donation';
import type {DonationSeries} from '../entities/DonationSeries';
import type {EpochMs, IsoDate} from '../entities/fields';
import {LIMITS} from '../entities/limits';
import {getDonationDeadline} from './donationDeadline';
import {DAY_MS, MINUTE_MS} from './durations';
import {addDays, toIsoDate} from './routeDates';
import {toZonedTime} from './toZonedTime';
import {validateDonationTimes} from './validateDonationTimes';

/** How long before its window a date is posted. */
export const POSTING_LEAD_MS = DAY_MS;

/** A window ends at most this many days after its date. */
const MAX_WINDOW_OVERHANG_DAYS = 1;

const UPCOMING_WEEK_COUNT = 2;
const MIN_UPCOMING_DATE_COUNT = 4;

export type SeriesSchedule = Pick<
    DonationSeries,
    'weekdays' | 'startMinute' | 'endMinute' | 'bestBeforeOffsetMinutes' | 'address'
>;

/** One date of a series. */
export interface Occurrence extends DonationTimes {
    date: IsoDate;
}

export function isScheduledWeekday({weekdays}: Pick<SeriesSchedule, 'weekdays'>, date: IsoDate): boolean {
    return weekdays.includes(DateTime.fromISO(date, {zone: 'utc'}).weekday);
}

/** The earliest date whose window can still be open at `now`. */
export function getEarliestCurrentDate({address}: Pick<SeriesSchedule, 'address'>, now: EpochMs): IsoDate {
    return addDays(toIsoDate(now, address.timeZone), -MAX_WINDOW_OVERHANG_DAYS);
}

export function buildOccurrence(schedule: SeriesSchedule, date: IsoDate): Occurrence {
    const {startMinute, endMinute, bestBeforeOffsetMinutes, address} = schedule;
    const windowStart = toZonedTime(date, startMinute, address.timeZone);
    const wallClockEnd = toZonedTime(date, endMinute, address.timeZone);
    // The hour that daylight saving skips can consume the window, which then keeps its usual length instead.
    const isLongEnough = wallClockEnd - windowStart > LIMITS.windowMinMinutes * MINUTE_MS;
    const windowEnd = isLongEnough ? wallClockEnd : windowStart + (endMinute - startMinute) * MINUTE_MS;
    const bestBefore = Math.max(windowStart, windowEnd + bestBeforeOffsetMinutes * MINUTE_MS);
    return {date, windowStart, windowEnd, bestBefore};
}

/** The first `count` occurrences that have not expired at `now` and that satisfy `isIncluded`. */
export function listOccurrences(
    schedule: SeriesSchedule,
    now: EpochMs,
    count: number,
    isIncluded: (occurrence: Occurrence) => boolean = () => true,
): Occurrence[] {
    const occurrences: Occurrence[] = [];
    let date = getEarliestCurrentDate(schedule, now);
    while (schedule.weekdays.length > 0 && occurrences.length < count) {
        const occurrence = isScheduledWeekday(schedule, date) ? buildOccurrence(schedule, date) : null;
        if (occurrence && getDonationDeadline(occurrence) > now && isIncluded(occurrence)) {
            occurrences.push(occurrence);
        }
        date = addDays(date, 1);
    }
    return occurrences;
}

/**
 * The times with which `occurrence` is posted or updated at `now`, or null when too little of its window remains. A
 * window that has begun starts at `now`, or at the `savedWindowStart` of a donation whose window has also begun.
 */
export function getPostableTimes(
    {windowStart, windowEnd, bestBefore}: Occurrence,
    now: EpochMs,
    savedWindowStart?: EpochMs,
): DonationTimes | null {
    const start = windowStart >= now ? windowStart : Math.min(savedWindowStart ?? now, now);
    const times = {windowStart: start, windowEnd, bestBefore};
    return Object.keys(validateDonationTimes(times, now, savedWindowStart)).length === 0 ? times : null;
}

/** False when the window has begun and too little of it remains. */
export function isPostable(occurrence: Occurrence, now: EpochMs): boolean {
    return occurrence.windowStart >= now || getPostableTimes(occurrence, now) !== null;
}

/** The next occurrence that is neither skipped nor posted. Undefined while the series is paused. */
export function findNextUnpostedOccurrence(series: DonationSeries, now: EpochMs): Occurrence | undefined {
    if (series.isPaused) {
        return undefined;
    }
    const excludedDates = [...series.skippedDates, ...series.postedDates.map(({date}) => date)];
    return listOccurrences(
        series,
        now,
        1,
        occurrence => !excludedDates.includes(occurrence.date) && isPostable(occurrence, now),
    )[0];
}

/** The next dates that are posted, skipped or still to be posted. A paused series has only its posted ones. */
export function listUpcomingOccurrences(series: DonationSeries, now: EpochMs): Occurrence[] {
    const dateCount = Math.max(MIN_UPCOMING_DATE_COUNT, UPCOMING_WEEK_COUNT * series.weekdays.length);
    return listOccurrences(series, now, dateCount).filter(
        occurrence =>
            series.postedDates.some(({date}) => date === occurrence.date) ||
            (!series.isPaused && isPostable(occurrence, now)),
    );
}
