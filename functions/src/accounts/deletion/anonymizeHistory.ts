import {FieldValue} from 'firebase-admin/firestore';
import {getCollections} from '../../core/collections';
import type {Dependencies} from '../../core/Dependencies';
import {runTransaction} from '../../core/runTransaction';
import {forEachDocument} from '../../jobs/forEachDocument';
import {updateDocuments} from '../../jobs/updateDocuments';

/** A route keeps `driverId`, which is part of its id. Without the profile it identifies nobody. */
function removeStopPhotos(dependencies: Dependencies, driverId: string): Promise<void> {
    return forEachDocument(getCollections(dependencies.firestore).routes.where('driverId', '==', driverId), ({ref}) =>
        runTransaction(dependencies, async ({documents}) => {
            const route = await documents.get(ref);
            if (route) {
                documents.set(ref, {...route, stops: route.stops.map(stop => ({...stop, photoUrl: null}))});
            }
        }),
    );
}

/** Removes the user's id, name and photo references from the documents that organizations keep. */
export async function anonymizeHistory(dependencies: Dependencies, userId: string): Promise<void> {
    const {donations, donationContacts, organizations, photos, reports, statusEvents, thumbnails} = getCollections(
        dependencies.firestore,
    );
    const ownEvents = statusEvents.where('actorId', '==', userId);

    // A donor's note can hold an address or a phone number. A driver's note is the organization's proof of delivery.
    await updateDocuments(ownEvents.where('actorRole', '==', 'donor'), {note: null});
    await updateDocuments(ownEvents, {actorId: null, actorName: null, photoUrl: null});
    await updateDocuments(statusEvents.where('donorId', '==', userId), {donorId: null});

    await updateDocuments(donations.where('driverId', '==', userId), {driverId: null, driverName: null});
    await updateDocuments(donationContacts.where('driverId', '==', userId), {driverId: null});
    await updateDocuments(reports.where('driverId', '==', userId), {driverId: null, driverName: null, photoUrl: null});
    await updateDocuments(organizations.where('createdBy', '==', userId), {createdBy: null});
    for (const images of [photos, thumbnails]) {
        await updateDocuments(images.where('donorIds', 'array-contains', userId), {
            donorIds: FieldValue.arrayRemove(userId),
        });
    }
    await removeStopPhotos(dependencies, userId);
}
