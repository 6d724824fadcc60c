import {completeNextStop, createDriverTeam, startRoute} from '../../test/acceptance/driverRoute';
import {expect, getVisibleText} from '../../test/acceptance/fixtures';
import {setOffline} from '../../test/acceptance/network';
import {clickButton} from '../../test/acceptance/signUp';
import {SCREEN_FAULT_EVENT} from '../standIns/standInKeys';
import {captureScreen} from './captureScreen';
import {test} from './fixtures';
import {createScreenCases, dispatchWindowEvent, SCREEN_ROLES, visitScreen} from './screenCases';

const QUERY_STATES = [
    {stateName: 'loading', fault: 'pending', isOffline: false, role: 'progressbar', name: 'Loading'},
    {stateName: 'error', fault: 'failed', isOffline: false, role: 'heading', name: 'We couldn’t load this'},
    {stateName: 'uncached', fault: 'pending', isOffline: true, role: 'heading', name: /Not saved|need a connection/},
] as const;

for (const screenRole of SCREEN_ROLES) {
    for (const {stateName, fault, isOffline, role, name} of QUERY_STATES) {
        test(`${screenRole} screens: ${stateName}`, async ({town, openApp}) => {
            const {usersByRole, casesByRole} = await createScreenCases(town);
            const page = await openApp(usersByRole[screenRole]);
            await dispatchWindowEvent(page, SCREEN_FAULT_EVENT, fault);
            await setOffline(page, isOffline);

            for (const screenCase of casesByRole[screenRole].filter(({hasQuery}) => hasQuery !== false)) {
                await visitScreen(page, screenCase, async () => {
                    await captureScreen(page, `state-${stateName}-${screenCase.name}`);
                    expect.soft(await page.getByRole(role, {name}).count(), screenCase.name).toBeGreaterThan(0);
                });
            }
        });
    }
}

test('recovery from a render error', async ({town, openApp}) => {
    const page = await openApp(await town.createDonor());
    await clickButton(page, 'Create');
    await dispatchWindowEvent(page, SCREEN_FAULT_EVENT, 'renderError');
    await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
    await captureScreen(page, 'state-render-error');
});

test('queue problem of a removed driver', async ({town, openApp}) => {
    const {staff, driver, assignPickup} = await createDriverTeam(town);
    await assignPickup('lasagna');
    const page = await openApp(driver);
    await startRoute(page);
    await setOffline(page, true);
    await completeNextStop(page, 'Four trays, handed over by the chef');
    await staff.call('removeMember', {memberId: driver.id});
    await setOffline(page, false);
    await expect(getVisibleText(page, 'You’re no longer on a team')).toBeVisible();
    await expect(page.getByTestId('queue-problem')).toBeVisible();
    await captureScreen(page, 'state-removed-driver-queue');
});
