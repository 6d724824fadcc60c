import type {Photo} from '../../entities/Photo';
import {defineDocumentQuery} from '../LiveQuery';

export function buildThumbnailQuery(photoId: string) {
    return defineDocumentQuery<Photo>('thumbnails', photoId);
}

export function buildPhotoQuery(photoId: string) {
    return defineDocumentQuery<Photo>('photos', photoId, {isPersisted: false});
}
