import {createStore} from 'zustand/vanilla';
import type {ScreenController, ScreenNavigation} from './ScreenContext';

/** Holds one screen's visibility and close guards. `onGuardChange` receives whether any guard is active. */
export function createScreenController(
    navigation: ScreenNavigation,
    isRoot: boolean,
    onGuardChange: (isGuarded: boolean) => void,
) {
    const visibility = createStore(() => false);
    let closeGuards: (() => void)[] = [];

    function setCloseGuards(guards: (() => void)[]): void {
        closeGuards = guards;
        onGuardChange(guards.length > 0);
    }

    const controller: ScreenController = {
        navigation,
        isRoot,
        addCloseGuard(onAttempt) {
            setCloseGuards([...closeGuards, onAttempt]);
            return () => setCloseGuards(closeGuards.filter(guard => guard !== onAttempt));
        },
        isVisible: visibility.getState,
        subscribeToVisibility: visibility.subscribe,
    };

    return {
        ...controller,
        setVisible: (isVisible: boolean) => visibility.setState(isVisible),
        requestClose: () => (closeGuards.at(-1) ?? navigation.close)(),
    };
}
