import {STAFF_ROLES} from '../../../src/entities/User';
import {defineOperation} from '../core/defineOperation';
import {donationMessages} from './donationMessages';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {applyAction} from './steps/applyAction';
import {withdrawDonation} from './steps/withdrawDonation';

export const answerCancellation = defineOperation<'answerCancellation'>({
    roles: STAFF_ROLES,
    prefetch: getDonationReferences,
    async run(context, {donationId, isAccepted}) {
        const donation = await loadDonationForAction(context, donationId, 'answerCancellation');
        if (isAccepted) {
            await withdrawDonation(context, donation, context.user);
            context.notifyUsers([donation.donorId], donationMessages.describeCancellation(donation));
            return null;
        }

        await applyAction(context, donation, 'answerCancellation', {
            type: 'cancellation_declined',
            actor: context.user,
            changes: {cancellationRequest: null},
        });
        const message = donationMessages.describeDeclinedCancellation(donation);
        context.notifyUsers([donation.donorId, donation.driverId], message);
        return null;
    },
});
