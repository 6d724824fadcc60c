import {useMemo} from 'react';
import {useStore} from 'zustand';
import {applyQueueEntries, listDetachedStops, type DetachedStop, type DriverRoute} from '../domain/applyQueueEntries';
import {selectCurrentRoutes} from '../domain/selectCurrentRoutes';
import type {IsoDate} from '../entities/fields';
import {buildDriverRoutesQuery} from '../services/queries/driverRoutesQuery';
import type {QueryStatus} from '../stores/createLiveQueryStore';
import {useCurrentUser} from './useCurrentUser';
import {useLiveQuery} from './useLiveQuery';
import {useServices} from './useServices';
import {useToday} from './useToday';

export interface DriverRoutesState {
    status: QueryStatus;
    /** Ordered by date. Undefined until known, and for a user who is not a driver. */
    routes: DriverRoute[] | undefined;
    detachedStops: DetachedStop[];
    /** In the organization's time zone. */
    today: IsoDate;
}

/** The driver's unfinished routes and today's completed one, with the stop queue applied. */
export function useDriverRoutes(): DriverRoutesState {
    const {id, role, orgId} = useCurrentUser();
    const {status, items} = useLiveQuery(role === 'driver' && orgId ? buildDriverRoutesQuery(orgId, id) : null);
    const {store} = useServices().stopQueue;
    const entries = useStore(store, state => state.entries);
    // Before the entries are loaded, a queued stop would show as pending.
    const isQueueLoading = useStore(store, state => !state.isLoaded && state.lastError === null);
    const today = useToday();

    return useMemo(() => {
        if (!items || isQueueLoading) {
            return {status, routes: undefined, detachedStops: [], today};
        }
        const routes = selectCurrentRoutes(applyQueueEntries(items, entries), today);
        return {status, routes, detachedStops: listDetachedStops(items, entries), today};
    }, [status, items, entries, isQueueLoading, today]);
}
