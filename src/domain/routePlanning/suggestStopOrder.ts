import {compareRouteCosts} from './compareRouteCosts';
import {estimateSchedule} from './estimateSchedule';
import type {PlanningStop, RoutePlanInput, StopOrderSuggestion} from './RoutePlan';
import {searchTour} from './searchTour';
import {buildTourProblem, type Tour} from './TourProblem';

const MAX_PLANNING_STOP_COUNT = 100;

function assertValidStops(stops: readonly PlanningStop[]): void {
    if (stops.length > MAX_PLANNING_STOP_COUNT) {
        throw new RangeError(`Too many stops: stopCount=${stops.length} max=${MAX_PLANNING_STOP_COUNT}`);
    }
    stops.forEach(({id, kind, donationId}, index) => {
        if (kind === 'pickup' && !stops.slice(index + 1).some(laterStop => laterStop.donationId === donationId)) {
            throw new Error(`Pickup has no later dropoff: stopId=${id} donationId=${donationId}`);
        }
    });
}

function convertTourToStops(tour: Tour, stops: readonly PlanningStop[]): PlanningStop[] {
    const pendingPickupDonationIds = new Set(tour.map(node => node.pickup?.donationId));
    let pendingDropoffs = stops.filter(stop => stop.kind === 'dropoff');
    return tour.flatMap(({pickup}): PlanningStop[] => {
        if (pickup) {
            pendingPickupDonationIds.delete(pickup.donationId);
            return [pickup];
        }
        const loadedDropoffs = pendingDropoffs.filter(dropoff => !pendingPickupDonationIds.has(dropoff.donationId));
        pendingDropoffs = pendingDropoffs.filter(dropoff => pendingPickupDonationIds.has(dropoff.donationId));
        return loadedDropoffs;
    });
}

/** Returns the best order found, or the current order if none ranks better. Equal input gives an equal result. */
export function suggestStopOrder(input: RoutePlanInput): StopOrderSuggestion {
    assertValidStops(input.stops);
    const stops = convertTourToStops(searchTour(buildTourProblem(input)), input.stops);
    const currentSchedule = estimateSchedule(input);
    const candidateSchedule = estimateSchedule({...input, stops});
    const isImprovement = compareRouteCosts(candidateSchedule, currentSchedule) < 0;
    const suggestedSchedule = isImprovement ? candidateSchedule : currentSchedule;
    return {
        stopIds: suggestedSchedule.stops.map(stop => stop.stopId),
        isImprovement,
        currentSchedule,
        suggestedSchedule,
    };
}
