import {toIsoDate} from '../../../src/domain/routeDates';
import {OperationError} from '../../../src/entities/OperationError';
import {STAFF_ROLES} from '../../../src/entities/User';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {getDonationReferences} from '../donations/getDonationReferences';
import {loadDonationForAction} from '../donations/requireAction';
import {applyAction} from '../donations/steps/applyAction';
import {routeMessages} from './routeMessages';
import {appendStop, getRouteId} from './steps/appendStop';
import {buildStopLocation} from './steps/stopLocations';

export const resendDriver = defineOperation<'resendDriver'>({
    roles: STAFF_ROLES,
    prefetch: getDonationReferences,
    async run(context, {donationId}) {
        const {collections, documents, user, now} = context;
        const donation = await loadDonationForAction(context, donationId, 'resendDriver');
        if (donation.driverId === null) {
            throw new OperationError(`Donation has no driver: donationId=${donationId}`, {
                code: 'conflict',
                userMessage: 'The driver who has this food is no longer on your team.',
            });
        }

        const organization = await documents.getExisting(collections.organizations.doc(requireOrgId(user)));
        const key = {orgId: organization.id, driverId: donation.driverId, date: toIsoDate(now, organization.timeZone)};
        await appendStop(context, key, donation, 'dropoff', buildStopLocation(organization));
        await applyAction(context, donation, 'resendDriver', {
            type: 'driver_resent',
            actor: user,
            changes: {routeId: getRouteId(key), routeDate: key.date, issue: null},
        });
        context.notifyUsers([donation.driverId], routeMessages.describeRepeatedDropoff(donation));
        return null;
    },
});
