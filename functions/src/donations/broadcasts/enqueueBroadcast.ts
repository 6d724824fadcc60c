import type {Firestore} from 'firebase-admin/firestore';
import type {Coordinates} from '../../../../src/entities/Address';
import type {Donation} from '../../../../src/entities/Donation';
import type {EpochMs} from '../../../../src/entities/fields';
import {getCollection} from '../../core/collections';
import type {TransactionContext} from '../../core/runTransaction';

export const BROADCAST_COLLECTION = 'broadcasts';

/** `broadcasts/{id}`: an outbox entry for a notification to the staff of every organization in range. */
export interface Broadcast {
    id: string;
    donationId: string;
    type: 'donation_nearby' | 'expiring';
    position: Coordinates;
    /** The organization that released the donation. */
    excludedOrgId: string | null;
    /** Where the donation was before an edit. Organizations in range of it have already been notified. */
    excludedPosition: Coordinates | null;
    /** Organizations are notified in the order of their ids, and this is the last one done. */
    cursorOrgId: string;
    createdAt: EpochMs;
}

export function getBroadcasts(firestore: Firestore) {
    return getCollection<Broadcast>(firestore, BROADCAST_COLLECTION);
}

/** Returns the broadcast's id. */
export function enqueueBroadcast(
    {dependencies, documents, now}: TransactionContext,
    donation: Donation,
    options: Pick<Broadcast, 'type'> & Partial<Pick<Broadcast, 'excludedOrgId' | 'excludedPosition'>>,
): string {
    const reference = getBroadcasts(dependencies.firestore).doc();
    documents.set(reference, {
        id: reference.id,
        donationId: donation.id,
        position: {lat: donation.lat, lng: donation.lng},
        excludedOrgId: null,
        excludedPosition: null,
        cursorOrgId: '',
        createdAt: now,
        ...options,
    });
    return reference.id;
}
