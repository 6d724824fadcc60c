import type {Donation, TimedAlert} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import {getDonationDeadline} from './donationDeadline';
import {HOUR_MS} from './durations';

export const EXPIRY_WARNING_MS = HOUR_MS;
const NO_DRIVER_WARNING_MS = HOUR_MS;

export interface ScheduledAlert {
    alert: TimedAlert;
    dueAt: EpochMs;
}

/** The alerts that apply in the donation's status, least urgent first. Screens and the scheduled job share them. */
export function listTimedAlerts(
    donation: Pick<Donation, 'status' | 'windowStart' | 'windowEnd' | 'bestBefore'>,
): ScheduledAlert[] {
    const pickupOverdue: ScheduledAlert = {alert: 'pickup_overdue', dueAt: donation.windowEnd};
    const pastBestBefore: ScheduledAlert = {alert: 'past_best_before', dueAt: donation.bestBefore};
    // Best-before defaults to the window's end, when "pickup overdue" already says what to do.
    const lateAlerts = donation.bestBefore === donation.windowEnd ? [pickupOverdue] : [pickupOverdue, pastBestBefore];

    switch (donation.status) {
        case 'open':
            return [{alert: 'expiring', dueAt: getDonationDeadline(donation) - EXPIRY_WARNING_MS}];
        case 'matched':
            return [{alert: 'no_driver', dueAt: donation.windowStart - NO_DRIVER_WARNING_MS}, ...lateAlerts];
        case 'assigned':
            return lateAlerts;
        case 'picked_up':
            return [pastBestBefore];
        default:
            return [];
    }
}
