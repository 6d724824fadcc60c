import {useEffect, useState} from 'react';
import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import {useServices} from './useServices';

function joinKeys(queries: LiveQuery<Entity>[]): string {
    return queries.map(query => query.key).join();
}

/** Listens to `queries` while the component is mounted. They are compared by key, so they need not be memoized. */
export function useRetainedQueries(queries: LiveQuery<Entity>[]): void {
    const {liveQueries} = useServices();
    // React 19.2 never updates a `useEffectEvent` callback inside `memo`, so a list row would keep its first queries.
    const [retainedQueries, setRetainedQueries] = useState(queries);
    if (joinKeys(queries) !== joinKeys(retainedQueries)) {
        setRetainedQueries(queries);
    }

    useEffect(() => {
        const releaseFunctions = retainedQueries.map(query => liveQueries.retainQuery(query));
        return () => releaseFunctions.forEach(releaseQuery => releaseQuery());
    }, [liveQueries, retainedQueries]);
}
