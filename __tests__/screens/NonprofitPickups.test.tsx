import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import * as donationCardModule from '../../src/components/DonationCard';
import {HOUR_MS} from '../../src/domain/durations';
import {AttentionScreen} from '../../src/screens/Nonprofit/AttentionScreen';
import {PickupsScreen} from '../../src/screens/Nonprofit/PickupsScreen';
import {buildDonationQuery} from '../../src/services/queries/documentQueries';
import {buildClaimedDonationsQuery, buildDeliveredDonationsQuery} from '../../src/services/queries/donationQueries';
import {buildUnresolvedReportsQuery} from '../../src/services/queries/routeQueries';
import {buildMembersQuery} from '../../src/services/queries/teamQueries';
import {buildDonation, buildMember, buildUser} from '../../test/buildEntities';
import {renderScreen} from '../../test/renderScreen';

jest.useFakeTimers({now: Date.parse('2027-03-10T10:00-05:00')});
afterEach(() => jest.restoreAllMocks());

const claimedQuery = buildClaimedDonationsQuery('org');

function buildDonations(count, status, overrides = {}) {
    return Array.from({length: count}, (_, index) => {
        const windowStart = Date.now() + 5 * HOUR_MS;
        return buildDonation({id: `${status}-${index}`, title: `Food ${index}`, status, windowStart, ...overrides});
    });
}

function renderPickups({claimed = [], delivered = [], reports = [], isOffline = false}, element = <PickupsScreen />) {
    return renderScreen(element, {
        user: buildUser('npo_member'),
        isOffline,
        queries: [
            [claimedQuery, claimed],
            [buildDeliveredDonationsQuery('org', 20), delivered],
            [
                buildDeliveredDonationsQuery('org', 40),
                [...delivered, buildDonation({title: 'Old peas', status: 'delivered'})],
            ],
            [buildUnresolvedReportsQuery('org'), reports],
            [buildMembersQuery('org'), [buildMember()]],
        ],
    });
}

function press(role, name) {
    return act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

function listLabels(role) {
    return screen.getAllByRole(role).map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
}

function enterSearchText(text) {
    fireEvent.changeText(screen.getByPlaceholderText('Search'), text);
}

function scrollToEnd() {
    act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached?.());
}

describe('tabs', () => {
    test('count their donations, and Delivered as a lower bound while older pages exist', () => {
        const claimed = [...buildDonations(2, 'matched'), ...buildDonations(1, 'picked_up')];

        renderPickups({claimed, delivered: buildDonations(20, 'delivered')});

        expect(listLabels('tab')).toEqual(['Matched, 2', 'Assigned, 0', 'In transit, 1', 'Delivered, 20+']);
    });

    test('Delivered says that older pages need a connection', async () => {
        renderPickups({delivered: buildDonations(20, 'delivered'), isOffline: true});

        await press('tab', /Delivered/);

        expect(screen.getByText('Older deliveries load when you’re back online.')).toBeOnTheScreen();
    });

    test('Delivered has an exact count once its last page is loaded', async () => {
        renderPickups({delivered: buildDonations(20, 'delivered')});
        await press('tab', /Delivered/);

        scrollToEnd();

        expect(listLabels('tab')).toContain('Delivered, 21');
    });
});

describe('search', () => {
    test('points to the tab that has a match', async () => {
        renderPickups({claimed: buildDonations(1, 'assigned', {title: 'Crème brûlée'})});

        enterSearchText('CREME');
        await press('button', 'See Assigned');

        expect(screen.getByText('Crème brûlée')).toBeOnTheScreen();
    });

    test('covers older deliveries only on request', async () => {
        renderPickups({delivered: buildDonations(20, 'delivered')});
        await press('tab', /Delivered/);

        enterSearchText('peas');
        scrollToEnd();
        expect(screen.getByText('Only the latest 20 deliveries were searched.')).toBeVisible();
        await press('button', 'Search older ones');

        expect(screen.getByText('Old peas')).toBeOnTheScreen();
    });
});

