import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {AppState} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {addDays} from '../../src/domain/routeDates';
import {OperationError} from '../../src/entities/OperationError';
import {RouteScreen} from '../../src/screens/Driver/RouteScreen';
import {buildDriverDonationsQuery} from '../../src/services/queries/donationQueries';
import {buildDonation} from '../../test/buildEntities';
import {createFakeAdapters} from '../../test/fakeAdapters';
import {
    buildNamedStops,
    buildTodayRoute,
    finishStop,
    getToday,
    renderDriverScreen,
} from '../../test/renderDriverScreen';

jest.useFakeTimers();

const [pickupA, dropoffA] = buildNamedStops('a');
const [pickupB, dropoffB] = buildNamedStops('b');
const stops = [pickupA, dropoffA, pickupB, dropoffB];

const renderRoutes = (routes, options?) => renderDriverScreen(<RouteScreen />, routes, options);
const getStop = stopNumber => within(screen.getByTestId(`stop-${stopNumber}`));
const expandStop = stopNumber => fireEvent.press(getStop(stopNumber).getByRole('button', {expanded: false}));
const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', {name})));

describe('route states', () => {
    test('shows no empty state while the routes are unknown', async () => {
        await renderRoutes(undefined, {isOffline: true});

        expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
        expect(screen.queryByText('No stops today')).toBeNull();
    });

    test('offers an upcoming day beside "No stops today", without Start route', async () => {
        await renderRoutes([buildTodayRoute(stops, {date: addDays(getToday(), 1), status: 'planned'})]);
        expect(screen.getByText('No stops today')).toBeOnTheScreen();

        await act(async () => fireEvent.press(screen.getByRole('tab', {name: 'Tomorrow, 4'})));

        expect(getStop(1).getByText('Donor a')).toBeOnTheScreen();
        expect(screen.queryByText('Start route')).toBeNull();
    });

    test('opens on an unfinished earlier route', async () => {
        await renderRoutes([buildTodayRoute([finishStop(pickupA), dropoffA], {date: addDays(getToday(), -1)})]);

        expect(screen.getByText('Yesterday’s route')).toBeOnTheScreen();
        expect(screen.getByText(/An earlier route has 1 stop left/)).toBeOnTheScreen();
    });

    test('expands the first stop of a planned route', async () => {
        await renderRoutes([buildTodayRoute(stops, {status: 'planned'})]);

        expect(getStop(1).getByText('Open in maps')).toBeOnTheScreen();
    });

    test('queues Start route offline', async () => {
        const {listQueuedActions} = await renderRoutes([buildTodayRoute(stops, {status: 'planned'})], {
            isOffline: true,
        });

        await pressButton('Start route');

        expect(listQueuedActions()).toMatchObject([{operation: 'startRoute'}]);
    });

    test('counts a failed dropoff as an issue and not as a delivery', async () => {
        const finishedStops = [
            ...[pickupA, dropoffA, pickupB].map(stop => finishStop(stop)),
            finishStop(dropoffB, 'failed'),
        ];
        await renderRoutes([buildTodayRoute(finishedStops, {status: 'completed'})]);

        expect(screen.getByText('1 delivery · 1 issue reported')).toBeOnTheScreen();
        expect(screen.getByText('Call Riverside Pantry')).toBeOnTheScreen();
    });

    test('hides all but the latest finished stop until asked', async () => {
        await renderRoutes([buildTodayRoute([...stops.slice(0, 3).map(stop => finishStop(stop)), dropoffB])]);
        expect(screen.queryByTestId('stop-1')).toBeNull();

        await pressButton('Show 2 earlier stops');

        expect(getStop(1).getByText('Donor a')).toBeOnTheScreen();
    });
});

