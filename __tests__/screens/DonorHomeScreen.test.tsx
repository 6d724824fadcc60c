import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {HomeScreen} from '../../src/screens/Donor/HomeScreen';
import {buildDonorActiveQuery, buildDonorPastQuery} from '../../src/services/queries/donationQueries';
import {buildDonation, buildUser} from '../../test/buildEntities';
import {renderScreen} from '../../test/renderScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderHome(activeDonations, pastDonations) {
    return renderScreen(<HomeScreen />, {
        user: buildUser('donor'),
        queries: [
            [buildDonorActiveQuery('donor'), activeDonations],
            [buildDonorPastQuery('donor', 20), pastDonations],
        ],
    });
}

test('shows the empty state only once both lists are known', () => {
    const {emitItems} = renderHome([], undefined);
    expect(screen.queryByText('No donations yet')).toBeNull();

    emitItems(buildDonorPastQuery('donor', 20), []);

    expect(screen.getByText('No donations yet')).toBeOnTheScreen();
});

test('lists an Open donation whose deadline has passed as Expired under Past', () => {
    renderHome([buildDonation({windowStart: Date.now() - 3 * HOUR_MS})], []);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.getByText('Nothing is waiting for pickup.')).toBeOnTheScreen();
});

test('shows the newer copy of a donation that both lists hold', () => {
    renderHome([buildDonation({eventCount: 1})], [buildDonation({status: 'cancelled', eventCount: 2})]);

    expect(screen.getAllByRole('button', {name: /^Sourdough loaves/})).toHaveLength(1);
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test.each([
    [{status: 'open'}, 'Waiting for a nonprofit'],
    [{status: 'open', windowEnd: Date.now() + 30 * MINUTE_MS}, /^Expires in \d+ min/],
    [{status: 'matched'}, 'Finding a driver'],
    [{status: 'assigned'}, /will pick it up/],
    [{status: 'assigned', windowStart: Date.now() - 3 * HOUR_MS}, 'Pickup is running late'],
    [{status: 'picked_up'}, 'On its way to Riverside Pantry'],
])('says what happens next to donation %#', (overrides, expectedText) => {
    renderHome([buildDonation(overrides)], []);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('loads the next page of past donations at the end of the list', () => {
    const donations = Array.from({length: 25}, (_, index) => buildDonation({id: `past${index}`, status: 'delivered'}));
    const {emitItems} = renderHome([], donations.slice(0, 20));

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    emitItems(buildDonorPastQuery('donor', 40), donations);

    expect(screen.UNSAFE_getByType(FlatList).props.data).toEqual(expect.arrayContaining(donations));
});
