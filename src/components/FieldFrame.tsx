import {StyleSheet, View, type ViewProps} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {DISABLED_OPACITY, radius, sizes, spacing} from '../styles/tokens';

export const FIELD_PADDING = 14;

interface FieldFrameProps extends ViewProps {
    isFocused?: boolean;
    isInvalid?: boolean;
    isDisabled?: boolean;
}

/** The outlined box that text and select fields share. */
export function FieldFrame({isFocused, isInvalid, isDisabled, style, ...props}: FieldFrameProps) {
    const {colors} = useAppTheme();
    const validColor = isFocused ? colors.primary : colors.outline;
    const borderColor = isInvalid ? colors.error : validColor;

    return (
        <View
            {...props}
            style={[
                styles.frame,
                {backgroundColor: colors.surface, borderColor},
                // A shadow thickens the border without moving the content.
                (isFocused || isInvalid) && {boxShadow: `0 0 0 1px ${borderColor}`},
                isDisabled && styles.disabled,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.control,
        paddingHorizontal: FIELD_PADDING,
        borderRadius: radius.field,
        borderWidth: 1,
    },
    disabled: {opacity: DISABLED_OPACITY},
});
