import {useStore} from 'zustand';
import type {Donation} from '../entities/Donation';
import {getListKeyPrefix} from '../services/LiveQuery';
import {buildDonationQuery} from '../services/queries/documentQueries';
import type {QueryState} from '../stores/createLiveQueryStore';
import {useLiveDocument, type DocumentState} from './useLiveDocument';
import {useServices} from './useServices';

function findListedDonation(states: Record<string, QueryState | undefined>, donationId: string) {
    return Object.entries(states)
        .filter(([key]) => key.startsWith(getListKeyPrefix('donations')))
        .flatMap(([, state]) => state?.items ?? [])
        .find(item => item.id === donationId) as Donation | undefined;
}

/** Until the server answers, it uses the copy in a loaded list, so a detail opens at once and also offline. */
export function useDonation(donationId: string | null): DocumentState<Donation> {
    const {status, item} = useLiveDocument(donationId === null ? null : buildDonationQuery(donationId));
    const isConfirmed = status === 'live' || status === 'denied';
    const listedDonation = useStore(useServices().liveQueries.store, states =>
        isConfirmed || donationId === null ? undefined : findListedDonation(states, donationId),
    );
    const isListedCopyNewer = listedDonation && listedDonation.updatedAt > (item?.updatedAt ?? 0);
    return {status, item: isListedCopyNewer ? listedDonation : item};
}
