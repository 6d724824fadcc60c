import {type ReactNode, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {Field, type FieldProps} from './Field';
import {FieldFrame} from './FieldFrame';
import {Icon} from './Icon';
import {OverlayPicker} from './OverlayPicker';
import type {PickerProps} from './PickerProps';
import {SheetPicker} from './SheetPicker';
import {Text} from './Text';

export interface SelectFieldProps<Value extends string>
    extends PickerProps<Value>, Pick<FieldProps, 'hint' | 'error' | 'style'> {
    /** Keeps `label` as the accessible name only. */
    isLabelHidden?: boolean;
    /** A tile at the start of the box. The label then moves inside the box. */
    leading?: ReactNode;
}

export function SelectField<Value extends string>({
    hint,
    error,
    style,
    isLabelHidden,
    leading,
    placeholder = 'Choose',
    ...pickerProps
}: SelectFieldProps<Value>) {
    const {label, options, value, isDisabled} = pickerProps;
    const [isFocused, setIsFocused] = useState(false);
    const selectedLabel = options.find(option => option.value === value)?.label;

    const frame = (
        <FieldFrame
            aria-hidden
            isFocused={isFocused}
            isInvalid={Boolean(error)}
            isDisabled={isDisabled}
            style={[styles.frame, leading ? styles.frameWithLeading : null]}>
            {leading}
            <View style={styles.texts}>
                {leading ? (
                    <Text variant="caption" tone="secondary">
                        {label}
                    </Text>
                ) : null}
                <Text
                    variant={leading && selectedLabel ? 'cardTitle' : 'input'}
                    tone={selectedLabel ? 'default' : 'secondary'}>
                    {selectedLabel ?? placeholder}
                </Text>
            </View>
            <Icon name="chevron-down" />
        </FieldFrame>
    );

    return (
        <Field label={isLabelHidden || leading ? undefined : label} hint={hint} error={error} style={style}>
            {Platform.OS === 'ios' ? (
                <SheetPicker {...pickerProps} displayedValue={selectedLabel ?? placeholder}>
                    {frame}
                </SheetPicker>
            ) : (
                <OverlayPicker {...pickerProps} placeholder={placeholder} onFocusChange={setIsFocused}>
                    {frame}
                </OverlayPicker>
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    frame: {gap: spacing.xs, paddingVertical: 10, paddingRight: 10},
    frameWithLeading: {gap: spacing.md, paddingVertical: spacing.sm, paddingLeft: spacing.sm},
    texts: {flex: 1},
});
