import {View, type ViewProps} from 'react-native';

import {spacing} from '../styles/tokens';

export interface StackProps extends ViewProps {
    gap?: keyof typeof spacing;
}

export function Stack({gap = 'md', style, ...props}: StackProps) {
    return <View {...props} style={[{gap: spacing[gap]}, style]} />;
}
