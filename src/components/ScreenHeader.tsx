import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {Text} from './Text';
import {TitleRow} from './TitleRow';

interface ScreenHeaderProps {
    title: string;
    eyebrow?: string;
    subtitle?: string;
    trailing?: ReactNode;
}

export function ScreenHeader({title, eyebrow, subtitle, trailing}: ScreenHeaderProps) {
    return (
        <View>
            {eyebrow ? (
                <Text variant="caption" tone="secondary" numberOfLines={2}>
                    {eyebrow}
                </Text>
            ) : null}
            <TitleRow title={title} variant="title" trailing={trailing} />
            {subtitle ? (
                <Text tone="secondary" style={styles.subtitle}>
                    {subtitle}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    subtitle: {marginTop: spacing.xs},
});
