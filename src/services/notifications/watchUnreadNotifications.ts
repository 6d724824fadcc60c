import type {LocalNotification} from '../../adapters/LocalNotificationAdapter';
import type {EpochMs} from '../../entities/fields';
import type {Notification} from '../../entities/Notification';
import {logFailure} from '../../utils/logFailure';
import type {Services} from '../createServices';
import {buildUnreadNotificationsQuery} from '../queries/notificationQueries';

// A resumed app receives at once all that arrived while it was suspended, and each would show a banner with a sound.
const MAX_SEPARATE_NOTIFICATION_COUNT = 3;
const SUMMARY_ID = 'summary';

function toLocalNotification({id, title, body, donationId}: Notification): LocalNotification {
    return {id, title, body, data: {notificationId: id, ...(donationId && {donationId})}};
}

/** `notifications` is ordered newest first, and the result oldest first. */
function buildLocalNotifications(notifications: Notification[]): LocalNotification[] {
    if (notifications.length <= MAX_SEPARATE_NOTIFICATION_COUNT) {
        return notifications.map(toLocalNotification).reverse();
    }
    const body = [...new Set(notifications.map(({title}) => title))].join(' · ');
    return [{id: SUMMARY_ID, title: `${notifications.length} new alerts`, body, data: {}}];
}

/**
 * Keeps the tab badge current. Each notification that arrives after the first server result is shown on the device
 * once, until it is read.
 */
export function watchUnreadNotifications({adapters, liveQueries, session}: Services, userId: string): () => void {
    const {localNotifications, navigation} = adapters;
    const handledIds = new Set<string>();
    let previousUnreadIds: string[] = [];
    // A server time rather than a set of ids, because older notifications enter the limited query as others are read.
    let backlogEndsAt: EpochMs | undefined;

    function showNewNotifications(unreadNotifications: Notification[]) {
        const minCreatedAt = (backlogEndsAt ??= unreadNotifications[0]?.createdAt ?? 0);
        const mutedTypes = session.getState().user?.preferences.mutedNotificationTypes ?? [];
        const newNotifications = unreadNotifications.filter(
            ({id, type, createdAt}) => createdAt > minCreatedAt && !handledIds.has(id) && !mutedTypes.includes(type),
        );
        unreadNotifications.forEach(({id}) => handledIds.add(id));
        for (const notification of buildLocalNotifications(newNotifications)) {
            void logFailure('showNotification', localNotifications.show(notification));
        }
    }

    function cancelReadNotifications(unreadNotifications: Notification[]) {
        const unreadIds = unreadNotifications.length > 0 ? [...unreadNotifications.map(({id}) => id), SUMMARY_ID] : [];
        for (const readId of previousUnreadIds.filter(id => !unreadIds.includes(id))) {
            void logFailure('cancelNotification', localNotifications.cancel(readId));
        }
        previousUnreadIds = unreadIds;
    }

    const stopWatching = liveQueries.watchQuery(buildUnreadNotificationsQuery(userId), ({status, items}) => {
        if (!items) {
            return;
        }
        navigation.setTabBadge('Alerts', items.length);
        if (status === 'live') {
            showNewNotifications(items);
            cancelReadNotifications(items);
        }
    });

    return () => {
        stopWatching();
        navigation.setTabBadge('Alerts', 0);
    };
}
