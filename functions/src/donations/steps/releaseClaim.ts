import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {routeMessages} from '../../routes/routeMessages';
import {enqueueBroadcast} from '../broadcasts/enqueueBroadcast';
import {donationMessages} from '../donationMessages';
import type {Actor} from './recordEvent';
import {removeClaim} from './removeClaim';

/** Unmatches a Matched or Assigned donation, and tells its donor, its driver and the other organizations in range. */
export async function releaseClaim(context: TransactionContext, donation: Donation, actor: Actor): Promise<Donation> {
    const released = await removeClaim(context, donation, actor);
    context.notifyUsers([donation.donorId], donationMessages.describeUnmatch(donation, context.now));
    context.notifyUsers([donation.driverId], routeMessages.describeRemovedStop(donation));
    enqueueBroadcast(context, released, {type: 'donation_nearby', excludedOrgId: donation.orgId});
    return released;
}
