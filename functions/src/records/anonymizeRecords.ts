import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {deleteDocuments} from '../jobs/deleteDocuments';
import {updateDocuments} from '../jobs/updateDocuments';

/** Deletes the user's totals, and removes the user from the records that organizations keep. Idempotent. */
export async function anonymizeRecords({firestore}: Dependencies, userId: string): Promise<void> {
    const {deliveries, impactTotals, yearlyTotals} = getCollections(firestore);
    // The deliveries come first: while one names the user, its correction would create the user's totals again.
    await updateDocuments(deliveries.where('donorId', '==', userId), {
        donorId: null,
        donorName: null,
        donorAddress: null,
    });
    await updateDocuments(deliveries.where('driverId', '==', userId), {driverId: null, driverName: null});
    await updateDocuments(yearlyTotals.where('donorId', '==', userId), {donorId: null, donorName: null});
    await deleteDocuments(impactTotals.where('ownerId', '==', userId));
}
