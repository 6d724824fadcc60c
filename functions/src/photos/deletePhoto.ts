import type {TransactionContext} from '../core/runTransaction';

export function deletePhoto({collections, documents}: TransactionContext, photoId: string): void {
    documents.delete(collections.photos.doc(photoId));
    documents.delete(collections.thumbnails.doc(photoId));
}
