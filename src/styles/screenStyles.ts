import {StyleSheet} from 'react-native';

import {sizes, spacing} from './tokens';

export const screenStyles = StyleSheet.create({
    fill: {flex: 1},
    /** The `contentContainerStyle` of a screen's ScrollView or list. */
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.md,
        paddingBottom: spacing.xl,
    },
    floatingButtonClearance: {paddingBottom: sizes.floatingButtonClearance},
});
