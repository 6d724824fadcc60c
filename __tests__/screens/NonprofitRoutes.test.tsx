import {fireEvent, screen} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {RoutesScreen} from '../../src/screens/Nonprofit/RoutesScreen';
import {buildOrganizationQuery} from '../../src/services/queries/documentQueries';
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

// Already 11 March in UTC, but still 10 March for the organization.
jest.useFakeTimers({now: Date.parse('2027-03-10T22:00-05:00')});

// Routes fade in, and Reanimated's mock draws no frame after the first.
jest.mocked(useReducedMotion).mockReturnValue(true);

const stops = [...buildStopPair(), ...buildStopPair(buildDonation({id: 'soup', title: 'Lentil soup'}))];

function renderRoutes(route) {
    return renderScreen(<RoutesScreen />, {
        user: buildUser('npo_member'),
        queries: [
            [buildOrganizationQuery('org'), [buildOrganization()]],
            [buildMembersQuery('org'), [buildMember()]],
            [buildRoutesByDateQuery('org', '2027-03-10'), [route]],
            [buildRoutesByDateQuery('org', '2027-03-11'), []],
        ],
    });
}

function buildActiveRoute() {
    const finishStop = stop => ({...stop, status: 'done', doneAt: Date.now()});
    return buildRoute({status: 'active', stops: [...stops.slice(0, 2).map(finishStop), ...stops.slice(2)]});
}

test('shows a route’s progress and next stop', () => {
    renderRoutes(buildActiveRoute());

    expect(screen.getByText('2 of 4 stops')).toBeVisible();
    expect(screen.getByText('Lentil soup')).toBeVisible();
});

test('opens the suggested order of a Planned route', () => {
    const {navigation} = renderRoutes(buildRoute({stops}));

    fireEvent.press(screen.getByText('Suggest best order'));

    expect(navigation.open).toHaveBeenCalledWith('Driver/SuggestOrder', {routeId: 'route'});
});

test('offers no suggested order once the route has started', () => {
    renderRoutes(buildActiveRoute());

    expect(screen.queryByText('Suggest best order')).toBeNull();
});

test('calls the driver', () => {
    const {adapters} = renderRoutes(buildRoute());
    const openDialer = jest.spyOn(adapters.links, 'openDialer');

    fireEvent.press(screen.getByRole('button', {name: 'Call Diego Novak'}));

    expect(openDialer).toHaveBeenCalledWith(buildMember().phone);
});

test('steps to another day', () => {
    renderRoutes(buildRoute());

    fireEvent.press(screen.getByRole('button', {name: 'Next day'}));

    expect(screen.getByText('No routes on this day')).toBeVisible();
});
