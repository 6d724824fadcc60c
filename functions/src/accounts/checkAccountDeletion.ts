import {OperationError} from '../../../src/entities/OperationError';
import {requireOrgId, requireUserId, type OperationHandler} from '../core/defineOperation';
import {runTransaction} from '../core/runTransaction';
import {findSuccessor} from '../team/membership';

/** Changes nothing, so it keeps no request record. A user without a role or profile can always delete the account. */
export const checkAccountDeletion: OperationHandler<'checkAccountDeletion'> = request => {
    const userId = requireUserId(request);

    return runTransaction(request.dependencies, async context => {
        const user = await context.documents.get(context.collections.users.doc(userId));
        if (user?.role !== 'npo_admin') {
            return {closesOrganization: false};
        }
        if (await findSuccessor(context, requireOrgId(user))) {
            throw new OperationError(`Admin has not transferred the role: userId=${userId}`, {
                code: 'conflict',
                userMessage:
                    'You’re the only admin. Make another staff member the admin before you delete your account.',
            });
        }
        return {closesOrganization: true};
    });
};
