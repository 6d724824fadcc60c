import {Picker} from '@react-native-picker/picker';
import type {ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import type {PickerProps} from './PickerProps';

const NO_VALUE = '';

interface OverlayPickerProps<Value extends string> extends PickerProps<Value> {
    onFocusChange: (isFocused: boolean) => void;
    children: ReactNode;
}

/** The closed native picker cannot be themed, so it lies unseen over `children` and opens its own list. */
export function OverlayPicker<Value extends string>({
    label,
    options,
    value,
    onChange,
    placeholder,
    isDisabled,
    testID,
    onFocusChange,
    children,
}: OverlayPickerProps<Value>) {
    const selectedOption = options.find(option => option.value === value);

    return (
        <View>
            {children}
            <Picker<Value | typeof NO_VALUE>
                accessibilityLabel={label}
                prompt={label}
                enabled={!isDisabled}
                selectedValue={selectedOption?.value ?? NO_VALUE}
                onValueChange={pickedValue => {
                    const pickedOption = options.find(option => option.value === pickedValue);
                    if (pickedOption) {
                        onChange(pickedOption.value);
                    }
                }}
                onFocus={() => onFocusChange(true)}
                onBlur={() => onFocusChange(false)}
                testID={testID}
                style={styles.picker}>
                {/* Without a placeholder item, the first option would count as selected and could not be picked. */}
                {[...(selectedOption ? [] : [{value: NO_VALUE, label: placeholder}]), ...options].map(option => (
                    <Picker.Item key={option.value} label={option.label} value={option.value} />
                ))}
            </Picker>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        // TalkBack skips a view whose opacity is exactly 0.
        opacity: Platform.OS === 'android' ? 0.01 : 0,
    },
});
