import type {Donation, DonationContact} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {getNextCheckAt} from './alertSchedule';

/** A cancelled donation keeps its `orgId`, and a delivered one its `driverId`, but not the access that came with it. */
function getContactReaders({status, orgId, driverId}: Donation): Pick<DonationContact, 'orgId' | 'driverId'> {
    return {orgId: status === 'cancelled' ? null : orgId, driverId: status === 'delivered' ? null : driverId};
}

/** Stores a donation with all that derives from it: `donorName`, `nextCheckAt` and who may read its contact. */
export async function saveDonation(context: TransactionContext, donation: Donation): Promise<Donation> {
    const {collections, documents, now} = context;
    const contactReference = collections.donationContacts.doc(donation.id);
    const contact = await documents.get(contactReference);
    const readers = getContactReaders(donation);
    if (contact && (contact.orgId !== readers.orgId || contact.driverId !== readers.driverId)) {
        documents.set(contactReference, {...contact, ...readers});
    }

    const isNameVisible = donation.donorId !== null && (donation.donorType === 'business' || readers.orgId !== null);
    const updated = {...donation, donorName: contact && isNameVisible ? contact.name : null, updatedAt: now};
    const saved = {...updated, nextCheckAt: getNextCheckAt(updated)};
    documents.set(collections.donations.doc(donation.id), saved);
    return saved;
}
