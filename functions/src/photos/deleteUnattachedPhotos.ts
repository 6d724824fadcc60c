import {DAY_MS} from '../../../src/domain/durations';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {runTransaction} from '../core/runTransaction';
import {forEachDocument} from '../jobs/forEachDocument';
import {deletePhoto} from './deletePhoto';

const UNATTACHED_PHOTO_TTL_MS = DAY_MS;
const CONCURRENCY = 10;

function deletePhotoIfUnattached(dependencies: Dependencies, photoId: string): Promise<void> {
    return runTransaction(dependencies, async context => {
        const thumbnail = await context.documents.get(context.collections.thumbnails.doc(photoId));
        // A save may have attached the photo since the query ran.
        if (thumbnail?.donationId === null) {
            deletePhoto(context, photoId);
        }
    });
}

/** Deletes the photos that were uploaded in a form that was never saved. */
export function deleteUnattachedPhotos(dependencies: Dependencies): Promise<void> {
    const unattachedPhotos = getCollections(dependencies.firestore)
        .thumbnails.where('kind', '==', 'donation')
        .where('donationId', '==', null)
        .where('createdAt', '<', dependencies.clock.getTime() - UNATTACHED_PHOTO_TTL_MS)
        .select('createdAt');
    return forEachDocument(unattachedPhotos, ({id}) => deletePhotoIfUnattached(dependencies, id), {
        concurrency: CONCURRENCY,
    });
}
