import {isDeepStrictEqual} from 'node:util';
import type {DocumentData, Firestore} from 'firebase-admin/firestore';
import {listAllDocuments} from '../server/findDocumentsContaining';

/** Every document's data by its path. */
export type DatabaseSnapshot = Map<string, DocumentData>;

export async function readDatabase(firestore: Firestore): Promise<DatabaseSnapshot> {
    return new Map((await listAllDocuments(firestore)).map(document => [document.ref.path, document.data()]));
}

export async function listChangedPaths(firestore: Firestore, snapshot: DatabaseSnapshot): Promise<string[]> {
    const current = await readDatabase(firestore);
    const paths = new Set([...snapshot.keys(), ...current.keys()]);
    return [...paths].filter(path => !isDeepStrictEqual(snapshot.get(path), current.get(path)));
}

export async function restoreDatabase(firestore: Firestore, snapshot: DatabaseSnapshot): Promise<void> {
    const batch = firestore.batch();
    for (const path of await listChangedPaths(firestore, snapshot)) {
        const data = snapshot.get(path);
        if (data) {
            batch.set(firestore.doc(path), data);
        } else {
            batch.delete(firestore.doc(path));
        }
    }
    await batch.commit();
}

export function getCollectionId(documentPath: string): string {
    return documentPath.split('/').at(-2) ?? '';
}
