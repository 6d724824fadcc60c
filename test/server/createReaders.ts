import type {DocumentData, DocumentReference, Firestore, Query} from 'firebase-admin/firestore';
import {getCollections} from '../../functions/src/core/collections';
import type {StopKind} from '../../src/entities/Route';

async function readReference<Data>(reference: DocumentReference<Data>): Promise<Data | undefined> {
    return (await reference.get()).data();
}

async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
    return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Reads raw documents with the Admin SDK, so the rules do not apply. A missing document is undefined. */
export function createReaders(firestore: Firestore) {
    const collections = getCollections(firestore);
    return {
        getDocument: (path: string) => readReference(firestore.doc(path)),
        /** `filters` are equality conditions by field name. */
        listDocuments: (path: string, filters: DocumentData = {}) =>
            readQuery(
                Object.entries(filters).reduce<Query>(
                    (query, [field, value]) => query.where(field, '==', value),
                    firestore.collection(path),
                ),
            ),
        getUser: (id: string) => readReference(collections.users.doc(id)),
        getOrganization: (id: string) => readReference(collections.organizations.doc(id)),
        getMember: (orgId: string, id: string) => readReference(collections.getMembers(orgId).doc(id)),
        getDonation: (id: string) => readReference(collections.donations.doc(id)),
        getContact: (donationId: string) => readReference(collections.donationContacts.doc(donationId)),
        getRoute: (id: string) => readReference(collections.routes.doc(id)),
        async getStop(donationId: string, kind: StopKind) {
            const routes = await readQuery(collections.routes.where('donationIds', 'array-contains', donationId));
            return routes
                .flatMap(({stops}) => stops)
                .find(stop => stop.donationId === donationId && stop.kind === kind);
        },
        listRoutes: (driverId: string) =>
            readQuery(collections.routes.where('driverId', '==', driverId).orderBy('date')),
        listEvents: (donationId: string) =>
            readQuery(collections.statusEvents.where('donationId', '==', donationId).orderBy('seq')),
        listNotifications: (userId: string) =>
            readQuery(collections.notifications.where('userId', '==', userId).orderBy('createdAt')),
    };
}
