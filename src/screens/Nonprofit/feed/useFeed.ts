import {useMemo, useState} from 'react';
import {calculateBoundingBoxes} from '../../../domain/calculateBoundingBoxes';
import {clusterByPosition} from '../../../domain/clusterByPosition';
import {EMPTY_FEED_FILTERS, listFeedDonations, matchesFeedFilters, type FeedFilters} from '../../../domain/feed';
import type {EpochMs} from '../../../entities/fields';
import type {Organization} from '../../../entities/Organization';
import {useCombinedLiveQuery} from '../../../hooks/useCombinedLiveQuery';
import {buildFeedQuery} from '../../../services/queries/donationQueries';

/** Each marker is a native view, and more than this would cover the map. */
const MAX_MARKER_COUNT = 20;

export function useFeed(organization: Organization, now: EpochMs) {
    const boundingBoxes = calculateBoundingBoxes(organization.address, organization.serviceRadiusKm);
    const {status, items} = useCombinedLiveQuery(boundingBoxes.map(buildFeedQuery));
    const [filters, setFilters] = useState(EMPTY_FEED_FILTERS);
    const [selectedDonationId, selectDonation] = useState<string | null>(null);

    const {nearbyDonations, matchingDonations, clusters} = useMemo(() => {
        const nearby = listFeedDonations(items ?? [], organization, now);
        const matching = nearby.filter(donation => matchesFeedFilters(donation, filters));
        return {
            nearbyDonations: nearby,
            matchingDonations: matching,
            clusters: clusterByPosition(matching, MAX_MARKER_COUNT),
        };
    }, [items, organization, filters, now]);
    const selectedCluster = clusters.find(cluster => cluster.items.some(({id}) => id === selectedDonationId));

    function changeFilters(newFilters: FeedFilters) {
        setFilters(newFilters);
        selectDonation(null);
    }

    return {
        status,
        isLoaded: items !== undefined && status !== 'denied',
        nearbyCount: nearbyDonations.length,
        listedDonations: selectedCluster?.items ?? matchingDonations,
        clusters,
        selectedCluster,
        selectDonation,
        filters,
        changeFilters,
    };
}
