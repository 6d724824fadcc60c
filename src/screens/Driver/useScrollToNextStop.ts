import {useEffect, useEffectEvent, useRef} from 'react';
import type {FlatList} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import type {DriverStop} from '../../domain/applyQueueEntries';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {durationsMs} from '../../styles/tokens';

/**
 * When `progressKey` changes, brings the stop at `nextIndex` into view, or the top of the list if there
 * is no next stop. Returns the list's ref.
 */
export function useScrollToNextStop(progressKey: string, nextIndex: number) {
    const listRef = useRef<FlatList<DriverStop>>(null);
    const handledProgressKey = useRef(progressKey);
    const isVisible = useIsScreenVisible();
    const isAnimated = !useReducedMotion();
    // In a narrow layout the stop can be taller than the list, and its name and notices matter first.
    const viewPosition = useIsNarrowLayout() ? 0 : 1;

    const scrollList = useEffectEvent(() => {
        handledProgressKey.current = progressKey;
        if (nextIndex < 0) {
            listRef.current?.scrollToOffset({offset: 0, animated: isAnimated});
        } else {
            listRef.current?.scrollToIndex({index: nextIndex, viewPosition, animated: isAnimated});
        }
    });

    useEffect(() => {
        if (!isVisible || progressKey === handledProgressKey.current) {
            return;
        }
        // The list has to measure the newly expanded stop first.
        const timer = setTimeout(() => scrollList(), durationsMs.medium);
        return () => clearTimeout(timer);
    }, [isVisible, progressKey]);

    return listRef;
}
