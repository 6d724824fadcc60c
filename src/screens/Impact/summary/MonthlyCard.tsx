import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {TitleRow} from '../../../components/TitleRow';
import {formatImpact} from '../../../domain/records/formatImpact';
import {formatMonth, formatMonthInitial} from '../../../domain/records/recordDates';
import type {MonthImpact} from '../../../domain/records/summarizeImpact';
import {fromKilograms} from '../../../domain/units';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {spacing} from '../../../styles/tokens';
import {BarChart} from './BarChart';

const WEIGHT_CAPTIONS = {metric: 'Kilograms', imperial: 'Pounds'};

export function MonthlyCard({months}: {months: MonthImpact[]}) {
    const {unitSystem} = useCurrentUser().preferences;
    const [isExpanded, setIsExpanded] = useState(false);
    const hasWeight = months.some(({weightKg}) => weightKg > 0);
    const caption = hasWeight ? WEIGHT_CAPTIONS[unitSystem] : 'Deliveries';
    const bars = months.map(({month, weightKg, deliveryCount, isInPeriod}) => ({
        key: month,
        label: formatMonthInitial(month),
        value: hasWeight ? fromKilograms(weightKg, unitSystem) : deliveryCount,
        isHighlighted: isInPeriod,
    }));
    const figures = months
        .filter(({deliveryCount}) => deliveryCount > 0)
        .map(impact => ({month: formatMonth(impact.month), text: formatImpact(impact, unitSystem)}))
        .reverse();
    const description = figures.map(({month, text}) => `${month}: ${text}.`).join(' ');

    return (
        <Card contentStyle={styles.content}>
            <TitleRow title="Month by month" variant="cardTitle" trailing={caption} />
            <BarChart bars={bars} accessibilityLabel={`Bar chart of the last 12 months. ${description}`} />
            <Button
                label={isExpanded ? 'Hide figures' : 'Show figures'}
                icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                variant="text"
                isCompact
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded &&
                figures.map(({month, text}) => (
                    <View key={month} accessible style={styles.figure}>
                        <Text variant="bodyStrong">{month}</Text>
                        <Text variant="caption" tone="secondary">
                            {text}
                        </Text>
                    </View>
                ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    content: {gap: spacing.xs, paddingBottom: spacing.xs},
    figure: {paddingBottom: spacing.sm},
});
