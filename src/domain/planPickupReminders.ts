import {DateTime} from 'luxon';
import type {EpochMs, IsoDate} from '../entities/fields';
import type {Route, Stop} from '../entities/Route';
import {MINUTE_MS} from './durations';
import {formatWindow} from './formatTime';
import {toIsoDate} from './routeDates';

export const REMINDER_ID_PREFIX = 'pickup-reminder:';
const REMINDER_LEAD_TIME_MS = 30 * MINUTE_MS;
const MORNING_REMINDER_HOUR = 8;
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_SCHEDULED_COUNT = 64;

export interface PickupReminder {
    id: string;
    title: string;
    body: string;
    data: {donationId: string};
    fireAt: EpochMs;
}

function getReminderTime({donation: {windowStart, windowEnd, timeZone}}: Stop, routeDate: IsoDate): EpochMs {
    if (routeDate <= toIsoDate(windowStart, timeZone)) {
        return windowStart - REMINDER_LEAD_TIME_MS;
    }
    // The staff chose a later day of a long window.
    const morning = DateTime.fromISO(routeDate, {zone: timeZone}).set({hour: MORNING_REMINDER_HOUR});
    return Math.min(morning.toMillis(), windowEnd - REMINDER_LEAD_TIME_MS);
}

// The text shows on the lock screen, so it has neither the donor's name nor the address.
function buildReminder(stop: Stop, routeDate: IsoDate): PickupReminder {
    const fireAt = getReminderTime(stop, routeDate);
    return {
        id: REMINDER_ID_PREFIX + stop.id,
        title: 'Pickup coming up',
        body: `${stop.donation.title} · ${formatWindow(stop.donation, fireAt)}`,
        data: {donationId: stop.donationId},
        fireAt,
    };
}

/** The pending pickups' reminders: `upcoming` are the earliest that a device can hold, and `elapsed` are already due. */
export function planPickupReminders(routes: Route[], now: EpochMs) {
    const reminders = routes
        .flatMap(({stops, date}) =>
            stops
                .filter(stop => stop.kind === 'pickup' && stop.status === 'pending')
                .map(stop => buildReminder(stop, date)),
        )
        .sort((a, b) => a.fireAt - b.fireAt);
    return {
        upcoming: reminders.filter(({fireAt}) => fireAt > now).slice(0, MAX_SCHEDULED_COUNT),
        elapsed: reminders.filter(({fireAt}) => fireAt <= now),
    };
}
