import type {Query} from 'firebase-admin/firestore';
import {iteratePages} from './forEachDocument';

/** Deletes every match of `query`, one batch for each page. `cursorFields` are the fields of its range filters. */
export async function deleteDocuments<Data>(query: Query<Data>, ...cursorFields: string[]): Promise<void> {
    // The projection avoids downloading large documents such as photos.
    for await (const page of iteratePages(query.select(...cursorFields))) {
        const batch = query.firestore.batch();
        page.forEach(snapshot => batch.delete(snapshot.ref));
        await batch.commit();
    }
}
