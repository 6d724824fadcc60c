import {ACTIVE_STATUSES, type Donation} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import {getDonationDeadline, getEffectiveStatus} from './donationDeadline';

function getFinishTime(donation: Donation): EpochMs {
    return donation.status === 'open' ? getDonationDeadline(donation) : donation.updatedAt;
}

/**
 * Splits a donor's donations by their status at `now`: active ones by pickup time, past ones latest first. A donation
 * that is moving between two listeners can appear twice in `donations`, and its newer copy is kept.
 */
export function groupDonorDonations(donations: readonly Donation[], now: EpochMs) {
    const oldestFirst = [...donations].sort((first, second) => first.eventCount - second.eventCount);
    const uniqueDonations = [...new Map(oldestFirst.map(donation => [donation.id, donation])).values()];
    const isActive = (donation: Donation) => ACTIVE_STATUSES.includes(getEffectiveStatus(donation, now));

    return {
        active: uniqueDonations
            .filter(isActive)
            .sort((first, second) => first.windowStart - second.windowStart || first.createdAt - second.createdAt),
        past: uniqueDonations
            .filter(donation => !isActive(donation))
            .sort((first, second) => getFinishTime(second) - getFinishTime(first)),
    };
}
