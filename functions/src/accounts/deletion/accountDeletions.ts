import type {Firestore} from 'firebase-admin/firestore';
import type {EpochMs} from '../../../../src/entities/fields';
import {getCollection} from '../../core/collections';

/** `accountDeletions/{userId}`: exists from the first step of a cleanup until the last, so that a job can resume it. */
export interface AccountDeletion {
    userId: string;
    /** The organization that was closed because the user was its only staff. */
    closedOrgId: string | null;
    startedAt: EpochMs;
}

export function getAccountDeletions(firestore: Firestore) {
    return getCollection<AccountDeletion>(firestore, 'accountDeletions');
}
