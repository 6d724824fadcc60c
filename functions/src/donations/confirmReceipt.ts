import {isDeepStrictEqual} from 'node:util';
import type {Donation} from '../../../src/entities/Donation';
import type {Measurement} from '../../../src/entities/Measurement';
import {STAFF_ROLES} from '../../../src/entities/User';
import {defineOperation, requireOrgId, type OperationContext} from '../core/defineOperation';
import {recordDelivery} from '../records/recordDelivery';
import {updateStop} from '../routes/steps/updateStop';
import {donationMessages} from './donationMessages';
import {getDonationReferences} from './getDonationReferences';
import {getDriverRecipientId} from './getDriverRecipientId';
import {requireAction, requireDonation} from './requireAction';
import {applyAction} from './steps/applyAction';
import {checkTemperature} from './steps/checkTemperature';

async function receiveDonation(context: OperationContext, donation: Donation, received: Measurement | null) {
    const {collections, documents, user, now} = context;
    const route = donation.routeId === null ? undefined : await documents.get(collections.routes.doc(donation.routeId));
    const dropoff = route?.stops.find(stop => stop.donationId === donation.id && stop.status === 'pending');
    if (route && dropoff) {
        updateStop(context, route, {...dropoff, status: 'done', doneAt: now});
    }
    return applyAction(context, donation, 'confirmReceipt', {
        type: 'receipt_confirmed',
        actor: user,
        changes: {received, deliveredAt: now, issue: null},
    });
}

function correctReceipt(context: OperationContext, donation: Donation, received: Measurement | null) {
    return applyAction(context, donation, 'correctReceipt', {
        type: 'amount_corrected',
        actor: context.user,
        changes: {received},
    });
}

export const confirmReceipt = defineOperation<'confirmReceipt'>({
    roles: STAFF_ROLES,
    prefetch: (collections, input) => [
        ...getDonationReferences(collections, input),
        collections.deliveries.doc(input.donationId),
    ],
    async run(context, {donationId, measurement}) {
        const {collections, documents, user} = context;
        const donation = await requireDonation(context, donationId);
        const isDelivered = donation.status === 'delivered';
        requireAction(context, donation, isDelivered ? 'correctReceipt' : 'confirmReceipt');
        if (isDelivered && (measurement === null || isDeepStrictEqual(measurement, donation.received))) {
            // The driver or a colleague completed the delivery first, and this request adds nothing to it.
            return null;
        }

        const orgId = requireOrgId(user);
        const [delivered, organization] = await Promise.all([
            (isDelivered ? correctReceipt : receiveDonation)(context, donation, measurement),
            documents.getExisting(collections.organizations.doc(orgId)),
        ]);
        const colleagueIds = organization.staffIds.filter(id => id !== user.id);
        if (!isDelivered) {
            const recipientIds = [donation.donorId, getDriverRecipientId(donation), ...colleagueIds];
            context.notifyUsers(recipientIds, donationMessages.describeDelivery(donation));
        }
        await recordDelivery(context, await checkTemperature(context, delivered, organization, colleagueIds));
        return null;
    },
});
