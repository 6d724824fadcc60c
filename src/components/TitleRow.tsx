import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import type {TextVariant} from '../styles/typography';
import {Text} from './Text';

interface TitleRowProps {
    title: string;
    variant: TextVariant;
    /** A string is set as a caption. It moves below the title when both do not fit. */
    trailing?: ReactNode;
}

export function TitleRow({title, variant, trailing}: TitleRowProps) {
    return (
        <View style={styles.row}>
            <Text role="heading" variant={variant} style={styles.shrinking}>
                {title}
            </Text>
            {typeof trailing === 'string' ? (
                <Text variant="caption" tone="secondary" style={styles.shrinking}>
                    {trailing}
                </Text>
            ) : (
                trailing
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        rowGap: spacing.xs,
    },
    shrinking: {flexShrink: 1},
});
