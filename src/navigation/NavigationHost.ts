import type {ReactNode} from 'react';
import type {ScreenName} from './screenDefinitions';
import type {TabName} from './tabs';

export interface ScreenInstance {
    id: string;
    name: ScreenName;
    presentation: 'root' | 'push' | 'modal';
    element: ReactNode;
}

export interface TabInstance {
    name: TabName;
    screen: ScreenInstance;
}

export interface NavigationHostListener {
    onLaunch(): void;
    onVisibilityChange(screenId: string, isVisible: boolean): void;
    /** The user tried to leave a modal, or a pushed screen whose back action is intercepted. */
    onCloseRequest(screenId: string): void;
}

/** The platform's stacks, tabs and modals. Each promise settles when its transition ends. */
export interface NavigationHost {
    start(listener: NavigationHostListener): void;
    setRootScreen(screen: ScreenInstance): Promise<unknown>;
    setRootTabs(tabs: TabInstance[]): Promise<unknown>;
    /** `stackRootId` is the id of the first screen of the stack that receives `screen`. */
    push(stackRootId: string, screen: ScreenInstance): Promise<unknown>;
    pop(screenId: string): Promise<unknown>;
    showModal(screen: ScreenInstance): Promise<unknown>;
    dismissModal(screenId: string): Promise<unknown>;
    /** Selects the tab whose first screen is `stackRootId`, and pops its stack to that screen. */
    selectTab(stackRootId: string): Promise<unknown>;
    /** An empty `badge` removes it. */
    setTabBadge(stackRootId: string, badge: string): void;
    setTitle(screenId: string, title: string): void;
    setBackIntercepted(screenId: string, isIntercepted: boolean): void;
}
