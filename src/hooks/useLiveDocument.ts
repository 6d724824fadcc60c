import type {Entity} from '../factories/createEntity';
import type {LiveQuery} from '../services/LiveQuery';
import type {QueryStatus} from '../stores/createLiveQueryStore';
import {useLiveQuery} from './useLiveQuery';

export interface DocumentState<Item> {
    status: QueryStatus;
    /** Undefined until known; null when the document does not exist or the user may not read it. */
    item: Item | null | undefined;
}

export function useLiveDocument<Item extends Entity>(query: LiveQuery<Item> | null): DocumentState<Item> {
    const {status, items} = useLiveQuery(query);
    return {status, item: status === 'denied' ? null : items && (items[0] ?? null)};
}
