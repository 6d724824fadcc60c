import {isEntryPending, listActionStops, type QueueEntry} from '../entities/QueueEntry';
import type {Route, Stop} from '../entities/Route';
import {deriveRouteStatus} from './deriveRouteStatus';

export interface DriverStop extends Stop {
    /** Present while the driver's entry for this stop has not reached the server. */
    queuedEntryId?: string;
}

export interface DriverRoute extends Route {
    stops: DriverStop[];
}

function removePendingStops(stops: DriverStop[], donationId: string): DriverStop[] {
    return stops.filter(stop => stop.donationId !== donationId || stop.status !== 'pending');
}

function applyToStops(stops: DriverStop[], {id, action, outcome}: QueueEntry): DriverStop[] {
    if (action.operation === 'startRoute') {
        return stops;
    }
    const status = action.operation === 'failStop' ? 'failed' : 'done';
    let updatedStops = stops;
    for (const stop of stops.filter(stop => listActionStops(action).some(({stopId}) => stopId === stop.id))) {
        const isPending = stop.status === 'pending';
        const isConflict = outcome.status === 'confirmed' && outcome.conflictStopIds.includes(stop.id);
        const updatedStop: DriverStop = {
            ...stop,
            ...(isPending && {status, doneAt: action.doneAt, note: action.note || null}),
            ...(outcome.status === 'pending' && stop.requestId !== id && {queuedEntryId: id}),
        };
        if (!isConflict && (isPending || updatedStop.queuedEntryId)) {
            updatedStops = updatedStops.map(candidate => (candidate === stop ? updatedStop : candidate));
        }
        if (isPending && (isConflict || (status === 'failed' && stop.kind === 'pickup'))) {
            updatedStops = removePendingStops(updatedStops, stop.donationId);
        }
    }
    return updatedStops;
}

/** Returns `route` itself when `entry` changes nothing in it. */
function applyEntry(route: DriverRoute, entry: QueueEntry): DriverRoute {
    const {routeId, action, outcome} = entry;
    if (routeId !== route.id || outcome.status === 'refused') {
        return route;
    }
    if (action.operation === 'startRoute') {
        const isStarted = route.status === 'planned' && route.createdAt === action.routeCreatedAt;
        return isStarted ? {...route, status: 'active'} : route;
    }
    const stops = applyToStops(route.stops, entry);
    return stops === route.stops ? route : {...route, stops, status: deriveRouteStatus({...route, stops})};
}

/** The server's `routes` as they will be once `entries` are applied. Unaffected routes and stops keep their identity. */
export function applyQueueEntries(routes: Route[], entries: QueueEntry[]): DriverRoute[] {
    return routes.map(route => entries.reduce(applyEntry, route)).filter(route => route.stops.length > 0);
}

/** True when the server's `routes` already show all that `entry` would change. */
export function isEntryReflected(entry: QueueEntry, routes: Route[]): boolean {
    return routes.every(route => applyEntry(route, entry) === route);
}

/** The unsent stops that `routes` lack, such as one that the staff unmatched while the driver was offline. */
export function listDetachedStops(routes: Route[], entries: QueueEntry[]) {
    const stopIds = new Set(routes.flatMap(route => route.stops.map(stop => stop.id)));
    return entries
        .filter(isEntryPending)
        .flatMap(({id, action}) =>
            listActionStops(action).map(stop => ({
                ...stop,
                queuedEntryId: id,
                status: action.operation === 'failStop' ? ('failed' as const) : ('done' as const),
            })),
        )
        .filter(({stopId}) => !stopIds.has(stopId));
}

export type DetachedStop = ReturnType<typeof listDetachedStops>[number];
