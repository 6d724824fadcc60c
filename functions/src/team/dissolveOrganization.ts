import {DAY_MS} from '../../../src/domain/durations';
import {CLAIMED_STATUSES, type Donation} from '../../../src/entities/Donation';
import type {Organization} from '../../../src/entities/Organization';
import {listActiveDonations} from '../accounts/listActiveDonations';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {runTransaction, type TransactionContext} from '../core/runTransaction';
import {applyAction} from '../donations/steps/applyAction';
import {releaseClaim} from '../donations/steps/releaseClaim';
import {UNASSIGNED_FIELDS} from '../donations/steps/unclaimedFields';
import {deleteDocuments} from '../jobs/deleteDocuments';
import {forEachDocument} from '../jobs/forEachDocument';
import {removePendingStops} from '../routes/steps/removePendingStops';
import {endMembership} from './endMembership';
import {teamMessages} from './teamMessages';

/** How long a closed organization's driver can still deliver the food on board. */
export const DELIVERY_GRACE_MS = 2 * DAY_MS;

/** Nobody can confirm the delivery any more, and marking it Delivered would count food that may not have arrived. */
async function cancelUndelivered(context: TransactionContext, donation: Donation): Promise<void> {
    await removePendingStops(context, donation);
    await applyAction(context, donation, 'cancelUndelivered', {
        type: 'cancelled',
        actor: null,
        changes: {...UNASSIGNED_FIELDS, issue: null},
    });
    context.notifyUsers([donation.donorId], teamMessages.describeUnconfirmedDelivery(donation));
}

function endClaims(dependencies: Dependencies, {id: orgId, closedAt}: Organization): Promise<void> {
    const {donations} = getCollections(dependencies.firestore);
    return forEachDocument(donations.where('orgId', '==', orgId).where('status', 'in', CLAIMED_STATUSES), ({ref}) =>
        runTransaction(dependencies, async context => {
            const donation = await context.documents.getExisting(ref);
            if (donation.orgId !== orgId || !CLAIMED_STATUSES.includes(donation.status)) {
                return;
            }
            if (donation.status !== 'picked_up') {
                await releaseClaim(context, donation, null);
            } else if (closedAt !== null && context.now >= closedAt + DELIVERY_GRACE_MS) {
                await cancelUndelivered(context, donation);
            }
        }),
    );
}

function removeIdleDrivers(dependencies: Dependencies, orgId: string): Promise<void> {
    return forEachDocument(getCollections(dependencies.firestore).getMembers(orgId), ({id, ref}) =>
        runTransaction(dependencies, async context => {
            const member = await context.documents.get(ref);
            const donations = await listActiveDonations(context, 'driverId', id);
            if (member && !donations.some(donation => donation.orgId === orgId)) {
                await endMembership(context, orgId, member, null);
            }
        }),
    );
}

/** Releases what a closed organization holds. Idempotent: a job repeats it for the food that was still in transit. */
export async function dissolveOrganization(dependencies: Dependencies, organization: Organization): Promise<void> {
    await deleteDocuments(getCollections(dependencies.firestore).invites.where('orgId', '==', organization.id));
    await endClaims(dependencies, organization);
    await removeIdleDrivers(dependencies, organization.id);
}
