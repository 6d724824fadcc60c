import {toReceiptIssuer} from '../../../src/entities/Delivery';
import {createForbiddenError, defineOperation} from '../core/defineOperation';

/** Returns the current details, so that a tax id or a confirmation added later also appears on earlier receipts. */
export const getReceiptIssuer = defineOperation<'getReceiptIssuer'>({
    roles: ['donor'],
    async run({collections, documents, user}, {orgId}) {
        const deliveries = collections.deliveries.where('donorId', '==', user.id).where('orgId', '==', orgId);
        if ((await documents.count(deliveries.limit(1))) === 0) {
            throw createForbiddenError(`Donor has no delivery to the organization: userId=${user.id} orgId=${orgId}`);
        }
        return toReceiptIssuer(await documents.getExisting(collections.organizations.doc(orgId)));
    },
});
