import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {Donation} from '../../entities/Donation';
import {useDonation} from '../../hooks/useDonation';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';

interface DonationLoaderProps {
    donationId: string;
    /** Shown above the loading and unavailable states, for a screen without a top bar. */
    header?: ReactNode;
    children: (donation: Donation) => ReactNode;
}

export function DonationLoader({donationId, header, children}: DonationLoaderProps) {
    const {item: donation, status} = useDonation(donationId);
    const {close} = useNavigation();

    if (donation) {
        return children(donation);
    }
    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            {header}
            {donation === null ? (
                <EmptyState
                    title="No longer available"
                    message="This donation was claimed by another organization, reassigned, cancelled or has expired."
                    action={{label: 'Go back', onPress: close}}
                />
            ) : (
                <QueryPlaceholder status={status} />
            )}
        </Screen>
    );
}
