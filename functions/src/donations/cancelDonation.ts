import {defineOperation} from '../core/defineOperation';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {withdrawDonation} from './steps/withdrawDonation';

export const cancelDonation = defineOperation<'cancelDonation'>({
    roles: ['donor'],
    prefetch: getDonationReferences,
    async run(context, {donationId}) {
        await withdrawDonation(context, await loadDonationForAction(context, donationId, 'cancel'), context.user);
        return null;
    },
});
