import {useState} from 'react';
import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import type {QueryState} from '../stores/createLiveQueryStore';
import {useLiveQuery} from './useLiveQuery';

const PAGE_SIZE = 20;

export interface PagedQueryState<Item extends Entity> extends QueryState<Item> {
    hasMore: boolean;
    isLoadingMore: boolean;
    loadMore(): void;
}

/** Raises one listener's limit a page at a time, so loaded pages stay live and no item falls between two of them. */
export function usePagedLiveQuery<Item extends Entity>(
    buildQuery: (maxCount: number) => LiveQuery<Item>,
): PagedQueryState<Item> {
    const [page, setPage] = useState<{maxCount: number; previousItems?: Item[]}>({maxCount: PAGE_SIZE});
    const state = useLiveQuery(buildQuery(page.maxCount));
    const isLoadingMore = state.items === undefined && page.previousItems !== undefined;
    const hasMore = isLoadingMore || state.items?.length === page.maxCount;

    function loadMore() {
        if (hasMore && !isLoadingMore) {
            setPage({maxCount: page.maxCount + PAGE_SIZE, previousItems: state.items});
        }
    }

    return {...state, items: state.items ?? page.previousItems, hasMore, isLoadingMore, loadMore};
}
