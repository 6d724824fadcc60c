import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Dependencies} from './Dependencies';

/** Call once for each `app`, because Firestore accepts its settings only once. */
export function connectFirebase(app: App): Pick<Dependencies, 'firestore' | 'auth'> {
    const firestore = getFirestore(app);
    // By default, an optional field that is undefined fails the whole write.
    firestore.settings({ignoreUndefinedProperties: true});
    return {firestore, auth: getAuth(app)};
}
