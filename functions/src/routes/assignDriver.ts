import {getDefaultRouteDate, listRouteDates} from '../../../src/domain/routeDates';
import type {Donation} from '../../../src/entities/Donation';
import type {EpochMs, IsoDate} from '../../../src/entities/fields';
import {createInvalidInputError, OperationError} from '../../../src/entities/OperationError';
import type {Organization} from '../../../src/entities/Organization';
import {STAFF_ROLES, type User} from '../../../src/entities/User';
import {defineOperation, requireOrgId, type OperationContext} from '../core/defineOperation';
import {quoteTitle} from '../donations/buildMessage';
import {getDonationReferences} from '../donations/getDonationReferences';
import {requireAction, requireDonation} from '../donations/requireAction';
import {applyAction} from '../donations/steps/applyAction';
import {unassignDonation} from '../donations/steps/unassignDonation';
import {routeMessages} from './routeMessages';
import {appendStop, getRouteId} from './steps/appendStop';
import {buildStopLocation} from './steps/stopLocations';

async function loadAssignableDonation(context: OperationContext, donationId: string): Promise<Donation> {
    const donation = await requireDonation(context, donationId);
    requireAction(context, donation, donation.status === 'assigned' ? 'changeDriver' : 'assignDriver');
    return donation;
}

/** Reads the profile and not the member document, because it can be prefetched without the organization's id. */
async function requireDriver({collections, documents}: OperationContext, orgId: string, driverId: string) {
    const driver = await documents.get(collections.users.doc(driverId));
    if (driver?.role !== 'driver' || driver.orgId !== orgId) {
        throw new OperationError(`User is not a driver of the organization: driverId=${driverId} orgId=${orgId}`, {
            code: 'conflict',
            userMessage: 'That driver is no longer on your team.',
        });
    }
    return driver;
}

function chooseRouteDate(donation: Donation, requestedDate: IsoDate | null, timeZone: string, now: EpochMs): IsoDate {
    if (requestedDate !== null && !listRouteDates(donation, timeZone, now).includes(requestedDate)) {
        throw createInvalidInputError({date: `${quoteTitle(donation)} can’t be picked up on that day.`});
    }
    return requestedDate ?? getDefaultRouteDate(donation, timeZone, now);
}

async function assignDonation(
    context: OperationContext,
    donation: Donation,
    {organization, driver, date}: {organization: Organization; driver: User; date: IsoDate},
): Promise<void> {
    const {collections, documents, user: actor} = context;
    const matched =
        donation.status === 'assigned'
            ? await unassignDonation(context, donation, 'changeDriver', {type: 'unassigned', actor})
            : donation;
    const key = {orgId: organization.id, driverId: driver.id, date};
    const contact = await documents.getExisting(collections.donationContacts.doc(donation.id));
    await appendStop(context, key, donation, 'pickup', buildStopLocation(contact));
    await appendStop(context, key, donation, 'dropoff', buildStopLocation(organization));
    await applyAction(context, matched, 'assignDriver', {
        type: 'assigned',
        actor,
        changes: {
            driverId: driver.id,
            driverName: driver.displayName,
            routeId: getRouteId(key),
            routeDate: date,
            issue: null,
        },
    });

    context.notifyUsers([donation.donorId], routeMessages.describeAssignment(donation, date));
    if (donation.driverId !== driver.id) {
        context.notifyUsers([donation.driverId], routeMessages.describeRemovedStop(donation));
    }
}

export const assignDriver = defineOperation<'assignDriver'>({
    roles: STAFF_ROLES,
    prefetch: (collections, {donationIds, driverId}) => [
        collections.users.doc(driverId),
        ...donationIds.flatMap(donationId => getDonationReferences(collections, {donationId})),
    ],
    async run(context, {donationIds, driverId, date: requestedDate}) {
        const {collections, documents, user, now} = context;
        const orgId = requireOrgId(user);
        const donations = await Promise.all([...new Set(donationIds)].map(id => loadAssignableDonation(context, id)));
        const driver = await requireDriver(context, orgId, driverId);

        // The organization's zone decides the date. It is nearly always the pickup's, so the routes are read with it.
        const likelyRouteIds = donations.flatMap(donation => [
            getRouteId({orgId, driverId, date: requestedDate ?? getDefaultRouteDate(donation, donation.timeZone, now)}),
            ...(donation.routeId === null ? [] : [donation.routeId]),
        ]);
        const organizationReference = collections.organizations.doc(orgId);
        const routeReferences = [...new Set(likelyRouteIds)].map(id => collections.routes.doc(id));
        await documents.prefetch([organizationReference, ...routeReferences]);
        const organization = await documents.getExisting(organizationReference);

        const assignedDonationsByDate = new Map<IsoDate, Donation[]>();
        for (const donation of donations) {
            const date = chooseRouteDate(donation, requestedDate, organization.timeZone, now);
            if (donation.driverId !== driverId || donation.routeDate !== date) {
                await assignDonation(context, donation, {organization, driver, date});
                assignedDonationsByDate.set(date, [...(assignedDonationsByDate.get(date) ?? []), donation]);
            }
        }
        for (const [date, assignedDonations] of assignedDonationsByDate) {
            context.notifyUsers([driverId], routeMessages.describeAddedPickups(assignedDonations, date));
        }
        return null;
    },
});
