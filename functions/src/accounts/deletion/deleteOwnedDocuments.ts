import {getCollections} from '../../core/collections';
import type {Dependencies} from '../../core/Dependencies';
import {deleteDocuments} from '../../jobs/deleteDocuments';
import {getStopRecords} from '../../routes/StopRecord';

export async function deleteOwnedDocuments({firestore}: Dependencies, userId: string): Promise<void> {
    const {donationSeries, invites, notifications, photos, requests, thumbnails} = getCollections(firestore);
    await deleteDocuments(donationSeries.where('donorId', '==', userId));
    await deleteDocuments(photos.where('ownerId', '==', userId));
    await deleteDocuments(thumbnails.where('ownerId', '==', userId));
    await deleteDocuments(getStopRecords(firestore).where('driverId', '==', userId));
    await deleteDocuments(invites.where('usedBy', '==', userId));
    await deleteDocuments(requests.where('userId', '==', userId));
    await deleteDocuments(notifications.where('userId', '==', userId));
}
