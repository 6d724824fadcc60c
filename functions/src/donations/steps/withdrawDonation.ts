import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {donationMessages} from '../donationMessages';
import {applyAction} from './applyAction';
import {notifyStaff} from './notifyStaff';
import type {Actor} from './recordEvent';
import {removeClaim} from './removeClaim';

/** Cancels a donation that is not yet picked up, unmatching an Assigned one first, and tells its staff and driver. */
export async function withdrawDonation(
    context: TransactionContext,
    donation: Donation,
    actor: Actor,
): Promise<Donation> {
    const message = donationMessages.describeCancellation(donation);
    context.notifyUsers([donation.driverId], message);
    const [unassigned] = await Promise.all([
        donation.status === 'assigned' ? removeClaim(context, donation, actor) : donation,
        notifyStaff(context, donation.orgId, actor, message),
    ]);
    return applyAction(context, unassigned, 'cancel', {
        type: 'cancelled',
        actor,
        changes: {issue: null, cancellationRequest: null},
    });
}
