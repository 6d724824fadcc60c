import {createStore} from 'zustand/vanilla';
import {buildDonationContactQuery, buildDonationQuery} from '../../src/services/queries/documentQueries';
import {buildClaimedDonationsQuery, buildDriverDonationsQuery} from '../../src/services/queries/donationQueries';
import {buildDriverRoutesQuery} from '../../src/services/queries/driverRoutesQuery';
import {buildRoutesByDateQuery} from '../../src/services/queries/routeQueries';
import {watchDonorDataAccess} from '../../src/services/watchDonorDataAccess';
import {createQueryCache} from '../../src/stores/createQueryCache';
import {buildDonation, buildRoute, buildUser} from '../../test/buildEntities';
import {createMemoryStorage} from '../../test/createMemoryStorage';

const donation = buildDonation({status: 'assigned'});
const contactEntry = [buildDonationContactQuery(donation.id), [{id: donation.id}]];
const heldQueries = {npo_member: buildClaimedDonationsQuery('org'), driver: buildDriverDonationsQuery('org', 'driver')};

/** Caches `items` under `query`, delivers each list of `heldResults`, and resolves to whether the entry remains. */
async function isEntryKept(role, [query, items], heldResults, status = 'live') {
    const queryCache = createQueryCache(createMemoryStorage());
    const store = createStore(() => ({}));
    watchDonorDataAccess({session: createStore(() => ({user: buildUser(role)})), liveQueries: {store}, queryCache});
    await queryCache.writeEntry(query.key, {items, updatedAt: Date.now()});
    for (const heldDonations of heldResults) {
        store.setState({[heldQueries[role].key]: {status, items: heldDonations}});
        await new Promise(setImmediate);
    }
    return (await queryCache.readEntry(query.key)) !== undefined;
}

describe.each([
    ['contact', contactEntry],
    ['donation', [buildDonationQuery(donation.id), [donation]]],
    ['day of routes', [buildRoutesByDateQuery('org', '2027-03-10'), [buildRoute()]]],
])('a cached %s', (_name, entry) => {
    test('is kept while the organization holds the donation', async () => {
        expect(await isEntryKept('npo_member', entry, [[donation]])).toBe(true);
    });

    test('is erased when the claim ends', async () => {
        expect(await isEntryKept('npo_member', entry, [[donation], []])).toBe(false);
    });
});

test('erases the contact of a donation that left the driver while the app was closed', async () => {
    expect(await isEntryKept('driver', contactEntry, [[]])).toBe(false);
});

test('erases nothing for a list that the server has not confirmed', async () => {
    expect(await isEntryKept('npo_member', contactEntry, [[]], 'pending')).toBe(true);
});

test('keeps the driver’s own routes when they are ahead of the donations', async () => {
    expect(await isEntryKept('driver', [buildDriverRoutesQuery('org', 'driver'), [buildRoute()]], [[]])).toBe(true);
});
