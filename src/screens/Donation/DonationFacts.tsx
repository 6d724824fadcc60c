import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {formatMeasurement} from '../../domain/formatMeasurement';
import {formatDayAndTime, formatWindow} from '../../domain/formatTime';
import {ALLERGEN_LABELS, CATEGORY_LABELS} from '../../domain/labels';
import type {DonationDetail} from './useDonationDetail';

export function DonationFacts({detail: {donation, user, now}}: {detail: DonationDetail}) {
    const {unitSystem} = user.preferences;
    const valuesByLabel = {
        Pickup: formatWindow(donation, now),
        'Best before': formatDayAndTime(donation.bestBefore, donation.timeZone, now),
        Category: CATEGORY_LABELS[donation.category],
        Allergens: donation.allergens.map(allergen => ALLERGEN_LABELS[allergen]).join(', ') || 'Not stated',
        Collected: formatMeasurement(donation.collected, donation.unit, unitSystem),
        Received: formatMeasurement(donation.received, donation.unit, unitSystem),
        Notes: donation.notes,
    };

    return (
        <RowGroup>
            {Object.entries(valuesByLabel)
                .filter(([, value]) => value !== '')
                .map(([label, value]) => (
                    <ListRow key={label} title={label} value={value} />
                ))}
        </RowGroup>
    );
}
