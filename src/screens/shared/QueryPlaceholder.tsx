import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {SkeletonList} from '../../components/SkeletonList';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';
import type {QueryStatus} from '../../stores/createLiveQueryStore';

interface QueryPlaceholderProps {
    status: QueryStatus;
    skeletonVariant?: 'card' | 'row';
}

/** Stands in for a query that has no items yet, neither from the server nor from the cache. */
export function QueryPlaceholder({status, skeletonVariant}: QueryPlaceholderProps) {
    const {reconnect} = useServices();
    const isOffline = useIsOffline();

    if (status === 'failed' || status === 'denied') {
        return <ErrorState onRetry={reconnect} />;
    }
    if (isOffline) {
        return (
            <EmptyState
                icon="cloud-off-outline"
                title="Not saved on this phone yet"
                message="This will load as soon as you’re back online."
                action={{label: 'Retry', icon: 'refresh', onPress: reconnect}}
            />
        );
    }
    return <SkeletonList variant={skeletonVariant} />;
}
