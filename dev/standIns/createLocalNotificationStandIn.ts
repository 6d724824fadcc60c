import type {LocalNotification, LocalNotificationAdapter} from '../../src/adapters/LocalNotificationAdapter';
import {createTapDispatcher} from '../../src/adapters/shared/createTapDispatcher';
import {createPermissionStandIn} from './createPermissionStandIn';
import {createStoredList} from './createStoredList';
import {NOTIFICATION_TAP_EVENT, STAND_IN_KEYS} from './standInKeys';

/** Records notifications. Scheduled ones never fire. */
export function createLocalNotificationStandIn(): LocalNotificationAdapter {
    const permission = createPermissionStandIn('notifications');
    const shownList = createStoredList<LocalNotification>(STAND_IN_KEYS.shownNotifications);
    const scheduledList = createStoredList<LocalNotification & {fireAt: number}>(STAND_IN_KEYS.scheduledNotifications);
    const {dispatchTap, subscribeToTaps} = createTapDispatcher();
    window.addEventListener(NOTIFICATION_TAP_EVENT, event => dispatchTap((event as CustomEvent).detail));

    function removeNotification(id: string): void {
        shownList.writeItems(shownList.readItems().filter(notification => notification.id !== id));
        scheduledList.writeItems(scheduledList.readItems().filter(notification => notification.id !== id));
    }

    return {
        ...permission,
        subscribeToTaps,
        async show(notification) {
            if ((await permission.getPermission()) === 'granted') {
                removeNotification(notification.id);
                shownList.appendItem(notification);
            }
        },
        async schedule(notification, fireAt) {
            // notifee rejects a past timestamp too.
            if (fireAt <= Date.now()) {
                throw new Error(`fireAt must be in the future: id=${notification.id} fireAt=${fireAt}`);
            }
            removeNotification(notification.id);
            scheduledList.appendItem({...notification, fireAt});
        },
        async cancel(id) {
            removeNotification(id);
        },
        async cancelAll() {
            shownList.writeItems([]);
            scheduledList.writeItems([]);
        },
        async listScheduledIds() {
            return scheduledList.readItems().map(({id}) => id);
        },
    };
}
