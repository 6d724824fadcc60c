import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {spacing} from '../styles/tokens';
import {Chip} from './Chip';
import type {ChipOption} from './ChipGroup';
import {Row} from './Row';

export interface TabsProps<Value extends string> {
    accessibilityLabel: string;
    options: readonly ChipOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Belongs inside the screen gutter, and scrolls through it to keep the selected tab in view. */
export function Tabs<Value extends string>({accessibilityLabel, options, value, onChange}: TabsProps<Value>) {
    const scrollViewRef = useRef<ScrollView>(null);
    const [centerXByValue, setCenterXByValue] = useState<Record<string, number>>({});
    const windowWidth = useWindowDimensions().width;
    const isMotionReduced = useReducedMotion();
    const selectedCenterX = centerXByValue[value] ?? 0;

    useEffect(() => {
        scrollViewRef.current?.scrollTo({
            x: Math.max(0, selectedCenterX - windowWidth / 2),
            animated: !isMotionReduced,
        });
    }, [selectedCenterX, windowWidth, isMotionReduced]);

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}>
            <Row role="tablist" aria-label={accessibilityLabel} gap="sm" style={styles.tabs}>
                {options.map(option => (
                    <View
                        key={option.value}
                        onLayout={({nativeEvent: {layout}}) =>
                            setCenterXByValue(previous => ({...previous, [option.value]: layout.x + layout.width / 2}))
                        }>
                        <Chip
                            {...option}
                            role="tab"
                            isSelected={option.value === value}
                            onPress={() => onChange(option.value)}
                        />
                    </View>
                ))}
            </Row>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
    tabs: {paddingHorizontal: spacing.gutter},
});
