import type {Firestore, FirestoreError, Unsubscribe} from 'firebase/firestore';
import {createStore} from 'zustand/vanilla';
import {MINUTE_MS} from '../domain/durations';
import type {EpochMs} from '../entities/fields';
import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import {getBackoffDelay} from '../utils/getBackoffDelay';
import {createItemReconciler} from './createItemReconciler';
import type {CacheEntry, QueryCache} from './createQueryCache';

/**
 * `pending`: the server has not confirmed `items`, which are absent or cached. `denied`: the rules refuse the query,
 * which is also how a deleted or newly claimed document arrives. `failed`: the listener will be restarted.
 */
export type QueryStatus = 'pending' | 'live' | 'denied' | 'failed';

export interface QueryState<Item extends Entity = Entity> {
    status: QueryStatus;
    items: Item[] | undefined;
    /** When `items` were last known to be current. */
    updatedAt: EpochMs | undefined;
}

export const INITIAL_QUERY_STATE: QueryState<never> = {status: 'pending', items: undefined, updatedAt: undefined};

interface Subscription {
    query: LiveQuery<Entity>;
    retainCount: number;
    failureCount: number;
    /** True from the app's suspension until the server next confirms the result. */
    isSuspended?: boolean;
    writtenEntry?: CacheEntry;
    stop: Unsubscribe;
}

