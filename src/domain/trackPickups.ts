import type {Route} from '../entities/Route';
import {isStopPending} from './routeStops';

/** A pending pickup that the driver has been shown. It outlasts its stop, so it holds no phone or address. */
export interface KnownPickup {
    /** The stop's id. */
    id: string;
    donationId: string;
    title: string;
    donorName: string;
}

/** The pickups of `knownPickups` whose stop is on none of `routes`. */
export function listRemovedPickups(knownPickups: readonly KnownPickup[], routes: readonly Route[]): KnownPickup[] {
    const stopIds = new Set(routes.flatMap(route => route.stops.map(stop => stop.id)));
    return knownPickups.filter(({id}) => !stopIds.has(id));
}

/** The removed pickups of `knownPickups`, followed by the pending pickups of `routes`. */
export function trackPickups(knownPickups: readonly KnownPickup[], routes: readonly Route[]): KnownPickup[] {
    const pendingPickups = routes
        .flatMap(route => route.stops)
        .filter(stop => stop.kind === 'pickup' && isStopPending(stop))
        .map(({id, donationId, donation, name}) => ({id, donationId, title: donation.title, donorName: name}));
    return [...listRemovedPickups(knownPickups, routes), ...pendingPickups];
}
