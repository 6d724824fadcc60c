import type {DonationTimes} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import {HOUR_MS, MINUTE_MS} from './durations';
import {addDays, toIsoDate} from './routeDates';
import {toZonedTime} from './toZonedTime';

export const WINDOW_PRESET_LABELS = {nextTwoHours: 'Next 2 hours', tonight: 'Tonight', tomorrow: 'Tomorrow'};
export type WindowPreset = keyof typeof WINDOW_PRESET_LABELS;

type PickupWindow = Pick<DonationTimes, 'windowStart' | 'windowEnd'>;

const IMMEDIATE_WINDOW_MS = 2 * HOUR_MS;
const EVENING_HOURS = [18, 22] as const;
const MORNING_HOURS = [9, 12] as const;
/** Until this hour, "Tonight" is the night in progress, as it is for a kitchen that closes after midnight. */
const NIGHT_END_HOUR = 4;

function buildNominalWindow(preset: WindowPreset, selectedAt: EpochMs, timeZone: string): PickupWindow {
    const today = toIsoDate(selectedAt, timeZone);
    const buildWindow = (dayOffset: number, [startHour, endHour]: readonly [number, number]) => ({
        windowStart: toZonedTime(addDays(today, dayOffset), startHour * 60, timeZone),
        windowEnd: toZonedTime(addDays(today, dayOffset), endHour * 60, timeZone),
    });

    switch (preset) {
        case 'nextTwoHours':
            return {windowStart: 0, windowEnd: 0}; // Always in the past, so it starts at `now`.
        case 'tonight':
            return buildWindow(selectedAt < toZonedTime(today, NIGHT_END_HOUR * 60, timeZone) ? -1 : 0, EVENING_HOURS);
        case 'tomorrow':
            return buildWindow(1, MORNING_HOURS);
    }
}

/**
 * The window of a preset that was chosen at `selectedAt`, which fixes its day. Once its start has passed, the window
 * starts at `now` and lasts at least two hours, so it is valid however long the form has been open.
 */
export function getPresetWindow(
    preset: WindowPreset,
    selectedAt: EpochMs,
    timeZone: string,
    now: EpochMs,
): PickupWindow {
    const nominalWindow = buildNominalWindow(preset, selectedAt, timeZone);
    const windowStart = Math.max(nominalWindow.windowStart, now - (now % MINUTE_MS));
    return {windowStart, windowEnd: Math.max(nominalWindow.windowEnd, windowStart + IMMEDIATE_WINDOW_MS)};
}
