import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {MapMarker} from '../../../adapters/MapAdapter';
import {CategoryMarker} from '../../../components/CategoryMarker';
import {OrganizationMarker} from '../../../components/OrganizationMarker';
import type {Cluster} from '../../../domain/clusterByPosition';
import type {Donation} from '../../../entities/Donation';
import type {Organization} from '../../../entities/Organization';
import {useAdapters} from '../../../hooks/useAdapters';
import {radius} from '../../../styles/tokens';
import {ClusterMarker} from './ClusterMarker';

const WINDOW_HEIGHT_RATIO = 0.25;

interface FeedMapProps {
    organization: Organization;
    clusters: Cluster<Donation>[];
    selectedCluster: Cluster<Donation> | undefined;
    /** Receives the id of the pressed marker's first donation, or null when that marker was already selected. */
    onSelect: (donationId: string | null) => void;
}

export const FeedMap = memo(function FeedMap({organization, clusters, selectedCluster, onSelect}: FeedMapProps) {
    const {MapView} = useAdapters().map;
    const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);

    function buildMarker(cluster: Cluster<Donation>): MapMarker {
        const [{id, title, category}] = cluster.items;
        const donationCount = cluster.items.length;
        const isSelected = cluster === selectedCluster;
        return {
            id,
            coordinate: cluster.center,
            accessibilityLabel: donationCount === 1 ? title : `${donationCount} donations`,
            content:
                donationCount === 1 ? (
                    <CategoryMarker category={category} isSelected={isSelected} />
                ) : (
                    <ClusterMarker donationCount={donationCount} isSelected={isSelected} />
                ),
            isSelected,
            onPress: () => onSelect(isSelected ? null : id),
        };
    }

    const organizationMarker: MapMarker = {
        id: organization.id,
        coordinate: organization.address,
        accessibilityLabel: organization.name,
        content: <OrganizationMarker />,
    };

    return (
        <MapView
            accessibilityLabel="Map of open donations"
            circle={{center: organization.address, radiusKm: organization.serviceRadiusKm}}
            markers={[organizationMarker, ...clusters.map(buildMarker)]}
            style={[styles.map, {height}]}
        />
    );
});

const styles = StyleSheet.create({
    map: {borderRadius: radius.card},
});
