import {OperationError} from '../../../src/entities/OperationError';
import type {Member} from '../../../src/entities/Organization';
import type {TransactionContext} from '../core/runTransaction';
import {teamMessages} from './teamMessages';

export async function requireMember(
    {collections, documents}: TransactionContext,
    orgId: string,
    memberId: string,
): Promise<Member> {
    const member = await documents.get(collections.getMembers(orgId).doc(memberId));
    if (!member) {
        throw new OperationError(`Member not found: orgId=${orgId} memberId=${memberId}`, {
            code: 'not-found',
            userMessage: 'That person is no longer on your team.',
        });
    }
    return member;
}

/** Changes the role in both places that hold it: the profile, which the rules read, and the member document. */
export async function setMemberRole(
    {collections, documents}: TransactionContext,
    orgId: string,
    member: Member,
    role: Member['role'],
): Promise<void> {
    const userReference = collections.users.doc(member.id);
    documents.set(userReference, {...(await documents.getExisting(userReference)), role});
    documents.set(collections.getMembers(orgId).doc(member.id), {...member, role});
}

export async function promoteToAdmin(context: TransactionContext, orgId: string, member: Member): Promise<void> {
    const organization = await context.documents.getExisting(context.collections.organizations.doc(orgId));
    await setMemberRole(context, orgId, member, 'npo_admin');
    context.notifyUsers([member.id], teamMessages.describePromotion(organization));
}

/** The staff member who has been on the team longest, not counting the admin. */
export async function findSuccessor(
    {collections, documents}: TransactionContext,
    orgId: string,
): Promise<Member | undefined> {
    const members = await documents.list(collections.getMembers(orgId).where('role', '==', 'npo_member'));
    return members.sort((first, second) => first.joinedAt - second.joinedAt)[0];
}
