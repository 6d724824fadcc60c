import type {Donation, DonationStatus, DonationTimes} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';

/** The time at which a donation that is still Open expires. */
export function getDonationDeadline(times: Pick<DonationTimes, 'windowEnd' | 'bestBefore'>): EpochMs {
    return Math.min(times.windowEnd, times.bestBefore);
}

/** The stored status, except that an Open donation is Expired from its deadline on, before the job records it. */
export function getEffectiveStatus(
    donation: Pick<Donation, 'status' | 'windowEnd' | 'bestBefore'>,
    now: EpochMs,
): DonationStatus {
    return donation.status === 'open' && now >= getDonationDeadline(donation) ? 'expired' : donation.status;
}
