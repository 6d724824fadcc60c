import {Platform} from 'react-native';
import {Navigation, type Layout, type Options} from 'react-native-navigation';
import {createNavigationAdapter} from '../../navigation/createNavigationAdapter';
import type {NavigationHost, NavigationHostListener, ScreenInstance} from '../../navigation/NavigationHost';
import {screenDefinitions} from '../../navigation/screenDefinitions';
import type {NavigationAdapter} from '../NavigationAdapter';
import {defaultOptions, getBackOptions, getScreenOptions, getTabOptions} from './navigation/options';

function HostedScreen({element}: Pick<ScreenInstance, 'element'>) {
    return element;
}

function getStackId(stackRootId: string): string {
    return `${stackRootId}/stack`;
}

function createScreenLayout(screen: ScreenInstance): Layout {
    const {id, name, element} = screen;
    return {component: {id, name, passProps: {element}, options: getScreenOptions(screen)}};
}

function createStackLayout(screen: ScreenInstance, options?: Options): Layout {
    return {stack: {id: getStackId(screen.id), children: [createScreenLayout(screen)], options}};
}

function startNavigation(listener: NavigationHostListener): void {
    Object.keys(screenDefinitions).forEach(name => Navigation.registerComponent(name, () => HostedScreen));

    const events = Navigation.events();
    events.registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(defaultOptions);
        listener.onLaunch();
    });
    events.registerComponentDidAppearListener(({componentId}) => listener.onVisibilityChange(componentId, true));
    events.registerComponentDidDisappearListener(({componentId}) => listener.onVisibilityChange(componentId, false));
    // The only buttons that reach JavaScript are a modal's close button and the intercepted back buttons.
    events.registerNavigationButtonPressedListener(({componentId}) => listener.onCloseRequest(componentId));
}

function setRootLayout(root: Layout): Promise<unknown> {
    // On iOS, `setRoot` leaves a presented modal on screen. Both commands are sent at once, so roots keep their order.
    return Promise.all([
        Platform.OS === 'ios' && Navigation.dismissAllModals({animations: {dismissModal: {exit: {enabled: false}}}}),
        Navigation.setRoot({root}),
    ]);
}

const nativeHost: NavigationHost = {
    start: startNavigation,
    setRootScreen: screen => setRootLayout(createStackLayout(screen)),
    setRootTabs: tabs =>
        setRootLayout({
            bottomTabs: {children: tabs.map(tab => createStackLayout(tab.screen, getTabOptions(tab.name)))},
        }),
    push: (stackRootId, screen) => Navigation.push(stackRootId, createScreenLayout(screen)),
    pop: screenId => Navigation.pop(screenId),
    showModal: screen => Navigation.showModal(createStackLayout(screen)),
    dismissModal: screenId => Navigation.dismissModal(screenId),
    async selectTab(stackRootId) {
        Navigation.mergeOptions(stackRootId, {bottomTabs: {currentTabId: getStackId(stackRootId)}});
        await Navigation.popToRoot(stackRootId);
    },
    setTabBadge: (stackRootId, badge) => Navigation.mergeOptions(getStackId(stackRootId), {bottomTab: {badge}}),
    setTitle: (screenId, text) => Navigation.mergeOptions(screenId, {topBar: {title: {text}}}),
    setBackIntercepted: (screenId, isIntercepted) => Navigation.mergeOptions(screenId, getBackOptions(isIntercepted)),
};

export function createNativeNavigation(): NavigationAdapter {
    return createNavigationAdapter(nativeHost);
}
