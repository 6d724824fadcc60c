import {buildPhotoInput} from '../buildPhotoInput';
import type {DonationInput} from '../../src/entities/Donation';
import type {StopKind} from '../../src/entities/Route';
import type {TestServer} from './setUpTestServer';

/** An organization with an admin and a driver, a donor in range, and the steps that move a donation between them. */
export async function createStaffedOrganization(server: TestServer) {
    const [donor, organization] = await Promise.all([server.createDonor(), server.createOrganization()]);
    const driver = await server.addDriver(organization);
    const {admin} = organization;

    async function createMatchedDonation(overrides: Partial<DonationInput> = {}) {
        const donationId = await server.postDonation(donor, overrides);
        await admin.call('claimDonation', {donationId});
        return donationId;
    }

    async function createAssignedDonation(overrides: Partial<DonationInput> = {}) {
        const donationId = await createMatchedDonation(overrides);
        await admin.call('assignDriver', {donationIds: [donationId], driverId: driver.id, date: null});
        return donationId;
    }

    async function findStop(donationId: string, kind: StopKind) {
        const routes = await server.listRoutes(driver.id);
        return routes.flatMap(({stops}) => stops).find(stop => stop.donationId === donationId && stop.kind === kind);
    }

    async function completeStop(donationId: string, kind: StopKind) {
        const [donation, stop] = await Promise.all([server.getDonation(donationId), findStop(donationId, kind)]);
        if (!donation?.routeId || !stop) {
            throw new Error(`Stop not found: donationId=${donationId} kind=${kind}`);
        }
        await driver.call('completeStops', {
            routeId: donation.routeId,
            stops: [{stopId: stop.id, donationId, kind}],
            doneAt: server.clock.getTime(),
            note: 'All boxes sealed',
            photo: buildPhotoInput(),
            measurement: null,
        });
    }

    async function createPickedUpDonation(overrides: Partial<DonationInput> = {}) {
        const donationId = await createAssignedDonation(overrides);
        await completeStop(donationId, 'pickup');
        return donationId;
    }

    async function createDeliveredDonation(overrides: Partial<DonationInput> = {}) {
        const donationId = await createPickedUpDonation(overrides);
        await completeStop(donationId, 'dropoff');
        return donationId;
    }

    return {
        donor,
        organization,
        admin,
        driver,
        findStop,
        completeStop,
        createMatchedDonation,
        createAssignedDonation,
        createPickedUpDonation,
        createDeliveredDonation,
    };
}
