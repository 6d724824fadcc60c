import type {Firestore} from 'firebase-admin/firestore';

export async function listAllDocuments(firestore: Firestore) {
    const queries = [...(await firestore.listCollections()), firestore.collectionGroup('members')];
    const snapshots = await Promise.all(queries.map(query => query.get()));
    return snapshots.flatMap(({docs}) => docs);
}

/** Returns the paths of all documents, in any collection, whose JSON contains one of `texts`. */
export async function findDocumentsContaining(firestore: Firestore, texts: string[]): Promise<string[]> {
    return (await listAllDocuments(firestore))
        .filter(snapshot => texts.some(text => JSON.stringify(snapshot.data()).includes(text)))
        .map(snapshot => snapshot.ref.path);
}
