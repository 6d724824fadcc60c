import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../styles/theme';
import {radius} from '../../styles/tokens';

/** A bar that is filled to `fraction`, from 0 to 1. It is decorative: the text beside it states the value. */
export function FractionBar({fraction}: {fraction: number}) {
    const {colors} = useAppTheme();

    return (
        <View aria-hidden style={[styles.track, {backgroundColor: colors.divider}]}>
            <View style={[styles.fill, {width: `${fraction * 100}%`, backgroundColor: colors.primary}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {height: 6, borderRadius: radius.pill, overflow: 'hidden'},
    fill: {height: '100%', borderRadius: radius.pill},
});
