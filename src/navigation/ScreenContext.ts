import {createContext, useContext} from 'react';
import type {OpenScreen} from './screenDefinitions';
import type {TabName} from './tabs';

export interface ScreenNavigation {
    /** Shows a screen above the visible one. A repeated call during the transition is ignored. */
    open: OpenScreen;
    /** Closes this screen without consulting its close guard. */
    close(): void;
    /** Closes all modals and shows the first screen of the tab. */
    selectTab(tabName: TabName): void;
    setTitle(title: string): void;
}

export interface ScreenController {
    navigation: ScreenNavigation;
    /** True for the first screen of the app or of a tab, which cannot be closed. */
    isRoot: boolean;
    /** Sends the user's attempts to leave the screen to `onAttempt`. Returns a function that removes the guard. */
    addCloseGuard(onAttempt: () => void): () => void;
    isVisible(): boolean;
    subscribeToVisibility(listener: () => void): () => void;
}

export const ScreenContext = createContext<ScreenController | null>(null);

export function useScreenController(): ScreenController {
    const controller = useContext(ScreenContext);
    if (!controller) {
        throw new Error('ScreenContext is missing: navigation hooks must be called inside a registered screen');
    }
    return controller;
}
