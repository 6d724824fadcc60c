import type {LocalNotificationAdapter} from '../adapters/LocalNotificationAdapter';
import {applyQueueEntries} from '../domain/applyQueueEntries';
import {planPickupReminders, REMINDER_ID_PREFIX} from '../domain/planPickupReminders';
import type {Route} from '../entities/Route';
import type {ServerRoutesStore} from '../stores/createServerRoutesStore';
import type {SessionStore} from '../stores/createSessionStore';
import type {StopQueue} from '../stores/stopQueue/createStopQueue';
import {createTaskQueue} from '../utils/createTaskQueue';
import {logFailure} from '../utils/logFailure';

/** Keeps the device's scheduled notifications equal to the signed-in driver's pending pickups. */
export function createPickupReminders(
    session: SessionStore,
    serverRoutes: ServerRoutesStore,
    queueStore: StopQueue['store'],
    notifications: LocalNotificationAdapter,
) {
    const enqueueTask = createTaskQueue();
    let waitingSync: Promise<unknown> | undefined;
    // The system does not list a reminder that it has shown, and that one is also removed when its stop goes.
    let previousIds = new Set<string>();

    /** Undefined until the routes are known, so that starting the app cancels nothing. */
    function getRoutesToRemind(): Route[] | undefined {
        const {status, user} = session.getState();
        const {routes} = serverRoutes.getState();
        const {isLoaded, entries} = queueStore.getState();
        if (status === 'signedOut' || user?.preferences.mutedNotificationTypes.includes('pickup_reminder')) {
            return [];
        }
        return routes && isLoaded ? applyQueueEntries(routes, entries) : undefined;
    }

    async function updateNotifications() {
        const routes = getRoutesToRemind();
        if (!routes) {
            return;
        }
        const scheduledIds = (await notifications.listScheduledIds()).filter(id => id.startsWith(REMINDER_ID_PREFIX));
        const {upcoming, elapsed} = planPickupReminders(routes, Date.now());
        // Android can deliver an inexact alarm late, so an elapsed reminder stays while its pickup is pending.
        const currentIds = new Set([...upcoming, ...elapsed].map(({id}) => id));
        const obsoleteIds = [...new Set([...scheduledIds, ...previousIds])].filter(id => !currentIds.has(id));
        await Promise.all(obsoleteIds.map(id => notifications.cancel(id)));
        previousIds = currentIds;
        await Promise.all(
            upcoming
                .filter(({id}) => !scheduledIds.includes(id))
                .map(({fireAt, ...notification}) => notifications.schedule(notification, fireAt)),
        );
    }

    /** Never rejects. Calls that arrive while an update waits share it. */
    function syncReminders(): Promise<unknown> {
        waitingSync ??= logFailure(
            'syncReminders',
            enqueueTask(() => {
                waitingSync = undefined;
                return updateNotifications();
            }),
        );
        return waitingSync;
    }

    session.subscribe(syncReminders);
    serverRoutes.subscribe(syncReminders);
    queueStore.subscribe(syncReminders);
    return {syncReminders};
}
