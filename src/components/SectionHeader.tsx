import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {TitleRow} from './TitleRow';

interface SectionHeaderProps {
    title: string;
    trailing?: ReactNode;
}

export function SectionHeader({title, trailing}: SectionHeaderProps) {
    return (
        <View style={styles.header}>
            <TitleRow title={title} variant="section" trailing={trailing} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {paddingTop: spacing.sm},
});
