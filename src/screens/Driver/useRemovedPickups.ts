import {useState} from 'react';
import {listRemovedPickups} from '../../domain/routeStops';
import type {Route, Stop} from '../../entities/Route';

/** Collects the pickups that leave `routes`, such as between the cached routes and the server's, until dismissed. */
export function useRemovedPickups(routes: Route[] | undefined) {
    const [previousRoutes, setPreviousRoutes] = useState(routes);
    const [removedPickups, setRemovedPickups] = useState<Stop[]>([]);

    if (routes && routes !== previousRoutes) {
        setPreviousRoutes(routes);
        setRemovedPickups([...removedPickups, ...listRemovedPickups(previousRoutes ?? [], routes)]);
    }

    return {removedPickups, dismissRemovedPickups: () => setRemovedPickups([])};
}
