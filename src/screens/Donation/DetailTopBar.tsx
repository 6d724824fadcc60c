import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Text} from '../../components/Text';
import {useAppTheme} from '../../styles/theme';
import {durationsMs, sizes, spacing} from '../../styles/tokens';
import {BackButton} from './BackButton';

interface DetailTopBarProps {
    title: string;
    topInset: number;
    /** False while the picture is in view, when only the back button shows. */
    isOpaque: boolean;
}

export function DetailTopBar({title, topInset, isOpaque}: DetailTopBarProps) {
    const {colors} = useAppTheme();
    const fadeStyle = useAnimatedStyle(() => ({opacity: withTiming(isOpaque ? 1 : 0, {duration: durationsMs.short})}));
    const paddingTop = topInset + spacing.sm;

    return (
        <View style={[styles.bar, {paddingTop}]}>
            <Animated.View
                aria-hidden
                style={[
                    StyleSheet.absoluteFill,
                    styles.backdrop,
                    {paddingTop, backgroundColor: colors.surface, borderBottomColor: colors.divider},
                    fadeStyle,
                ]}>
                {isOpaque && (
                    <Text variant="section" numberOfLines={1}>
                        {title}
                    </Text>
                )}
            </Animated.View>
            <BackButton />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.sm,
        pointerEvents: 'box-none',
    },
    backdrop: {
        justifyContent: 'center',
        paddingLeft: sizes.touchTarget + spacing.gutter,
        paddingRight: spacing.gutter,
        paddingBottom: spacing.sm,
        borderBottomWidth: 1,
    },
});
