import {DAY_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {consumeRateLimit, getRateLimitReference, type RateLimit} from '../core/consumeRateLimit';
import {defineOperation} from '../core/defineOperation';
import {getDonationReferences} from './getDonationReferences';
import {resolveDonationInput} from './resolveDonationInput';
import {postDonation} from './steps/postDonation';
import {applyDonorEdit} from './updateDonation';

export const DONATION_RATE_LIMIT: RateLimit = {
    name: 'donations',
    maxCount: LIMITS.donationsPerDay,
    windowMs: DAY_MS,
    userMessage: `You can post up to ${LIMITS.donationsPerDay} donations a day. Please try again tomorrow.`,
};

export const createDonation = defineOperation<'createDonation'>({
    roles: ['donor'],
    prefetch: (collections, input, userId) => [
        getRateLimitReference(collections, DONATION_RATE_LIMIT, userId),
        ...getDonationReferences(collections, input),
        ...input.donation.photoUrls.map(id => collections.thumbnails.doc(id)),
    ],
    async run(context, input) {
        const {collections, documents, user} = context;
        if (await documents.get(collections.donations.doc(input.donationId))) {
            // An earlier save was committed, but its response never reached the form.
            return applyDonorEdit(context, input);
        }
        const content = resolveDonationInput(context, input.donation);
        await consumeRateLimit(context, DONATION_RATE_LIMIT, user.id);
        await postDonation(context, user, {id: input.donationId, seriesId: null}, content);
        return null;
    },
});
