import type {UnitSystem} from '../../../../src/entities/User';
import type {NotificationContent, TransactionContext} from '../../core/runTransaction';

/** For a text with a weight or a temperature, which each recipient reads in the units of their profile. */
export async function notifyInUserUnits(
    {collections, documents, notifyUsers}: TransactionContext,
    userIds: readonly (string | null)[],
    buildContent: (unitSystem: UnitSystem) => NotificationContent,
): Promise<void> {
    const references = userIds.filter(id => id !== null).map(id => collections.users.doc(id));
    await documents.prefetch(references);
    for (const reference of references) {
        const user = await documents.get(reference);
        if (user) {
            notifyUsers([user.id], buildContent(user.preferences.unitSystem));
        }
    }
}
