import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {AppColors} from '../styles/colors';
import {useAppTheme} from '../styles/theme';
import {DISABLED_OPACITY, radius, sizes, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

const VARIANT_COLOR_KEYS = {
    primary: {background: 'primary', content: 'onPrimary', ripple: 'pressedOverlayOnFill'},
    accent: {background: 'accent', content: 'onAccent', ripple: 'pressedOverlayOnFill'},
    tonal: {background: 'primaryContainer', content: 'primary', ripple: 'pressedOverlay'},
    text: {background: 'transparent', content: 'primary', ripple: 'pressedOverlay'},
    secondaryText: {background: 'transparent', content: 'secondaryText', ripple: 'pressedOverlay'},
    destructive: {background: 'error', content: 'onError', ripple: 'pressedOverlayOnFill'},
    destructiveText: {background: 'transparent', content: 'error', ripple: 'pressedOverlay'},
    onBrand: {background: 'transparent', content: 'onBrand', ripple: 'pressedOverlayOnFill'},
} as const satisfies Record<string, Record<string, keyof AppColors>>;

export type ButtonVariant = keyof typeof VARIANT_COLOR_KEYS;

export function useButtonColors(variant: ButtonVariant) {
    const {colors} = useAppTheme();
    const {background, content, ripple} = VARIANT_COLOR_KEYS[variant];

    return {backgroundColor: colors[background], contentColor: colors[content], rippleColor: colors[ripple]};
}

export interface ButtonAction {
    label: string;
    onPress: () => void;
    icon?: IconName;
    /** Also blocks presses, so a double tap submits once. */
    isLoading?: boolean;
    /** Distinguishes buttons that repeat in a list. It should start with `label`. */
    accessibilityLabel?: string;
}

interface ButtonProps extends ButtonAction {
    variant?: ButtonVariant;
    isDisabled?: boolean;
    isCompact?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** Paper's Button truncates its label to one line, which loses text at large font scales. */
export function Button({
    label,
    onPress,
    icon,
    isLoading = false,
    accessibilityLabel,
    variant = 'primary',
    isDisabled = false,
    isCompact = false,
    style,
    testID,
}: ButtonProps) {
    const {backgroundColor, contentColor, rippleColor} = useButtonColors(variant);
    const isLargeText = useIsLargeText();

    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            onPress={onPress}
            rippleColor={rippleColor}
            testID={testID}
            style={[
                styles.button,
                {backgroundColor},
                isCompact && styles.compact,
                isDisabled && styles.disabled,
                style,
            ]}>
            {isLoading && (
                <View aria-hidden>
                    <Spinner color={contentColor} />
                </View>
            )}
            {icon && !isLoading && !isLargeText && <Icon name={icon} color={contentColor} />}
            <Text variant={isCompact ? 'bodyStrong' : 'cardTitle'} color={contentColor} isCentered style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: sizes.control,
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
    },
    compact: {minHeight: sizes.touchTarget, paddingHorizontal: 14},
    disabled: {opacity: DISABLED_OPACITY},
    label: {flexShrink: 1},
});
