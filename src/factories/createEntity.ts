import type {DocumentData, QueryDocumentSnapshot} from 'firebase/firestore';

export interface Entity {
    id: string;
}

/** The server stores each entity in its final shape, with JSON values only, so the device cache can hold it as it is. */
export function createEntity<Item extends Entity>(snapshot: QueryDocumentSnapshot<DocumentData>): Item {
    return {...snapshot.data(), id: snapshot.id} as Item;
}
