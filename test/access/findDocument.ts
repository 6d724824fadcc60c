import type {DocumentData} from 'firebase-admin/firestore';
import {getCollectionId} from './databaseSnapshot';
import type {Scenario} from './setUpScenario';

/** The scenario's first document of the collection whose fields equal `filters`. */
export function findDocument({snapshot}: Scenario, collectionId: string, filters: DocumentData = {}) {
    for (const [path, data] of snapshot) {
        const isMatch = Object.entries(filters).every(([field, value]) => data[field] === value);
        if (getCollectionId(path) === collectionId && isMatch) {
            return {path, data};
        }
    }
    throw new Error(`Scenario has no such document: collectionId=${collectionId} filters=${JSON.stringify(filters)}`);
}
