import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {radius, sizes, spacing} from '../styles/tokens';
import {Tabs, type TabsProps} from './Tabs';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MIN_WINDOW_WIDTH_PER_TAB = 80;
const TRACK_PADDING = 3;

/** Equal segments that show every count at once. When the labels no longer fit, they become scrolling tabs. */
export function CountTabs<Value extends string>(props: TabsProps<Value>) {
    const {accessibilityLabel, options, value, onChange} = props;
    const {colors} = useAppTheme();
    const {width, fontScale} = useWindowDimensions();

    if (width / fontScale < options.length * MIN_WINDOW_WIDTH_PER_TAB) {
        return <Tabs {...props} />;
    }
    return (
        <View
            role="tablist"
            aria-label={accessibilityLabel}
            style={[styles.track, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
            {options.map(({value: optionValue, label, count}) => {
                const isSelected = optionValue === value;
                return (
                    <Touchable
                        key={optionValue}
                        role="tab"
                        aria-label={count === undefined ? label : `${label}, ${count}`}
                        aria-selected={isSelected}
                        onPress={() => onChange(optionValue)}
                        rippleColor={isSelected ? colors.pressedOverlayOnFill : undefined}
                        style={[styles.tab, isSelected && {backgroundColor: colors.primary}]}>
                        <Text variant="cardTitle" tone={isSelected ? 'onPrimary' : 'default'}>
                            {count ?? '–'}
                        </Text>
                        <Text variant="tag" tone={isSelected ? 'onPrimary' : 'secondary'}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {flexDirection: 'row', padding: TRACK_PADDING, borderWidth: 1, borderRadius: radius.field + TRACK_PADDING},
    tab: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingVertical: spacing.xs,
        borderRadius: radius.field,
    },
});
