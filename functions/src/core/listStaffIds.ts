import type {TransactionContext} from './runTransaction';

export async function listStaffIds({collections, documents}: TransactionContext, orgId: string): Promise<string[]> {
    return (await documents.getExisting(collections.organizations.doc(orgId))).staffIds;
}
