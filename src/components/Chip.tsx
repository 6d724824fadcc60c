import {StyleSheet} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {DISABLED_OPACITY, radius, sizes, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ChipProps {
    label: string;
    onPress: () => void;
    isSelected?: boolean;
    isDisabled?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
    count?: number | string;
    role?: 'button' | 'radio' | 'checkbox' | 'tab';
    accessibilityLabel?: string;
}

export function Chip({
    label,
    onPress,
    isSelected = false,
    isDisabled,
    icon,
    trailingIcon,
    count,
    role = 'button',
    accessibilityLabel,
}: ChipProps) {
    const {colors} = useAppTheme();
    const tone = isSelected ? 'onPrimary' : 'default';

    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
            aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            isDisabled={isDisabled}
            onPress={onPress}
            rippleColor={isSelected ? colors.pressedOverlayOnFill : undefined}
            style={[
                styles.chip,
                isSelected
                    ? {backgroundColor: colors.primary, borderColor: colors.primary}
                    : {backgroundColor: colors.surface, borderColor: colors.divider},
                isDisabled && styles.disabled,
            ]}>
            {icon && <Icon name={icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone} style={styles.label}>
                {label}
            </Text>
            {count !== undefined && (
                <Text variant="label" tone={isSelected ? 'onPrimary' : 'secondary'}>
                    {count}
                </Text>
            )}
            {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: '100%',
        paddingHorizontal: 14,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
        borderWidth: 1,
    },
    label: {flexShrink: 1},
    disabled: {opacity: DISABLED_OPACITY},
});
