import {EmptyState} from '../../../components/EmptyState';
import {formatCount} from '../../../domain/formatQuantity';

interface FeedEmptyStateProps {
    /** The number of donations in range before filtering. */
    nearbyCount: number;
    onClearFilters: () => void;
}

export function FeedEmptyState({nearbyCount, onClearFilters}: FeedEmptyStateProps) {
    if (nearbyCount === 0) {
        return (
            <EmptyState
                isCompact
                illustration="produce"
                title="No open donations nearby"
                message="New food shows up here the moment it’s posted, and you’ll get an alert."
            />
        );
    }
    return (
        <EmptyState
            isCompact
            icon="filter-variant-remove"
            title="Nothing matches these filters"
            message={`Clear them to see ${formatCount(nearbyCount, 'open donation')} nearby.`}
            action={{label: 'Clear filters', onPress: onClearFilters}}
        />
    );
}
