import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {removePendingStops} from '../../routes/steps/removePendingStops';
import {applyAction} from './applyAction';
import type {EventDetails} from './recordEvent';
import {UNASSIGNED_FIELDS} from './unclaimedFields';

/** Returns an Assigned donation to Matched and removes its pending stops. Notifies nobody. */
export async function unassignDonation(
    context: TransactionContext,
    donation: Donation,
    action: 'changeDriver' | 'handBack' | 'failPickup',
    details: EventDetails,
): Promise<Donation> {
    await removePendingStops(context, donation);
    return applyAction(context, donation, action, {...details, changes: {...details.changes, ...UNASSIGNED_FIELDS}});
}
