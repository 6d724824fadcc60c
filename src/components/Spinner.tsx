import {ActivityIndicator} from 'react-native';

import {useAppTheme} from '../styles/theme';

interface SpinnerProps {
    label?: string;
    size?: 'small' | 'large';
    color?: string;
}

export function Spinner({label = 'Loading', size = 'small', color}: SpinnerProps) {
    const {colors} = useAppTheme();

    return <ActivityIndicator aria-label={label} size={size} color={color ?? colors.primary} />;
}
