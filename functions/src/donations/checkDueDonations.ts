import {getEffectiveStatus} from '../../../src/domain/donationDeadline';
import type {Donation} from '../../../src/entities/Donation';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {runTransaction, type TransactionContext} from '../core/runTransaction';
import {forEachDocument} from '../jobs/forEachDocument';
import {deliverBroadcast} from './broadcasts/deliverBroadcast';
import {enqueueBroadcast} from './broadcasts/enqueueBroadcast';
import {donationMessages} from './donationMessages';
import {getDonationReferences} from './getDonationReferences';
import {getNextCheckAt, listUnsentAlerts} from './steps/alertSchedule';
import {applyAction} from './steps/applyAction';
import {notifyStaff} from './steps/notifyStaff';

const CONCURRENCY = 10;

/** Returns the id of the broadcast that it enqueued, if any. */
async function sendDueAlert(context: TransactionContext, donation: Donation): Promise<string | null> {
    const dueAlerts = listUnsentAlerts(donation)
        .filter(({dueAt}) => dueAt <= context.now)
        .map(({alert}) => alert);
    const checked = {...donation, sentAlerts: [...donation.sentAlerts, ...dueAlerts]};
    // This bypasses saveDonation, because an alert is not a change and must not move `updatedAt`.
    context.documents.set(context.collections.donations.doc(donation.id), {
        ...checked,
        nextCheckAt: getNextCheckAt(checked),
    });

    const mostUrgentAlert = dueAlerts.at(-1);
    if (mostUrgentAlert === 'expiring') {
        context.notifyUsers([donation.donorId], donationMessages.describeAlert(donation, mostUrgentAlert));
        return enqueueBroadcast(context, donation, {type: 'expiring'});
    }
    if (mostUrgentAlert) {
        await notifyStaff(context, donation.orgId, null, donationMessages.describeAlert(donation, mostUrgentAlert));
    }
    return null;
}

async function checkDonation(dependencies: Dependencies, donationId: string): Promise<void> {
    const broadcastId = await runTransaction(dependencies, async context => {
        const {collections, documents, now} = context;
        await documents.prefetch(getDonationReferences(collections, {donationId}));
        const donation = await documents.get(collections.donations.doc(donationId));
        if (!donation || donation.nextCheckAt === null || donation.nextCheckAt > now) {
            return null;
        }
        if (getEffectiveStatus(donation, now) === 'expired') {
            await applyAction(context, donation, 'expire', {type: 'expired', actor: null});
            return null;
        }
        return sendDueAlert(context, donation);
    });
    if (broadcastId !== null) {
        await deliverBroadcast(dependencies, broadcastId);
    }
}

/** Expires the Open donations whose deadline has passed, and sends each timed alert once. */
export function checkDueDonations(dependencies: Dependencies): Promise<void> {
    const {firestore, clock} = dependencies;
    const dueDonations = getCollections(firestore).donations.where('nextCheckAt', '<=', clock.getTime());
    return forEachDocument(dueDonations.select('nextCheckAt'), ({id}) => checkDonation(dependencies, id), {
        concurrency: CONCURRENCY,
    });
}
