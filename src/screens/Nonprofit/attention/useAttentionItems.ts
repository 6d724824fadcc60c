import {listAttentionItems} from '../../../domain/listAttentionItems';
import type {EpochMs} from '../../../entities/fields';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {buildClaimedDonationsQuery} from '../../../services/queries/donationQueries';
import {buildUnresolvedReportsQuery} from '../../../services/queries/routeQueries';
import {useOrgId} from '../useOrgId';

export function useAttentionItems(now: EpochMs) {
    const orgId = useOrgId();
    const donations = useLiveQuery(buildClaimedDonationsQuery(orgId));
    const reports = useLiveQuery(buildUnresolvedReportsQuery(orgId));
    const unloadedQuery = [donations, reports].find(query => query.items === undefined);

    return {
        /** What is known so far. It is complete once `unloadedStatus` is undefined. */
        items: listAttentionItems(donations.items ?? [], reports.items ?? [], now),
        unloadedStatus: unloadedQuery?.status,
    };
}
