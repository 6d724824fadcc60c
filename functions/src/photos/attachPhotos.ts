import type {Donation} from '../../../src/entities/Donation';
import {createInvalidInputError} from '../../../src/entities/OperationError';
import type {TransactionContext} from '../core/runTransaction';
import {deletePhoto} from './deletePhoto';

/** Attaches the photos that `donation` has gained since `previousPhotoIds`, and deletes those that it has lost. */
export async function attachPhotos(
    context: TransactionContext,
    donation: Pick<Donation, 'id' | 'donorId' | 'photoUrls'>,
    previousPhotoIds: readonly string[],
): Promise<void> {
    const {collections, documents} = context;
    const addedIds = donation.photoUrls.filter(id => !previousPhotoIds.includes(id));
    await documents.prefetch(addedIds.map(id => collections.thumbnails.doc(id)));

    for (const id of addedIds) {
        // The two sizes always change together, so the small one is checked and the large one is never read.
        const thumbnail = await documents.get(collections.thumbnails.doc(id));
        if (thumbnail?.kind !== 'donation' || thumbnail.ownerId !== donation.donorId || thumbnail.donationId !== null) {
            throw createInvalidInputError({
                'donation.photoUrls': 'A photo is no longer available. Remove it and add it again.',
            });
        }
        documents.set(collections.thumbnails.doc(id), {...thumbnail, donationId: donation.id});
        documents.merge(collections.photos.doc(id), {donationId: donation.id});
    }
    previousPhotoIds.filter(id => !donation.photoUrls.includes(id)).forEach(id => deletePhoto(context, id));
}
