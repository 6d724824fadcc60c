import {DAY_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {STAFF_ROLES} from '../../../src/entities/User';
import {consumeRateLimit, type RateLimit} from '../core/consumeRateLimit';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {donationMessages} from './donationMessages';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {applyAction} from './steps/applyAction';

// Anyone can register an organization, and each of these claims reveals a household's address.
const HOME_CLAIM_RATE_LIMIT: RateLimit = {
    name: 'homeClaims',
    maxCount: LIMITS.homeClaimsPerDay,
    windowMs: DAY_MS,
    userMessage: `An organization can claim up to ${LIMITS.homeClaimsPerDay} donations from homes a day. Please try again tomorrow.`,
};

export const claimDonation = defineOperation<'claimDonation'>({
    roles: STAFF_ROLES,
    prefetch: getDonationReferences,
    async run(context, {donationId}) {
        const {collections, documents, user} = context;
        const donation = await loadDonationForAction(context, donationId, 'claim');
        const {id, name, phone} = await documents.getExisting(collections.organizations.doc(requireOrgId(user)));
        if (donation.donorType === 'home') {
            await consumeRateLimit(context, HOME_CLAIM_RATE_LIMIT, id);
        }
        const claimed = await applyAction(context, donation, 'claim', {
            type: 'claimed',
            actor: user,
            changes: {orgId: id, organization: {name, phone}},
        });
        context.notifyUsers([claimed.donorId], donationMessages.describeClaim(claimed));
        return null;
    },
});
