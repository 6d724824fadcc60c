import {useMemo, useState} from 'react';
import {isActionAllowed} from '../../../domain/donationActions';
import type {EpochMs} from '../../../entities/fields';
import {useCombinedLiveQuery} from '../../../hooks/useCombinedLiveQuery';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {buildDonationQuery} from '../../../services/queries/documentQueries';

/** Those of `donationIds` that can still be given a driver. */
export function useAssignableDonations(donationIds: string[], now: EpochMs) {
    const user = useCurrentUser();
    const {status, items} = useCombinedLiveQuery(donationIds.map(buildDonationQuery));
    // The reply to a claim can arrive before the listener's update, so a donation that starts as Open is still loading.
    const [isLoaded, setIsLoaded] = useState(false);
    if (!isLoaded && items?.every(donation => donation.status !== 'open')) {
        setIsLoaded(true);
    }

    const donations = useMemo(
        () =>
            items?.filter(
                donation =>
                    isActionAllowed('assignDriver', donation, user, now) ||
                    isActionAllowed('changeDriver', donation, user, now),
            ),
        [items, user, now],
    );
    return {status, donations: isLoaded ? donations : undefined};
}
