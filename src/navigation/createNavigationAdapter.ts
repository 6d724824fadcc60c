import type {NavigationAdapter, NavigationRoot, ScreenWrapper} from '../adapters/NavigationAdapter';
import type {NavigationHost} from './NavigationHost';
import {Navigator} from './Navigator';
import type {ScreenName} from './screenDefinitions';
import type {TabName} from './tabs';

function getRootKey(root: NavigationRoot): string {
    return 'role' in root ? root.role : root.screenName;
}

export function createNavigationAdapter(host: NavigationHost): NavigationAdapter {
    const badgeCounts = new Map<TabName, number>();
    let root: NavigationRoot = {screenName: 'Onboarding/Launch'};
    let screenWrapper: ScreenWrapper = Screen => Screen;
    let navigator: Navigator | undefined;
    let deferredScreen: {name: ScreenName; props?: object} | undefined;

    function resolveDeferredScreen(): void {
        if (deferredScreen && navigator?.isShowingTabs()) {
            navigator.open(deferredScreen.name, deferredScreen.props);
            deferredScreen = undefined;
        } else if ('screenName' in root && root.screenName !== 'Onboarding/Launch') {
            // The next user to sign in may not be the one whom the notification was for.
            deferredScreen = undefined;
        }
    }

    function showRoot(): void {
        navigator?.dispose();
        navigator = new Navigator(host, screenWrapper, root);
        badgeCounts.forEach((count, tabName) => navigator?.setTabBadge(tabName, count));
        resolveDeferredScreen();
    }

    return {
        registerScreens(withProviders) {
            screenWrapper = withProviders;
            host.start({
                onLaunch: showRoot,
                onVisibilityChange: (screenId, isVisible) => navigator?.setScreenVisible(screenId, isVisible),
                onCloseRequest: screenId => navigator?.requestClose(screenId),
            });
        },
        setRoot(nextRoot) {
            const isChanged = getRootKey(nextRoot) !== getRootKey(root);
            root = nextRoot;
            if (navigator && isChanged) {
                showRoot();
            }
        },
        selectTab(tabName) {
            if (navigator?.isShowingTabs() && !navigator.isShowingModal()) {
                navigator.selectTab(tabName);
            }
        },
        setTabBadge(tabName, count) {
            badgeCounts.set(tabName, count);
            navigator?.setTabBadge(tabName, count);
        },
        open(name: ScreenName, props?: object) {
            deferredScreen = {name, props};
            resolveDeferredScreen();
        },
    };
}
