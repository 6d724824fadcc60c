import type {NavigationAdapter} from '../../adapters/NavigationAdapter';
import {selectIsOffline} from '../../stores/createConnectionStore';
import {logFailure} from '../../utils/logFailure';
import type {Services} from '../createServices';
import {buildDonationQuery} from '../queries/documentQueries';

// After this, the detail screen opens and reports the outcome itself.
const ACCESS_CHECK_TIMEOUT_MS = 2_000;

export interface NotificationTarget {
    /** Absent for a pickup reminder, which has no document. */
    notificationId?: string;
    donationId?: string | null;
}

/** False also when the server's answer is not available. */
async function isDonationDenied({connection, liveQueries}: Services, donationId: string): Promise<boolean> {
    if (selectIsOffline(connection.getState())) {
        return false;
    }
    let stopWatching = () => {};
    let timer: ReturnType<typeof setTimeout> | undefined;
    const isDenied = await new Promise<boolean>(resolve => {
        timer = setTimeout(() => resolve(false), ACCESS_CHECK_TIMEOUT_MS);
        stopWatching = liveQueries.watchQuery(buildDonationQuery(donationId), ({status}) => {
            if (status !== 'pending') {
                resolve(status === 'denied');
            }
        });
    });
    clearTimeout(timer);
    stopWatching();
    return isDenied;
}

/** Marks the notification as read and opens its donation. A driver who cannot read the donation gets the route. */
export async function openNotification(
    services: Services,
    navigation: Pick<NavigationAdapter, 'open' | 'selectTab'>,
    {notificationId, donationId}: NotificationTarget,
): Promise<void> {
    if (notificationId) {
        void logFailure('markRead', services.notifications.markRead(notificationId));
        void logFailure('cancelNotification', services.adapters.localNotifications.cancel(notificationId));
    }
    const isDriver = services.session.getState().user?.role === 'driver';
    if (!donationId || (isDriver && (await isDonationDenied(services, donationId)))) {
        navigation.selectTab(isDriver ? 'Route' : 'Alerts');
    } else {
        navigation.open('Donation/Detail', {donationId});
    }
}
