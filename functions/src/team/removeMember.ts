import {OperationError} from '../../../src/entities/OperationError';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {endMembership} from './endMembership';
import {requireMember} from './membership';

export const removeMember = defineOperation<'removeMember'>({
    roles: ['npo_admin'],
    async run(context, {memberId}) {
        const {user} = context;
        if (memberId === user.id) {
            throw new OperationError(`memberId is the calling admin: memberId=${user.id}`, {
                code: 'conflict',
                userMessage: 'You can’t remove yourself. Make another staff member the admin first.',
            });
        }
        const orgId = requireOrgId(user);
        await endMembership(context, orgId, await requireMember(context, orgId, memberId), user);
        return null;
    },
});
