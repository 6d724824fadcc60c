import {useMemo, useState} from 'react';
import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import type {QueryState} from '../stores/createLiveQueryStore';
import {useIsOffline} from './useIsOffline';
import {useLiveQuery} from './useLiveQuery';

const PAGE_SIZE = 20;

export interface PagedQueryState<Item extends Entity> extends QueryState<Item> {
    hasMore: boolean;
    isLoadingMore: boolean;
    loadMore(): void;
}

/** The cached result of the higher limit can be older than the shown items, and then it only adds to them. */
function mergePages<Item extends Entity>(previousState: QueryState<Item> | undefined, state: QueryState<Item>) {
    const previousItems = previousState?.items;
    if (!previousItems || state.status === 'live' || (state.updatedAt ?? 0) > (previousState.updatedAt ?? 0)) {
        return state.items;
    }
    const previousIds = new Set(previousItems.map(({id}) => id));
    return [...previousItems, ...(state.items ?? []).filter(({id}) => !previousIds.has(id))];
}

/** Raises one listener's limit a page at a time, so loaded pages stay live and no item falls between two of them. */
export function usePagedLiveQuery<Item extends Entity>(
    buildQuery: (maxCount: number) => LiveQuery<Item>,
): PagedQueryState<Item> {
    const [page, setPage] = useState<{maxCount: number; previousState?: QueryState<Item>}>({maxCount: PAGE_SIZE});
    const state = useLiveQuery(buildQuery(page.maxCount));
    const previousState = state.status === 'denied' ? undefined : page.previousState;
    const items = useMemo(() => mergePages(previousState, state), [previousState, state]);
    const isOffline = useIsOffline();
    const isAwaitingPage = state.items === undefined && previousState !== undefined;
    const hasMore = isAwaitingPage || state.items?.length === page.maxCount;

    function loadMore() {
        if (hasMore && !isAwaitingPage) {
            setPage({maxCount: page.maxCount + PAGE_SIZE, previousState: {...state, items}});
        }
    }

    return {...state, items, hasMore, isLoadingMore: isAwaitingPage && !isOffline, loadMore};
}
