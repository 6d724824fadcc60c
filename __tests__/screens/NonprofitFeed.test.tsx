import {act, fireEvent, screen, within} from '@testing-library/react-native';
import * as donationCardModule from '../../src/components/DonationCard';
import {calculateBoundingBoxes} from '../../src/domain/calculateBoundingBoxes';
import {MINUTE_MS} from '../../src/domain/durations';
import {OperationError} from '../../src/entities/OperationError';
import {FeedScreen} from '../../src/screens/Nonprofit/FeedScreen';
import {buildOrganizationQuery} from '../../src/services/queries/documentQueries';
import {buildFeedQuery} from '../../src/services/queries/donationQueries';
import {buildAddress, buildDonation, buildOrganization, buildUser} from '../../test/buildEntities';
import {renderScreen} from '../../test/renderScreen';

jest.useFakeTimers({now: Date.parse('2027-03-10T10:00-05:00')});
afterEach(() => jest.restoreAllMocks());

const bread = buildDonation({id: 'bread'});
const yogurt = buildDonation({id: 'yogurt', title: 'Greek yogurt', category: 'dairy', storage: 'chilled', lat: 40.5});

function listFeedQueries({address, serviceRadiusKm}) {
    return calculateBoundingBoxes(address, serviceRadiusKm).map(buildFeedQuery);
}

const [feedQuery] = listFeedQueries(buildOrganization());

function renderFeed(donations, organization = buildOrganization()) {
    const feedQueries = donations ? [[feedQuery, donations]] : [];
    return renderScreen(<FeedScreen />, {
        user: buildUser('npo_member'),
        queries: [[buildOrganizationQuery('org'), [organization]], ...feedQueries],
    });
}

function pressButton(name) {
    fireEvent.press(screen.getByRole('button', {name}));
}

function countRows() {
    return screen.queryAllByText('Claim').length;
}

test('shows no empty state before the query has a result', () => {
    renderFeed(undefined);

    expect(screen.queryByText('No open donations nearby')).toBeNull();
});

test('removes a donation when the clock passes its deadline', () => {
    renderFeed([buildDonation({windowEnd: Date.now() + 20 * MINUTE_MS})]);
    expect(screen.getByText('Ends in 20 min')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(20 * MINUTE_MS));

    expect(screen.getByText('No open donations nearby')).toBeVisible();
});

test('says when the filters hide every donation', () => {
    renderFeed([bread, yogurt]);

    pressButton('Storage');
    fireEvent.press(screen.getByRole('checkbox', {name: 'Frozen'}));
    pressButton('Done');

    expect(screen.getByText('Clear them to see 2 open donations nearby.')).toBeVisible();
});

test('a marker narrows the list to its donations until Show all', () => {
    renderFeed([bread, yogurt]);

    fireEvent.press(within(screen.getByTestId('map')).getByLabelText('Greek yogurt'));
    expect(screen.queryByText('Sourdough loaves')).toBeNull();
    pressButton('Show all');

    expect(countRows()).toBe(2);
});

test('a long press on a row selects its marker', () => {
    renderFeed([bread, yogurt]);

    fireEvent(screen.getByText('Greek yogurt'), 'longPress');

    expect(within(screen.getByTestId('map')).getByLabelText('Greek yogurt')).toBeSelected();
});

test('lists donations from both sides of the antimeridian', () => {
    const organization = buildOrganization({address: buildAddress({lat: -16.8, lng: 179.99})});
    const [eastQuery, westQuery] = listFeedQueries(organization);
    const {emitItems} = renderFeed(undefined, organization);

    emitItems(eastQuery, [{...bread, lat: -16.8, lng: 179.95}]);
    emitItems(westQuery, [{...yogurt, lat: -16.8, lng: -179.95}]);

    expect(countRows()).toBe(2);
});

test('renders a bounded number of rows and markers for 600 donations', () => {
    renderFeed(Array.from({length: 600}, (_, index) => ({...bread, id: `${index}`, lat: 40.4 + index / 6000})));

    expect(screen.getByRole('heading', {name: '600 donations'})).toBeVisible();
    expect(countRows()).toBeLessThanOrEqual(10);
    expect(within(screen.getByTestId('map')).getAllByLabelText(/^\d+ donations/).length).toBeLessThanOrEqual(20);
});

test('one changed donation re-renders one row', () => {
    const renderCard = jest.spyOn(donationCardModule, 'DonationCard');
    const {emitItems} = renderFeed([bread, yogurt]);
    renderCard.mockClear();

    emitItems(feedQuery, [bread, {...yogurt, quantity: 5}]);

    expect(renderCard.mock.calls.map(([props]) => props.title)).toEqual(['Greek yogurt']);
});

describe('a claim whose row is gone before the reply', () => {
    function startClaim() {
        const services = renderFeed([bread]);
        const reply = {};
        services.callOperation.mockReturnValue(
            new Promise((resolve, reject) => Object.assign(reply, {resolve, reject})),
        );
        pressButton('Claim Sourdough loaves');
        services.emitItems(feedQuery, []);
        return {...services, reply};
    }

    test('opens Assign Driver when it succeeds', async () => {
        const {reply, navigation} = startClaim();

        await act(async () => reply.resolve(null));

        expect(navigation.open).toHaveBeenCalledWith('Nonprofit/AssignDriver', {donationIds: ['bread']});
    });

    test('says so when it is lost', async () => {
        const {reply} = startClaim();
        const userMessage = 'Already claimed by another organization';

        await act(async () => reply.reject(new OperationError('Refused', {code: 'already-claimed', userMessage})));

        expect(screen.getByText(userMessage)).toBeOnTheScreen();
    });
});
