import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {lightColors} from '../../../src/styles/colors';
import {fontFamilies} from '../../../src/styles/typography';
import {tabIconNames} from './iconNames';
import type {LayoutState} from './LayoutState';
import {useColors} from './useColors';

interface Props {
    state: LayoutState;
    onSelect: (rootId: string) => void;
}

export function TabBar({state, onSelect}: Props) {
    const colors = useColors();
    const insets = useSafeAreaInsets();

    return (
        <View
            role="tablist"
            testID="native-bar"
            style={[
                styles.bar,
                {paddingBottom: insets.bottom, backgroundColor: colors.surface, borderTopColor: colors.divider},
            ]}>
            {state.stacks.map(({rootId, tabName}) => {
                if (!tabName) {
                    return null;
                }
                const isSelected = rootId === state.selectedRootId;
                const color = isSelected ? colors.primary : colors.secondaryText;
                const badge = state.badgeByRootId[rootId];
                return (
                    <Pressable
                        key={rootId}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onSelect(rootId)}
                        style={styles.tab}>
                        <MaterialDesignIcons
                            aria-hidden
                            name={tabIconNames[tabName][isSelected ? 'selectedIcon' : 'icon']}
                            size={26}
                            color={color}
                        />
                        <Text style={[styles.label, {color}]}>{tabName}</Text>
                        {badge ? <Text style={styles.badge}>{badge}</Text> : null}
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', borderTopWidth: 1},
    tab: {flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2},
    label: {fontFamily: fontFamilies.bold, fontSize: 12},
    badge: {
        position: 'absolute',
        top: 2,
        left: '54%',
        minWidth: 18,
        paddingHorizontal: 5,
        borderRadius: 9,
        backgroundColor: lightColors.error,
        color: lightColors.onPrimary,
        fontFamily: fontFamilies.bold,
        fontSize: 11,
        lineHeight: 18,
        textAlign: 'center',
    },
});
