import {
    collection,
    doc,
    onSnapshot,
    query,
    type CollectionReference,
    type Firestore,
    type FirestoreError,
    type Query,
    type QueryCompositeFilterConstraint,
    type QueryConstraint,
    type Unsubscribe,
} from 'firebase/firestore';
import {createEntity, type Entity} from '../factories/createEntity';

export interface LiveQueryObserver<Item> {
    onItems(items: Item[], isFromCache: boolean): void;
    onError(error: FirestoreError): void;
}

/** A Firestore listener's definition. Queries with equal keys share one listener and one cache entry. */
export interface LiveQuery<Item extends Entity> {
    key: string;
    /** False keeps the result out of the device cache. */
    isPersisted: boolean;
    listen(firestore: Firestore, observer: LiveQueryObserver<Item>): Unsubscribe;
}

// Without metadata changes, a listener is not told when an unchanged result is confirmed by the server.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

export function getListKeyPrefix(collectionPath: string): string {
    return `${collectionPath}?`;
}

function defineCollectionQuery<Item extends Entity>(
    collectionPath: string,
    name: string,
    buildQuery: (source: CollectionReference) => Query,
): LiveQuery<Item> {
    return {
        key: getListKeyPrefix(collectionPath) + name,
        isPersisted: true,
        listen(firestore, observer) {
            // Only the changed documents are decoded, so a change costs little in a long list.
            const items: Item[] = [];
            return onSnapshot(
                buildQuery(collection(firestore, collectionPath)),
                LISTEN_OPTIONS,
                snapshot => {
                    for (const change of snapshot.docChanges()) {
                        if (change.type !== 'added') {
                            items.splice(change.oldIndex, 1);
                        }
                        if (change.type !== 'removed') {
                            items.splice(change.newIndex, 0, createEntity<Item>(change.doc));
                        }
                    }
                    observer.onItems([...items], snapshot.metadata.fromCache);
                },
                observer.onError,
            );
        },
    };
}

/** `name` must identify `constraints` within the collection, including their values. */
export function defineListQuery<Item extends Entity>(
    collectionPath: string,
    name: string,
    ...constraints: QueryConstraint[]
): LiveQuery<Item> {
    return defineCollectionQuery(collectionPath, name, source => query(source, ...constraints));
}

/** A list query whose `filter` is an `and` or an `or`. */
export function defineCompositeListQuery<Item extends Entity>(
    collectionPath: string,
    name: string,
    filter: QueryCompositeFilterConstraint,
): LiveQuery<Item> {
    return defineCollectionQuery(collectionPath, name, source => query(source, filter));
}

/** The result has one item, or none when the document does not exist. */
export function defineDocumentQuery<Item extends Entity>(
    collectionPath: string,
    id: string,
    {isPersisted = true} = {},
): LiveQuery<Item> {
    return {
        key: `${collectionPath}/${id}`,
        isPersisted,
        listen: (firestore, observer) =>
            onSnapshot(
                doc(firestore, collectionPath, id),
                LISTEN_OPTIONS,
                snapshot =>
                    observer.onItems(
                        snapshot.exists() ? [createEntity<Item>(snapshot)] : [],
                        snapshot.metadata.fromCache,
                    ),
                observer.onError,
            ),
    };
}
