import {useSyncExternalStore} from 'react';
import {useScreenController} from './ScreenContext';

/** False while the screen stays mounted under another screen or in an unselected tab. */
export function useIsScreenVisible(): boolean {
    const {subscribeToVisibility, isVisible} = useScreenController();
    return useSyncExternalStore(subscribeToVisibility, isVisible);
}
