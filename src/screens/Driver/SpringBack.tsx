import {type ReactNode, useEffect} from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import {durationsMs} from '../../styles/tokens';
import type {RejectedMove} from './useStopOrder';

const START_OFFSET = 72;

/** Each new `move` animates the children back into position from the side to which they were moved. */
export function SpringBack({move, children}: {move: RejectedMove | null; children: ReactNode}) {
    const offset = useSharedValue(0);
    const style = useAnimatedStyle(() => ({transform: [{translateY: offset.value}]}));

    useEffect(() => {
        if (move) {
            offset.value = withSequence(
                withTiming(move.direction * START_OFFSET, {duration: 0}),
                withSpring(0, {duration: durationsMs.medium, dampingRatio: 0.6}),
            );
        }
    }, [move, offset]);

    return <Animated.View style={style}>{children}</Animated.View>;
}
