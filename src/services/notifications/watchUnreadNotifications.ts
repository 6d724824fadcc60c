import type {EpochMs} from '../../entities/fields';
import type {Notification} from '../../entities/Notification';
import {logFailure} from '../../utils/logFailure';
import type {Services} from '../createServices';
import {buildUnreadNotificationsQuery} from '../queries/notificationQueries';

/** Keeps the tab badge current, and shows each notification that arrives after the first server result once. */
export function watchUnreadNotifications({adapters, liveQueries, session}: Services, userId: string): () => void {
    const handledIds = new Set<string>();
    // A server time rather than a set of ids, because older notifications enter the limited query as others are read.
    let backlogEndsAt: EpochMs | undefined;

    function showNotification({id, type, title, body, donationId}: Notification) {
        if (!session.getState().user?.preferences.mutedNotificationTypes.includes(type)) {
            const data = {notificationId: id, ...(donationId && {donationId})};
            void logFailure('showNotification', adapters.localNotifications.show({id, title, body, data}));
        }
    }

    const stopWatching = liveQueries.watchQuery(buildUnreadNotificationsQuery(userId), ({status, items}) => {
        if (!items) {
            return;
        }
        adapters.navigation.setTabBadge('Alerts', items.length);
        if (status !== 'live') {
            return;
        }
        backlogEndsAt ??= items[0]?.createdAt ?? 0;
        for (const notification of [...items].reverse()) {
            if (notification.createdAt > backlogEndsAt && !handledIds.has(notification.id)) {
                handledIds.add(notification.id);
                showNotification(notification);
            }
        }
    });

    return () => {
        stopWatching();
        adapters.navigation.setTabBadge('Alerts', 0);
    };
}
