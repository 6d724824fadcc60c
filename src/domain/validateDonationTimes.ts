import type {DonationTimes} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import {LIMITS} from '../entities/limits';
import {DAY_MS, MINUTE_MS} from './durations';

export type DonationTimeErrors = Partial<Record<keyof DonationTimes, string>>;

/** `savedWindowStart` is the stored start of an edited donation, which may stay although it is in the past. */
export function validateDonationTimes(
    {windowStart, windowEnd, bestBefore}: DonationTimes,
    now: EpochMs,
    savedWindowStart?: EpochMs,
): DonationTimeErrors {
    const errors: DonationTimeErrors = {};

    if (windowStart !== savedWindowStart && windowStart < now - LIMITS.windowStartGraceMinutes * MINUTE_MS) {
        errors.windowStart = 'The pickup window can’t start in the past.';
    }

    if (windowEnd <= windowStart + LIMITS.windowMinMinutes * MINUTE_MS) {
        errors.windowEnd = `The pickup window must be longer than ${LIMITS.windowMinMinutes} minutes.`;
    } else if (windowEnd <= now) {
        errors.windowEnd = 'The pickup window has already ended.';
    } else if (windowEnd > now + LIMITS.windowAheadDays * DAY_MS) {
        errors.windowEnd = `The pickup window must end within ${LIMITS.windowAheadDays} days.`;
    }

    if (bestBefore < windowStart) {
        errors.bestBefore = 'Best before can’t be earlier than the start of the pickup window.';
    } else if (bestBefore <= now) {
        errors.bestBefore = 'That best-before time has already passed.';
    }

    return errors;
}
