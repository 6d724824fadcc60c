import type {SharingAdapter} from '../adapters/SharingAdapter';
import type {SessionStore} from '../stores/createSessionStore';
import {logFailure} from '../utils/logFailure';

/** Receipts and exports name donors, so their copies are deleted at sign-out, removal and deletion. */
export function watchSharedFileAccess(session: SessionStore, sharing: SharingAdapter): void {
    session.subscribe(({status}) => {
        if (status === 'signedOut' || status === 'needsRole') {
            void logFailure('deleteSharedFiles', sharing.deleteSharedFiles());
        }
    });
}
