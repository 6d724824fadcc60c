import {OperationError} from '../../../src/entities/OperationError';
import {defineOperation, requireOrgId} from '../core/defineOperation';

export const revokeInvite = defineOperation<'revokeInvite'>({
    roles: ['npo_admin'],
    async run({collections, documents, user}, {inviteCode}) {
        const orgId = requireOrgId(user);
        const reference = collections.invites.doc(inviteCode);
        const invite = await documents.get(reference);
        // Another organization's code gets the same reply as an unknown one, so this is no way to guess codes.
        if (invite?.orgId !== orgId) {
            throw new OperationError(`Invite not found: orgId=${orgId}`, {
                code: 'not-found',
                userMessage: 'That invite no longer exists.',
            });
        }
        if (invite.usedBy !== null) {
            throw new OperationError(`Invite already used: orgId=${orgId} usedBy=${invite.usedBy}`, {
                code: 'conflict',
                userMessage: 'Someone has already joined with that code. You can remove them from the team.',
            });
        }
        documents.delete(reference);
        return null;
    },
});
