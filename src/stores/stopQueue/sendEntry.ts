import {isRefusal} from '../../entities/OperationError';
import type {StopReference} from '../../entities/operations/routeOperations';
import type {PhotoInput} from '../../entities/Photo';
import type {QueuedStop, QueueEntry, QueueOutcome} from '../../entities/QueueEntry';
import {REQUEST_TIMEOUT_MS, type CallOperation} from '../../services/createOperationCaller';

// 32 kbit/s, a weak 2G link. The largest photo then has two minutes.
const SLOWEST_UPLOAD_BYTES_PER_MS = 4;
const MISSING_PHOTO_NOTE = 'The photo was lost on the driver’s phone.';

function toStopReference({stopId, donationId, kind}: QueuedStop): StopReference {
    return {stopId, donationId, kind};
}

export function getUploadTimeout(photo: PhotoInput | null): number {
    const byteCount = photo ? photo.imageBase64.length + photo.thumbnailBase64.length : 0;
    return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / SLOWEST_UPLOAD_BYTES_PER_MS);
}

export interface SendDependencies {
    callOperation: CallOperation;
    readPhoto(entryId: string): Promise<PhotoInput | null>;
}

async function callEntryOperation(
    {callOperation, readPhoto}: SendDependencies,
    userId: string,
    {id, routeId, action}: QueueEntry,
): Promise<{conflictStopIds: string[]; isPhotoMissing: boolean}> {
    const options = {requestId: id, userId};
    switch (action.operation) {
        case 'startRoute':
            await callOperation('startRoute', {routeId}, options);
            return {conflictStopIds: [], isPhotoMissing: false};
        case 'failStop': {
            const {stop, doneAt, reason, note} = action;
            const input = {routeId, stop: toStopReference(stop), doneAt, reason, note};
            return {...(await callOperation('failStop', input, options)), isPhotoMissing: false};
        }
        case 'completeStops': {
            const {stops, doneAt, hasPhoto, measurement} = action;
            const photo = hasPhoto ? await readPhoto(id) : null;
            // The food has moved whether or not its photo survived, and the server requires a photo or a note.
            const isPhotoMissing = hasPhoto && photo === null;
            const note = isPhotoMissing && action.note === '' ? MISSING_PHOTO_NOTE : action.note;
            const input = {routeId, stops: stops.map(toStopReference), doneAt, note, photo, measurement};
            const timeoutMs = getUploadTimeout(photo);
            return {...(await callOperation('completeStops', input, {...options, timeoutMs})), isPhotoMissing};
        }
    }
}

/** Resolves to the server's final answer. Rejects when the entry has to be sent again. */
export async function sendEntry(
    dependencies: SendDependencies,
    userId: string,
    entry: QueueEntry,
): Promise<QueueOutcome> {
    try {
        return {status: 'confirmed', ...(await callEntryOperation(dependencies, userId, entry))};
    } catch (error) {
        if (isRefusal(error)) {
            return {status: 'refused', userMessage: error.details.userMessage};
        }
        throw error;
    }
}
