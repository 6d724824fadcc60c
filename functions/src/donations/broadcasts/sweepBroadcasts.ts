import type {Dependencies} from '../../core/Dependencies';
import {forEachDocument} from '../../jobs/forEachDocument';
import {deliverBroadcast} from './deliverBroadcast';
import {getBroadcasts} from './enqueueBroadcast';

const CONCURRENCY = 5;

/** Delivers the broadcasts whose create trigger is late or has failed. */
export function sweepBroadcasts(dependencies: Dependencies): Promise<void> {
    const broadcasts = getBroadcasts(dependencies.firestore).orderBy('createdAt');
    return forEachDocument(broadcasts, ({id}) => deliverBroadcast(dependencies, id), {concurrency: CONCURRENCY});
}
