import isDeepEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {listRemovedPickups, trackPickups, type KnownPickup} from '../../domain/trackPickups';
import type {Route} from '../../entities/Route';
import {useServices} from '../../hooks/useServices';

const CACHE_KEY = 'knownPickups';

/** The pickups that have left `routes`, until dismissed. The known pickups are cached, so they outlast a restart. */
export function useRemovedPickups(routes: Route[] | undefined) {
    const {queryCache} = useServices();
    const [knownPickups, setKnownPickups] = useState<KnownPickup[]>();

    const trackedPickups = knownPickups && routes ? trackPickups(knownPickups, routes) : knownPickups;
    if (!isDeepEqual(trackedPickups, knownPickups)) {
        setKnownPickups(trackedPickups);
    }

    useEffect(() => {
        void queryCache.readEntry(CACHE_KEY).then(entry => setKnownPickups((entry?.items ?? []) as KnownPickup[]));
    }, [queryCache]);

    useEffect(() => {
        if (knownPickups) {
            void queryCache.writeEntry(CACHE_KEY, {items: knownPickups, updatedAt: Date.now()});
        }
    }, [queryCache, knownPickups]);

    return {
        removedPickups: knownPickups && routes ? listRemovedPickups(knownPickups, routes) : [],
        dismissRemovedPickups: () => setKnownPickups([]),
    };
}
