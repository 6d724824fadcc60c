import {act, fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS, MINUTE_MS} from '../../src/domain/durations';
import {OperationError} from '../../src/entities/OperationError';
import {AssignDriverScreen} from '../../src/screens/Nonprofit/AssignDriverScreen';
import {buildDonationQuery, buildOrganizationQuery} from '../../src/services/queries/documentQueries';
import {buildRoutesByDateQuery} from '../../src/services/queries/routeQueries';
import {buildMembersQuery} from '../../src/services/queries/teamQueries';
import {
    buildDonation,
    buildMember,
    buildOrganization,
    buildRoute,
    buildStopPair,
    buildUser,
} from '../../test/buildEntities';
import {renderScreen} from '../../test/renderScreen';

jest.useFakeTimers({now: Date.parse('2027-03-10T10:00-05:00')});

const [TODAY, TOMORROW] = ['2027-03-10', '2027-03-11'];
const diego = buildMember();
const lena = buildMember({id: 'lena', displayName: 'Lena Fischer', daysOff: [TOMORROW]});
const twoDayDonation = buildDonation({status: 'matched', windowEnd: Date.now() + DAY_MS});

function renderAssignDriver({
    donations = [twoDayDonation],
    members = [diego, lena],
    routes = [],
    role = 'npo_admin',
} = {}) {
    return renderScreen(<AssignDriverScreen donationIds={donations.map(({id}) => id)} />, {
        user: buildUser(role),
        queries: [
            [buildOrganizationQuery('org'), [buildOrganization()]],
            [buildMembersQuery('org'), [buildMember({id: role, role, displayName: 'Ada Okafor'}), ...members]],
            [buildRoutesByDateQuery('org', TODAY), routes],
            [buildRoutesByDateQuery('org', TOMORROW), []],
            ...donations.map(donation => [buildDonationQuery(donation.id), [donation]]),
        ],
    });
}

function finishScheduleCheck() {
    act(() => jest.advanceTimersByTime(0));
}

function chooseOption(name) {
    fireEvent.press(screen.getByRole('radio', {name}));
    finishScheduleCheck();
}

function pressButton(name) {
    finishScheduleCheck();
    return act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

test('counts a driver’s stops on the chosen day', () => {
    renderAssignDriver({members: [diego], routes: [buildRoute()]});
    expect(screen.getByText('Today · 2 stops')).toBeVisible();

    chooseOption('Tomorrow');

    expect(screen.getByText('Tomorrow · No stops')).toBeVisible();
});

test('assigns the chosen driver on the chosen day and closes', async () => {
    const {callOperation, navigation} = renderAssignDriver();

    chooseOption('Tomorrow');
    chooseOption(/Diego Novak/);
    await pressButton('Assign to Diego Novak');

    const expectedInput = {donationIds: ['donation'], driverId: 'driver', date: TOMORROW};
    expect(callOperation).toHaveBeenCalledWith('assignDriver', expectedInput, expect.anything());
    expect(navigation.close).toHaveBeenCalled();
});

test('stays open with the reason when the assignment is refused', async () => {
    const {callOperation, navigation} = renderAssignDriver({members: [diego]});
    const userMessage = 'That driver is no longer on your team.';
    callOperation.mockRejectedValue(new OperationError('Refused', {code: 'conflict', userMessage}));

    await pressButton('Assign to Diego Novak');

    expect(screen.getByText(userMessage)).toBeOnTheScreen();
    expect(navigation.close).not.toHaveBeenCalled();
});

test('warns when the chosen day is the driver’s day off', () => {
    renderAssignDriver();

    chooseOption(/Lena Fischer/);
    expect(screen.queryByText('Day off')).toBeNull();
    chooseOption('Tomorrow');

    expect(screen.getByText('Day off')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Assign anyway'})).toBeEnabled();
});

test('warns only for the driver whose existing stop collides', () => {
    const window = {
        status: 'matched',
        windowStart: Date.now() + 60 * MINUTE_MS,
        windowEnd: Date.now() + 80 * MINUTE_MS,
    };
    const routes = [buildRoute({stops: buildStopPair(buildDonation({id: 'north', lat: 40.53, ...window}))})];
    renderAssignDriver({donations: [buildDonation({lat: 40.35, ...window})], routes});

    chooseOption(/Diego Novak/);
    expect(screen.getByText(/would be about 3\d min late/)).toBeVisible();
    chooseOption(/Lena Fischer/);

    expect(screen.queryByText(/min late/)).toBeNull();
});

test('is busy until the schedule has been checked', () => {
    renderAssignDriver({members: [diego]});

    expect(screen.getByRole('button', {name: 'Assign to Diego Novak'})).toBeBusy();
});

test('does not check the schedule again when another driver’s route changes', () => {
    const {emitItems} = renderAssignDriver({members: [diego]});
    finishScheduleCheck();

    emitItems(buildRoutesByDateQuery('org', TODAY), [buildRoute({driverId: 'lena', date: TODAY})]);

    expect(screen.getByRole('button', {name: 'Assign to Diego Novak'})).not.toBeBusy();
});

test('does not submit the current driver and day again', () => {
    renderAssignDriver({donations: [buildDonation({status: 'assigned', routeDate: TODAY})]});

    expect(screen.getByRole('button', {name: 'Choose another driver'})).toBeDisabled();
});

test('waits for the listener to deliver a claim that has just succeeded', () => {
    const {emitItems} = renderAssignDriver({donations: [buildDonation({status: 'open'})]});
    expect(screen.queryByText('No driver needed')).toBeNull();

    emitItems(buildDonationQuery('donation'), [twoDayDonation]);

    expect(screen.getByText('Diego Novak')).toBeVisible();
});

test('omits a donation that is cancelled while the screen is open', async () => {
    const donations = [twoDayDonation, {...twoDayDonation, id: 'other'}];
    const {emitItems, callOperation} = renderAssignDriver({donations, members: [diego]});

    emitItems(buildDonationQuery('other'), undefined, 'denied');
    await pressButton('Assign to Diego Novak');

    expect(callOperation.mock.calls[0][1].donationIds).toEqual(['donation']);
});

test('leads an admin without drivers to the invites', async () => {
    const {navigation} = renderAssignDriver({members: []});

    await pressButton('Invite a driver');

    expect(navigation.open).toHaveBeenCalledWith('Team/Members');
});

test('tells a member without drivers to ask the admin', () => {
    renderAssignDriver({members: [], role: 'npo_member'});

    expect(screen.getByText(/Ask your admin to invite a driver/)).toBeVisible();
});
