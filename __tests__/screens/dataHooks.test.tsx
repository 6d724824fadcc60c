import {act, waitFor} from '@testing-library/react-native';
import {memo, useState} from 'react';
import {DAY_MS} from '../../src/domain/durations';
import {OperationError} from '../../src/entities/OperationError';
import {useDonation} from '../../src/hooks/useDonation';
import {useDriverRoutes} from '../../src/hooks/useDriverRoutes';
import {useLiveQuery} from '../../src/hooks/useLiveQuery';
import {useOperation} from '../../src/hooks/useOperation';
import {usePagedLiveQuery} from '../../src/hooks/usePagedLiveQuery';
import {buildDonationQuery} from '../../src/services/queries/documentQueries';
import {buildDonorActiveQuery, buildDonorPastQuery} from '../../src/services/queries/donationQueries';
import {buildDriverRoutesQuery} from '../../src/services/queries/driverRoutesQuery';
import {buildDonation, buildRoute, buildUser} from '../../test/buildEntities';
import {renderScreen} from '../../test/renderScreen';

function renderDataHook(useHook, options = {}) {
    const result = {current: undefined};
    function HookHost() {
        result.current = useHook();
        return null;
    }
    return {result, ...renderScreen(<HookHost />, {user: buildUser('donor'), ...options})};
}

test('useLiveQuery follows a changed query inside a memoized component', () => {
    let selectDonation;
    const Row = memo(function Row({donationId}) {
        useLiveQuery(buildDonationQuery(donationId));
        return null;
    });
    function List() {
        const [donationId, setDonationId] = useState('first');
        selectDonation = setDonationId;
        return <Row donationId={donationId} />;
    }
    const {liveQueries} = renderScreen(<List />);
    const retainQuery = jest.spyOn(liveQueries, 'retainQuery');

    act(() => selectDonation('second'));

    expect(retainQuery.mock.calls.map(([query]) => query.key)).toEqual(['donations/second']);
});

describe('useOperation', () => {
    const input = {donationId: 'donation'};
    const renderOperation = () => renderDataHook(() => useOperation('cancelDonation'));
    const listRequestIds = callOperation => callOperation.mock.calls.map(([, , {requestId}]) => requestId);

    test('sends one request for a double tap', async () => {
        const {result, callOperation} = renderOperation();

        await act(() => Promise.all([result.current.run(input), result.current.run(input)]));

        expect(callOperation).toHaveBeenCalledTimes(1);
    });

    test('reuses the request id after a failure, and not after a success', async () => {
        const {result, callOperation} = renderOperation();
        callOperation.mockRejectedValueOnce(new OperationError('Timed out', {code: 'timeout', userMessage: ''}));

        await act(() => result.current.run(input));
        await act(() => result.current.run(input));
        await act(() => result.current.run(input));

        const [failedId, retriedId, nextId] = listRequestIds(callOperation);
        expect(retriedId).toBe(failedId);
        expect(nextId).not.toBe(failedId);
    });
});

describe('usePagedLiveQuery', () => {
    const buildQuery = maxCount => buildDonorPastQuery('donor', maxCount);
    const items = Array.from({length: 25}, (_value, index) => ({id: `donation${index}`}));

    function renderSecondPage(options = {}) {
        const queries = [[buildQuery(20), items.slice(0, 20)]];
        const view = renderDataHook(() => usePagedLiveQuery(buildQuery), {queries, ...options});
        act(() => view.result.current.loadMore());
        return view;
    }

    test('keeps the first page until the second arrives', () => {
        const {result, emitItems} = renderSecondPage();
        expect(result.current).toMatchObject({items: items.slice(0, 20), isLoadingMore: true});

        emitItems(buildQuery(40), items);

        expect(result.current).toMatchObject({items, isLoadingMore: false, hasMore: false});
    });

    test('does not report loading for a page that is not cached while offline', () => {
        expect(renderSecondPage({isOffline: true}).result.current.isLoadingMore).toBe(false);
    });

    test('keeps the newest items when the cached second page is older', () => {
        const {result, liveQueries} = renderSecondPage();
        const cachedState = {status: 'pending', items: items.slice(3), updatedAt: Date.now() - DAY_MS};

        act(() => liveQueries.store.setState({[buildQuery(40).key]: cachedState}));

        expect(result.current.items).toEqual(items);
    });
});

describe('useDonation', () => {
    const donation = buildDonation();
    const queries = [[buildDonorActiveQuery('donor'), [donation], 'pending']];

    test('uses the copy in a cached list until the server answers', () => {
        const {result} = renderDataHook(() => useDonation(donation.id), {queries});

        expect(result.current.item).toBe(donation);
    });

    test('drops that copy when the rules refuse the donation', () => {
        const {result, emitItems} = renderDataHook(() => useDonation(donation.id), {queries});

        emitItems(buildDonationQuery(donation.id), undefined, 'denied');

        expect(result.current.item).toBeNull();
    });
});

describe('useDriverRoutes', () => {
    const route = buildRoute();
    const query = buildDriverRoutesQuery('org', 'driver');
    const renderRoutes = () =>
        renderDataHook(useDriverRoutes, {user: buildUser('driver'), queries: [[query, [route]]]});

    test('shows no routes until the queue is loaded, so that a queued stop is never pending', async () => {
        const {result, stopQueue} = renderRoutes();

        act(() => stopQueue.store.setState({isLoaded: false}));
        expect(result.current.routes).toBeUndefined();

        await waitFor(() => expect(result.current.routes).toEqual([route]));
    });

    test('keeps a queued stop visible after its route has gone', async () => {
        const {result, stopQueue, emitItems} = renderRoutes();
        const [pickup] = route.stops;
        await act(() => stopQueue.completeStops(route, [pickup], {note: 'Collected', photo: null, measurement: null}));

        emitItems(query, []);

        expect(result.current).toMatchObject({routes: [], detachedStops: [{stopId: pickup.id, status: 'done'}]});
    });
});
