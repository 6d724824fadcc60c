import {useState} from 'react';
import {useDonation} from '../../../hooks/useDonation';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useLiveDocument} from '../../../hooks/useLiveDocument';
import {buildDonationContactQuery} from '../../../services/queries/documentQueries';
import type {DonationSource} from './useDonationForm';

/** Loads a donation and its private address once. Later changes do not replace what the user is typing. */
export function useDonationSource(donationId: string, isEdit: boolean) {
    const donation = useDonation(donationId);
    const contact = useLiveDocument(buildDonationContactQuery(donationId));
    const isOffline = useIsOffline();
    const [source, setSource] = useState<DonationSource>();

    // A cached copy can predate the last edit, and saving it would undo that edit.
    const isCurrent = isOffline || (donation.status === 'live' && contact.status === 'live');
    if (!source && isCurrent && donation.item && contact.item) {
        setSource({donation: donation.item, address: contact.item.address, isEdit});
    }

    return {
        source,
        liveDonation: donation.item,
        isMissing: donation.item === null || contact.item === null,
        status: donation.status === 'live' ? contact.status : donation.status,
    };
}
