import {getCollections} from '../../functions/src/core/collections';
import type {Dependencies} from '../../functions/src/core/Dependencies';
import {executeJobs} from '../../functions/src/jobs/executeJobs';
import {scheduledJobs} from '../../functions/src/jobs/scheduledJobs';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {createFakeClock} from '../../test/server/fakeServices';
import {getEmulatorDependencies} from '../emulatorDependencies';
import {createDonationSteps} from './createDonationSteps';
import {registerUsers} from './registerUsers';
import {sampleFoods} from './sampleFoods';

const HISTORY_DAYS_AGO = [160, 128, 121, 95, 88, 66, 59, 52, 38, 31, 24, 9, 4, 2, 1];
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

async function markNotificationsRead({firestore, clock}: Dependencies): Promise<void> {
    const {docs} = await getCollections(firestore).notifications.get();
    await Promise.all(docs.map(({ref}) => ref.update({readAt: clock.getTime()})));
}

/** Fills the emulators with a fictional city: some months of deliveries, and a donation in every status. */
export async function seedCity(): Promise<void> {
    const now = Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    const clock = createFakeClock();
    const dependencies = {...getEmulatorDependencies(), clock};
    const {postFood, claimAndAssign, completeStop} = createDonationSteps(dependencies);

    clock.setTime(now - 180 * DAY_MS);
    const {pantry, staff, driver, secondDriver, restaurant, grocer, bakery, household} =
        await registerUsers(dependencies);

    const history = [
        [restaurant, sampleFoods.soup],
        [grocer, sampleFoods.cans],
        [restaurant, sampleFoods.greens],
        [bakery, sampleFoods.bread],
    ] as const;
    for (const [index, daysAgo] of HISTORY_DAYS_AGO.entries()) {
        const [donor, food] = history[index % history.length] ?? history[0];
        clock.setTime(now - daysAgo * DAY_MS);
        const donationId = await postFood(donor, food, 0, 120);
        clock.advance(10 * MINUTE_MS);
        await claimAndAssign(staff, driver, donationId);
        clock.advance(35 * MINUTE_MS);
        await completeStop(driver, donationId, 'pickup', 'Packed and waiting by the door');
        clock.advance(25 * MINUTE_MS);
        await completeStop(driver, donationId, 'dropoff', 'Left with the kitchen team');
    }

    clock.setTime(now - 20 * HOUR_MS);
    await postFood(restaurant, sampleFoods.pastries, 0, 120);
    await restaurant.call('cancelDonation', {donationId: await postFood(restaurant, sampleFoods.peas, 0, 120)});
    clock.advance(3 * HOUR_MS);
    await executeJobs(dependencies, scheduledJobs);

    await markNotificationsRead(dependencies);

    clock.setTime(now - 45 * MINUTE_MS);
    const inTransitId = await postFood(restaurant, sampleFoods.lasagna, 0, 150);
    clock.advance(10 * MINUTE_MS);
    await claimAndAssign(staff, driver, inTransitId);
    await claimAndAssign(staff, driver, await postFood(grocer, sampleFoods.peas, 0, 215));
    await claimAndAssign(pantry.admin, secondDriver, await postFood(bakery, sampleFoods.pastries, 5, 245));
    await claimAndAssign(pantry.admin, secondDriver, await postFood(grocer, sampleFoods.cans, 5, 305));

    clock.setTime(now);
    await completeStop(driver, inTransitId, 'pickup', 'Four trays, all cold');
    await staff.call('claimDonation', {donationId: await postFood(restaurant, sampleFoods.greens, 30, 180)});
    await postFood(grocer, sampleFoods.yogurt, 0, 75);
    await postFood(restaurant, sampleFoods.soup, 120, 240);
    await postFood(bakery, sampleFoods.bread, 180, 300);
    await postFood(household, sampleFoods.apples, 20 * 60, 22 * 60);
}
