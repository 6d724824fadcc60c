import {DAY_MS, MINUTE_MS} from '../../../src/domain/durations';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {deleteDocuments} from '../jobs/deleteDocuments';
import {forEachDocument} from '../jobs/forEachDocument';
import type {Jobs} from '../jobs/Job';
import {getSignInCodes} from '../signIn/signInCodes';
import {DELIVERY_GRACE_MS, dissolveOrganization} from '../team/dissolveOrganization';
import {getAccountDeletions} from './deletion/accountDeletions';
import {completeAccountDeletion} from './deletion/completeAccountDeletion';

// Leaves the Auth trigger time to finish, so that the two rarely contend.
const DELETION_RESUME_DELAY_MS = 2 * MINUTE_MS;
// While an expired invite exists, its holder reads "expired" rather than "isn't valid".
const EXPIRED_INVITE_RETENTION_MS = 7 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

function resumeAccountDeletions(dependencies: Dependencies): Promise<void> {
    const {firestore, clock} = dependencies;
    const query = getAccountDeletions(firestore).where('startedAt', '<=', clock.getTime() - DELETION_RESUME_DELAY_MS);
    return forEachDocument(query, snapshot => completeAccountDeletion(dependencies, snapshot.data()));
}

function dissolveClosedOrganizations(dependencies: Dependencies): Promise<void> {
    const {firestore, clock} = dependencies;
    const query = getCollections(firestore).organizations.where(
        'closedAt',
        '>',
        clock.getTime() - DELIVERY_GRACE_MS - DAY_MS,
    );
    return forEachDocument(query, snapshot => dissolveOrganization(dependencies, snapshot.data()));
}

/** Sign-in codes and rate limits are renewed under the same id, so one that changed after the query is kept. */
async function deleteExpiredCounters({firestore, clock}: Dependencies): Promise<void> {
    for (const collection of [getSignInCodes(firestore), getCollections(firestore).rateLimits]) {
        await forEachDocument(
            collection.where('expiresAt', '<=', clock.getTime()).select('expiresAt'),
            ({ref}) =>
                firestore.runTransaction(async transaction => {
                    if ((await transaction.get(ref)).get('expiresAt') <= clock.getTime()) {
                        transaction.delete(ref);
                    }
                }),
            {concurrency: 10},
        );
    }
}

async function deleteExpiredDocuments({firestore, clock}: Dependencies): Promise<void> {
    const {invites, notifications, requests} = getCollections(firestore);
    const now = clock.getTime();
    await deleteDocuments(requests.where('expiresAt', '<=', now), 'expiresAt');
    await deleteDocuments(invites.where('expiresAt', '<=', now - EXPIRED_INVITE_RETENTION_MS), 'expiresAt');
    await deleteDocuments(notifications.where('createdAt', '<=', now - NOTIFICATION_RETENTION_MS), 'createdAt');
}

export const accountJobs: Jobs = {
    resumeAccountDeletions,
    dissolveClosedOrganizations,
    deleteExpiredCounters,
    deleteExpiredDocuments,
};
