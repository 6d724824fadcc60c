import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {FilterChip} from '../../../components/FilterChip';
import {createOptions} from '../../../components/Option';
import {EMPTY_FEED_FILTERS, type FeedFilters} from '../../../domain/feed';
import {CATEGORY_LABELS, STORAGE_LABELS} from '../../../domain/labels';
import {spacing} from '../../../styles/tokens';

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);
const STORAGE_OPTIONS = createOptions(STORAGE_LABELS);

interface FeedFilterBarProps {
    filters: FeedFilters;
    onChange: (filters: FeedFilters) => void;
}

export function FeedFilterBar({filters, onChange}: FeedFilterBarProps) {
    const isUnfiltered = filters.categories.length === 0 && filters.storageTypes.length === 0;

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.bar}
            contentContainerStyle={styles.chips}>
            <Chip label="All" isSelected={isUnfiltered} onPress={() => onChange(EMPTY_FEED_FILTERS)} />
            <FilterChip
                label="Category"
                options={CATEGORY_OPTIONS}
                values={filters.categories}
                onChange={categories => onChange({...filters, categories})}
            />
            <FilterChip
                label="Storage"
                options={STORAGE_OPTIONS}
                values={filters.storageTypes}
                onChange={storageTypes => onChange({...filters, storageTypes})}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: {flexGrow: 0, marginHorizontal: -spacing.gutter},
    chips: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
