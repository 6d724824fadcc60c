import {isStopPending} from '../domain/routeStops';
import {CLAIMED_STATUSES, type Donation} from '../entities/Donation';
import type {Route} from '../entities/Route';
import {isStaffRole, type User} from '../entities/User';
import type {QueryCache} from '../stores/createQueryCache';
import type {DataServices} from './createDataServices';
import {buildClaimedDonationsQuery, buildDriverDonationsQuery} from './queries/donationQueries';

function buildHeldDonationsQuery({id, role, orgId}: User) {
    if (orgId === null) {
        return null;
    }
    return isStaffRole(role) ? buildClaimedDonationsQuery(orgId) : buildDriverDonationsQuery(orgId, id);
}

async function removeDonorData(cache: QueryCache, heldDonationIds: Set<string>) {
    const isReleased = (donationId: string) => !heldDonationIds.has(donationId);
    await cache.removeEntries(
        key => key.startsWith('donationContacts/'),
        ({items}) => items.some(({id}) => isReleased(id)),
    );
    await cache.removeEntries(
        key => key.startsWith('donations/'),
        ({items}) => (items as Donation[]).some(({id, status}) => CLAIMED_STATUSES.includes(status) && isReleased(id)),
    );
    // A driver's own routes are left alone: their listener always runs, and it can be ahead of the donations' listener.
    await cache.removeEntries(
        key => key.startsWith('routes/') || key.startsWith('routes?date:'),
        ({items}) =>
            (items as Route[]).some(({stops}) =>
                stops.some(stop => stop.kind === 'pickup' && isStopPending(stop) && isReleased(stop.donationId)),
            ),
    );
}

/**
 * Erases a donor's cached name, phone and address once the user's organization or route no longer holds the donation.
 * The rules revoke only a running listener, so the entry of a closed screen would otherwise stay on the device.
 */
export function watchDonorDataAccess({
    session,
    liveQueries,
    queryCache,
}: Pick<DataServices, 'session' | 'liveQueries' | 'queryCache'>): void {
    liveQueries.store.subscribe((states, previousStates) => {
        const {user} = session.getState();
        const key = user && buildHeldDonationsQuery(user)?.key;
        const [state, previousState] = key ? [states[key], previousStates[key]] : [];
        if (state === previousState || state?.status !== 'live') {
            return;
        }
        const heldDonationIds = new Set(state.items?.map(({id}) => id));
        if (previousState?.status !== 'live' || previousState.items?.some(({id}) => !heldDonationIds.has(id))) {
            void removeDonorData(queryCache, heldDonationIds);
        }
    });
}
