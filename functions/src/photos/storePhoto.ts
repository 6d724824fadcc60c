import {createInvalidInputError} from '../../../src/entities/OperationError';
import type {Photo, PhotoInput} from '../../../src/entities/Photo';
import type {TransactionContext} from '../core/runTransaction';
import {stripJpegMetadata} from './stripJpegMetadata';

function sanitizeJpeg(base64: string): string {
    const jpeg = stripJpegMetadata(Buffer.from(base64, 'base64'));
    if (jpeg === null) {
        throw createInvalidInputError({photo: 'That photo could not be read.'});
    }
    return jpeg.toString('base64');
}

/** Stores both sizes of a photo without their metadata. */
export function storePhoto(
    {collections, documents, now}: TransactionContext,
    input: PhotoInput,
    fields: Pick<Photo, 'id' | 'kind' | 'ownerId' | 'orgId' | 'donorIds'>,
): void {
    const photo = {...fields, donationId: null, createdAt: now};
    documents.set(collections.photos.doc(photo.id), {...photo, base64: sanitizeJpeg(input.imageBase64)});
    documents.set(collections.thumbnails.doc(photo.id), {...photo, base64: sanitizeJpeg(input.thumbnailBase64)});
}
