import type {Donation} from '../../../src/entities/Donation';
import type {Organization} from '../../../src/entities/Organization';
import type {NotificationContent} from '../core/runTransaction';
import {summarizeDonations} from '../donations/buildMessage';

// No text names a person, so that a deleted account leaves no name in other users' notifications.
export const teamMessages = {
    describePromotion({name}: Organization): NotificationContent {
        const body = `You manage the team and settings of ${name}.`;
        return {donationId: null, type: 'plan_changed', title: 'You’re now the admin', body};
    },

    describeMovedDropoff({name}: Organization): NotificationContent {
        const body = `${name} has a new address. Check your dropoff before you drive there.`;
        return {donationId: null, type: 'plan_changed', title: 'Dropoff address changed', body};
    },

    describeUnassignedDonations(donations: readonly Donation[]): NotificationContent {
        const {donationId, subject} = summarizeDonations(donations);
        const body = `A driver left the team. Assign another driver to ${subject}.`;
        return {donationId, type: 'needs_attention', title: 'Driver needed', body};
    },

    describeFoodOnBoard(donations: readonly Donation[]): NotificationContent {
        const {donationId, subject} = summarizeDonations(donations);
        const body = `A driver left the team with ${subject} still on board. Confirm receipt once the food arrives.`;
        return {donationId, type: 'needs_attention', title: 'Food still on board', body};
    },

    describeDayOffConflict(dateText: string, donations: readonly Donation[]): NotificationContent {
        const {donationId, subject} = summarizeDonations(donations);
        const body = `The driver of ${subject} marked ${dateText} as a day off. Check whether you need another driver.`;
        return {donationId, type: 'needs_attention', title: 'Driver has a day off', body};
    },
};
