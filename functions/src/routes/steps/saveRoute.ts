import {deriveRouteStatus} from '../../../../src/domain/deriveRouteStatus';
import type {Route} from '../../../../src/entities/Route';
import type {TransactionContext} from '../../core/runTransaction';

/** Stores a route with its derived `status`, `donationIds` and `seq` values. A route without stops is deleted. */
export function saveRoute({collections, documents}: TransactionContext, route: Route): void {
    const reference = collections.routes.doc(route.id);
    if (route.stops.length === 0) {
        documents.delete(reference);
        return;
    }
    documents.set(reference, {
        ...route,
        status: deriveRouteStatus(route),
        stops: route.stops.map((stop, seq) => ({...stop, seq})),
        donationIds: [...new Set(route.stops.map(stop => stop.donationId))],
    });
}
