import {getRemainingQuantity} from '../../../../src/domain/measurements';
import type {Donation} from '../../../../src/entities/Donation';
import type {IssueReason} from '../../../../src/entities/Issue';
import {donationMessages} from '../../donations/donationMessages';
import {applyAction} from '../../donations/steps/applyAction';
import {checkTemperature} from '../../donations/steps/checkTemperature';
import {notifyInUserUnits} from '../../donations/steps/notifyInUserUnits';
import {unassignDonation} from '../../donations/steps/unassignDonation';
import {recordDelivery} from '../../records/recordDelivery';
import {routeMessages} from '../routeMessages';
import type {StopEntry, StopEntryContext} from './StopEntry';

export function getEntryEventDetails({user}: StopEntryContext, {doneAt, note, photoUrl, failureReason}: StopEntry) {
    return {actor: user, at: doneAt, note, photoUrl, reason: failureReason};
}

function buildIssue(type: 'pickup_failed' | 'dropoff_failed', {failureReason, note, doneAt}: StopEntry) {
    return {type, reason: failureReason, note, at: doneAt};
}

export async function completePickup(context: StopEntryContext, donation: Donation, entry: StopEntry): Promise<void> {
    const {organization} = context;
    const {staffIds} = organization;
    const pickedUp = await applyAction(context, donation, 'pickUp', {
        ...getEntryEventDetails(context, entry),
        type: 'picked_up',
        changes: {collected: entry.measurement, pickedUpAt: entry.doneAt, cancellationRequest: null},
    });

    const recipientIds = [donation.donorId, ...staffIds];
    if (getRemainingQuantity(pickedUp) > 0) {
        await notifyInUserUnits(context, recipientIds, unitSystem =>
            donationMessages.describePartialPickup(pickedUp, unitSystem),
        );
    } else {
        context.notifyUsers(recipientIds, donationMessages.describePickup(pickedUp));
    }
    if (donation.cancellationRequest) {
        context.notifyUsers([donation.donorId], donationMessages.describeOvertakenCancellation(pickedUp));
    }
    await checkTemperature(context, pickedUp, organization, staffIds);
}

/** The caller notifies the staff, once for all the dropoffs of a request. */
export async function completeDropoff(context: StopEntryContext, donation: Donation, entry: StopEntry): Promise<void> {
    const delivered = await applyAction(context, donation, 'deliver', {
        ...getEntryEventDetails(context, entry),
        type: 'delivered',
        changes: {deliveredAt: entry.doneAt, issue: null},
    });
    context.notifyUsers([donation.donorId], donationMessages.describeDelivery(delivered));
    await recordDelivery(context, delivered);
}

export async function failPickup(
    context: StopEntryContext,
    donation: Donation,
    entry: StopEntry,
    reason: IssueReason,
): Promise<void> {
    await unassignDonation(context, donation, 'failPickup', {
        ...getEntryEventDetails(context, entry),
        type: 'pickup_failed',
        changes: {issue: buildIssue('pickup_failed', entry)},
    });
    context.notifyUsers(context.organization.staffIds, routeMessages.describeFailedPickup(donation, reason));
    context.notifyUsers([donation.donorId], routeMessages.describeDelayedPickup(donation));
}

export async function failDropoff(
    context: StopEntryContext,
    donation: Donation,
    entry: StopEntry,
    reason: IssueReason,
): Promise<void> {
    await applyAction(context, donation, 'failDropoff', {
        ...getEntryEventDetails(context, entry),
        type: 'dropoff_failed',
        changes: {issue: buildIssue('dropoff_failed', entry)},
    });
    context.notifyUsers(context.organization.staffIds, routeMessages.describeFailedDropoff(donation, reason));
}
