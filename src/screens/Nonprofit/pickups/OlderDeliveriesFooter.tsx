import {Notice} from '../../../components/Notice';
import {Spinner} from '../../../components/Spinner';
import {useIsOffline} from '../../../hooks/useIsOffline';
import type {Pickups} from './usePickups';

export function OlderDeliveriesFooter({pickups: {delivered, isSearching}}: {pickups: Pickups}) {
    const isOffline = useIsOffline();

    if (isOffline) {
        return (
            <Notice tone="neutral" icon="cloud-off-outline" message="Older deliveries load when you’re back online." />
        );
    }
    if (delivered.isLoadingMore) {
        return <Spinner label="Loading older deliveries" />;
    }
    return (
        isSearching && (
            <Notice
                tone="neutral"
                message={`Only the latest ${delivered.items?.length} deliveries were searched.`}
                action={{label: 'Search older ones', onPress: delivered.loadMore}}
            />
        )
    );
}
