import type {EpochMs} from '../entities/fields';
import type {StorageType} from '../entities/Donation';
import type {Stop, StopKind} from '../entities/Route';
import type {UnitSystem} from '../entities/User';
import {formatQuantity} from './formatQuantity';
import {formatDay, formatDuration, formatTime, formatWindow} from './formatTime';

export const STOP_KIND_LABELS: Record<StopKind, string> = {pickup: 'Pickup', dropoff: 'Dropoff'};

const STORAGE_INSTRUCTIONS: Record<StorageType, string | null> = {
    ambient: null,
    chilled: 'Keep chilled',
    frozen: 'Keep frozen',
};

/** "18 kg · Keep chilled" */
export function formatStopLoad({donation}: Stop, unitSystem: UnitSystem, quantity = donation.quantity): string {
    const parts = [formatQuantity(quantity, donation.unit, unitSystem), STORAGE_INSTRUCTIONS[donation.storage]];
    return parts.filter(Boolean).join(' · ');
}

export function isPickupLate(stop: Stop, now: EpochMs): boolean {
    return stop.kind === 'pickup' && stop.status === 'pending' && now > stop.donation.windowEnd;
}

/** "by 5:30 PM" once the window has begun, the whole window before that, and "20 min late" after it. */
export function formatPickupDeadline(stop: Stop, now: EpochMs): string {
    const {windowStart, windowEnd, timeZone} = stop.donation;
    if (isPickupLate(stop, now)) {
        return `${formatDuration(now - windowEnd)} late`;
    }
    if (now < windowStart) {
        return formatWindow(stop.donation, now);
    }
    const endDay = formatDay(windowEnd, timeZone, now);
    const daySuffix = endDay === formatDay(now, timeZone, now) ? '' : ` (${endDay})`;
    return `by ${formatTime(windowEnd, timeZone)}${daySuffix}`;
}

/** "Picked up 4:22 PM", in `timeZone` or else in the device's. */
export function formatStopOutcome(
    {kind, status, doneAt}: Pick<Stop, 'kind' | 'status' | 'doneAt'>,
    timeZone?: string,
): string {
    const doneLabel = kind === 'pickup' ? 'Picked up' : 'Delivered';
    const label = status === 'failed' ? 'Issue reported' : doneLabel;
    return doneAt === null ? label : `${label} ${formatTime(doneAt, timeZone)}`;
}
