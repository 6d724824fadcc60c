import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {describeError} from '../core/describeError';

const PAGE_SIZE = 200;

/** Pages by cursor, so the iteration ends even if processed documents still match `query`. */
export async function* iteratePages<Data>(query: Query<Data>): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
    let page = (await query.limit(PAGE_SIZE).get()).docs;
    while (page.length > 0) {
        yield page;
        page = page.length < PAGE_SIZE ? [] : (await query.startAfter(page.at(-1)).limit(PAGE_SIZE).get()).docs;
    }
}

/**
 * Calls `processDocument` for every match of `query`. A failure is logged and the iteration continues; the function
 * rejects at the end if any document failed. Use a `concurrency` above 1 only if the calls write no common document.
 */
export async function forEachDocument<Data>(
    query: Query<Data>,
    processDocument: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
    {concurrency = 1} = {},
): Promise<void> {
    let failureCount = 0;

    async function drainQueue(queue: QueryDocumentSnapshot<Data>[]): Promise<void> {
        for (let snapshot = queue.shift(); snapshot; snapshot = queue.shift()) {
            try {
                await processDocument(snapshot);
            } catch (error) {
                failureCount += 1;
                logger.error(`Document failed: path=${snapshot.ref.path} error=${describeError(error)}`);
            }
        }
    }

    for await (const page of iteratePages(query)) {
        const queue = [...page];
        await Promise.all(Array.from({length: concurrency}, () => drainQueue(queue)));
    }
    if (failureCount > 0) {
        throw new Error(`Some documents could not be processed: failureCount=${failureCount}`);
    }
}
