import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
    type DocumentData,
    type DocumentReference,
} from 'firebase/firestore/lite';
import {NOBODY, STAFF} from './callers';
import {COLLECTION_IDS, findSampleDocument} from './documentCases';
import type {AccessCase} from './setUpAccessMatrix';
import type {Scenario} from './setUpScenario';

type RequestSender = (reference: DocumentReference, data: DocumentData) => Promise<unknown>;

const sendersByMethod: Record<string, RequestSender> = {
    list: ({parent}) => getDocs(parent),
    'list the collection group': ({firestore, parent}) => getDocs(collectionGroup(firestore, parent.id)),
    create: ({parent}, data) => setDoc(doc(parent), data),
    update: reference => updateDoc(reference, {createdAt: 0}),
    delete: reference => deleteDoc(reference),
};

/** Unfiltered lists and arbitrary writes. Only the team list is allowed, because its path names the organization. */
export const collectionCases: AccessCase[] = COLLECTION_IDS.flatMap(collectionId =>
    Object.entries(sendersByMethod).map(([method, send]) => ({
        name: `${method} ${collectionId}`,
        collectionId,
        allowedCallers: collectionId === 'members' && method === 'list' ? STAFF : NOBODY,
        isWrite: !method.startsWith('list'),
        sendRequest(client, scenario) {
            const {path, data} = findSampleDocument(scenario, collectionId);
            return send(doc(client, path), data);
        },
    })),
);

const unknownPathBuilders: Record<string, (scenario: Scenario) => string> = {
    'an unknown collection': ({callers}) => `unknown/${callers.donor.id}`,
    'an unknown subcollection of the own profile': ({callers}) => `users/${callers.donor.id}/unknown/document`,
};

export const unknownCollectionCases: AccessCase[] = Object.entries(unknownPathBuilders).flatMap(([label, buildPath]) =>
    Object.entries<RequestSender>({get: reference => getDoc(reference), ...sendersByMethod}).map(([method, send]) => ({
        name: `${method} ${label}`,
        collectionId: 'unknown',
        allowedCallers: NOBODY,
        sendRequest: (client, scenario) => send(doc(client, buildPath(scenario)), {}),
    })),
);

const searchRows: [collectionId: string, field: string, getValue: (scenario: Scenario) => unknown][] = [
    ['users', 'orgId', ({orgId}) => orgId],
    ['users', 'id', ({callers}) => callers.donor.id],
    ['invites', 'usedBy', () => null],
    ['donations', 'status', () => 'matched'],
    ['donations', 'orgId', () => null],
    ['donations', 'driverId', ({callers}) => callers.removedMember.id],
    ['donationContacts', 'orgId', ({orgId}) => orgId],
    ['donationContacts', 'orgId', () => null],
    ['statusEvents', 'donationId', ({donationIds}) => donationIds.assigned],
    ['statusEvents', 'orgId', () => null],
    ['routes', 'driverId', ({callers}) => callers.removedMember.id],
    ['photos', 'orgId', ({orgId}) => orgId],
];

/** Filters that the app never sends, each of which could match a document that is not the caller's to list. */
export const searchCases: AccessCase[] = searchRows.map(([collectionId, field, getValue]) => ({
    name: `list ${collectionId} filtered only by ${field}`,
    collectionId,
    allowedCallers: NOBODY,
    sendRequest: (client, scenario) =>
        getDocs(query(collection(client, collectionId), where(field, '==', getValue(scenario)))),
}));
