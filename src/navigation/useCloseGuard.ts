import {useEffect, useEffectEvent} from 'react';
import {useScreenController} from './ScreenContext';

/**
 * While `isEnabled`, the top bar's close or back button and Android's back button call `onAttempt` instead of closing
 * the screen, and the iOS back swipe is disabled. Call `close()` to leave.
 */
export function useCloseGuard(isEnabled: boolean, onAttempt: () => void): void {
    const {addCloseGuard} = useScreenController();
    const handleAttempt = useEffectEvent(onAttempt);

    useEffect(() => (isEnabled ? addCloseGuard(() => handleAttempt()) : undefined), [isEnabled, addCloseGuard]);
}
