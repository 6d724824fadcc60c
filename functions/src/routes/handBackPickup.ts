import {defineOperation} from '../core/defineOperation';
import {getDonationReferences} from '../donations/getDonationReferences';
import {loadDonationForAction} from '../donations/requireAction';
import {notifyStaff} from '../donations/steps/notifyStaff';
import {unassignDonation} from '../donations/steps/unassignDonation';
import {routeMessages} from './routeMessages';

export const handBackPickup = defineOperation<'handBackPickup'>({
    roles: ['driver'],
    prefetch: getDonationReferences,
    async run(context, {donationId, reason, note}) {
        const {user, now} = context;
        const donation = await loadDonationForAction(context, donationId, 'handBack');
        await Promise.all([
            unassignDonation(context, donation, 'handBack', {
                type: 'handed_back',
                actor: user,
                reason,
                note,
                changes: {issue: {type: 'handed_back', reason, note, at: now}},
            }),
            notifyStaff(context, donation.orgId, user, routeMessages.describeHandBack(donation, reason)),
        ]);
        context.notifyUsers([donation.donorId], routeMessages.describeDelayedPickup(donation));
        return null;
    },
});
