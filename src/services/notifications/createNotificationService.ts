import {collection, doc, getDocsFromServer, query, updateDoc, writeBatch, type Firestore} from 'firebase/firestore';
import {buildUnreadConstraints, MAX_UNREAD_COUNT} from '../queries/notificationQueries';

/** Writes `readAt`. The listeners reflect a write at once; each promise settles when the server has answered. */
export function createNotificationService(firestore: Firestore) {
    const notifications = collection(firestore, 'notifications');

    async function markAllRead(userId: string): Promise<void> {
        const {docs} = await getDocsFromServer(query(notifications, ...buildUnreadConstraints(userId)));
        const batch = writeBatch(firestore);
        docs.forEach(({ref}) => batch.update(ref, {readAt: Date.now()}));
        await batch.commit();
        if (docs.length === MAX_UNREAD_COUNT) {
            await markAllRead(userId);
        }
    }

    return {
        markRead: (notificationId: string) => updateDoc(doc(notifications, notificationId), {readAt: Date.now()}),
        markAllRead,
    };
}
