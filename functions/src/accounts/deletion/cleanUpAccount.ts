import type {Dependencies} from '../../core/Dependencies';
import {beginAccountDeletion, type DeletedAuthUser} from './beginAccountDeletion';
import {completeAccountDeletion} from './completeAccountDeletion';

/** Removes a deleted Auth user's data. Idempotent, because the trigger is retried and can be delivered twice. */
export async function cleanUpAccount(dependencies: Dependencies, authUser: DeletedAuthUser): Promise<void> {
    await completeAccountDeletion(dependencies, await beginAccountDeletion(dependencies, authUser));
}
