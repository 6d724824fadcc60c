import {DateTime} from 'luxon';
import type {EpochMs, IsoDate} from '../entities/fields';

/**
 * The instant at which a clock in `timeZone` shows `wallClockMinute` minutes after the midnight that starts `date`.
 * A time that a daylight saving change skips moves forward by the length of the gap.
 */
export function toZonedTime(date: IsoDate, wallClockMinute: number, timeZone: string): EpochMs {
    return DateTime.fromISO(date, {zone: 'utc'})
        .plus({minutes: wallClockMinute})
        .setZone(timeZone, {keepLocalTime: true})
        .toMillis();
}
