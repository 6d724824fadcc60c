import {STAFF_ROLES} from '../../../src/entities/User';
import {createForbiddenError, defineOperation, type OperationContext} from '../core/defineOperation';

async function canReadIssuer({collections, documents, user}: OperationContext, orgId: string): Promise<boolean> {
    if (user.role !== 'donor') {
        return user.orgId === orgId;
    }
    const query = collections.deliveries.where('donorId', '==', user.id).where('orgId', '==', orgId);
    return (await documents.count(query.limit(1))) > 0;
}

/** Returns the current details, so that a tax id or a confirmation added later also appears on earlier receipts. */
export const getReceiptIssuer = defineOperation<'getReceiptIssuer'>({
    roles: ['donor', ...STAFF_ROLES],
    async run(context, {orgId}) {
        const {collections, documents, user} = context;
        if (!(await canReadIssuer(context, orgId))) {
            throw createForbiddenError(`User has no receipt from the organization: userId=${user.id} orgId=${orgId}`);
        }
        const organization = await documents.getExisting(collections.organizations.doc(orgId));
        return {
            name: organization.name,
            address: organization.address.text,
            taxId: organization.taxId,
            isStatementConfirmed: organization.receiptStatementConfirmedAt !== null,
        };
    },
});
