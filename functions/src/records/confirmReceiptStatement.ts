import {defineOperation, requireOrgId} from '../core/defineOperation';

export const confirmReceiptStatement = defineOperation<'confirmReceiptStatement'>({
    roles: ['npo_admin'],
    async run({collections, documents, user, now}) {
        const reference = collections.organizations.doc(requireOrgId(user));
        const organization = await documents.getExisting(reference);
        if (organization.receiptStatementConfirmedAt === null) {
            documents.set(reference, {...organization, receiptStatementConfirmedAt: now});
        }
        return null;
    },
});
