import {StyleSheet, View} from 'react-native';
import type {Stop} from '../../../entities/Route';
import {useAppTheme} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';

/** One segment per stop. It repeats the count in the card's text, so screen readers skip it. */
export function RouteProgress({stops}: {stops: Stop[]}) {
    const {colors} = useAppTheme();
    const statusColors = {pending: colors.divider, done: colors.primary, failed: colors.error};

    return (
        <View aria-hidden style={styles.bar}>
            {stops.map(stop => (
                <View key={stop.id} style={[styles.segment, {backgroundColor: statusColors[stop.status]}]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 2},
    segment: {flex: 1, height: 5, borderRadius: radius.pill},
});
