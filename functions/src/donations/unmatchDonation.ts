import {DAY_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {STAFF_ROLES} from '../../../src/entities/User';
import {consumeRateLimit, type RateLimit} from '../core/consumeRateLimit';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {getDonationReferences} from './getDonationReferences';
import {loadDonationForAction} from './requireAction';
import {releaseClaim} from './steps/releaseClaim';

// A claim reveals a household's address, so claiming and unmatching must not be a way to collect them.
const UNMATCH_RATE_LIMIT: RateLimit = {
    name: 'unmatches',
    maxCount: LIMITS.unmatchesPerDay,
    windowMs: DAY_MS,
    userMessage: `An organization can unmatch up to ${LIMITS.unmatchesPerDay} donations a day. Please try again tomorrow.`,
};

export const unmatchDonation = defineOperation<'unmatchDonation'>({
    roles: STAFF_ROLES,
    prefetch: getDonationReferences,
    async run(context, {donationId}) {
        const donation = await loadDonationForAction(context, donationId, 'unmatch');
        await consumeRateLimit(context, UNMATCH_RATE_LIMIT, requireOrgId(context.user));
        await releaseClaim(context, donation, context.user);
        return null;
    },
});
