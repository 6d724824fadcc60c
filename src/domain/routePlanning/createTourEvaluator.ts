import {COST_TOLERANCE} from './compareRouteCosts';
import type {RouteCost} from './RoutePlan';
import type {Tour, TourProblem} from './TourProblem';
import {MAX_COLD_MINUTES, SERVICE_MINUTES, TRAVEL_MINUTES_PER_KM} from './travelModel';

export const INFINITE_COST: RouteCost = {coldExcessMinutes: Infinity, lateMinutes: Infinity, distanceKm: Infinity};

export interface TourEvaluator {
    /** May return INFINITE_COST early, once the tour is certain to rank worse than `bound`. */
    evaluateTour(tour: Tour, bound?: RouteCost): RouteCost;
    /** Counts the nodes evaluated so far: a measure of work that, unlike elapsed time, is deterministic. */
    getStepCount(): number;
}

function calculateColdExcessMinutes(coldPickupMinutes: number[], dropoffMinute: number): number {
    let excessMinutes = 0;
    for (const pickupMinute of coldPickupMinutes) {
        excessMinutes += Math.max(0, dropoffMinute - pickupMinute - MAX_COLD_MINUTES);
    }
    return excessMinutes;
}

/** Computes the same costs as `estimateSchedule` from precomputed distances, for the inner loop of the search. */
export function createTourEvaluator(problem: TourProblem): TourEvaluator {
    let stepCount = 0;

    function evaluateTour(tour: Tour, bound = INFINITE_COST): RouteCost {
        const maxColdExcessMinutes = bound.coldExcessMinutes + COST_TOLERANCE;
        const maxLateMinutes = bound.lateMinutes + COST_TOLERANCE;
        let coldExcessMinutes = 0;
        let lateMinutes = 0;
        let distanceKm = 0;
        let minute = 0;
        let previousNode = problem.startNode;
        let isLoaded = problem.hasInitialLoad;
        let coldPickupMinutes = problem.initialColdPickupMinutes.slice();

        for (const node of tour) {
            stepCount++;
            if (!isLoaded && node.pickup === null) {
                continue;
            }
            const legKm = previousNode.distancesKm[node.index] ?? Infinity;
            distanceKm += legKm;
            minute += legKm * TRAVEL_MINUTES_PER_KM;
            isLoaded = node.pickup !== null;
            if (minute < node.windowStartMinute) {
                minute = node.windowStartMinute;
            } else if (minute > node.windowEndMinute) {
                lateMinutes += minute - node.windowEndMinute;
                if (lateMinutes > maxLateMinutes && coldExcessMinutes >= bound.coldExcessMinutes) {
                    return INFINITE_COST;
                }
            }
            if (node.isCold) {
                coldPickupMinutes.push(minute);
            } else if (!isLoaded && coldPickupMinutes.length > 0) {
                coldExcessMinutes += calculateColdExcessMinutes(coldPickupMinutes, minute);
                coldPickupMinutes = [];
                if (coldExcessMinutes > maxColdExcessMinutes) {
                    return INFINITE_COST;
                }
            }
            minute += SERVICE_MINUTES;
            previousNode = node;
        }
        return {coldExcessMinutes, lateMinutes, distanceKm};
    }

    return {evaluateTour, getStepCount: () => stepCount};
}
