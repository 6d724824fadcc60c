import {STAFF_ROLES} from '../../../src/entities/User';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {donationMessages} from './donationMessages';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {applyAction} from './steps/applyAction';

export const claimDonation = defineOperation<'claimDonation'>({
    roles: STAFF_ROLES,
    prefetch: getDonationReferences,
    async run(context, {donationId}) {
        const {collections, documents, user} = context;
        const donation = await loadDonationForAction(context, donationId, 'claim');
        const {id, name, phone} = await documents.getExisting(collections.organizations.doc(requireOrgId(user)));
        const claimed = await applyAction(context, donation, 'claim', {
            type: 'claimed',
            actor: user,
            changes: {orgId: id, organization: {name, phone}},
        });
        context.notifyUsers([claimed.donorId], donationMessages.describeClaim(claimed));
        return null;
    },
});
