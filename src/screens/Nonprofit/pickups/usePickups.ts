import {useDeferredValue, useMemo, useState} from 'react';
import {searchDonations} from '../../../domain/searchDonations';
import type {Donation} from '../../../entities/Donation';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePagedLiveQuery} from '../../../hooks/usePagedLiveQuery';
import {buildClaimedDonationsQuery, buildDeliveredDonationsQuery} from '../../../services/queries/donationQueries';
import {useOrgId} from '../useOrgId';

export const PICKUP_TABS = ['matched', 'assigned', 'picked_up', 'delivered'] as const;
export type PickupTab = (typeof PICKUP_TABS)[number];

function listByStatus(donations: Donation[] | undefined, status: PickupTab) {
    return donations
        ?.filter(donation => donation.status === status)
        .sort((first, second) => first.windowEnd - second.windowEnd || first.createdAt - second.createdAt);
}

export function usePickups() {
    const orgId = useOrgId();
    const claimed = useLiveQuery(buildClaimedDonationsQuery(orgId));
    const delivered = usePagedLiveQuery(maxCount => buildDeliveredDonationsQuery(orgId, maxCount));
    const [tab, selectTab] = useState<PickupTab>('matched');
    const [searchText, setSearchText] = useState('');
    const deferredSearchText = useDeferredValue(searchText.trim());

    /** Each tab's search results, or undefined while it loads. */
    const donationsByTab = useMemo((): Record<PickupTab, Donation[] | undefined> => {
        const claimedMatches = claimed.items && searchDonations(claimed.items, deferredSearchText);
        return {
            matched: listByStatus(claimedMatches, 'matched'),
            assigned: listByStatus(claimedMatches, 'assigned'),
            picked_up: listByStatus(claimedMatches, 'picked_up'),
            delivered: delivered.items && searchDonations(delivered.items, deferredSearchText),
        };
    }, [claimed.items, delivered.items, deferredSearchText]);

    return {
        tab,
        selectTab,
        searchText,
        setSearchText,
        isSearching: deferredSearchText !== '',
        status: tab === 'delivered' ? delivered.status : claimed.status,
        claimedDonations: claimed.items,
        donationsByTab,
        delivered,
    };
}

export type Pickups = ReturnType<typeof usePickups>;
