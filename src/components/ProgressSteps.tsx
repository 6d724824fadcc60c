import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {STATUS_LABELS} from '../domain/labels';
import type {DonationStatus} from '../entities/Donation';
import {useAppTheme} from '../styles/theme';
import {durationsMs, radius, spacing} from '../styles/tokens';

const STEPS: readonly DonationStatus[] = ['open', 'matched', 'assigned', 'picked_up', 'delivered'];

export function ProgressSteps({status}: {status: DonationStatus}) {
    const completedCount = STEPS.indexOf(status) + 1;

    return (
        <View
            accessible
            role="progressbar"
            aria-label="Progress"
            aria-valuemin={0}
            aria-valuemax={STEPS.length}
            aria-valuenow={completedCount}
            aria-valuetext={STATUS_LABELS[status]}
            style={styles.row}>
            {STEPS.map((step, index) => (
                <Segment key={step} isFilled={index < completedCount} />
            ))}
        </View>
    );
}

function Segment({isFilled}: {isFilled: boolean}) {
    const {colors} = useAppTheme();
    const fillStyle = useAnimatedStyle(() => ({
        transform: [{scaleX: withTiming(isFilled ? 1 : 0, {duration: durationsMs.medium})}],
    }));

    return (
        <View style={[styles.segment, {backgroundColor: colors.divider}]}>
            <Animated.View style={[styles.fill, {backgroundColor: colors.primary}, fillStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.xs},
    segment: {flex: 1, height: 5, borderRadius: radius.pill, overflow: 'hidden'},
    fill: {flex: 1, transformOrigin: 'left'},
});
