import {type ReactNode, useEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';

import {durationsMs, spacing} from '../styles/tokens';

const STAGGER_MS = 30;
const MAX_STAGGERED_INDEX = 5;

interface EntryAnimationProps {
    children: ReactNode;
    /** The row's index in its list, which staggers the first rows. */
    index?: number;
    /** The vertical offset at which the animation starts. */
    offset?: number;
    style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children in once, when they mount. */
export function EntryAnimation({children, index = 0, offset = spacing.sm, style}: EntryAnimationProps) {
    const progress = useSharedValue(useReducedMotion() ? 1 : 0);
    const delayMs = index <= MAX_STAGGERED_INDEX ? index * STAGGER_MS : 0;
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.value,
        transform: [{translateY: (1 - progress.value) * offset}],
    }));

    useEffect(() => {
        progress.set(withDelay(delayMs, withTiming(1, {duration: durationsMs.medium})));
    }, [progress, delayMs]);

    return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
