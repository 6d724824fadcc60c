import type {Coordinates} from '../entities/Address';
import type {IsoDate} from '../entities/fields';
import type {Route, Stop} from '../entities/Route';
import {calculateDistanceKm} from './calculateDistanceKm';

export function isStopPending(stop: Stop): boolean {
    return stop.status === 'pending';
}

export function countPendingStops(routes: readonly Route[], date: IsoDate): number {
    return routes.find(route => route.date === date)?.stops.filter(isStopPending).length ?? 0;
}

/** Stops may be finished in any order, except that a dropoff waits for its pickup. */
export function isStopWorkable(stop: Stop, stops: readonly Stop[]): boolean {
    const isPickupPending = stops.some(
        other => other.donationId === stop.donationId && other.kind === 'pickup' && isStopPending(other),
    );
    return isStopPending(stop) && (stop.kind === 'pickup' || !isPickupPending);
}

/** `stop` and, for a dropoff, the workable dropoffs that no pending pickup separates from it. */
export function listStopsSharingProof(stop: Stop, stops: readonly Stop[]): Stop[] {
    const visits: Stop[][] = [];
    for (const pendingStop of stops.filter(isStopPending)) {
        const lastVisit = visits.at(-1);
        if (pendingStop.kind === 'dropoff' && lastVisit?.[0]?.kind === 'dropoff') {
            lastVisit.push(pendingStop);
        } else {
            visits.push([pendingStop]);
        }
    }
    const visit = visits.find(candidate => candidate.some(({id}) => id === stop.id)) ?? [];
    return visit.filter(candidate => isStopWorkable(candidate, stops));
}

/** The sort is stable, so stops that `stopIds` omits keep their order, at the end. */
export function sortStops<Item extends Pick<Stop, 'id'>>(stops: readonly Item[], stopIds: readonly string[]): Item[] {
    const getRank = ({id}: Item) => (stopIds.includes(id) ? stopIds.indexOf(id) : stopIds.length);
    return [...stops].sort((first, second) => getRank(first) - getRank(second));
}

export function moveStop<Item>(stops: readonly Item[], fromIndex: number, toIndex: number): Item[] {
    const movedStops = [...stops];
    movedStops.splice(toIndex, 0, ...movedStops.splice(fromIndex, 1));
    return movedStops;
}

/** The sum of the straight legs from `origin` through every stop, as the solver measures a route. */
export function calculateRouteDistanceKm(origin: Coordinates, stops: readonly Stop[]): number {
    return stops.reduce(
        (sum, stop, index) => sum + calculateDistanceKm(stops[index - 1]?.address ?? origin, stop.address),
        0,
    );
}

/**
 * The date of the route to show first, from `routes` in date order. A started route comes first, since it may have
 * food on board, but an earlier route that was never started does not hide today's.
 */
export function getInitialRouteDate(routes: readonly Route[], today: IsoDate): IsoDate {
    const dueRoutes = routes.filter(route => route.date <= today && route.status !== 'completed');
    return (dueRoutes.find(route => route.status === 'active') ?? dueRoutes.at(-1))?.date ?? today;
}
