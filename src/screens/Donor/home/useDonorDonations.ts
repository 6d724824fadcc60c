import {groupDonorDonations} from '../../../domain/groupDonorDonations';
import type {EpochMs} from '../../../entities/fields';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePagedLiveQuery} from '../../../hooks/usePagedLiveQuery';
import {buildDonorActiveQuery, buildDonorPastQuery} from '../../../services/queries/donationQueries';

export function useDonorDonations(donorId: string, now: EpochMs) {
    const activeQuery = useLiveQuery(buildDonorActiveQuery(donorId));
    const pastQuery = usePagedLiveQuery(maxCount => buildDonorPastQuery(donorId, maxCount));
    const donations = activeQuery.items && pastQuery.items && [...activeQuery.items, ...pastQuery.items];

    return {
        /** Undefined until both lists are known. */
        groups: donations && groupDonorDonations(donations, now),
        status: activeQuery.items ? pastQuery.status : activeQuery.status,
        isLoadingMore: pastQuery.isLoadingMore,
        loadMore: pastQuery.loadMore,
    };
}
