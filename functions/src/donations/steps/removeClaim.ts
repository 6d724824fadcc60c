import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {removePendingStops} from '../../routes/steps/removePendingStops';
import {applyAction} from './applyAction';
import type {Actor} from './recordEvent';
import {UNCLAIMED_FIELDS} from './unclaimedFields';

/** Returns a Matched or Assigned donation to Open, with nothing left of the claim. Notifies nobody. */
export async function removeClaim(context: TransactionContext, donation: Donation, actor: Actor): Promise<Donation> {
    await removePendingStops(context, donation);
    return applyAction(context, donation, 'unmatch', {
        type: 'unmatched',
        actor,
        changes: {...UNCLAIMED_FIELDS, sentAlerts: donation.sentAlerts.filter(alert => alert === 'expiring')},
    });
}