describe('stops', () => {
    test('opens the map app for the next stop', async () => {
        const {adapters} = await renderRoutes([buildTodayRoute(stops)]);

        await pressButton('Open in maps');

        expect(adapters.links.openedUrls).toEqual([expect.stringContaining('40.4461')]);
    });

    test('opens the dialer for the next stop', async () => {
        const {adapters} = await renderRoutes([buildTodayRoute(stops)]);

        await pressButton('Call Donor a');

        expect(adapters.links.openedUrls).toEqual(['tel:+14125550142']);
    });

    test('offers no Mark done on a dropoff whose pickup is pending', async () => {
        await renderRoutes([buildTodayRoute(stops)]);

        expandStop(4);

        expect(getStop(4).getByText('You can mark this done after its pickup.')).toBeOnTheScreen();
        expect(getStop(4).queryByText('Mark done')).toBeNull();
    });

    test('expands a stop that the driver had collapsed once it is next', async () => {
        const {emitRoutes} = await renderRoutes([buildTodayRoute(stops)]);
        expandStop(2);
        fireEvent.press(getStop(2).getByRole('button', {expanded: true}));

        emitRoutes([buildTodayRoute([finishStop(pickupA), dropoffA, pickupB, dropoffB])]);

        expect(getStop(2).getByText('Mark done')).toBeOnTheScreen();
    });

    test('shows the time of a finished pickup in the zone of its window', async () => {
        const [pickup, dropoff] = buildNamedStops('a', {timeZone: 'Pacific/Honolulu'});
        const donePickup = {...finishStop(pickup), doneAt: Date.parse('2027-03-10T21:00-10:00')};

        await renderRoutes([buildTodayRoute([donePickup, dropoff])]);

        expect(getStop(1).getByText(/Picked up 9:00\sPM HST/)).toBeOnTheScreen();
    });

    test('flags a cancellation request on a collapsed pickup', async () => {
        const donation = buildDonation({id: 'b', status: 'assigned', cancellationRequest: {note: '', at: 0}});
        await renderRoutes([buildTodayRoute(stops)], {
            queries: [[buildDriverDonationsQuery('org', 'driver'), [donation]]],
        });

        expect(getStop(3).getByText('Donor asked to cancel')).toBeOnTheScreen();
    });

    test('says that a pickup moved to another day', async () => {
        const {emitRoutes} = await renderRoutes([buildTodayRoute([pickupA, dropoffA])]);
        const movedStops = [pickupA, dropoffA].map(stop => ({...stop, id: `moved-${stop.id}`}));

        emitRoutes([buildTodayRoute(movedStops, {id: 'later', date: addDays(getToday(), 1), status: 'planned'})]);

        expect(screen.getByText('Food a at Donor a is now on your route for Tomorrow.')).toBeOnTheScreen();
    });

    test('keeps an unreadable entry until its removal is confirmed', async () => {
        const {stopQueue} = await renderRoutes([]);
        act(() => stopQueue.store.setState({unreadableEntryIds: ['entry']}));
        expect(screen.getByText('A saved update couldn’t be read')).toBeOnTheScreen();
        expect(screen.getByText('Call Riverside Pantry')).toBeOnTheScreen();

        await pressButton('Dismiss');
        expect(stopQueue.store.getState().unreadableEntryIds).toEqual(['entry']);
        await pressButton('Remove');

        expect(screen.queryByText('A saved update couldn’t be read')).toBeNull();
    });
});

describe('"Your route changed" after a restart', () => {
    const remainingRoutes = [buildTodayRoute([pickupB, dropoffB])];

    async function restartApp({queryCache}) {
        await act(async () => {});
        screen.unmount();
        await renderRoutes(remainingRoutes, {services: {queryCache}});
    }

    test('still shows', async () => {
        const app = await renderRoutes([buildTodayRoute(stops)]);
        app.emitRoutes(remainingRoutes);

        await restartApp(app);

        expect(screen.getByText('You no longer need to pick up Food a at Donor a.')).toBeOnTheScreen();
    });

    test('stays dismissed', async () => {
        const app = await renderRoutes([buildTodayRoute(stops)]);
        app.emitRoutes(remainingRoutes);
        await pressButton('Got it');

        await restartApp(app);

        expect(screen.queryByText('Your route changed')).toBeNull();
    });
});

