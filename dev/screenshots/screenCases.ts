import type {Page} from '@playwright/test';
import type {ScreenName} from '../../src/navigation/screenDefinitions';
import type {TabName} from '../../src/navigation/tabs';
import type {Town} from '../../test/acceptance/createTown';
import {createDriverTeam} from '../../test/acceptance/driverRoute';
import {selectTab} from '../../test/acceptance/fixtures';
import {buildSeriesInput} from '../../test/buildSeries';
import {createDonationSteps} from '../seed/createDonationSteps';
import {sampleFoods} from '../seed/sampleFoods';
import {OPEN_SCREEN_EVENT} from '../standIns/standInKeys';

export const SCREEN_ROLES = ['donor', 'staff', 'driver'] as const;

type ScreenCase = {name: string; hasQuery?: false} & ({tab: TabName} | {screen: ScreenName; props?: object});

/** One user of each role, with a donation in each status, and the screens that each of them reaches. */
export async function createScreenCases(town: Town) {
    const {organization, staff, driver, assignPickup} = await createDriverTeam(town);
    const {donor, donationId} = await assignPickup('lasagna');
    await assignPickup('peas');
    const postFood = (foodName: keyof typeof sampleFoods) => town.postDonation(donor, sampleFoods[foodName]);
    const [openId, matchedId, deliveredId] = [
        await postFood('yogurt'),
        await postFood('bread'),
        await postFood('apples'),
    ];
    await staff.call('claimDonation', {donationId: matchedId});
    const {claimAndAssign, completeStop} = createDonationSteps(town.dependencies);
    // Another driver delivers, so that the first one's route stays planned.
    const otherDriver = await town.addDriver(organization, {displayName: 'Lena Fischer'});
    await claimAndAssign(staff, otherDriver, deliveredId);
    await completeStop(otherDriver, deliveredId, 'pickup', 'Six boxes');
    await completeStop(otherDriver, deliveredId, 'dropoff', 'Left with the kitchen');
    const seriesId = `${donor.id}-bread`;
    await donor.call('saveSeries', {seriesId, series: buildSeriesInput({address: town.buildAddress()})});
    const [route] = await town.listRoutes(driver.id);
    const routeId = route?.id;
    const stopId = route?.stops.find(stop => stop.donationId === donationId && stop.kind === 'pickup')?.id;

    const casesByRole: Record<(typeof SCREEN_ROLES)[number], ScreenCase[]> = {
        donor: [
            {name: 'donor-home', tab: 'Donations'},
            {name: 'impact', tab: 'Impact'},
            {name: 'alerts', tab: 'Alerts'},
            {name: 'profile', tab: 'Profile', hasQuery: false},
            {name: 'profile-edit', screen: 'Profile/Edit', hasQuery: false},
            {name: 'donor-form', screen: 'Donor/DonationForm', hasQuery: false},
            {name: 'donor-edit', screen: 'Donor/DonationForm', props: {donationId: openId}},
            {name: 'donor-weekly', screen: 'Donor/Weekly'},
            {name: 'donor-series', screen: 'Donor/SeriesDetail', props: {seriesId}},
            {name: 'donor-series-form', screen: 'Donor/SeriesForm', props: {seriesId}},
            {name: 'detail', screen: 'Donation/Detail', props: {donationId}},
            {name: 'detail-request-cancellation', screen: 'Donation/RequestCancellation', props: {donationId}},
            {name: 'impact-yearly-list', screen: 'Impact/YearlyList'},
            {name: 'impact-receipt', screen: 'Impact/Receipt', props: {donationId: deliveredId}},
        ],
        staff: [
            {name: 'nonprofit-feed', tab: 'Nearby'},
            {name: 'nonprofit-pickups', tab: 'Pickups'},
            {name: 'nonprofit-attention', screen: 'Nonprofit/Attention'},
            {name: 'nonprofit-assign', screen: 'Nonprofit/AssignDriver', props: {donationIds: [matchedId]}},
            {name: 'nonprofit-routes', screen: 'Nonprofit/Routes'},
            {name: 'detail-confirm-receipt', screen: 'Donation/ConfirmReceipt', props: {donationId: deliveredId}},
            {name: 'team', screen: 'Team/Members'},
            {name: 'team-organization', screen: 'Team/Organization'},
        ],
        driver: [
            {name: 'driver-route', tab: 'Route'},
            {name: 'driver-complete', screen: 'Driver/CompleteStop', props: {routeId, stopId}},
            {name: 'driver-report-issue', screen: 'Driver/ReportIssue', props: {routeId, stopId}},
            {name: 'driver-hand-back', screen: 'Driver/HandBack', props: {donationId}},
            {name: 'driver-suggestion', screen: 'Driver/SuggestOrder', props: {routeId}},
            {name: 'driver-days-off', screen: 'Driver/DaysOff'},
        ],
    };
    return {usersByRole: {donor, staff, driver}, casesByRole};
}

export function dispatchWindowEvent(page: Page, type: string, detail: unknown) {
    return page.evaluate(event => window.dispatchEvent(new CustomEvent(event.type, event)), {type, detail});
}

/** Shows the screen of `screenCase` while `capture` runs. */
export async function visitScreen(page: Page, screenCase: ScreenCase, capture: () => Promise<void>) {
    if ('tab' in screenCase) {
        await selectTab(page, screenCase.tab);
        await capture();
        return;
    }
    await dispatchWindowEvent(page, OPEN_SCREEN_EVENT, {name: screenCase.screen, props: screenCase.props});
    await capture();
    await page.getByRole('button', {name: /^(Back|Close)$/}).click();
}
