import type {UserRecord} from 'firebase-admin/auth';
import type {Dependencies} from '../../core/Dependencies';
import {runTransaction, type TransactionContext} from '../../core/runTransaction';
import {getSignInCodeReference} from '../../signIn/signInCodes';
import {endMembership} from '../../team/endMembership';
import {findSuccessor, promoteToAdmin, requireMember} from '../../team/membership';
import {getAccountDeletions, type AccountDeletion} from './accountDeletions';

export type DeletedAuthUser = Pick<UserRecord, 'uid' | 'phoneNumber'>;

/** A client can call `deleteUser` without `checkAccountDeletion`, so an admin may leave staff behind. */
async function leaveOrganization(
    context: TransactionContext,
    orgId: string,
    userId: string,
): Promise<{isClosed: boolean}> {
    const {collections, documents, now} = context;
    const member = await requireMember(context, orgId, userId);
    await endMembership(context, orgId, member, null);
    if (member.role !== 'npo_admin') {
        return {isClosed: false};
    }

    const successor = await findSuccessor(context, orgId);
    if (successor) {
        await promoteToAdmin(context, orgId, successor);
        return {isClosed: false};
    }
    const reference = collections.organizations.doc(orgId);
    documents.set(reference, {...(await documents.getExisting(reference)), closedAt: now});
    return {isClosed: true};
}

/** An unused code stays, because the number may already be registering again. */
async function deleteUsedSignInCode({dependencies, documents}: TransactionContext, phoneNumber: string): Promise<void> {
    const reference = getSignInCodeReference(dependencies.firestore, phoneNumber);
    if ((await documents.get(reference))?.verifyRequestId) {
        documents.delete(reference);
    }
}

/** Deletes the profile, which ends all access of the user's remaining ID tokens, and records the work that is left. */
export function beginAccountDeletion(
    dependencies: Dependencies,
    {uid: userId, phoneNumber}: DeletedAuthUser,
): Promise<AccountDeletion> {
    return runTransaction(dependencies, async context => {
        const {collections, documents, now} = context;
        const deletionReference = getAccountDeletions(dependencies.firestore).doc(userId);
        const pendingDeletion = await documents.get(deletionReference);
        if (pendingDeletion) {
            return pendingDeletion;
        }

        const userReference = collections.users.doc(userId);
        const orgId = (await documents.get(userReference))?.orgId ?? null;
        const isClosed = orgId !== null && (await leaveOrganization(context, orgId, userId)).isClosed;
        documents.delete(userReference);
        if (phoneNumber) {
            await deleteUsedSignInCode(context, phoneNumber);
        }

        const deletion = {userId, closedOrgId: isClosed ? orgId : null, startedAt: now};
        documents.set(deletionReference, deletion);
        return deletion;
    });
}