/** Runs one Firestore listener per retained query, and holds its result, backed by the device cache. */
export function createLiveQueryStore(firestore: Firestore, cache: QueryCache) {
    const store = createStore<Record<string, QueryState | undefined>>(() => ({}));
    const subscriptionsByKey = new Map<string, Subscription>();
    let resetCount = 0;

    function getQueryState<Item extends Entity>({key}: LiveQuery<Item>): QueryState<Item> {
        return (store.getState()[key] as QueryState<Item> | undefined) ?? INITIAL_QUERY_STATE;
    }

    function updateQueryState(query: LiveQuery<Entity>, changes: Partial<QueryState>) {
        store.setState({[query.key]: {...getQueryState(query), ...changes}});
    }

    async function loadCachedItems(query: LiveQuery<Entity>) {
        const resetCountAtRead = resetCount;
        const entry = await cache.readEntry(query.key);
        const {items, status} = getQueryState(query);
        const isStillRetained = resetCount === resetCountAtRead && subscriptionsByKey.has(query.key);
        if (entry && isStillRetained && items === undefined && status !== 'denied') {
            updateQueryState(query, {items: entry.items, updatedAt: entry.updatedAt});
        }
    }

    function handleError(subscription: Subscription, error: FirestoreError) {
        const {query} = subscription;
        if (error.code === 'permission-denied') {
            updateQueryState(query, {status: 'denied', items: undefined, updatedAt: undefined});
            void cache.removeEntry(query.key);
            return;
        }
        console.warn(`Listener failed: code=${error.code} message=${error.message}`);
        updateQueryState(query, {status: 'failed'});
        subscription.failureCount += 1;
        const timer = setTimeout(() => startListener(subscription), getBackoffDelay(subscription.failureCount));
        subscription.stop = () => clearTimeout(timer);
    }

    function writeCacheEntry(subscription: Subscription, entry: CacheEntry) {
        const {query, writtenEntry} = subscription;
        // Each reconnection repeats every result, and the age of a result is shown only to the minute.
        const isWritten =
            writtenEntry?.items === entry.items && Math.abs(entry.updatedAt - writtenEntry.updatedAt) < MINUTE_MS;
        if (query.isPersisted && !isWritten) {
            subscription.writtenEntry = entry;
            void cache.writeEntry(query.key, entry);
        }
    }

    function handleItems(subscription: Subscription, items: Entity[], isFromCache: boolean) {
        const {query} = subscription;
        const previousState = getQueryState(query);
        const wasJustCurrent = !isFromCache || (previousState.status === 'live' && !subscription.isSuspended);
        const updatedAt = wasJustCurrent ? Date.now() : (previousState.updatedAt ?? Date.now());
        subscription.failureCount = 0;
        subscription.isSuspended &&= isFromCache;
        updateQueryState(query, {status: isFromCache ? 'pending' : 'live', items, updatedAt});
        writeCacheEntry(subscription, {items, updatedAt});
    }

    function startListener(subscription: Subscription) {
        const {query} = subscription;
        const reconcileItems = createItemReconciler();
        let hasServerResult = false;
        subscription.stop();
        subscription.writtenEntry = undefined;
        subscription.stop = query.listen(firestore, {
            onItems(items, isFromCache) {
                hasServerResult ||= !isFromCache;
                // An offline listener emits an empty fromCache snapshot, which must not replace the cache.
                if (hasServerResult) {
                    handleItems(subscription, reconcileItems(getQueryState(query).items, items), isFromCache);
                }
            },
            onError: error => handleError(subscription, error),
        });
    }

    function releaseSubscription(subscription: Subscription) {
        const {query} = subscription;
        subscription.retainCount -= 1;
        if (subscription.retainCount > 0) {
            return;
        }
        subscription.stop();
        subscriptionsByKey.delete(query.key);
        const {[query.key]: _releasedState, ...retainedStates} = store.getState();
        store.setState(retainedStates, true);
    }

    /** Listens to `query` until the returned function is called. */
    function retainQuery(query: LiveQuery<Entity>): () => void {
        const subscription = subscriptionsByKey.get(query.key) ?? {query, retainCount: 0, failureCount: 0, stop() {}};
        subscription.retainCount += 1;
        if (subscription.retainCount === 1) {
            subscriptionsByKey.set(query.key, subscription);
            startListener(subscription);
            if (query.isPersisted) {
                void loadCachedItems(query);
            }
        }
        return () => releaseSubscription(subscription);
    }

    /** Calls `listener` with the current state of `query` and with each change, until the returned function is called. */
    function watchQuery<Item extends Entity>(query: LiveQuery<Item>, listener: (state: QueryState<Item>) => void) {
        const releaseQuery = retainQuery(query);
        const unsubscribe = store.subscribe((states, previousStates) => {
            if (states[query.key] !== previousStates[query.key]) {
                listener(getQueryState(query));
            }
        });
        listener(getQueryState(query));
        return () => {
            unsubscribe();
            releaseQuery();
        };
    }

    /** Asks the server for the result of a retained query again. */
    function restartQuery({key}: LiveQuery<Entity>) {
        const subscription = subscriptionsByKey.get(key);
        if (subscription) {
            startListener(subscription);
        }
    }

    /** Restarts each listener that has ended with an error. */
    function retryQueries() {
        for (const subscription of subscriptionsByKey.values()) {
            const {status} = getQueryState(subscription.query);
            if (status === 'failed' || status === 'denied') {
                startListener(subscription);
            }
        }
    }

    /** Erases every result, in memory and on the device, and restarts the listeners so that the rules apply anew. */
    function reset(ownerId: string | null) {
        resetCount += 1;
        void cache.reset(ownerId);
        store.setState({}, true);
        subscriptionsByKey.forEach(startListener);
    }

    /** Records that the live results are current now. A suspended app's listeners stop without any event. */
    function markSuspended() {
        for (const subscription of subscriptionsByKey.values()) {
            const {status, items} = getQueryState(subscription.query);
            if (status === 'live' && items) {
                handleItems(subscription, items, false);
                subscription.isSuspended = true;
            }
        }
    }

    /** For a process that ends its Firebase app and keeps running. */
    function stopListeners() {
        subscriptionsByKey.forEach(subscription => subscription.stop());
        subscriptionsByKey.clear();
    }

    function removeOldCacheEntries() {
        return cache.removeOldEntries(Date.now(), key => subscriptionsByKey.has(key));
    }

    return {
        store,
        getQueryState,
        retainQuery,
        watchQuery,
        restartQuery,
        retryQueries,
        reset,
        markSuspended,
        stopListeners,
        removeOldCacheEntries,
    };
}

export type LiveQueryStore = ReturnType<typeof createLiveQueryStore>;
