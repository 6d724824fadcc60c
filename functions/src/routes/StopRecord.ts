import type {Firestore} from 'firebase-admin/firestore';
import type {EpochMs} from '../../../src/entities/fields';
import type {StopKind} from '../../../src/entities/Route';
import {getCollection} from '../core/collections';

/**
 * `stopRecords/{id}`, with the stop's id: the evidence that an organization gave a stop to a driver. It outlasts the
 * stop, the route and the membership, so it authorizes and deduplicates a queued entry however late that arrives.
 */
export interface StopRecord {
    id: string;
    routeId: string;
    orgId: string;
    driverId: string;
    donationId: string;
    donationTitle: string;
    kind: StopKind;
    assignedAt: EpochMs;
    /** The entries received for this stop, each identified by the hash of its content. */
    entries: {hash: string; isConflict: boolean}[];
}

export function getStopRecords(firestore: Firestore) {
    return getCollection<StopRecord>(firestore, 'stopRecords');
}
