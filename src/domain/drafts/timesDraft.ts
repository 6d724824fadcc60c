import type {DonationTimes} from '../../entities/Donation';
import type {EpochMs} from '../../entities/fields';
import {LIMITS} from '../../entities/limits';
import {MINUTE_MS} from '../durations';
import {toIsoDate} from '../routeDates';
import {getPresetWindow, type WindowPreset} from '../windowPresets';

const MIN_WINDOW_MS = LIMITS.windowMinMinutes * MINUTE_MS;

/** A donation's times as the form holds them. A null time is derived, so it follows the clock and the other times. */
export interface TimesDraft {
    preset: WindowPreset;
    presetSelectedAt: EpochMs;
    windowStart: EpochMs | null;
    windowEnd: EpochMs | null;
    bestBefore: EpochMs | null;
    /** The distance from the window's end to a derived best-before time. */
    bestBeforeOffsetMs: number;
}

export function createTimesDraft(now: EpochMs, bestBeforeOffsetMs = 0): TimesDraft {
    return {...selectPreset('nextTwoHours', now), bestBefore: null, bestBeforeOffsetMs};
}

export function createSavedTimesDraft({windowStart, windowEnd, bestBefore}: DonationTimes, now: EpochMs): TimesDraft {
    return {...createTimesDraft(now), windowStart, windowEnd, bestBefore: bestBefore === windowEnd ? null : bestBefore};
}

export function selectPreset(preset: WindowPreset, now: EpochMs) {
    return {preset, presetSelectedAt: now, windowStart: null, windowEnd: null};
}

/** Null once the user has picked either end of the window. */
export function getSelectedPreset({preset, windowStart, windowEnd}: TimesDraft): WindowPreset | null {
    return windowStart === null && windowEnd === null ? preset : null;
}

export function resolveTimes(draft: TimesDraft, timeZone: string, now: EpochMs): DonationTimes {
    const presetWindow = getPresetWindow(draft.preset, draft.presetSelectedAt, timeZone, now);
    const windowStart = draft.windowStart ?? presetWindow.windowStart;
    const windowEnd = draft.windowEnd ?? windowStart + presetWindow.windowEnd - presetWindow.windowStart;
    // A negative offset that was copied from a longer window can fall before this one.
    const offsetTime = windowEnd + draft.bestBeforeOffsetMs;
    const derivedBestBefore = offsetTime > windowStart + MIN_WINDOW_MS ? offsetTime : Math.max(windowStart, windowEnd);
    return {windowStart, windowEnd, bestBefore: draft.bestBefore ?? derivedBestBefore};
}

/** The end stays, unless the start passes it or moves to an earlier day. The window then moves as a whole. */
export function moveWindowStart(draft: TimesDraft, windowStart: EpochMs, timeZone: string, now: EpochMs) {
    const previous = resolveTimes(draft, timeZone, now);
    const previousDurationMs = previous.windowEnd - previous.windowStart;
    const isEarlierDay = toIsoDate(windowStart, timeZone) < toIsoDate(previous.windowStart, timeZone);
    const isPastEnd = windowStart + MIN_WINDOW_MS >= previous.windowEnd;
    const isEndDerived = draft.windowEnd === null && draft.preset === 'nextTwoHours';
    const shouldMoveEnd = (isEarlierDay || isPastEnd || isEndDerived) && previousDurationMs > MIN_WINDOW_MS;
    return {windowStart, windowEnd: shouldMoveEnd ? windowStart + previousDurationMs : previous.windowEnd};
}
