import {act} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {toIsoDate} from '../src/domain/routeDates';
import {buildOrganizationQuery} from '../src/services/queries/documentQueries';
import {buildDriverRoutesQuery} from '../src/services/queries/driverRoutesQuery';
import {buildDonation, buildOrganization, buildRoute, buildStopPair, buildUser} from './buildEntities';
import {renderScreen} from './renderScreen';

const organization = buildOrganization();

export const getToday = () => toIsoDate(Date.now(), organization.timeZone);

export function buildTodayRoute(stops, overrides = {}) {
    return buildRoute({stops, date: getToday(), status: 'active', ...overrides});
}

/** The stops of the assigned donation `id`, whose donor and title are "Donor <id>" and "Food <id>". */
export function buildNamedStops(id: string, overrides = {}) {
    return buildStopPair(
        buildDonation({id, status: 'assigned', donorName: `Donor ${id}`, title: `Food ${id}`, ...overrides}),
    );
}

export function finishStop(stop, status = 'done') {
    return {...stop, status, doneAt: Date.now()};
}

/** Renders `screen` for a driver who has `routes`, and waits for its permission checks. */
export async function renderDriverScreen(screen: ReactElement, routes, {queries = [], ...options} = {}) {
    const routesQuery = buildDriverRoutesQuery('org', 'driver');
    const context = renderScreen(screen, {
        user: buildUser('driver'),
        queries: [[routesQuery, routes], [buildOrganizationQuery('org'), [organization]], ...queries],
        ...options,
    });
    await act(async () => {});

    return {
        ...context,
        emitRoutes: newRoutes => context.emitItems(routesQuery, newRoutes),
        listQueuedActions: () => context.stopQueue.store.getState().entries.map(entry => entry.action),
    };
}
