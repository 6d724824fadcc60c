import type {Coordinates} from '../entities/Address';
import type {EpochMs} from '../entities/fields';
import type {Stop} from '../entities/Route';
import type {PlanningStop, RoutePlanInput} from './routePlanning/RoutePlan';

export type PlannableStop = Pick<Stop, 'id' | 'donationId' | 'kind' | 'status' | 'doneAt'> & {
    address: Coordinates;
    donation: Pick<Stop['donation'], 'storage' | 'windowStart' | 'windowEnd'>;
};

function toPlanningStop(stop: PlannableStop, stops: readonly PlannableStop[]): PlanningStop {
    const {id, donationId, address, donation} = stop;
    const isCold = donation.storage !== 'ambient';
    if (stop.kind === 'pickup') {
        const window = {start: donation.windowStart, end: donation.windowEnd};
        return {id, donationId, kind: 'pickup', isCold, position: address, window};
    }
    const pickup = stops.find(
        other => other.donationId === donationId && other.kind === 'pickup' && other.status === 'done',
    );
    return {id, donationId, kind: 'dropoff', isCold, pickedUpAt: pickup?.doneAt};
}

/**
 * Maps a route's stops, finished ones included, to the solver's input. The plan starts at the stop that was finished
 * last, or else at the organization, so that the driver and the staff get the same suggestion.
 */
export function buildRoutePlanInput(
    stops: readonly PlannableStop[],
    organizationPosition: Coordinates,
    now: EpochMs,
): RoutePlanInput {
    const finishedStops = stops.filter(stop => stop.status !== 'pending');
    const [lastFinishedStop] = finishedStops.sort((first, second) => (second.doneAt ?? 0) - (first.doneAt ?? 0));

    return {
        startPosition: lastFinishedStop?.address ?? organizationPosition,
        startTime: now,
        organizationPosition,
        stops: stops.filter(stop => stop.status === 'pending').map(stop => toPlanningStop(stop, stops)),
    };
}
