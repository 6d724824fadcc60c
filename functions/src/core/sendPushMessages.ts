import * as logger from 'firebase-functions/logger';
import type {Notification} from '../../../src/entities/Notification';
import type {User} from '../../../src/entities/User';
import {getCollections} from './collections';
import type {Dependencies} from './Dependencies';
import {describeError} from './describeError';

/** One request for all recipients, since a broadcast has hundreds. */
async function readRecipients({firestore}: Dependencies, notifications: Notification[]) {
    const userIds = [...new Set(notifications.map(notification => notification.userId))];
    const snapshots = await firestore.getAll(...userIds.map(id => getCollections(firestore).users.doc(id)));
    return new Map(snapshots.map(snapshot => [snapshot.id, snapshot.data() as User | undefined]));
}

async function sendPushMessage({pushSender}: Dependencies, notification: Notification, user: User | undefined) {
    const {id, type, title, body, donationId} = notification;
    if (user?.pushToken && !user.preferences.mutedNotificationTypes.includes(type)) {
        await pushSender.send(user.pushToken, title, body, {notificationId: id, type, ...(donationId && {donationId})});
    }
}

/** Never rejects: the notifications are already stored, and a failed push must not fail the operation. */
export async function sendPushMessages(dependencies: Dependencies, notifications: Notification[]): Promise<void> {
    if (notifications.length === 0) {
        return;
    }
    const usersById = readRecipients(dependencies, notifications);
    await Promise.all(
        notifications.map(async notification => {
            try {
                await sendPushMessage(dependencies, notification, (await usersById).get(notification.userId));
            } catch (error) {
                logger.warn(`Push failed: notificationId=${notification.id} error=${describeError(error)}`);
            }
        }),
    );
}
