import {useCallback, useRef} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../../components/Button';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {Stack} from '../../../components/Stack';
import {calculateDistanceKm} from '../../../domain/calculateDistanceKm';
import {EMPTY_FEED_FILTERS} from '../../../domain/feed';
import {formatCount, formatDistance} from '../../../domain/formatQuantity';
import type {Donation} from '../../../entities/Donation';
import type {Organization} from '../../../entities/Organization';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNow} from '../../../hooks/useNow';
import {screenStyles} from '../../../styles/screenStyles';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';
import {FeedEmptyState} from './FeedEmptyState';
import {FeedFilterBar} from './FeedFilterBar';
import {FeedMap} from './FeedMap';
import {FeedRow} from './FeedRow';
import {useFeed} from './useFeed';

export const FEED_TITLE = 'Open nearby';

export function FeedList({organization}: {organization: Organization}) {
    const {unitSystem} = useCurrentUser().preferences;
    const now = useNow();
    const feed = useFeed(organization, now);
    const {listedDonations, selectedCluster, selectDonation} = feed;
    const listRef = useRef<FlatList<Donation>>(null);
    const countText = formatCount(listedDonations.length, 'donation');

    const showOnMap = useCallback(
        (donationId: string) => {
            selectDonation(donationId);
            listRef.current?.scrollToOffset({offset: 0, animated: false});
        },
        [selectDonation],
    );

    const header = (
        <Stack>
            <ScreenHeader
                eyebrow={`${organization.name} · within ${formatDistance(organization.serviceRadiusKm, unitSystem)}`}
                title={FEED_TITLE}
            />
            <FeedFilterBar filters={feed.filters} onChange={feed.changeFilters} />
            <FeedMap
                organization={organization}
                clusters={feed.clusters}
                selectedCluster={selectedCluster}
                onSelect={selectDonation}
            />
            {selectedCluster ? (
                <SectionHeader
                    title={`${countText} here`}
                    trailing={<Button label="Show all" variant="text" isCompact onPress={() => selectDonation(null)} />}
                />
            ) : (
                listedDonations.length > 0 && <SectionHeader title={countText} trailing="Soonest best-before first" />
            )}
        </Stack>
    );

    return (
        <FlatList
            ref={listRef}
            data={listedDonations}
            keyExtractor={donation => donation.id}
            renderItem={({item}) => (
                <FeedRow
                    donation={item}
                    distanceKm={calculateDistanceKm(organization.address, item)}
                    now={now}
                    isHighlighted={selectedCluster !== undefined}
                    onShowOnMap={showOnMap}
                />
            )}
            initialNumToRender={6}
            windowSize={7}
            contentContainerStyle={screenStyles.content}
            ListHeaderComponent={header}
            ListEmptyComponent={
                feed.isLoaded ? (
                    <FeedEmptyState
                        nearbyCount={feed.nearbyCount}
                        onClearFilters={() => feed.changeFilters(EMPTY_FEED_FILTERS)}
                    />
                ) : (
                    <QueryPlaceholder status={feed.status} />
                )
            }
        />
    );
}
