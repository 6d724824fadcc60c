import type {ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useAppTheme} from '../styles/theme';

interface TouchableProps extends AccessibilityProps {
    onPress: () => void;
    onLongPress?: () => void;
    isDisabled?: boolean;
    /** Pressed feedback for a filled background, on which the default overlay would not show. */
    rippleColor?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children: ReactNode;
}

/** The base of every control: a role, and pressed feedback clipped to the control's corners. */
export function Touchable({onPress, isDisabled, rippleColor, children, ...props}: TouchableProps) {
    const {colors} = useAppTheme();

    return (
        <TouchableRipple
            role="button"
            borderless
            {...props}
            disabled={isDisabled}
            rippleColor={rippleColor ?? colors.pressedOverlay}
            onPress={() => onPress()}>
            <>{children}</>
        </TouchableRipple>
    );
}
