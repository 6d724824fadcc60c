import {act, fireEvent, screen} from '@testing-library/react-native';
import {addDays} from '../../src/domain/routeDates';
import {OperationError} from '../../src/entities/OperationError';
import {CompleteStopScreen} from '../../src/screens/Driver/CompleteStopScreen';
import {DaysOffScreen} from '../../src/screens/Driver/DaysOffScreen';
import {ReportIssueScreen} from '../../src/screens/Driver/ReportIssueScreen';
import {SuggestOrderScreen} from '../../src/screens/Driver/SuggestOrderScreen';
import {compressPhoto} from '../../src/services/compressPhoto';
import {buildRouteQuery} from '../../src/services/queries/documentQueries';
import {buildMemberQuery} from '../../src/services/queries/teamQueries';
import {buildMember, buildUser} from '../../test/buildEntities';
import {buildPhotoInput} from '../../test/buildPhotoInput';
import {createFakeAdapters, FAKE_PHOTO_URI} from '../../test/fakeAdapters';
import {
    buildNamedStops,
    buildTodayRoute,
    finishStop,
    getToday,
    renderDriverScreen,
} from '../../test/renderDriverScreen';

jest.mock('../../src/services/compressPhoto', () => ({compressPhoto: jest.fn()}));
jest.useFakeTimers();

const [pickupA, dropoffA] = buildNamedStops('a', {storage: 'frozen', quantity: 20, unit: 'boxes'});
const [pickupB, dropoffB] = buildNamedStops('b');

const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', {name})));
const enterText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => compressPhoto.mockResolvedValue(buildPhotoInput()));

describe('Mark done', () => {
    function renderForm(stop, stops = [pickupA, dropoffA], options?) {
        const form = <CompleteStopScreen routeId="route" stopId={stop.id} />;
        return renderDriverScreen(form, [buildTodayRoute(stops)], options);
    }

    async function takePhoto(navigation) {
        await pressButton('Take photo');
        await act(async () => navigation.open.mock.lastCall[1].onPhoto(FAKE_PHOTO_URI));
    }

    function renderWithCameraDenied() {
        const adapters = createFakeAdapters();
        adapters.camera.permission.promptResponse = 'denied';
        return renderForm(pickupA, undefined, {services: {adapters}});
    }

    test('needs only a photo, and confirms the posted amount', async () => {
        const {navigation, listQueuedActions} = await renderForm(pickupA);

        await takePhoto(navigation);
        await pressButton('Confirm pickup');

        expect(listQueuedActions()).toMatchObject([
            {hasPhoto: true, note: '', measurement: {quantity: 20, weightKg: null, temperatureC: null}},
        ]);
        expect(navigation.close).toHaveBeenCalled();
    });

    test('refuses a blank note without a photo', async () => {
        const {listQueuedActions} = await renderForm(pickupA);

        await enterText('Note', '   ');
        await pressButton('Confirm pickup');

        expect(screen.getByText('Add a photo or a note.')).toBeOnTheScreen();
        expect(listQueuedActions()).toEqual([]);
    });

    test('clears the proof error when a photo is added', async () => {
        const {navigation} = await renderForm(pickupA);
        await pressButton('Confirm pickup');

        await takePhoto(navigation);

        expect(screen.queryByText('Add a photo or a note.')).toBeNull();
    });

    test.each([
        ['123456789', 0],
        ['1234567890', 1],
    ])('with the camera denied, the note "%s" queues %i entries', async (note, expectedCount) => {
        const {listQueuedActions} = await renderWithCameraDenied();

        await enterText('Note', note);
        await pressButton('Confirm pickup');

        expect(listQueuedActions()).toHaveLength(expectedCount);
    });

    test('links to Settings when the camera is denied', async () => {
        const {adapters} = await renderWithCameraDenied();

        await pressButton('Open Settings');

        expect(adapters.links.openedUrls).toEqual(['app-settings:']);
    });

    test('records a partial load and says what remains', async () => {
        const {listQueuedActions} = await renderForm(pickupA);

        await enterText('Note', 'Van is full');
        await enterText('Amount collected', '12');
        expect(screen.getByText(/Leaving 8 boxes behind/)).toBeOnTheScreen();
        await pressButton('Confirm pickup');

        expect(listQueuedActions()).toMatchObject([{measurement: {quantity: 12}}]);
    });

    test('takes a negative temperature from a keypad without a minus key', async () => {
        const {listQueuedActions} = await renderForm(pickupA);

        await enterText('Note', 'Frozen solid');
        await enterText('Temperature (optional)', '18');
        await pressButton('Switch between above and below zero');
        await pressButton('Confirm pickup');

        expect(listQueuedActions()).toMatchObject([{measurement: {temperatureC: -18}}]);
    });

    test('keeps the form when the storage write fails', async () => {
        const {adapters, navigation} = await renderForm(pickupA);
        jest.spyOn(adapters.fileStorage, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));
        await takePhoto(navigation);
        await enterText('Note', 'From the chef');

        await pressButton('Confirm pickup');

        expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('From the chef');
        expect(screen.getByLabelText('View proof photo')).toBeOnTheScreen();
        expect(navigation.close).not.toHaveBeenCalled();
    });

    test('still queues the proof when the stop is removed while the form is open', async () => {
        const {emitRoutes, listQueuedActions} = await renderForm(pickupA);
        await enterText('Note', 'Already loaded');

        emitRoutes([]);
        await pressButton('Confirm pickup');

        expect(listQueuedActions()).toMatchObject([{note: 'Already loaded', stops: [{stopId: pickupA.id}]}]);
    });

    test('omits a dropoff that the driver deselects', async () => {
        const stops = [finishStop(pickupA), finishStop(pickupB), dropoffA, dropoffB];
        const {listQueuedActions} = await renderForm(dropoffA, stops);

        await act(async () => fireEvent.press(screen.getByRole('checkbox', {name: 'Food a'})));
        await enterText('Note', 'At the dock');
        await pressButton('Confirm dropoff');

        expect(listQueuedActions()).toMatchObject([{stops: [{stopId: dropoffB.id}], measurement: null}]);
    });

    test('shows no form for a dropoff whose pickup is pending', async () => {
        await renderForm(dropoffA);

        expect(screen.getByText('Nothing to do here now')).toBeOnTheScreen();
    });
});

