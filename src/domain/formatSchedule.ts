import {DateTime} from 'luxon';
import {MINUTE_MS} from './durations';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_GROUP_LABELS: Record<string, string> = {
    '1234567': 'Every day',
    '12345': 'Weekdays',
    '67': 'Weekends',
};

export function formatWeekday(weekday: number, length: 'short' | 'long'): string {
    // January 2024 began on a Monday, so its first seven days have the ISO weekday numbers.
    return DateTime.utc(2024, 1, weekday).toLocaleString({weekday: length});
}

/** "Weekdays", "Every Tuesday" or "Mon, Wed, Fri". `weekdays` is in ascending order. */
export function formatWeekdays(weekdays: readonly number[]): string {
    const isSingleDay = weekdays.length === 1;
    const names = weekdays.map(weekday => formatWeekday(weekday, isSingleDay ? 'long' : 'short')).join(', ');
    return WEEKDAY_GROUP_LABELS[weekdays.join('')] ?? (isSingleDay ? `Every ${names}` : names);
}

/** "6:30 PM", for a number of wall-clock minutes after midnight. */
export function formatWallClockMinute(minute: number): string {
    return DateTime.fromMillis(minute * MINUTE_MS, {zone: 'utc'}).toLocaleString(DateTime.TIME_SIMPLE);
}
