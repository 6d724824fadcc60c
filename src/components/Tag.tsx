import {StyleSheet, View} from 'react-native';

import type {Tone} from '../styles/colors';
import {useAppTheme} from '../styles/theme';
import {radius, spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface TagProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

export function Tag({label, tone = 'neutral', icon}: TagProps) {
    const {background, text} = useAppTheme().tones[tone];

    // The outer row keeps the tag at its own width in a column, without overriding the alignment of a parent row.
    return (
        <View style={styles.container}>
            <View style={[styles.tag, {backgroundColor: background}]}>
                {icon && <Icon name={icon} size={14} color={text} />}
                <Text variant="tag" color={text} style={styles.label}>
                    {label}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexDirection: 'row', maxWidth: '100%'},
    tag: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radius.field,
    },
    label: {flexShrink: 1},
});