describe('reordering', () => {
    const plannedRoute = buildTodayRoute(stops, {status: 'planned'});

    async function moveStopUp(stopNumber) {
        expandStop(stopNumber);
        await act(async () => fireEvent.press(getStop(stopNumber).getByRole('button', {name: 'Move up'})));
    }

    test('refuses a dropoff above its pickup without a request', async () => {
        const {callOperation} = await renderRoutes([plannedRoute]);

        await moveStopUp(2);

        expect(screen.getByText('A dropoff has to come after its pickup.')).toBeOnTheScreen();
        await waitFor(() => expect(getStop(1).getByText('Donor a')).toBeOnTheScreen());
        expect(callOperation).not.toHaveBeenCalled();
    });

    test('explains that reordering needs a connection', async () => {
        await renderRoutes([plannedRoute], {isOffline: true});

        await moveStopUp(3);

        expect(screen.getByText(/Changing the order needs a connection/)).toBeOnTheScreen();
        await waitFor(() => expect(getStop(3).getByText('Donor b')).toBeOnTheScreen());
    });

    test('restores the order when the server refuses it', async () => {
        const {callOperation} = await renderRoutes([plannedRoute]);
        callOperation.mockRejectedValue(new OperationError('Refused', {code: 'conflict', userMessage: 'Too late.'}));

        await moveStopUp(3);

        expect(screen.getByText('Too late.')).toBeOnTheScreen();
        await waitFor(() => expect(getStop(3).getByText('Donor b')).toBeOnTheScreen());
    });

    test('keeps the buttons of the first stop when it moves down', async () => {
        await renderRoutes([{...plannedRoute, stops: [pickupA, pickupB, dropoffA, dropoffB]}]);

        await pressButton('Move down');

        expect(getStop(2).getByText('Donor a')).toBeOnTheScreen();
        expect(getStop(2).getByText('Move down')).toBeOnTheScreen();
    });

    test('scrolls again after a new assignment has cancelled a drag', async () => {
        const {emitRoutes} = await renderRoutes([plannedRoute]);
        const getListProps = () => screen.UNSAFE_getByType(DraggableFlatList).props;
        const idleDistance = getListProps().activationDistance;
        act(() => getListProps().onDragBegin(0));

        emitRoutes([{...plannedRoute, stops: [...stops, ...buildNamedStops('c')]}]);

        expect(getListProps().activationDistance).toBe(idleDistance);
    });

    test('offers no drag handle once the route has started', async () => {
        await renderRoutes([buildTodayRoute(stops)]);

        expect(screen.queryByTestId('drag-handle', {includeHiddenElements: true})).toBeNull();
    });
});

describe('"you are here"', () => {
    async function renderWithLocation(permissionStatus) {
        const adapters = createFakeAdapters();
        adapters.location.permission.status = permissionStatus;
        jest.spyOn(adapters.location, 'getCurrentPosition');
        await renderRoutes([buildTodayRoute(stops)], {services: {adapters}});
        return adapters.location;
    }

    afterEach(() => {
        AppState.currentState = 'active';
    });

    test('shows with permission', async () => {
        const {position} = await renderWithLocation('granted');

        expect(screen.getByTestId('map').props.userPosition).toEqual(position);
    });

    test('is read without a system dialog', async () => {
        const {getCurrentPosition} = await renderWithLocation('granted');

        expect(getCurrentPosition).toHaveBeenCalledWith({isSilent: true});
    });

    test('is neither read nor shown without permission', async () => {
        const {getCurrentPosition} = await renderWithLocation('denied');

        expect(getCurrentPosition).not.toHaveBeenCalled();
        expect(screen.getByTestId('map').props.userPosition).toBeNull();
    });

    test('is not read in the background', async () => {
        AppState.currentState = 'background';

        const {getCurrentPosition} = await renderWithLocation('granted');

        expect(getCurrentPosition).not.toHaveBeenCalled();
    });
});
