import type {DonationIssue} from '../../../src/entities/Donation';
import type {Member} from '../../../src/entities/Organization';
import {listActiveDonations} from '../accounts/listActiveDonations';
import {listStaffIds} from '../core/listStaffIds';
import type {TransactionContext} from '../core/runTransaction';
import type {Actor} from '../donations/steps/recordEvent';
import {saveDonation} from '../donations/steps/saveDonation';
import {unassignDonation} from '../donations/steps/unassignDonation';
import {routeMessages} from '../routes/routeMessages';
import {teamMessages} from './teamMessages';

/** Food on board stays In transit, with its dropoff stop, until the staff confirm receipt. */
async function releaseAssignments(
    context: TransactionContext,
    orgId: string,
    driverId: string,
    actor: Actor,
): Promise<void> {
    const donations = (await listActiveDonations(context, 'driverId', driverId)).filter(
        donation => donation.orgId === orgId,
    );
    const assigned = donations.filter(({status}) => status === 'assigned');
    const onBoard = donations.filter(({status}) => status === 'picked_up');
    const issue: DonationIssue = {type: 'driver_removed', reason: null, note: '', at: context.now};

    for (const donation of assigned) {
        await unassignDonation(context, donation, 'changeDriver', {type: 'unassigned', actor, changes: {issue}});
        context.notifyUsers([donation.donorId], routeMessages.describeDelayedPickup(donation));
    }
    for (const donation of onBoard) {
        await saveDonation(context, {...donation, issue});
    }

    // The admin who removes the driver is notified too, since the Team screen does not show the driver's donations.
    const staffIds = await listStaffIds(context, orgId);
    if (assigned.length > 0) {
        context.notifyUsers(staffIds, teamMessages.describeUnassignedDonations(assigned));
    }
    if (onBoard.length > 0) {
        context.notifyUsers(staffIds, teamMessages.describeFoodOnBoard(onBoard));
    }
}

async function removeStaffId({collections, documents}: TransactionContext, orgId: string, userId: string) {
    const reference = collections.organizations.doc(orgId);
    const organization = await documents.getExisting(reference);
    documents.set(reference, {...organization, staffIds: organization.staffIds.filter(id => id !== userId)});
}

/** Takes a member off the team. The profile stays without a role, so the app shows Role Setup. */
export async function endMembership(
    context: TransactionContext,
    orgId: string,
    member: Member,
    actor: Actor,
): Promise<void> {
    const {collections, documents} = context;
    const userReference = collections.users.doc(member.id);
    documents.set(userReference, {...(await documents.getExisting(userReference)), role: null, orgId: null});
    documents.delete(collections.getMembers(orgId).doc(member.id));
    if (member.role === 'driver') {
        await releaseAssignments(context, orgId, member.id, actor);
    } else {
        await removeStaffId(context, orgId, member.id);
    }
}
