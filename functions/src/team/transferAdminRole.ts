import {OperationError} from '../../../src/entities/OperationError';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {promoteToAdmin, requireMember, setMemberRole} from './membership';

export const transferAdminRole = defineOperation<'transferAdminRole'>({
    roles: ['npo_admin'],
    async run(context, {memberId}) {
        const orgId = requireOrgId(context.user);
        const successor = await requireMember(context, orgId, memberId);
        if (successor.role !== 'npo_member') {
            throw new OperationError(`Member cannot become admin: memberId=${memberId} role=${successor.role}`, {
                code: 'conflict',
                userMessage: 'Choose another staff member. A driver can’t be the admin.',
            });
        }
        await promoteToAdmin(context, orgId, successor);
        await setMemberRole(context, orgId, await requireMember(context, orgId, context.userId), 'npo_member');
        return null;
    },
});
