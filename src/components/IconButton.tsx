import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {useAppTheme} from '../styles/theme';
import {DISABLED_OPACITY, radius, sizes} from '../styles/tokens';
import {type ButtonVariant, useButtonColors} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    onPress: () => void;
    /** `surface` is for a button that lies on a photo or a map. */
    variant?: ButtonVariant | 'surface';
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function IconButton({icon, accessibilityLabel, onPress, variant = 'tonal', isDisabled, style}: IconButtonProps) {
    const {colors} = useAppTheme();
    const {backgroundColor, contentColor, rippleColor} = useButtonColors(variant === 'surface' ? 'text' : variant);

    return (
        <Touchable
            aria-label={accessibilityLabel}
            isDisabled={isDisabled}
            onPress={onPress}
            rippleColor={rippleColor}
            style={[
                styles.button,
                {backgroundColor: variant === 'surface' ? colors.surface : backgroundColor},
                isDisabled && styles.disabled,
                style,
            ]}>
            <Icon name={icon} size={22} color={contentColor} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: {opacity: DISABLED_OPACITY},
});
