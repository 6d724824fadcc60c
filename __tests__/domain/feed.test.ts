import {clusterByPosition} from '../../src/domain/clusterByPosition';
import {HOUR_MS} from '../../src/domain/durations';
import {EMPTY_FEED_FILTERS, listFeedDonations, matchesFeedFilters} from '../../src/domain/feed';
import {buildDonation, buildOrganization} from '../../test/buildEntities';

const NOW = Date.UTC(2027, 2, 10, 15);
const KM_PER_DEGREE = 111.195;
const organization = buildOrganization({serviceRadiusKm: 15});

function listIds(...overridesList) {
    const donations = overridesList.map(overrides => buildDonation({windowStart: NOW - HOUR_MS, ...overrides}));
    return listFeedDonations(donations, organization, NOW).map(({id}) => id);
}

function buildPosition(northKm) {
    return {lat: organization.address.lat + northKm / KM_PER_DEGREE, lng: organization.address.lng};
}

describe('listFeedDonations', () => {
    test('ends at the service radius', () => {
        expect(listIds({id: 'in', ...buildPosition(14.99)}, {id: 'out', ...buildPosition(15.01)})).toEqual(['in']);
    });

    test('sorts by best-before, not by window', () => {
        const later = {id: 'later', windowEnd: NOW + HOUR_MS, bestBefore: NOW + 9 * HOUR_MS};
        const sooner = {id: 'sooner', windowEnd: NOW + 2 * HOUR_MS, bestBefore: NOW + 3 * HOUR_MS};

        expect(listIds(later, sooner)).toEqual(['sooner', 'later']);
    });

    test.each(['windowEnd', 'bestBefore'])('omits a donation whose %s has passed before the job expires it', field => {
        expect(listIds({[field]: NOW})).toEqual([]);
    });
});

test.each([
    [EMPTY_FEED_FILTERS, true],
    [{categories: ['bakery', 'dairy'], storageTypes: []}, true],
    [{categories: ['bakery'], storageTypes: []}, false],
    [{categories: ['dairy'], storageTypes: ['chilled']}, true],
    [{categories: ['dairy'], storageTypes: ['frozen']}, false],
])('matchesFeedFilters of chilled dairy and %j is %s', (filters, expected) => {
    expect(matchesFeedFilters(buildDonation({category: 'dairy', storage: 'chilled'}), filters)).toBe(expected);
});

describe('clusterByPosition', () => {
    test('groups only the items at one position while under the limit', () => {
        const clusters = clusterByPosition([buildPosition(1), buildPosition(1.2), buildPosition(1)], 20);

        expect(clusters.map(({items}) => items.length)).toEqual([2, 1]);
    });

    test('keeps every item within the cluster limit', () => {
        const items = Array.from({length: 600}, (_, index) => buildPosition(index / 40));

        const clusters = clusterByPosition(items, 20);

        expect(clusters.length).toBeLessThanOrEqual(20);
        expect(clusters.flatMap(cluster => cluster.items)).toEqual(items);
    });
});
