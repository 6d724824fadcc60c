import {memo} from 'react';
import {Button} from '../../../components/Button';
import {DonationCard} from '../../../components/DonationCard';
import {EntryAnimation} from '../../../components/EntryAnimation';
import {getEffectiveStatus} from '../../../domain/donationDeadline';
import {ACTIVE_STATUSES, type Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import {useThumbnailUri} from '../../../hooks/useThumbnailUri';
import {useNavigation} from '../../../navigation/useNavigation';
import {listCardLines} from './listCardLines';

interface DonorDonationCardProps {
    donation: Donation;
    now: EpochMs;
}

export const DonorDonationCard = memo(function DonorDonationCard({donation, now}: DonorDonationCardProps) {
    const {open} = useNavigation();
    const photoUri = useThumbnailUri(donation.photoUrls[0]);
    const status = getEffectiveStatus(donation, now);
    const isActive = ACTIVE_STATUSES.includes(status);

    const donateAgainButton = (
        <Button
            label="Donate again"
            accessibilityLabel={`Donate again: ${donation.title}`}
            icon="repeat"
            variant="tonal"
            isCompact
            onPress={() => open('Donor/DonationForm', {copyFromDonationId: donation.id})}
        />
    );

    return (
        <EntryAnimation>
            <DonationCard
                title={donation.title}
                category={donation.category}
                photoUri={photoUri}
                status={status}
                lines={listCardLines(donation, now)}
                hasProgress={isActive}
                footer={!isActive && donateAgainButton}
                onPress={() => open('Donation/Detail', {donationId: donation.id})}
            />
        </EntryAnimation>
    );
});
