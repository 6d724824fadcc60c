import {DAY_MS} from '../../src/domain/durations';
import {createLiveQueryStore} from '../../src/stores/createLiveQueryStore';
import {createQueryCache} from '../../src/stores/createQueryCache';
import {createMemoryStorage} from '../../test/createMemoryStorage';

const items = [{id: 'donation'}];

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** A retained query that has received `items`. Each start of its listener adds to `observers`. */
function createLoadedQuery() {
    const storage = createMemoryStorage();
    const liveQueries = createLiveQueryStore(null, createQueryCache(storage));
    const observers = [];
    const stopListening = jest.fn();
    const query = {
        key: 'donations?all',
        isPersisted: true,
        listen(_firestore, observer) {
            observers.push(observer);
            return stopListening;
        },
    };
    const releaseQuery = liveQueries.retainQuery(query);
    observers[0].onItems(items, false);
    const getState = () => liveQueries.getQueryState(query);
    return {storage, liveQueries, query, observers, stopListening, releaseQuery, getState};
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('shares one listener until the last user releases it', () => {
    const {liveQueries, query, observers, stopListening, releaseQuery} = createLoadedQuery();
    const releaseSecondUse = liveQueries.retainQuery(query);

    releaseQuery();
    expect(stopListening).not.toHaveBeenCalled();
    releaseSecondUse();

    expect(stopListening).toHaveBeenCalledTimes(1);
    expect(observers).toHaveLength(1);
});

test('keeps the items after an error, and restarts the listener after a delay', async () => {
    const {observers, getState} = createLoadedQuery();

    observers[0].onError({code: 'unavailable'});
    expect(getState()).toMatchObject({status: 'failed', items});
    await jest.advanceTimersByTimeAsync(1_000);
    observers[1].onItems([], false);

    expect(getState()).toMatchObject({status: 'live', items: []});
});

test('restarts a failed listener once when it is retried during its delay', async () => {
    const {liveQueries, observers} = createLoadedQuery();
    observers[0].onError({code: 'unavailable'});

    liveQueries.retryQueries();
    await jest.runAllTimersAsync();

    expect(observers).toHaveLength(2);
});

test('erases a result that the rules no longer allow', async () => {
    const {storage, observers, getState} = createLoadedQuery();

    observers[0].onError({code: 'permission-denied'});
    await flushTasks();

    expect(getState()).toMatchObject({status: 'denied', items: undefined});
    expect(storage.values.size).toBe(0);
});

test('does not write an unchanged result again after a reconnection', async () => {
    const {storage, observers} = createLoadedQuery();
    await flushTasks();
    const setItem = jest.spyOn(storage, 'setItem');

    observers[0].onItems([...items], true);
    observers[0].onItems([...items], false);
    await flushTasks();

    expect(setItem).not.toHaveBeenCalled();
});

test('shows a result that cannot be cached', async () => {
    const {storage, observers, getState} = createLoadedQuery();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('No space left on device'));

    observers[0].onItems([], false);
    await flushTasks();

    expect(getState()).toMatchObject({status: 'live', items: []});
});

test('removes the entries that are unused and older than 30 days', async () => {
    const {storage, liveQueries, query} = createLoadedQuery();
    await flushTasks();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    const buildEntryText = ageDays => JSON.stringify({version: 1, items, updatedAt: Date.now() - ageDays * DAY_MS});
    await storage.setMany({old: buildEntryText(31), recent: buildEntryText(29)});

    await liveQueries.removeOldCacheEntries();

    expect([...storage.values.keys()]).toEqual([query.key, 'recent']);
});
