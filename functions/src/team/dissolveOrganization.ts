import {DAY_MS} from '../../../src/domain/durations';
import type {Organization} from '../../../src/entities/Organization';
import {listActiveDonations} from '../accounts/listActiveDonations';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {runTransaction} from '../core/runTransaction';
import {releaseClaim} from '../donations/steps/releaseClaim';
import {deleteDocuments} from '../jobs/deleteDocuments';
import {forEachDocument} from '../jobs/forEachDocument';
import {endMembership} from './endMembership';

/** How long a closed organization's driver can still deliver the food on board. */
export const DELIVERY_GRACE_MS = 2 * DAY_MS;

const RELEASABLE_STATUSES = ['matched', 'assigned'];

function releaseClaims(dependencies: Dependencies, orgId: string): Promise<void> {
    const {donations} = getCollections(dependencies.firestore);
    return forEachDocument(donations.where('orgId', '==', orgId).where('status', 'in', RELEASABLE_STATUSES), ({ref}) =>
        runTransaction(dependencies, async context => {
            const donation = await context.documents.getExisting(ref);
            if (donation.orgId === orgId && RELEASABLE_STATUSES.includes(donation.status)) {
                await releaseClaim(context, donation, null);
            }
        }),
    );
}

function removeDrivers(dependencies: Dependencies, {id: orgId, closedAt}: Organization): Promise<void> {
    return forEachDocument(getCollections(dependencies.firestore).getMembers(orgId), ({id, ref}) =>
        runTransaction(dependencies, async context => {
            const member = await context.documents.get(ref);
            const donations = await listActiveDonations(context, 'driverId', id);
            const isDelivering =
                donations.some(({status}) => status === 'picked_up') &&
                context.now < (closedAt ?? 0) + DELIVERY_GRACE_MS;
            if (member && !isDelivering) {
                await endMembership(context, orgId, member, null);
            }
        }),
    );
}

/** Releases what a closed organization holds. Idempotent: a job repeats it for the drivers who were still delivering. */
export async function dissolveOrganization(dependencies: Dependencies, organization: Organization): Promise<void> {
    await deleteDocuments(getCollections(dependencies.firestore).invites.where('orgId', '==', organization.id));
    await releaseClaims(dependencies, organization.id);
    await removeDrivers(dependencies, organization);
}
