import {type ReactNode, useRef, useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

import {screenStyles} from '../styles/screenStyles';

/**
 * KeyboardAvoidingView compares its parent-relative frame with the keyboard's window position, so it needs the height
 * of the native bars above it. An edge-to-edge Android window is not resized, so both platforms use padding.
 */
export function KeyboardAvoider({children}: {children: ReactNode}) {
    const containerRef = useRef<View>(null);
    const [windowOffset, setWindowOffset] = useState(0);

    function measureWindowOffset() {
        containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y));
    }

    return (
        <View ref={containerRef} onLayout={measureWindowOffset} style={screenStyles.fill}>
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={windowOffset} style={screenStyles.fill}>
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}
