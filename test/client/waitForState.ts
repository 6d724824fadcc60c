import type {StoreApi} from 'zustand/vanilla';
import type {Entity} from '../../src/factories/createEntity';
import type {LiveQuery} from '../../src/services/LiveQuery';
import type {LiveQueryStore, QueryState} from '../../src/stores/createLiveQueryStore';
import {withTimeout} from '../../src/utils/withTimeout';

const WAIT_TIMEOUT_MS = 40_000;

/** Resolves to the first state of `store`, from now on, that satisfies `isExpected`. */
export function waitForState<State>(store: StoreApi<State>, isExpected: (state: State) => unknown): Promise<State> {
    let unsubscribe = () => {};
    const expectedState = new Promise<State>(resolve => {
        const checkState = (state: State) => isExpected(state) && resolve(state);
        unsubscribe = store.subscribe(checkState);
        checkState(store.getState());
    });
    const createError = () =>
        new Error(`State not reached: expected=${isExpected} state=${JSON.stringify(store.getState()).slice(0, 2000)}`);
    return withTimeout(expectedState, WAIT_TIMEOUT_MS, createError).finally(unsubscribe);
}

/** `query` must be retained. By default it waits for the server's result. */
export async function waitForQuery<Item extends Entity>(
    liveQueries: LiveQueryStore,
    query: LiveQuery<Item>,
    isExpected: (state: QueryState<Item>) => unknown = state => state.status === 'live',
): Promise<QueryState<Item>> {
    await waitForState(liveQueries.store, () => isExpected(liveQueries.getQueryState(query)));
    return liveQueries.getQueryState(query);
}
