import type {ComponentType} from 'react';
import type {Role} from '../entities/User';
import type {OpenScreen} from '../navigation/screenDefinitions';
import type {TabName} from '../navigation/tabs';

export type ScreenWrapper = <Props extends object>(Screen: ComponentType<Props>) => ComponentType<Props>;

export type NavigationRoot =
    {screenName: 'Onboarding/Launch' | 'Onboarding/Welcome' | 'Onboarding/RoleSetup'} | {role: Role};

export interface NavigationAdapter {
    /** Call once, synchronously at start-up. Each screen is a separate React root inside `withProviders`. */
    registerScreens(withProviders: ScreenWrapper): void;
    /**
     * Replaces all screens and modals, unless `root` is already shown. The initial root is Onboarding/Launch. It may
     * be called before the launch, and the latest root is restored when Android recreates the activity.
     */
    setRoot(root: NavigationRoot): void;
    /** Shows the first screen of the tab. Does nothing without tabs or while a modal, which may hold input, is open. */
    selectTab(tabName: TabName): void;
    /** A count of 0 removes the badge. The count is kept across `setRoot` calls. */
    setTabBadge(tabName: TabName, count: number): void;
    /**
     * Opens a screen from outside any screen. On a cold start the request waits for a role's tabs, and it is
     * discarded if the user turns out to have no role.
     */
    open: OpenScreen;
}