describe('Report an issue', () => {
    const renderForm = () =>
        renderDriverScreen(<ReportIssueScreen routeId="route" stopId={dropoffA.id} />, [
            buildTodayRoute([finishStop(pickupA), dropoffA]),
        ]);
    const selectReason = name => act(async () => fireEvent.press(screen.getByRole('radio', {name})));

    test('queues the chosen reason', async () => {
        const {listQueuedActions} = await renderForm();

        await selectReason('The place was closed');
        await pressButton('Report issue');

        expect(listQueuedActions()).toMatchObject([{operation: 'failStop', reason: 'closed'}]);
    });

    test('requires a reason', async () => {
        await renderForm();

        await pressButton('Report issue');

        expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    });

    test('requires a note for "Something else"', async () => {
        await renderForm();

        await selectReason('Something else');
        await pressButton('Report issue');

        expect(screen.getByText(/Say what happened/)).toBeOnTheScreen();
    });
});

test('Days off restores a day whose removal fails', async () => {
    const member = buildMember({daysOff: [addDays(getToday(), 1)]});
    const {callOperation} = await renderDriverScreen(<DaysOffScreen />, [], {
        queries: [[buildMemberQuery('org', 'driver'), [member]]],
    });
    callOperation.mockRejectedValue(new OperationError('Offline', {code: 'offline', userMessage: 'No connection.'}));

    await pressButton('Remove day off, Tomorrow');

    expect(screen.getByText('No connection.')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});

describe('Suggested order', () => {
    const stops = [pickupA, dropoffA, pickupB, dropoffB];

    test('lets staff apply it to a driver’s route', async () => {
        const {callOperation} = await renderDriverScreen(<SuggestOrderScreen routeId="route" />, undefined, {
            user: buildUser('npo_member'),
            queries: [[buildRouteQuery('route'), [buildTodayRoute(stops, {status: 'planned'})]]],
        });

        act(() => jest.runOnlyPendingTimers());
        await pressButton('Use this order');

        const [operation, {stopIds}] = callOperation.mock.lastCall;
        expect([operation, stopIds.slice(2)]).toEqual(['reorderStops', [dropoffA.id, dropoffB.id]]);
    });

    test('shows a busy state before the solver runs', async () => {
        await renderDriverScreen(<SuggestOrderScreen routeId="route" />, [buildTodayRoute(stops, {status: 'planned'})]);

        expect(screen.getByText('Finding the best order…')).toBeOnTheScreen();
    });

    test('offers nothing for a started route', async () => {
        await renderDriverScreen(<SuggestOrderScreen routeId="route" />, [buildTodayRoute(stops)]);

        expect(screen.getByText('This route has started')).toBeOnTheScreen();
    });
});
