import type {LocalNotification} from '../src/adapters/LocalNotificationAdapter';
import {createTapDispatcher} from '../src/adapters/shared/createTapDispatcher';
import {createFakePermission} from './createFakePermission';

export function createFakeLocalNotifications() {
    const shown = new Map<string, LocalNotification>();
    const scheduled = new Map<string, LocalNotification & {fireAt: number}>();
    return {
        ...createFakePermission(),
        ...createTapDispatcher(),
        shown,
        scheduled,
        async show(notification: LocalNotification) {
            shown.set(notification.id, notification);
        },
        async schedule(notification: LocalNotification, fireAt: number) {
            scheduled.set(notification.id, {...notification, fireAt});
        },
        async cancel(id: string) {
            shown.delete(id);
            scheduled.delete(id);
        },
        async cancelAll() {
            shown.clear();
            scheduled.clear();
        },
        listScheduledIds: async () => [...scheduled.keys()],
    };
}
