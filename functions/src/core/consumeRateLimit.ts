import {OperationError} from '../../../src/entities/OperationError';
import type {TransactionContext} from './runTransaction';

export interface RateLimit {
    name: string;
    maxCount: number;
    windowMs: number;
    userMessage: string;
}

/** Counts one use by `subjectId` in a fixed window. The count is rolled back if the transaction is later refused. */
export async function consumeRateLimit(
    context: TransactionContext,
    limit: RateLimit,
    subjectId: string,
): Promise<void> {
    const {collections, documents, now} = context;
    const reference = collections.rateLimits.doc(`${limit.name}_${subjectId}`);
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
