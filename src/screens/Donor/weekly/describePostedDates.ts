import {getEffectiveStatus} from '../../../domain/donationDeadline';
import {formatDay} from '../../../domain/formatTime';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';

/** What pausing or ending a series does to each of its `donations` that is not yet picked up. */
export function describePostedDates(donations: readonly Donation[], now: EpochMs): string[] {
    return donations.flatMap(donation => {
        const day = formatDay(donation.windowStart, donation.timeZone, now);
        switch (getEffectiveStatus(donation, now)) {
            case 'open':
                return `${day}: posted but not claimed, so it will be cancelled.`;
            case 'matched':
            case 'assigned':
                return `${day}: claimed by ${donation.organization?.name}, so the pickup still goes ahead.`;
            default:
                return [];
        }
    });
}
