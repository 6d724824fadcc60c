import {type ReactNode, type Ref, useState} from 'react';
import {type StyleProp, StyleSheet, TextInput, type TextInputProps, type TextStyle} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {sizes, spacing} from '../styles/tokens';
import {textStyles} from '../styles/typography';
import {Field, type FieldProps} from './Field';
import {FieldFrame} from './FieldFrame';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useIsLargeText} from './useIsLargeText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, Pick<FieldProps, 'hint' | 'error' | 'style'> {
    label: string;
    /** Keeps `label` as the accessible name only. */
    isLabelHidden?: boolean;
    /** Shows a counter. Unlike `maxLength` it does not cut pasted text, so validation can report the excess. */
    characterLimit?: number;
    /** Marks the box without a message, when an enclosing Field shows the error. */
    isInvalid?: boolean;
    icon?: IconName;
    /** A string is set as a unit suffix. */
    trailing?: ReactNode;
    inputStyle?: StyleProp<TextStyle>;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    isLabelHidden,
    hint,
    error,
    characterLimit,
    isInvalid = Boolean(error),
    icon,
    trailing,
    style,
    inputStyle,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const {colors, dark} = useAppTheme();
    const isLargeText = useIsLargeText();
    const [isFocused, setIsFocused] = useState(false);
    const counter = characterLimit === undefined ? undefined : `${inputProps.value?.length ?? 0}/${characterLimit}`;

    return (
        <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} counter={counter} style={style}>
            <FieldFrame isFocused={isFocused} isInvalid={isInvalid} isDisabled={inputProps.editable === false}>
                {icon && !isLargeText && <Icon name={icon} size={22} tone="secondary" />}
                <TextInput
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    placeholderTextColor={colors.secondaryText}
                    cursorColor={colors.primary}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    {...inputProps}
                    onFocus={event => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, {color: colors.text}, inputProps.multiline && styles.multiline, inputStyle]}
                />
                {typeof trailing === 'string' ? <Text tone="secondary">{trailing}</Text> : trailing}
            </FieldFrame>
        </Field>
    );
}

const styles = StyleSheet.create({
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control - 2,
        paddingHorizontal: 0,
        paddingVertical: spacing.md,
        fontFamily: textStyles.input.fontFamily,
        fontSize: textStyles.input.fontSize,
    },
    multiline: {minHeight: 104, paddingTop: spacing.md, textAlignVertical: 'top'},
});
