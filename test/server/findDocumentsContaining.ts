import type {Firestore} from 'firebase-admin/firestore';

/** Returns the paths of all documents, in any collection, whose JSON contains one of `texts`. */
export async function findDocumentsContaining(firestore: Firestore, texts: string[]): Promise<string[]> {
    const queries = [...(await firestore.listCollections()), firestore.collectionGroup('members')];
    const snapshots = await Promise.all(queries.map(query => query.get()));
    return snapshots
        .flatMap(({docs}) => docs)
        .filter(snapshot => texts.some(text => JSON.stringify(snapshot.data()).includes(text)))
        .map(snapshot => snapshot.ref.path);
}
