import {STAFF_ROLES} from '../../../src/entities/User';
import type {TransactionContext} from './runTransaction';

export async function listStaffIds({collections, documents}: TransactionContext, orgId: string): Promise<string[]> {
    const staff = await documents.list(collections.getMembers(orgId).where('role', 'in', STAFF_ROLES));
    return staff.map(member => member.id);
}