describe('rows', () => {
    test('unmatch after a confirmation', async () => {
        const {callOperation} = renderPickups({claimed: buildDonations(1, 'matched')});

        await press('button', 'Unmatch: Food 0');
        expect(callOperation).not.toHaveBeenCalled();
        await press('button', 'Unmatch');

        expect(callOperation).toHaveBeenCalledWith('unmatchDonation', {donationId: 'matched-0'}, expect.anything());
    });

    test('warn that unmatching after the deadline expires the donation', async () => {
        renderPickups({claimed: buildDonations(1, 'matched', {bestBefore: Date.now()})}, <AttentionScreen />);

        await press('button', 'Unmatch: Food 0');

        expect(screen.getByText('Its time has passed, so it expires, and the donor is told.')).toBeOnTheScreen();
    });

    test('open Confirm receipt for food in transit', async () => {
        const {navigation} = renderPickups({claimed: buildDonations(1, 'picked_up')});

        await press('tab', /In transit/);
        await press('button', 'Confirm receipt of Food 0');

        expect(navigation.open).toHaveBeenCalledWith('Donation/ConfirmReceipt', {donationId: 'picked_up-0'});
    });

    test('a selection loses a donation that a teammate assigns', async () => {
        const [first, second] = buildDonations(2, 'matched');
        const {emitItems, navigation} = renderPickups({claimed: [first, second]});
        await press('button', 'Select several');
        await press('checkbox', 'Select Food 0');
        await press('checkbox', 'Select Food 1');

        emitItems(claimedQuery, [{...first, status: 'assigned'}, second]);
        await press('button', 'Assign 1 pickup');

        expect(navigation.open.mock.calls).toMatchObject([['Nonprofit/AssignDriver', {donationIds: [second.id]}]]);
    });

    test('one changed donation re-renders one row', () => {
        const renderCard = jest.spyOn(donationCardModule, 'DonationCard');
        const [first, second, third] = buildDonations(3, 'matched');
        const {emitItems} = renderPickups({claimed: [first, second, third]});
        renderCard.mockClear();

        emitItems(claimedQuery, [first, {...second, quantity: 5}, third]);

        expect(renderCard.mock.calls.map(([props]) => props.title)).toEqual(['Food 1']);
    });
});

describe('Needs attention', () => {
    const overdue = {windowStart: Date.now() - 3 * HOUR_MS, bestBefore: Date.now() + HOUR_MS};
    const buildIssue = type => ({issue: {type, reason: 'other', note: '', at: 0}});

    test('shows at most two of many items above the tabs, with the total', () => {
        renderPickups({claimed: buildDonations(9, 'assigned', overdue)});

        expect(screen.getByText('Needs attention · 9')).toBeVisible();
        expect(screen.getAllByText('Pickup overdue').length).toBeLessThanOrEqual(2);
    });

    test.each([
        ['no driver', 'matched', {windowStart: Date.now()}, ['Assign driver', 'Unmatch']],
        ['an overdue pickup', 'assigned', overdue, ['Call driver', 'Change driver']],
        ['a passed best-before', 'assigned', {...overdue, bestBefore: Date.now()}, ['Unmatch', 'Call driver']],
        ['a failed pickup', 'matched', buildIssue('pickup_failed'), ['Assign driver', 'Unmatch']],
        ['a failed dropoff', 'picked_up', buildIssue('dropoff_failed'), ['Send again', 'Confirm receipt']],
        ['a removed driver', 'picked_up', {...buildIssue('driver_removed'), driverId: null}, ['Confirm receipt']],
        ['a cancellation request', 'assigned', {cancellationRequest: {note: '', at: 0}}, ['Accept', 'Keep pickup']],
    ])('offers the actions that fix %s', (_description, status, overrides, expectedLabels) => {
        renderPickups({claimed: buildDonations(1, status, overrides)}, <AttentionScreen />);

        const actionLabels = listLabels('button').slice(1);

        expect(actionLabels.map(label => label.replace(/(:| of) Food 0/, ''))).toEqual(expectedLabels);
    });

    test('shows an offline conflict with its proof', () => {
        const report = {
            id: 'report',
            type: 'offline_conflict',
            donationId: 'donation',
            donationTitle: 'Sourdough loaves',
            driverId: 'driver',
            driverName: 'Diego Novak',
            stopKind: 'pickup',
            stopStatus: 'done',
            doneAt: Date.now(),
            note: 'In my van',
            photoUrl: 'photo',
            measurement: {quantity: 12, weightKg: null, temperatureC: null},
        };
        const {emitItems} = renderPickups({reports: [report]}, <AttentionScreen />);

        emitItems(buildDonationQuery('donation'), [buildDonation()]);

        expect(screen.getByText(/Diego Novak marked the pickup done.*12 boxes · “In my van”/s)).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'View proof photo'})).toBeOnTheScreen();
    });
});
