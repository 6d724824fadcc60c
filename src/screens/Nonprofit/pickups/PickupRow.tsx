import {memo} from 'react';
import {Chip} from '../../../components/Chip';
import {DonationCard} from '../../../components/DonationCard';
import {EntryAnimation} from '../../../components/EntryAnimation';
import {isActionAllowed} from '../../../domain/donationActions';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useThumbnailUri} from '../../../hooks/useThumbnailUri';
import {useNavigation} from '../../../navigation/useNavigation';
import {CardActions} from '../CardActions';
import {usePickupActions} from '../usePickupActions';
import {describePickup} from './describePickup';

interface PickupRowProps {
    donation: Donation;
    now: EpochMs;
    /** Undefined outside selection mode. */
    isSelected: boolean | undefined;
    /** Undefined when the row cannot be selected. */
    onToggle: ((donationId: string) => void) | undefined;
}

export const PickupRow = memo(function PickupRow({donation, now, isSelected, onToggle}: PickupRowProps) {
    const {id, title, category, photoUrls} = donation;
    const user = useCurrentUser();
    const {open} = useNavigation();
    const {assignDriver, unmatch, confirmReceipt} = usePickupActions(donation);
    const photoUri = useThumbnailUri(photoUrls[0]);
    const toggleSelection = () => onToggle?.(id);

    function renderFooter() {
        if (isSelected !== undefined) {
            return (
                <Chip
                    role="checkbox"
                    label={isSelected ? 'Selected' : 'Select'}
                    accessibilityLabel={`Select ${title}`}
                    icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    isSelected={isSelected}
                    onPress={toggleSelection}
                />
            );
        }
        if (isActionAllowed('unmatch', donation, user, now)) {
            return <CardActions subject={title} action={assignDriver} secondaryAction={unmatch} />;
        }
        return (
            isActionAllowed('confirmReceipt', donation, user, now) && (
                <CardActions subject={title} action={confirmReceipt} />
            )
        );
    }

    return (
        <EntryAnimation>
            <DonationCard
                title={title}
                category={category}
                photoUri={photoUri}
                lines={describePickup(donation, user.preferences.unitSystem, now)}
                isHighlighted={isSelected}
                onPress={isSelected === undefined ? () => open('Donation/Detail', {donationId: id}) : toggleSelection}
                onLongPress={onToggle && toggleSelection}
                footer={renderFooter()}
            />
        </EntryAnimation>
    );
});
