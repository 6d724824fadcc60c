import {ISSUE_REASON_LABELS} from '../../../src/domain/labels';
import type {Donation} from '../../../src/entities/Donation';
import type {IsoDate} from '../../../src/entities/fields';
import type {IssueReason} from '../../../src/entities/Issue';
import type {ConflictReport} from '../../../src/entities/Report';
import type {NotificationContent} from '../core/runTransaction';
import {buildMessage, getOrganizationName, quoteTitle} from '../donations/buildMessage';
import {formatMessageDate} from '../donations/formatMessageTime';

export const routeMessages = {
    describeAssignment(donation: Donation, date: IsoDate) {
        const body = `A driver from ${getOrganizationName(donation)} will pick up ${quoteTitle(donation)} on ${formatMessageDate(date)}.`;
        return buildMessage(donation, 'assigned', 'Driver assigned', body);
    },

    describeAddedPickups(donations: Donation[], date: IsoDate): NotificationContent {
        const [donation] = donations;
        const routeText = `on your route for ${formatMessageDate(date)}`;
        if (donation && donations.length === 1) {
            return buildMessage(donation, 'assigned', 'New pickup', `${quoteTitle(donation)} is ${routeText}.`);
        }
        const body = `${donations.length} new pickups are ${routeText}.`;
        return {donationId: null, type: 'assigned', title: 'New pickups', body};
    },

    describeRepeatedDropoff(donation: Donation) {
        const body = `Please take ${quoteTitle(donation)} to ${getOrganizationName(donation)} again.`;
        return buildMessage(donation, 'assigned', 'Dropoff added', body);
    },

    describeRemovedStop(donation: Donation): NotificationContent {
        const body = `You no longer need to pick up ${quoteTitle(donation)}.`;
        // The driver can no longer read the donation, so the notification does not link to it.
        return {donationId: null, type: 'plan_changed', title: 'Pickup taken off your route', body};
    },

    describeReorder(date: IsoDate): NotificationContent {
        const body = `Your stops for ${formatMessageDate(date)} are in a new order.`;
        return {donationId: null, type: 'plan_changed', title: 'Route updated', body};
    },

    describeHandBack(donation: Donation, reason: IssueReason) {
        const body = `${quoteTitle(donation)} needs another driver. Reason: ${ISSUE_REASON_LABELS[reason]}.`;
        return buildMessage(donation, 'needs_attention', 'Pickup handed back', body);
    },

    describeFailedPickup(donation: Donation, reason: IssueReason) {
        const body = `The driver couldn’t pick up ${quoteTitle(donation)}. Reason: ${ISSUE_REASON_LABELS[reason]}.`;
        return buildMessage(donation, 'needs_attention', 'Pickup failed', body);
    },

    describeDelayedPickup(donation: Donation) {
        const body = `The driver couldn’t pick up ${quoteTitle(donation)}. ${getOrganizationName(donation)} has been told and still has it matched.`;
        return buildMessage(donation, 'plan_changed', 'Pickup delayed', body);
    },

    describeFailedDropoff(donation: Donation, reason: IssueReason) {
        const body = `The driver still has ${quoteTitle(donation)}. Reason: ${ISSUE_REASON_LABELS[reason]}.`;
        return buildMessage(donation, 'needs_attention', 'Dropoff failed', body);
    },

    describeConflict({donationId, donationTitle, stopKind, stopStatus}: ConflictReport) {
        const outcome = stopStatus === 'done' ? 'marked as done' : 'reported a problem with';
        const body = `A driver ${outcome} the ${stopKind} of ${quoteTitle({title: donationTitle})} after the plan had changed. Check where the food is.`;
        return buildMessage({id: donationId}, 'needs_attention', 'Offline conflict', body);
    },
};
