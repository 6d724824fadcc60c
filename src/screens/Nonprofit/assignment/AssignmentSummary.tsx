import {useState} from 'react';
import {CategoryTile} from '../../../components/CategoryTile';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {formatQuantity} from '../../../domain/formatQuantity';
import {formatWindow} from '../../../domain/formatTime';
import {STORAGE_LABELS} from '../../../domain/labels';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

const MAX_COLLAPSED_ROW_COUNT = 3;

export function AssignmentSummary({donations, now}: {donations: Donation[]; now: EpochMs}) {
    const {unitSystem} = useCurrentUser().preferences;
    const [isExpanded, setIsExpanded] = useState(false);
    const isCollapsed = !isExpanded && donations.length > MAX_COLLAPSED_ROW_COUNT;
    const listedDonations = isCollapsed ? donations.slice(0, MAX_COLLAPSED_ROW_COUNT - 1) : donations;

    return (
        <RowGroup>
            {listedDonations.map(donation => (
                <ListRow
                    key={donation.id}
                    title={donation.title}
                    subtitle={[
                        `${formatQuantity(donation.quantity, donation.unit, unitSystem)} · ${STORAGE_LABELS[donation.storage]}`,
                        formatWindow(donation, now),
                    ].join('\n')}
                    leading={<CategoryTile category={donation.category} size={56} />}
                />
            ))}
            {isCollapsed && (
                <ListRow
                    title={`${donations.length - listedDonations.length} more pickups`}
                    actionLabel="Show"
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </RowGroup>
    );
}
