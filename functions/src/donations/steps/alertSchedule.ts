import {getDonationDeadline} from '../../../../src/domain/donationDeadline';
import {MINUTE_MS} from '../../../../src/domain/durations';
import {listTimedAlerts, type ScheduledAlert} from '../../../../src/domain/timedAlerts';
import type {Donation, DonationTimes, TimedAlert} from '../../../../src/entities/Donation';
import type {EpochMs} from '../../../../src/entities/fields';

// These alerts can already be due when a donation is posted or claimed, and would repeat what the user just saw.
const DELAYED_ALERTS: readonly TimedAlert[] = ['expiring', 'no_driver'];
const DELAY_AFTER_UPDATE_MS = 5 * MINUTE_MS;

export function listUnsentAlerts(donation: Donation): ScheduledAlert[] {
    return listTimedAlerts(donation)
        .filter(({alert}) => !donation.sentAlerts.includes(alert))
        .map(({alert, dueAt}) => ({
            alert,
            dueAt: DELAYED_ALERTS.includes(alert) ? Math.max(dueAt, donation.updatedAt + DELAY_AFTER_UPDATE_MS) : dueAt,
        }));
}

export function getNextCheckAt(donation: Donation): EpochMs | null {
    const dueTimes = listUnsentAlerts(donation).map(({dueAt}) => dueAt);
    if (donation.status === 'open') {
        dueTimes.push(getDonationDeadline(donation));
    }
    return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
}

/** The `sentAlerts` after an edit to `times`: an alert whose due time moves can be sent again. */
export function rearmAlerts(donation: Donation, times: DonationTimes): TimedAlert[] {
    const findDueAt = (alert: TimedAlert, alertTimes: DonationTimes) =>
        listTimedAlerts({...alertTimes, status: alert === 'expiring' ? 'open' : 'matched'}).find(
            scheduled => scheduled.alert === alert,
        )?.dueAt;
    return donation.sentAlerts.filter(alert => findDueAt(alert, donation) === findDueAt(alert, times));
}
