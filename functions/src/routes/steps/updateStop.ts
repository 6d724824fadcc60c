import type {Route, Stop} from '../../../../src/entities/Route';
import type {TransactionContext} from '../../core/runTransaction';
import {saveRoute} from './saveRoute';

/** Replaces the stop of `route` that has the id of `stop`. */
export function updateStop(context: TransactionContext, route: Route, stop: Stop): void {
    saveRoute(context, {...route, stops: route.stops.map(stored => (stored.id === stop.id ? stop : stored))});
}
