import {createStore} from 'zustand/vanilla';
import {getUserMessage} from '../entities/OperationError';
import type {PhotoInput} from '../entities/Photo';
import type {CallOperation} from '../services/createOperationCaller';
import {createRandomId} from '../utils/createRandomId';

// A photo is far larger than any other request, and kitchens often have a weak signal.
const UPLOAD_TIMEOUT_MS = 45_000;

export interface PhotoUpload {
    /** Also the upload's request id, so that a retry stores the photo once. */
    key: string;
    status: 'compressing' | 'uploading' | 'uploaded' | 'failed';
    /** Absent for a photo that the donation already had. */
    uri?: string;
    photoId?: string;
    errorMessage?: string;
}

export interface PhotoUploadState {
    uploads: PhotoUpload[];
    addPhoto(uri: string): void;
    retryUpload(key: string): void;
    removePhoto(key: string): void;
    /** Retries each failed upload and waits for all. Resolves to the photo ids, or to null if any upload failed. */
    finishUploads(): Promise<string[] | null>;
}

export function isUploadPending({status}: PhotoUpload): boolean {
    return status === 'compressing' || status === 'uploading';
}

/** The photos of one form. Each is uploaded as soon as it is taken, so that saving rarely has to wait. */
export function createPhotoUploadStore(
    savedPhotoIds: readonly string[],
    compressPhoto: (uri: string) => Promise<PhotoInput>,
    callOperation: CallOperation,
) {
    return createStore<PhotoUploadState>((setState, getState, {subscribe}) => {
        function updateUpload(key: string, changes: Partial<PhotoUpload>) {
            setState({
                uploads: getState().uploads.map(upload => (upload.key === key ? {...upload, ...changes} : upload)),
            });
        }

        async function uploadPhoto(key: string, uri: string) {
            try {
                updateUpload(key, {status: 'compressing', errorMessage: undefined});
                const photo = await compressPhoto(uri);
                updateUpload(key, {status: 'uploading'});
                const options = {requestId: key, timeoutMs: UPLOAD_TIMEOUT_MS};
                const {photoId} = await callOperation('uploadPhoto', {photo}, options);
                updateUpload(key, {status: 'uploaded', photoId});
            } catch (error) {
                updateUpload(key, {status: 'failed', errorMessage: getUserMessage(error)});
            }
        }

        function retryUpload(key: string) {
            const upload = getState().uploads.find(candidate => candidate.key === key);
            if (upload?.status === 'failed' && upload.uri) {
                void uploadPhoto(key, upload.uri);
            }
        }

        function waitForChange(): Promise<void> {
            return new Promise(resolve => {
                const unsubscribe = subscribe(() => {
                    unsubscribe();
                    resolve();
                });
            });
        }

        return {
            uploads: savedPhotoIds.map(photoId => ({key: photoId, status: 'uploaded', photoId})),
            retryUpload,
            addPhoto(uri) {
                const key = createRandomId();
                setState({uploads: [...getState().uploads, {key, status: 'compressing', uri}]});
                void uploadPhoto(key, uri);
            },
            removePhoto: key => setState({uploads: getState().uploads.filter(upload => upload.key !== key)}),
            async finishUploads() {
                getState().uploads.forEach(({key}) => retryUpload(key));
                while (getState().uploads.some(isUploadPending)) {
                    await waitForChange();
                }
                const photoIds = getState().uploads.map(({photoId}) => photoId);
                return photoIds.every(photoId => photoId !== undefined) ? photoIds : null;
            },
        };
    });
}

export type PhotoUploadStore = ReturnType<typeof createPhotoUploadStore>;
