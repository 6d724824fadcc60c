import {DateTime} from 'luxon';
import type {EpochMs, IsoDate} from '../../../src/entities/fields';

// A notification is stored as text and read later, so it names the date and never says "today".
const DATE_FORMAT = 'ccc, LLL d';
const LOCALE = 'en-US';

/** "Wed, Jan 13" */
export function formatMessageDate(date: IsoDate): string {
    return DateTime.fromISO(date, {zone: 'utc', locale: LOCALE}).toFormat(DATE_FORMAT);
}

/** "Wed, Jan 13 at 6:30 PM" */
export function formatMessageTime(time: EpochMs, timeZone: string): string {
    return DateTime.fromMillis(time, {zone: timeZone, locale: LOCALE}).toFormat(`${DATE_FORMAT} 'at' h:mm a`);
}
