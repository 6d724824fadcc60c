import {DateTime} from 'luxon';
import type {EpochMs, IsoDate} from '../entities/fields';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations';
import {addDays, toIsoDate} from './routeDates';

/** Luxon's name for the device's zone. */
export const DEVICE_TIME_ZONE = 'default';

export const NO_BREAK_SPACE = '\u00a0';

const DAY_PERIOD_PATTERN = /\s*[^\d\s]+$/;

/** The day period follows a no-break space, so that a line never starts with "PM". */
function formatClockTime(time: EpochMs, timeZone: string): string {
    return DateTime.fromMillis(time, {zone: timeZone})
        .toLocaleString(DateTime.TIME_SIMPLE)
        .replace(/\s/g, NO_BREAK_SPACE);
}

/** " EST" when a clock in `timeZone` differs from the device's at `time`, otherwise empty. */
function formatZoneSuffix(time: EpochMs, timeZone: string): string {
    const zonedTime = DateTime.fromMillis(time, {zone: timeZone});
    if (zonedTime.offset === DateTime.fromMillis(time).offset) {
        return '';
    }
    // Hermes on iOS shortens a name such as "GMT-10" to "GMT", so an offset is formatted here.
    const name = zonedTime.offsetNameShort;
    return name && !name.startsWith('GMT') ? ` ${name}` : ` GMT${zonedTime.toFormat('Z')}`;
}

/** "4:22 PM" */
export function formatTime(time: EpochMs, timeZone: string = DEVICE_TIME_ZONE): string {
    return formatClockTime(time, timeZone) + formatZoneSuffix(time, timeZone);
}

/** "Today", "Tomorrow", "Yesterday", "Fri, Jan 8" or, in another year, "Jan 8, 2026". */
export function formatDate(date: IsoDate, today: IsoDate): string {
    const relativeNames = {[today]: 'Today', [addDays(today, 1)]: 'Tomorrow', [addDays(today, -1)]: 'Yesterday'};
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return (
        relativeNames[date] ??
        DateTime.fromISO(date).toLocaleString(
            isCurrentYear ? {weekday: 'short', month: 'short', day: 'numeric'} : DateTime.DATE_MED,
        )
    );
}

export function formatDay(time: EpochMs, timeZone: string, now: EpochMs): string {
    return formatDate(toIsoDate(time, timeZone), toIsoDate(now, timeZone));
}

/** "Today, 8:30 PM" */
export function formatDayAndTime(time: EpochMs, timeZone: string, now: EpochMs): string {
    return `${formatDay(time, timeZone, now)}, ${formatTime(time, timeZone)}`;
}

/** "Today, 4:00–6:00 PM", in the pickup's zone. */
export function formatWindow(window: {windowStart: EpochMs; windowEnd: EpochMs; timeZone: string}, now: EpochMs) {
    const {windowStart, windowEnd, timeZone} = window;
    const startDay = formatDay(windowStart, timeZone, now);
    const startTime = formatClockTime(windowStart, timeZone);
    if (startDay !== formatDay(windowEnd, timeZone, now)) {
        return `${startDay}, ${startTime} – ${formatDayAndTime(windowEnd, timeZone, now)}`;
    }
    const startPeriod = DAY_PERIOD_PATTERN.exec(startTime)?.[0];
    const isSamePeriod = startPeriod === DAY_PERIOD_PATTERN.exec(formatClockTime(windowEnd, timeZone))?.[0];
    const shortStartTime = isSamePeriod ? startTime.replace(DAY_PERIOD_PATTERN, '') : startTime;
    return `${startDay}, ${shortStartTime}–${formatTime(windowEnd, timeZone)}`;
}

/** "45 min", "2 h 5 min" or "3 days", rounded up to a minute. */
export function formatDuration(durationMs: number): string {
    if (durationMs >= 2 * DAY_MS) {
        return `${Math.floor(durationMs / DAY_MS)} days`;
    }
    const roundedMs = Math.max(1, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
    const hours = Math.floor(roundedMs / HOUR_MS);
    const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
