import {DAY_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {consumeRateLimit, getRateLimitReference, type RateLimit} from '../core/consumeRateLimit';
import {defineOperation} from '../core/defineOperation';
import {storePhoto} from './storePhoto';

const PHOTO_RATE_LIMIT: RateLimit = {
    name: 'photos',
    maxCount: LIMITS.photosPerDay,
    windowMs: DAY_MS,
    userMessage: `You can add up to ${LIMITS.photosPerDay} photos a day. Please try again tomorrow.`,
};

export const uploadPhoto = defineOperation<'uploadPhoto'>({
    roles: ['donor'],
    prefetch: (collections, _input, userId) => [getRateLimitReference(collections, PHOTO_RATE_LIMIT, userId)],
    async run(context, {photo}) {
        const {collections, user} = context;
        const photoId = collections.photos.doc().id;
        storePhoto(context, photo, {id: photoId, kind: 'donation', ownerId: user.id, orgId: null, donorIds: []});
        await consumeRateLimit(context, PHOTO_RATE_LIMIT, user.id);
        return {photoId};
    },
});
