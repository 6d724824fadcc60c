import {listStaffIds} from '../../core/listStaffIds';
import type {NotificationContent, TransactionContext} from '../../core/runTransaction';
import type {Actor} from './recordEvent';

/** Notifies the staff of `orgId`, if there is one, except `actor`. */
export async function notifyStaff(
    context: TransactionContext,
    orgId: string | null,
    actor: Actor,
    content: NotificationContent,
): Promise<void> {
    if (orgId !== null) {
        const staffIds = await listStaffIds(context, orgId);
        context.notifyUsers(
            staffIds.filter(id => id !== actor?.id),
            content,
        );
    }
}
