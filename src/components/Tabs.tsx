import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../styles/tokens';
import {Chip} from './Chip';
import type {ChipOption} from './ChipGroup';
import {Row} from './Row';

interface TabsProps<Value extends string> {
    accessibilityLabel: string;
    options: readonly ChipOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Belongs inside the screen gutter, and scrolls through it to the edges of the screen. */
export function Tabs<Value extends string>({accessibilityLabel, options, value, onChange}: TabsProps<Value>) {
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}>
            <Row role="tablist" aria-label={accessibilityLabel} gap="sm" style={styles.tabs}>
                {options.map(option => (
                    <Chip
                        key={option.value}
                        {...option}
                        role="tab"
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </Row>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
    tabs: {paddingHorizontal: spacing.gutter},
});
