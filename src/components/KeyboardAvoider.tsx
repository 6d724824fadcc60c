import {type ReactNode, useRef, useState} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';

import {screenStyles} from '../styles/screenStyles';

interface KeyboardAvoiderProps {
    children: ReactNode;
    /** On Android the navigation library pads a screen by the keyboard, but not the window of a native Modal. */
    isInNativeModal?: boolean;
}

export function KeyboardAvoider({children, isInNativeModal = false}: KeyboardAvoiderProps) {
    const containerRef = useRef<View>(null);
    const [windowOffset, setWindowOffset] = useState(0);

    // KeyboardAvoidingView compares its parent-relative frame with the keyboard's position in the window, so it needs
    // the height of the native bars above it.
    function measureWindowOffset() {
        containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y));
    }

    return (
        <View ref={containerRef} onLayout={measureWindowOffset} style={screenStyles.fill}>
            <KeyboardAvoidingView
                behavior="padding"
                enabled={Platform.OS === 'ios' || isInNativeModal}
                keyboardVerticalOffset={windowOffset}
                style={screenStyles.fill}>
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}
