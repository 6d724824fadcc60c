import {useState} from 'react';
import type {DriverRoute} from '../../domain/applyQueueEntries';
import {isStopWorkable} from '../../domain/routeStops';
import type {Stop} from '../../entities/Route';
import {useDriverRoutes} from '../../hooks/useDriverRoutes';

export interface RouteStop {
    route: DriverRoute;
    stop: Stop;
}

/**
 * The first workable stop that matches, as it was when the form opened. If the staff remove it meanwhile, the form
 * stays, and what the driver submits reaches them as a conflict report.
 */
export function useRouteStop(isMatch: (stop: Stop, route: DriverRoute) => boolean) {
    const {status, routes} = useDriverRoutes();
    const [snapshot, setSnapshot] = useState<RouteStop>();
    const routeStop =
        snapshot ??
        routes
            ?.flatMap(route => route.stops.map(stop => ({route, stop})))
            .find(({route, stop}) => isMatch(stop, route) && isStopWorkable(stop, route.stops));
    if (routeStop !== snapshot) {
        setSnapshot(routeStop);
    }
    return {status, isLoaded: routes !== undefined, routeStop};
}
