import {
    collection,
    getCountFromServer,
    getDocsFromServer,
    limit,
    orderBy,
    query,
    startAfter,
    where,
    type Firestore,
    type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type {DateRange} from '../domain/records/recordDates';
import type {Delivery} from '../entities/Delivery';
import {createEntity} from '../factories/createEntity';
import {withTimeout} from '../utils/withTimeout';
import {createTimeoutError, REQUEST_TIMEOUT_MS} from './createOperationCaller';
import {buildReaderFilter, type RecordReader} from './queries/recordQueries';

const PAGE_SIZE = 250;

export interface DeliveryFilter extends DateRange {
    /** Limits the result to one donor's deliveries to one organization. */
    donorReference?: string;
}

export interface ReadProgress {
    readCount: number;
    totalCount: number;
}

interface ReadOptions {
    onProgress?: (progress: ReadProgress) => void;
    /** Aborting rejects the read once the current page has arrived. */
    signal?: AbortSignal;
}

function awaitRead<Result>(read: Promise<Result>): Promise<Result> {
    return withTimeout(read, REQUEST_TIMEOUT_MS, () => createTimeoutError('listDeliveries'));
}

export function createRecordService(firestore: Firestore) {
    /** Oldest first. It reads only from the server, because a record built from a partial cache would look complete. */
    async function listDeliveries(
        reader: RecordReader,
        {firstDate, lastDate, donorReference}: DeliveryFilter,
        {onProgress, signal}: ReadOptions = {},
    ): Promise<Delivery[]> {
        const deliveriesQuery = query(
            collection(firestore, 'deliveries'),
            buildReaderFilter(reader),
            ...(donorReference === undefined ? [] : [where('donorReference', '==', donorReference)]),
            where('date', '>=', firstDate),
            where('date', '<=', lastDate),
            orderBy('date'),
        );
        const totalCount = onProgress ? (await awaitRead(getCountFromServer(deliveriesQuery))).data().count : 0;

        const deliveries: Delivery[] = [];
        let cursor: QueryDocumentSnapshot | undefined;
        do {
            onProgress?.({readCount: deliveries.length, totalCount: Math.max(totalCount, deliveries.length)});
            const pageQuery = query(deliveriesQuery, ...(cursor ? [startAfter(cursor)] : []), limit(PAGE_SIZE));
            const {docs} = await awaitRead(getDocsFromServer(pageQuery));
            if (signal?.aborted) {
                throw new Error(`Read was aborted: readCount=${deliveries.length}`);
            }
            deliveries.push(...docs.map(createEntity<Delivery>));
            // Only a full page has a document at this index.
            cursor = docs[PAGE_SIZE - 1];
        } while (cursor);

        return deliveries.sort((first, second) => first.deliveredAt - second.deliveredAt);
    }

    return {listDeliveries};
}
