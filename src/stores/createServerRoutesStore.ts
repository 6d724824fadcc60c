import {createStore} from 'zustand/vanilla';
import type {Route} from '../entities/Route';
import {buildOrganizationQuery} from '../services/queries/documentQueries';
import {buildDriverDonationsQuery} from '../services/queries/donationQueries';
import {buildDriverRoutesQuery} from '../services/queries/driverRoutesQuery';
import type {LiveQueryStore} from './createLiveQueryStore';
import type {Session, SessionStore} from './createSessionStore';

function getDriverOrgId({user}: Session): string | null {
    return user?.role === 'driver' ? user.orgId : null;
}

/**
 * The signed-in driver's routes as the server last sent them: undefined until known, and empty for any other user. It
 * retains every query that a driver needs offline, whichever screens are mounted.
 */
export function createServerRoutesStore(session: SessionStore, liveQueries: LiveQueryStore) {
    const store = createStore<{routes: Route[] | undefined}>(() => ({routes: undefined}));
    let releaseFunctions: (() => void)[] = [];

    session.subscribe((state, previousState) => {
        const {user} = state;
        const orgId = getDriverOrgId(state);
        if (orgId !== null && orgId === getDriverOrgId(previousState) && state.userId === previousState.userId) {
            return;
        }
        releaseFunctions.forEach(release => release());
        releaseFunctions = [];
        if (!user || orgId === null) {
            store.setState({routes: user ? [] : undefined});
            return;
        }
        releaseFunctions = [
            liveQueries.watchQuery(buildDriverRoutesQuery(orgId, user.id), ({items}) =>
                store.setState({routes: items}),
            ),
            liveQueries.retainQuery(buildOrganizationQuery(orgId)),
            liveQueries.retainQuery(buildDriverDonationsQuery(orgId, user.id)),
        ];
    });
    return store;
}

export type ServerRoutesStore = ReturnType<typeof createServerRoutesStore>;
