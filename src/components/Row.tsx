import {StyleSheet} from 'react-native';

import {Stack, type StackProps} from './Stack';

interface RowProps extends StackProps {
    shouldWrap?: boolean;
}

export function Row({shouldWrap, style, ...props}: RowProps) {
    return <Stack {...props} style={[styles.row, shouldWrap && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    wrapping: {flexWrap: 'wrap'},
});
