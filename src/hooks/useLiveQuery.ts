import {useStore} from 'zustand';
import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import {INITIAL_QUERY_STATE, type QueryState} from '../stores/createLiveQueryStore';
import {useRetainedQueries} from './useRetainedQueries';
import {useServices} from './useServices';

/** Listens while the component is mounted. A null `query` listens to nothing. `query` need not be memoized. */
export function useLiveQuery<Item extends Entity>(query: LiveQuery<Item> | null): QueryState<Item> {
    const {liveQueries} = useServices();
    useRetainedQueries(query ? [query] : []);

    return useStore(liveQueries.store, () => (query ? liveQueries.getQueryState(query) : INITIAL_QUERY_STATE));
}
