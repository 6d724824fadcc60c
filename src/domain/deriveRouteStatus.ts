import type {Route, RouteStatus} from '../entities/Route';

export function deriveRouteStatus({status, stops}: Pick<Route, 'status' | 'stops'>): RouteStatus {
    if (stops.every(stop => stop.status !== 'pending')) {
        return 'completed';
    }
    return status === 'planned' && stops.every(stop => stop.status === 'pending') ? 'planned' : 'active';
}
