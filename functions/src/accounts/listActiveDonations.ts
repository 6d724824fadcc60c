import {ACTIVE_STATUSES, type Donation} from '../../../src/entities/Donation';
import type {TransactionContext} from '../core/runTransaction';

/** Also prefetches the donations' contacts, which saving a donation reads. */
export async function listActiveDonations(
    {collections, documents}: TransactionContext,
    field: 'donorId' | 'orgId' | 'driverId',
    id: string,
): Promise<Donation[]> {
    const donations = await documents.list(
        collections.donations.where(field, '==', id).where('status', 'in', ACTIVE_STATUSES),
    );
    await documents.prefetch(donations.map(donation => collections.donationContacts.doc(donation.id)));
    return donations;
}
