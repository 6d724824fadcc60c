import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {STATUS_LABELS} from '../domain/labels';
import type {DonationStatus, FoodCategory} from '../entities/Donation';
import {screenStyles} from '../styles/screenStyles';
import {spacing} from '../styles/tokens';
import {Card} from './Card';
import {CategoryTile} from './CategoryTile';
import type {IconName} from './Icon';
import {IconText} from './IconText';
import {ProgressSteps} from './ProgressSteps';
import {StatusChip} from './StatusChip';
import {Text} from './Text';
import {useIsLargeText} from './useIsLargeText';
import {useIsNarrowLayout} from './useIsNarrowLayout';

export interface DonationCardLine {
    text: string;
    icon?: IconName;
    isUrgent?: boolean;
}

interface DonationCardProps {
    title: string;
    category: FoodCategory;
    lines: readonly DonationCardLine[];
    photoUri?: string | null;
    status?: DonationStatus;
    hasProgress?: boolean;
    isHighlighted?: boolean;
    onPress?: () => void;
    onLongPress?: () => void;
    trailingAction?: ReactNode;
    footer?: ReactNode;
    testID?: string;
}

export function DonationCard({title, category, lines, photoUri, status, hasProgress, ...cardProps}: DonationCardProps) {
    const isNarrow = useIsNarrowLayout();
    const isLargeText = useIsLargeText();
    const accessibilityLabel = [title, status && STATUS_LABELS[status], ...lines.map(line => line.text)]
        .filter(Boolean)
        .join(', ');

    return (
        <Card {...cardProps} accessibilityLabel={accessibilityLabel}>
            <View style={[styles.row, isLargeText && styles.column]}>
                <CategoryTile category={category} photoUri={photoUri} size={isNarrow ? 56 : 72} />
                <View style={[styles.details, !isLargeText && screenStyles.fill]}>
                    <View style={isNarrow ? styles.stackedHeading : styles.heading}>
                        <Text variant="cardTitle" numberOfLines={isNarrow ? 3 : 2} style={styles.title}>
                            {title}
                        </Text>
                        {status && <StatusChip status={status} />}
                    </View>
                    {lines.map(({text, icon, isUrgent}, index) => (
                        <IconText
                            key={index}
                            icon={icon}
                            text={text}
                            variant={isUrgent ? 'captionStrong' : 'caption'}
                            tone={isUrgent ? 'error' : 'secondary'}
                        />
                    ))}
                </View>
            </View>
            {status && hasProgress && <ProgressSteps status={status} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    column: {flexDirection: 'column', alignItems: 'stretch'},
    details: {justifyContent: 'center', gap: spacing.xs},
    heading: {flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: spacing.sm},
    stackedHeading: {gap: spacing.xs},
    title: {flexShrink: 1},
});
