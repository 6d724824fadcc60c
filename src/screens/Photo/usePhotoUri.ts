import {useLiveDocument} from '../../hooks/useLiveDocument';
import {useThumbnailUri} from '../../hooks/useThumbnailUri';
import {buildPhotoQuery} from '../../services/queries/photoQueries';
import {toJpegDataUri} from '../../utils/toJpegDataUri';

/** `uri` is the cached thumbnail until the full image arrives, and for as long as the device is offline. */
export function usePhotoUri(photoId: string | null) {
    const thumbnailUri = useThumbnailUri(photoId);
    const {item, status} = useLiveDocument(photoId === null ? null : buildPhotoQuery(photoId));
    return {uri: item ? toJpegDataUri(item.base64) : thumbnailUri, status, isMissing: item === null};
}
