import {createContext, useEffect, useRef, useState} from 'react';
import type {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {spacing} from '../styles/tokens';

/** The views of the enclosing form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(field: View, content: View): Promise<number> {
    return new Promise(resolve => field.measureLayout(content, (_left, top) => resolve(top)));
}

export function useScrollToFirstError() {
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const [invalidFields] = useState(() => new Set<View>());
    const [requestCount, setRequestCount] = useState(0);
    const isMotionReduced = useReducedMotion();

    // An effect, because the errors of a submit must be rendered before they can be measured.
    useEffect(() => {
        const content = contentRef.current;
        if (requestCount === 0 || !content || invalidFields.size === 0) {
            return;
        }
        void Promise.all([...invalidFields].map(field => measureTop(field, content))).then(tops =>
            scrollViewRef.current?.scrollTo({
                y: Math.max(0, Math.min(...tops) - spacing.lg),
                animated: !isMotionReduced,
            }),
        );
    }, [requestCount, invalidFields, isMotionReduced]);

    return {scrollViewRef, contentRef, invalidFields, scrollToFirstError: () => setRequestCount(count => count + 1)};
}
