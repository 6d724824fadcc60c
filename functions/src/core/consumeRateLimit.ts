import {OperationError} from '../../../src/entities/OperationError';
import type {Collections} from './collections';
import type {TransactionContext} from './runTransaction';

export interface RateLimit {
    name: string;
    maxCount: number;
    windowMs: number;
    userMessage: string;
}

export function getRateLimitReference(collections: Collections, limit: RateLimit, subjectId: string) {
    return collections.rateLimits.doc(`${limit.name}_${subjectId}`);
}

/** Counts one use by `subjectId` in a fixed window. The count is rolled back if the transaction is later refused. */
export async function consumeRateLimit(
    context: TransactionContext,
    limit: RateLimit,
    subjectId: string,
): Promise<void> {
    const {documents, now} = context;
    const reference = getRateLimitReference(context.collections, limit, subjectId);
    const stored = await documents.get(reference);
    const record = stored && stored.expiresAt > now ? stored : {count: 0, expiresAt: now + limit.windowMs};

    if (record.count >= limit.maxCount) {
        throw new OperationError(`Rate limit exceeded: name=${limit.name} maxCount=${limit.maxCount}`, {
            code: 'rate-limited',
            userMessage: limit.userMessage,
        });
    }
    documents.set(reference, {...record, count: record.count + 1});
}

/** Undoes one committed `consumeRateLimit`. */
export async function refundRateLimit(context: TransactionContext, limit: RateLimit, subjectId: string): Promise<void> {
    const reference = getRateLimitReference(context.collections, limit, subjectId);
    const record = await context.documents.get(reference);
    if (record && record.count > 0) {
        context.documents.set(reference, {...record, count: record.count - 1});
    }
}
