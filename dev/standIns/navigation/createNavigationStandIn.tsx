import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {createNavigationAdapter} from '../../../src/navigation/createNavigationAdapter';
import type {NavigationHost, NavigationHostListener, ScreenInstance} from '../../../src/navigation/NavigationHost';
import type {TabName} from '../../../src/navigation/tabs';
import {getVisibleScreen, type LayoutState, type Stack} from './LayoutState';
import {LayoutView} from './LayoutView';

function createStack(screen: ScreenInstance, tabName?: TabName): Stack {
    return {rootId: screen.id, tabName, screens: [screen]};
}

/** Draws react-native-navigation's stacks, tabs and modals with plain views, under the app's real navigation logic. */
export function createNavigationStandIn() {
    const layout = createStore<LayoutState>(() => ({
        stacks: [],
        selectedRootId: '',
        badgeByRootId: {},
        titleByScreenId: {},
    }));
    let listener: NavigationHostListener | undefined;

    layout.subscribe((state, previousState) => {
        const screenId = getVisibleScreen(state)?.id ?? '';
        const previousScreenId = getVisibleScreen(previousState)?.id ?? '';
        if (screenId !== previousScreenId) {
            listener?.onVisibilityChange(previousScreenId, false);
            listener?.onVisibilityChange(screenId, true);
        }
    });

    async function setRootStacks(stacks: Stack[]): Promise<void> {
        layout.setState({stacks, selectedRootId: stacks[0]?.rootId ?? '', badgeByRootId: {}, titleByScreenId: {}});
    }

    /** Changes the screens of the stack that contains `screenId`. */
    async function updateStack(screenId: string, update: (screens: ScreenInstance[]) => ScreenInstance[]) {
        layout.setState(({stacks}) => ({
            stacks: stacks.map(stack =>
                stack.screens.some(screen => screen.id === screenId)
                    ? {...stack, screens: update(stack.screens)}
                    : stack,
            ),
        }));
    }

    function showTab(selectedRootId: string): void {
        layout.setState({selectedRootId});
    }

    const host: NavigationHost = {
        start(hostListener) {
            listener = hostListener;
            // The native launch event also arrives after the entry point has finished.
            queueMicrotask(hostListener.onLaunch);
        },
        setRootScreen: screen => setRootStacks([createStack(screen)]),
        setRootTabs: tabs => setRootStacks(tabs.map(tab => createStack(tab.screen, tab.name))),
        push: (rootId, screen) => updateStack(rootId, screens => [...screens, screen]),
        pop: screenId => updateStack(screenId, screens => screens.slice(0, -1)),
        showModal: async screen => layout.setState(({stacks}) => ({stacks: [...stacks, createStack(screen)]})),
        dismissModal: async screenId =>
            layout.setState(({stacks}) => ({stacks: stacks.filter(stack => stack.rootId !== screenId)})),
        selectTab(rootId) {
            showTab(rootId);
            return updateStack(rootId, screens => screens.slice(0, 1));
        },
        setTabBadge: (rootId, badge) =>
            layout.setState(state => ({badgeByRootId: {...state.badgeByRootId, [rootId]: badge}})),
        setTitle: (screenId, title) =>
            layout.setState(state => ({titleByScreenId: {...state.titleByScreenId, [screenId]: title}})),
        // handleBack reports every back action as a close request, so there is nothing to switch.
        setBackIntercepted: () => undefined,
    };

    /** Acts as Android's back button. Returns false when it would leave the app. */
    function handleBack(): boolean {
        const state = layout.getState();
        const screen = getVisibleScreen(state);
        const firstRootId = state.stacks[0]?.rootId;
        if (!screen || !firstRootId || screen.id === firstRootId) {
            return false;
        }
        if (screen.presentation === 'root') {
            showTab(firstRootId);
        } else {
            listener?.onCloseRequest(screen.id);
        }
        return true;
    }

    function NavigationView() {
        return <LayoutView state={useStore(layout)} onBack={handleBack} onSelectTab={showTab} />;
    }

    return {navigation: createNavigationAdapter(host), NavigationView, handleBack};
}
