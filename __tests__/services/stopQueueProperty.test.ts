import fc from 'fast-check';
import {buildJpeg, buildJpegSegment, buildPhotoInput} from '../../test/buildPhotoInput';
import {countPendingEntries} from '../../test/client/countPendingEntries';
import {setUpDeviceTests} from '../../test/client/setUpDeviceTests';
import {startDriverDay} from '../../test/client/startDriverDay';

const tests = setUpDeviceTests();
const {server} = tests;

const SEED = 20270310;
const RUN_COUNT = 12;
const DONATION_COUNT = 5;

const stepArbitrary = fc.oneof(
    {weight: 6, arbitrary: fc.constant('completeStop')},
    {weight: 2, arbitrary: fc.constant('disconnect')},
    {weight: 1, arbitrary: fc.constant('reconnect')},
    {weight: 2, arbitrary: fc.constant('restart')},
    {weight: 3, arbitrary: fc.constantFrom('lostResponse', 'lostRequest')},
    {weight: 2, arbitrary: fc.constant('sendAll')},
    {weight: 2, arbitrary: fc.constant('unmatch')},
);

/** Returns the stops whose completion the queue accepted, in order. */
async function runSteps(day, steps) {
    const {device, organization} = day;
    const acceptedStops = [];
    const stepFunctions = {
        async completeStop() {
            const stop = device.getRoutes()[0]?.stops.find(({status}) => status === 'pending');
            if (stop) {
                const photo = buildPhotoInput(buildJpeg(buildJpegSegment(0xfe, stop.id)));
                await day.completeStop(stop, {note: stop.id, photo});
                acceptedStops.push(stop);
            }
        },
        disconnect: () => device.setOnline(false),
        reconnect: () => device.setOnline(true),
        restart: () => device.restart().then(device.waitForRoutes),
        lostResponse: () => device.faults.push('lostResponse'),
        lostRequest: () => device.faults.push('lostRequest'),
        sendAll: () => Promise.allSettled([device.client.stopQueue.sendAll()]),
        async unmatch() {
            const donations = await Promise.all(day.donationIds.map(server.getDonation));
            const donation = donations.find(({status}) => status === 'assigned');
            // The server refuses when a pickup that is being sent commits first.
            await Promise.allSettled([
                donation && organization.admin.call('unmatchDonation', {donationId: donation.id}),
            ]);
        },
    };
    for (const step of steps) {
        await stepFunctions[step]();
    }
    return acceptedStops;
}

async function sendRemainingEntries({device}) {
    device.setOnline(true);
    while (countPendingEntries(device.client.stopQueue) > 0) {
        await Promise.allSettled([device.client.stopQueue.sendAll()]);
    }
}

/** The notes of the driver's documents in the order of their commits. Each note is the id of its stop. */
async function listStoredNotes(collection, driverField, driverId) {
    const {docs} = await server.firestore.collection(collection).where(driverField, '==', driverId).get();
    return docs.map(doc => ({note: doc.get('note'), commitTime: doc.createTime.valueOf()}));
}

test('applies each accepted completion exactly once and in order, or shows it as a conflict', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {minLength: 16, maxLength: 28});
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
        const day = await startDriverDay(tests, DONATION_COUNT);
        const acceptedStops = await runSteps(day, steps);
        await sendRemainingEntries(day);

        const events = await listStoredNotes('statusEvents', 'actorId', day.driver.id);
        const reports = await listStoredNotes('reports', 'driverId', day.driver.id);
        const commits = [...events, ...reports].sort((a, b) => a.commitTime.localeCompare(b.commitTime));
        expect(commits.map(({note}) => note)).toEqual(acceptedStops.map(({id}) => id));
        const problems = day.device.getProblems().map(({type, stops}) => `${type}:${stops[0].stopId}`);
        expect(problems.sort()).toEqual(reports.map(({note}) => `conflict:${note}`).sort());
        expect((await day.readServerState()).photoCount).toBe(acceptedStops.length);
    });

    await fc.assert(property.afterEach(tests.closeDevices), {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true});
}, 300_000);
