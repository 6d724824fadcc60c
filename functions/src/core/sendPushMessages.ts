import * as logger from 'firebase-functions/logger';
import type {Notification} from '../../../src/entities/Notification';
import {getCollections} from './collections';
import type {Dependencies} from './Dependencies';
import {describeError} from './describeError';

async function sendPushMessage({firestore, pushSender}: Dependencies, notification: Notification): Promise<void> {
    const {id, userId, type, title, body, donationId} = notification;
    const user = (await getCollections(firestore).users.doc(userId).get()).data();
    if (user?.pushToken && !user.preferences.mutedNotificationTypes.includes(type)) {
        await pushSender.send(user.pushToken, title, body, {notificationId: id, type, ...(donationId && {donationId})});
    }
}

/** Never rejects: the notifications are already stored, and a failed push must not fail the operation. */
export async function sendPushMessages(dependencies: Dependencies, notifications: Notification[]): Promise<void> {
    await Promise.all(
        notifications.map(notification =>
            sendPushMessage(dependencies, notification).catch((error: unknown) =>
                logger.warn(`Push failed: notificationId=${notification.id} error=${describeError(error)}`),
            ),
        ),
    );
}
