import type {UnitSystem} from '../entities/User';
import {MINUTE_MS} from './durations';
import {formatDistance} from './formatQuantity';
import {formatDuration} from './formatTime';
import type {StopOrderSuggestion} from './routePlanning/RoutePlan';

const MIN_DISTANCE_DIFFERENCE_KM = 0.1;

function formatMinutes(minutes: number): string {
    return formatDuration(Math.round(minutes) * MINUTE_MS);
}

/** What the suggested order changes, in the solver's order of priority. A cost that it adds is listed too. */
export function listRouteSavings(
    {currentSchedule, suggestedSchedule}: StopOrderSuggestion,
    unitSystem: UnitSystem,
): string[] {
    const coldMinutes = currentSchedule.coldExcessMinutes - suggestedSchedule.coldExcessMinutes;
    const lateMinutes = currentSchedule.lateMinutes - suggestedSchedule.lateMinutes;
    const distanceKm = currentSchedule.distanceKm - suggestedSchedule.distanceKm;

    return [
        coldMinutes > 0 && 'Cold food gets back sooner',
        Math.abs(lateMinutes) >= 1 &&
            `${formatMinutes(Math.abs(lateMinutes))} ${lateMinutes > 0 ? 'less' : 'more'} time running late`,
        Math.abs(distanceKm) >= MIN_DISTANCE_DIFFERENCE_KM &&
            `${formatDistance(Math.abs(distanceKm), unitSystem)} ${distanceKm > 0 ? 'less' : 'more'} driving`,
    ].filter(saving => saving !== false);
}
