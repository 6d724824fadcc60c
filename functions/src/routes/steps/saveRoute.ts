import type {Route, RouteStatus} from '../../../../src/entities/Route';
import type {TransactionContext} from '../../core/runTransaction';

function deriveRouteStatus({status, stops}: Route): RouteStatus {
    if (stops.every(stop => stop.status !== 'pending')) {
        return 'completed';
    }
    return status === 'planned' && stops.every(stop => stop.status === 'pending') ? 'planned' : 'active';
}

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
