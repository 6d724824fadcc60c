import {useEffect} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

import {useAppTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {Card} from './Card';
import {Row} from './Row';

const PULSE_DURATION_MS = 800;
const LINE_WIDTHS: readonly DimensionValue[] = ['70%', '90%', '50%'];

interface SkeletonListProps {
    rowCount?: number;
    /** `card` has the shape of a DonationCard, `row` that of a ListRow with an avatar. */
    variant?: 'card' | 'row';
}

export function SkeletonList({rowCount = 3, variant = 'card'}: SkeletonListProps) {
    const fill = {backgroundColor: useAppTheme().colors.surfaceVariant};
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
    const lineWidths = variant === 'card' ? LINE_WIDTHS : LINE_WIDTHS.slice(0, 2);

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true));
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulseStyle]}>
            {Array.from({length: rowCount}, (_item, index) => (
                <Card key={index}>
                    <Row>
                        <View style={[variant === 'card' ? styles.tile : styles.avatar, fill]} />
                        <View style={styles.lines}>
                            {lineWidths.map((width, lineIndex) => (
                                <View key={lineIndex} style={[styles.line, fill, {width}]} />
                            ))}
                        </View>
                    </Row>
                </Card>
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    list: {gap: spacing.md},
    tile: {width: 72, height: 72, borderRadius: radius.tile},
    avatar: {width: 44, height: 44, borderRadius: radius.pill},
    lines: {flex: 1, gap: 10},
    line: {height: 12, borderRadius: radius.pill},
});
