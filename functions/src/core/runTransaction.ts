import {GrpcStatus, type Transaction} from 'firebase-admin/firestore';
import type {EpochMs} from '../../../src/entities/fields';
import type {Notification} from '../../../src/entities/Notification';
import {getCollections, type Collections} from './collections';
import type {Dependencies} from './Dependencies';
import {isContentionError} from './isContentionError';
import {sendPushMessages} from './sendPushMessages';
import {UnitOfWork} from './UnitOfWork';

// Concurrent assignments to one driver all write one route, and can exhaust the SDK's default of 5 attempts.
const MAX_ATTEMPTS = 8;

export type NotificationContent = Pick<Notification, 'type' | 'donationId' | 'title' | 'body'>;

export interface TransactionContext {
    dependencies: Dependencies;
    collections: Collections;
    documents: UnitOfWork;
    now: EpochMs;
    /** Stores a notification for each distinct non-null id, and pushes it after the commit. */
    notifyUsers(userIds: readonly (string | null)[], content: NotificationContent): void;
}

/** The SDK retries ABORTED, but not the INVALID_ARGUMENT of a read that found its transaction closed. */
function rethrowContentionAsAborted(error: unknown): never {
    throw isContentionError(error) ? Object.assign(new Error(String(error)), {code: GrpcStatus.ABORTED}) : error;
}

/** Runs `applyChanges` in one Firestore transaction. It runs again after contention, so it has no other side effect. */
export async function runTransaction<Result>(
    dependencies: Dependencies,
    applyChanges: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
    const collections = getCollections(dependencies.firestore);

    async function runAttempt(transaction: Transaction) {
        const documents = new UnitOfWork(transaction);
        const now = dependencies.clock.getTime();
        const notifications: Notification[] = [];

        function notifyUsers(userIds: readonly (string | null)[], content: NotificationContent) {
            for (const userId of new Set(userIds.filter(id => id !== null))) {
                const reference = collections.notifications.doc();
                const notification = {...content, id: reference.id, userId, readAt: null, createdAt: now};
                documents.set(reference, notification);
                notifications.push(notification);
            }
        }

        const result = await applyChanges({dependencies, collections, documents, now, notifyUsers});
        documents.flush();
        return {result, notifications};
    }

    const committed = await dependencies.firestore.runTransaction(
        transaction => runAttempt(transaction).catch(rethrowContentionAsAborted),
        {maxAttempts: MAX_ATTEMPTS},
    );
    await sendPushMessages(dependencies, committed.notifications);
    return committed.result;
}
