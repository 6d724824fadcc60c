import {StyleSheet, View, type ViewProps} from 'react-native';

interface CircleProps extends ViewProps {
    size: number;
    color: string;
}

/** Centers decorative content on a disc. */
export function Circle({size, color, style, ...props}: CircleProps) {
    return (
        <View
            aria-hidden
            {...props}
            style={[styles.circle, {width: size, height: size, borderRadius: size / 2, backgroundColor: color}, style]}
        />
    );
}

const styles = StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center'},
});
