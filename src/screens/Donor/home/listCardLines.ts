import type {DonationCardLine} from '../../../components/DonationCard';
import {getDonationDeadline, getEffectiveStatus} from '../../../domain/donationDeadline';
import {formatDuration, formatWindow} from '../../../domain/formatTime';
import {getRemainingQuantity} from '../../../domain/measurements';
import {listTimedAlerts} from '../../../domain/timedAlerts';
import {FINAL_STATUSES, type Donation, type TimedAlert} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';

function describeProgress(donation: Donation, now: EpochMs): DonationCardLine[] {
    const organizationName = donation.organization?.name ?? 'A nonprofit';
    const organizationLine = {icon: 'home-heart', text: organizationName} as const;

    switch (getEffectiveStatus(donation, now)) {
        case 'open':
            return [{icon: 'magnify', text: 'Waiting for a nonprofit'}];
        case 'matched':
            return [organizationLine, {icon: 'account-search-outline', text: 'Finding a driver'}];
        case 'assigned':
            return [
                organizationLine,
                {icon: 'truck-outline', text: `${donation.driverName ?? 'A driver'} will pick it up`},
            ];
        case 'picked_up':
            return [{icon: 'truck-outline', text: `On its way to ${organizationName}`}];
        case 'delivered':
            return [organizationLine];
        case 'cancelled':
            return [{icon: 'close-circle-outline', text: 'You cancelled it'}];
        case 'expired':
            return [{icon: 'timer-sand-complete', text: 'Not claimed in time'}];
    }
}

function describeUrgency(donation: Donation, now: EpochMs): string | null {
    const isDue = (alert: TimedAlert) =>
        listTimedAlerts(donation).some(scheduled => scheduled.alert === alert && scheduled.dueAt <= now);

    if (donation.cancellationRequest) {
        return 'You asked to cancel';
    }
    if (isDue('expiring')) {
        return `Expires in ${formatDuration(getDonationDeadline(donation) - now)}`;
    }
    if (isDue('pickup_overdue')) {
        return 'Pickup is running late';
    }
    return getRemainingQuantity(donation) > 0 ? 'Only part was picked up' : null;
}

/** When the pickup is, who has the donation and what happens next. */
export function listCardLines(donation: Donation, now: EpochMs): DonationCardLine[] {
    const isPast = FINAL_STATUSES.includes(getEffectiveStatus(donation, now));
    const urgency = isPast ? null : describeUrgency(donation, now);
    return [
        {icon: donation.seriesId ? 'calendar-sync-outline' : 'clock-outline', text: formatWindow(donation, now)},
        ...describeProgress(donation, now),
        ...(urgency ? [{icon: 'alert-circle-outline', text: urgency, isUrgent: true} as const] : []),
    ];
}
