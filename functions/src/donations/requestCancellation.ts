import {defineOperation} from '../core/defineOperation';
import {donationMessages} from './donationMessages';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {applyAction} from './steps/applyAction';
import {notifyStaff} from './steps/notifyStaff';

export const requestCancellation = defineOperation<'requestCancellation'>({
    roles: ['donor'],
    prefetch: getDonationReferences,
    async run(context, {donationId, note}) {
        const {user, now} = context;
        const donation = await loadDonationForAction(context, donationId, 'requestCancellation');
        await applyAction(context, donation, 'requestCancellation', {
            type: 'cancellation_requested',
            actor: user,
            note,
            changes: {cancellationRequest: {note, at: now}},
        });

        const message = donationMessages.describeCancellationRequest(donation);
        await notifyStaff(context, donation.orgId, user, message);
        context.notifyUsers([donation.driverId], {...message, type: 'plan_changed'});
        return null;
    },
});
