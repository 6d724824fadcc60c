import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import type {QueryState} from '../stores/createLiveQueryStore';
import {useRetainedQueries} from './useRetainedQueries';
import {useServices} from './useServices';

type CombinedQueryState<Item extends Entity> = Pick<QueryState<Item>, 'status' | 'items'>;

function combineStates<Item extends Entity>(states: QueryState<Item>[]): CombinedQueryState<Item> {
    const isLoaded = states.every(({status, items}) => items !== undefined || status === 'denied');
    const unconfirmedState =
        states.find(({status}) => status === 'failed') ?? states.find(({status}) => status !== 'live');
    return {
        status: unconfirmedState?.status ?? 'live',
        items: isLoaded ? states.flatMap(({items}) => items ?? []) : undefined,
    };
}

/** Concatenates the results of `queries`. `items` is undefined until each has one; a denied query contributes none. */
export function useCombinedLiveQuery<Item extends Entity>(queries: LiveQuery<Item>[]): CombinedQueryState<Item> {
    const {liveQueries} = useServices();
    useRetainedQueries(queries);

    const states = useStore(
        liveQueries.store,
        useShallow(() => queries.map(query => liveQueries.getQueryState(query))),
    );
    return useMemo(() => combineStates(states), [states]);
}
