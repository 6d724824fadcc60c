import {getCollections} from '../../core/collections';
import type {Dependencies} from '../../core/Dependencies';
import {anonymizeRecords} from '../../records/anonymizeRecords';
import {dissolveOrganization} from '../../team/dissolveOrganization';
import {getAccountDeletions, type AccountDeletion} from './accountDeletions';
import {anonymizeDonorDonations} from './anonymizeDonorDonations';
import {anonymizeHistory} from './anonymizeHistory';
import {deleteOwnedDocuments} from './deleteOwnedDocuments';

/** Each step queries for what still refers to the user, so a repeated call continues where the last one stopped. */
export async function completeAccountDeletion(
    dependencies: Dependencies,
    {userId, closedOrgId}: AccountDeletion,
): Promise<void> {
    const {firestore} = dependencies;
    const closedOrganization =
        closedOrgId && (await getCollections(firestore).organizations.doc(closedOrgId).get()).data();
    if (closedOrganization) {
        await dissolveOrganization(dependencies, closedOrganization);
    }
    // The donations come first: until they are anonymized, their steps can write new events and notifications.
    await anonymizeDonorDonations(dependencies, userId);
    await anonymizeHistory(dependencies, userId);
    await anonymizeRecords(dependencies, userId);
    await deleteOwnedDocuments(dependencies, userId);
    await getAccountDeletions(firestore).doc(userId).delete();
}
