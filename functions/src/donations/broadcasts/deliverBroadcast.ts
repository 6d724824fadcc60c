import {getEffectiveStatus} from '../../../../src/domain/donationDeadline';
import {getCollections} from '../../core/collections';
import type {Dependencies} from '../../core/Dependencies';
import {runTransaction, type NotificationContent} from '../../core/runTransaction';
import {donationMessages} from '../donationMessages';
import {notifyStaff} from '../steps/notifyStaff';
import {getBroadcasts} from './enqueueBroadcast';
import {listRecipientOrgIds} from './listRecipientOrgIds';

const ORGANIZATIONS_PER_PAGE = 10;

/** Notifies one page of `orgIds` and advances the cursor in the same transaction. Returns whether any page remains. */
function deliverNextPage(
    dependencies: Dependencies,
    broadcastId: string,
    orgIds: string[],
    message: NotificationContent,
): Promise<boolean> {
    return runTransaction(dependencies, async context => {
        const reference = getBroadcasts(dependencies.firestore).doc(broadcastId);
        const broadcast = await context.documents.get(reference);
        if (!broadcast) {
            return false;
        }
        const remainingIds = orgIds.filter(id => id > broadcast.cursorOrgId);
        const pageIds = remainingIds.slice(0, ORGANIZATIONS_PER_PAGE);
        await Promise.all(pageIds.map(orgId => notifyStaff(context, orgId, null, message)));

        const cursorOrgId = pageIds.at(-1);
        if (cursorOrgId === undefined || pageIds.length === remainingIds.length) {
            context.documents.delete(reference);
            return false;
        }
        context.documents.set(reference, {...broadcast, cursorOrgId});
        return true;
    });
}

/** Idempotent, so the create trigger, its retries and the scheduled job may all run it, even at the same time. */
export async function deliverBroadcast(dependencies: Dependencies, broadcastId: string): Promise<void> {
    const {firestore, clock} = dependencies;
    const reference = getBroadcasts(firestore).doc(broadcastId);
    const broadcast = (await reference.get()).data();
    if (!broadcast) {
        return;
    }

    // These reads are outside the transactions, whose locks would delay a claim of the donation.
    const [donationSnapshot, orgIds] = await Promise.all([
        getCollections(firestore).donations.doc(broadcast.donationId).get(),
        listRecipientOrgIds(firestore, broadcast),
    ]);
    const donation = donationSnapshot.data();
    if (!donation || getEffectiveStatus(donation, clock.getTime()) !== 'open') {
        await reference.delete();
        return;
    }

    const message =
        broadcast.type === 'expiring'
            ? donationMessages.describeAlert(donation, 'expiring')
            : donationMessages.describeNearby(donation);
    let hasNextPage = true;
    while (hasNextPage) {
        hasNextPage = await deliverNextPage(dependencies, broadcastId, orgIds, message);
    }
}
