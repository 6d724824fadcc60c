import type {DocumentReference} from 'firebase-admin/firestore';
import type {Collections} from '../core/collections';

/** The documents that `saveDonation` needs, for an operation's `prefetch`. */
export function getDonationReferences(
    collections: Collections,
    {donationId}: {donationId: string},
): DocumentReference<unknown>[] {
    return [collections.donations.doc(donationId), collections.donationContacts.doc(donationId)];
}
