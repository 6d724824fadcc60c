import {buildThumbnailQuery} from '../services/queries/photoQueries';
import {toJpegDataUri} from '../utils/toJpegDataUri';
import {useLiveDocument} from './useLiveDocument';

/** Undefined without a `photoId`, while the thumbnail loads, and when the user may not read it. */
export function useThumbnailUri(photoId: string | null | undefined): string | undefined {
    const {item} = useLiveDocument(photoId ? buildThumbnailQuery(photoId) : null);
    return item ? toJpegDataUri(item.base64) : undefined;
}
