import {memo} from 'react';
import {Button} from '../../../components/Button';
import {DonationCard} from '../../../components/DonationCard';
import {EntryAnimation} from '../../../components/EntryAnimation';
import {formatDistance, formatQuantity} from '../../../domain/formatQuantity';
import {NO_BREAK_SPACE} from '../../../domain/formatTime';
import {STORAGE_LABELS} from '../../../domain/labels';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useThumbnailUri} from '../../../hooks/useThumbnailUri';
import {useNavigation} from '../../../navigation/useNavigation';
import {useClaimDonation} from '../useClaimDonation';
import {describeTimeLeft} from './describeTimeLeft';

interface FeedRowProps {
    donation: Donation;
    distanceKm: number;
    now: EpochMs;
    isHighlighted: boolean;
    onShowOnMap: (donationId: string) => void;
}

export const FeedRow = memo(function FeedRow({donation, distanceKm, now, isHighlighted, onShowOnMap}: FeedRowProps) {
    const {id, title, category, quantity, unit, storage, photoUrls} = donation;
    const {unitSystem} = useCurrentUser().preferences;
    const {open} = useNavigation();
    const {claimDonation, isPending} = useClaimDonation();
    const photoUri = useThumbnailUri(photoUrls[0]);
    const summary = [
        formatQuantity(quantity, unit, unitSystem),
        STORAGE_LABELS[storage],
        formatDistance(distanceKm, unitSystem).replace(' ', NO_BREAK_SPACE),
    ].join(' · ');

    return (
        <EntryAnimation>
            <DonationCard
                title={title}
                category={category}
                photoUri={photoUri}
                lines={[{text: summary}, describeTimeLeft(donation, now)]}
                isHighlighted={isHighlighted}
                onPress={() => open('Donation/Detail', {donationId: id})}
                onLongPress={() => onShowOnMap(id)}
                trailingAction={
                    <Button
                        label="Claim"
                        accessibilityLabel={`Claim ${title}`}
                        variant="tonal"
                        isCompact
                        isLoading={isPending}
                        onPress={() => void claimDonation(id)}
                    />
                }
            />
        </EntryAnimation>
    );
});
