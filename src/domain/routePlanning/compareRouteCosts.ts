import type {RouteCost} from './RoutePlan';

/** Smaller differences are floating-point rounding. */
export const COST_TOLERANCE = 1e-4;

function compareWithTolerance(first: number, second: number): number {
    return Math.abs(first - second) <= COST_TOLERANCE ? 0 : first - second;
}

/** Like `compareRouteCosts`, but ignores distance. */
export function compareViolations(first: RouteCost, second: RouteCost): number {
    return (
        compareWithTolerance(first.coldExcessMinutes, second.coldExcessMinutes) ||
        compareWithTolerance(first.lateMinutes, second.lateMinutes)
    );
}

/** Negative if `first` ranks better: less cold excess, then fewer late minutes, then less distance. */
export function compareRouteCosts(first: RouteCost, second: RouteCost): number {
    return compareViolations(first, second) || compareWithTolerance(first.distanceKm, second.distanceKm);
}
