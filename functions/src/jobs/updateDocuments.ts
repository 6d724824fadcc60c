import type {Query, UpdateData} from 'firebase-admin/firestore';
import {forEachDocument} from './forEachDocument';

const UPDATE_CONCURRENCY = 10;

export function updateDocuments<Data>(query: Query<Data>, changes: UpdateData<Data>): Promise<void> {
    return forEachDocument(query.select(), ({ref}) => ref.update(changes as object), {concurrency: UPDATE_CONCURRENCY});
}
