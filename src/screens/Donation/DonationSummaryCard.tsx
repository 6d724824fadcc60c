import {DonationCard} from '../../components/DonationCard';
import {formatQuantity} from '../../domain/formatQuantity';
import {STORAGE_LABELS} from '../../domain/labels';
import type {Donation} from '../../entities/Donation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useThumbnailUri} from '../../hooks/useThumbnailUri';

/** Names the donation that a form is about. */
export function DonationSummaryCard({donation}: {donation: Donation}) {
    const {unitSystem} = useCurrentUser().preferences;
    const {title, category, quantity, unit, storage, driverName, photoUrls} = donation;
    const amountLine = {text: `${formatQuantity(quantity, unit, unitSystem)} posted · ${STORAGE_LABELS[storage]}`};

    return (
        <DonationCard
            title={title}
            category={category}
            photoUri={useThumbnailUri(photoUrls[0])}
            lines={driverName ? [amountLine, {icon: 'truck-outline', text: driverName}] : [amountLine]}
        />
    );
}
