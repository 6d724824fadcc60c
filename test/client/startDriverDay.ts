import type {Stop} from '../../src/entities/Route';
import type {StopProof} from '../../src/stores/stopQueue/createQueueActions';
import {buildPhotoInput} from '../buildPhotoInput';
import type {DeviceTests} from './setUpDeviceTests';
import {waitForState} from './waitForState';

const STOP_EVENT_TYPES = ['picked_up', 'delivered', 'pickup_failed', 'dropoff_failed', 'proof_added'];

/** A signed-in driver whose device has loaded a route of `donationCount` pickups, each followed by its dropoff. */
export async function startDriverDay({server, startDevice}: DeviceTests, donationCount = 1) {
    const [donor, organization] = await Promise.all([server.createDonor(), server.createOrganization()]);
    const driver = await server.addDriver(organization);
    const donationIds: string[] = [];
    while (donationIds.length < donationCount) {
        const donationId = await server.postDonation(donor);
        await organization.admin.call('claimDonation', {donationId});
        donationIds.push(donationId);
    }
    await organization.admin.call('assignDriver', {donationIds, driverId: driver.id, date: null});

    const device = await startDevice(driver.id);
    await device.waitForRoutes();
    await waitForState(device.client.serverRoutes, ({routes}) => routes?.length);
    const [route] = device.getRoutes();

    return {
        donor,
        organization,
        driver,
        donationIds,
        device,
        route,
        stops: route.stops,

        completeStop: (stop: Stop, proof: Partial<StopProof> = {}) =>
            device.client.stopQueue.completeStops(route, [stop], {
                note: '',
                photo: buildPhotoInput(),
                measurement: null,
                ...proof,
            }),

        /** What the server has stored of the driver's work. */
        async readServerState() {
            const events = await Promise.all(donationIds.map(server.listEvents));
            return {
                eventTypes: events.map(list =>
                    list.map(({type}) => type).filter(type => STOP_EVENT_TYPES.includes(type)),
                ),
                photoCount: (await server.listDocuments('photos', {ownerId: driver.id})).length,
                reportCount: (await server.listDocuments('reports', {orgId: organization.id})).length,
            };
        },

        /** What the device still stores of it. */
        getStoredCounts: () => ({
            entryCount: device.queueStorage.values.size,
            fileCount: device.fileStorage.files.size,
        }),
    };
}
