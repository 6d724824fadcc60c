import type {DonationCardLine} from '../../../components/DonationCard';
import {getDonationDeadline} from '../../../domain/donationDeadline';
import {formatDuration, formatWindow} from '../../../domain/formatTime';
import {EXPIRY_WARNING_MS} from '../../../domain/timedAlerts';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';

/** The time left once the window has begun or its end is near, and the window itself before that. */
export function describeTimeLeft(donation: Donation, now: EpochMs): DonationCardLine {
    const remainingMs = getDonationDeadline(donation) - now;
    const isUrgent = remainingMs <= EXPIRY_WARNING_MS;
    const hasCountdown = isUrgent || now >= donation.windowStart;
    const text = hasCountdown ? `Ends in ${formatDuration(remainingMs)}` : formatWindow(donation, now);
    return {icon: 'timer-sand', text, isUrgent};
}
