import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** The proof photo of a queued stop or of a queue problem. Undefined while it loads and when the entry has none. */
export function useQueuedPhotoUri(entryId: string | undefined): string | undefined {
    const {getPhotoUri} = useServices().stopQueue;
    const [photo, setPhoto] = useState<{entryId: string; uri: string}>();

    useEffect(() => {
        if (entryId) {
            getPhotoUri(entryId).then(uri => uri && setPhoto({entryId, uri}), console.warn);
        }
    }, [entryId, getPhotoUri]);

    return photo?.entryId === entryId ? photo?.uri : undefined;
}
