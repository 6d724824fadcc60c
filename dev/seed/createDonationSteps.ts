import type {Dependencies} from '../../functions/src/core/Dependencies';
import {MINUTE_MS} from '../../src/domain/durations';
import type {Food} from '../../src/entities/Donation';
import type {StopKind} from '../../src/entities/Route';
import type {Actor} from '../../test/server/createActor';
import {createBuilders} from '../../test/server/createBuilders';
import {createReaders} from '../../test/server/createReaders';
import type {SeedDonor} from './registerUsers';

/** The steps of a donation's life, each through its real operation, at the time of `dependencies.clock`. */
export function createDonationSteps(dependencies: Dependencies) {
    const {postDonation} = createBuilders(dependencies);
    const {getDonation, getRoute} = createReaders(dependencies.firestore);

    /** The window's ends are in minutes from now. */
    function postFood(donor: SeedDonor, food: Food, startMinutes: number, endMinutes: number) {
        const windowStart = dependencies.clock.getTime() + startMinutes * MINUTE_MS;
        const windowEnd = dependencies.clock.getTime() + endMinutes * MINUTE_MS;
        const bestBefore = windowEnd + 18 * 60 * MINUTE_MS;
        return postDonation(donor, {...food, address: donor.address, windowStart, windowEnd, bestBefore});
    }

    async function claimAndAssign(staff: Actor, driver: Actor, donationId: string) {
        await staff.call('claimDonation', {donationId});
        await staff.call('assignDriver', {donationIds: [donationId], driverId: driver.id, date: null});
    }

    async function completeStop(driver: Actor, donationId: string, kind: StopKind, note: string) {
        const route = await getRoute((await getDonation(donationId))?.routeId ?? donationId);
        const stop = route?.stops.find(candidate => candidate.donationId === donationId && candidate.kind === kind);
        if (!route || !stop) {
            throw new Error(`Stop not found: donationId=${donationId} kind=${kind}`);
        }
        await driver.call('completeStops', {
            routeId: route.id,
            stops: [{stopId: stop.id, donationId, kind}],
            doneAt: dependencies.clock.getTime(),
            note,
            photo: null,
            measurement: null,
        });
    }

    return {postFood, claimAndAssign, completeStop};
}
