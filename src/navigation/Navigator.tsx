import type {ComponentType} from 'react';
import type {NavigationRoot, ScreenWrapper} from '../adapters/NavigationAdapter';
import {createCommandQueue} from './createCommandQueue';
import {createScreenController} from './createScreenController';
import {formatBadge} from './formatBadge';
import type {NavigationHost, ScreenInstance, TabInstance} from './NavigationHost';
import type {ScreenNavigation} from './ScreenContext';
import {screenDefinitions, type ScreenName} from './screenDefinitions';
import {ScreenRoot} from './ScreenRoot';
import {screenNameByTab, tabsByRole, type TabName} from './tabs';

type Presentation = ScreenInstance['presentation'];

// Ids are unique across roots, because the old root unmounts after the new one has mounted.
let screenCount = 0;

/** Shows one root and controls the screens above it, until `dispose` is called. */
export class Navigator {
    private readonly queue = createCommandQueue();
    private readonly openScreens = new Map<string, ReturnType<typeof createScreenController>>();
    private readonly tabs: TabInstance[] = [];
    private modalIds: string[] = [];
    private selectedRootId: string;

    constructor(
        private readonly host: NavigationHost,
        private readonly withProviders: ScreenWrapper,
        root: NavigationRoot,
    ) {
        if ('role' in root) {
            this.tabs = tabsByRole[root.role].map(name => ({
                name,
                screen: this.createScreen(screenNameByTab[name], 'root'),
            }));
            this.selectedRootId = this.tabs[0]?.screen.id ?? '';
            this.queue.enqueue(() => host.setRootTabs(this.tabs));
        } else {
            const screen = this.createScreen(root.screenName, 'root');
            this.selectedRootId = screen.id;
            this.queue.enqueue(() => host.setRootScreen(screen));
        }
    }

    dispose(): void {
        this.queue.cancel();
    }

    /** Also false after Android has destroyed the activity, which unmounts every screen. */
    isShowingTabs(): boolean {
        return this.tabs.some(tab => this.openScreens.has(tab.screen.id));
    }

    isShowingModal(): boolean {
        return this.modalIds.length > 0;
    }

    setScreenVisible(screenId: string, isVisible: boolean): void {
        this.openScreens.get(screenId)?.setVisible(isVisible);
        if (isVisible && this.tabs.some(tab => tab.screen.id === screenId)) {
            this.selectedRootId = screenId;
        }
    }

    requestClose(screenId: string): void {
        this.openScreens.get(screenId)?.requestClose();
    }

    setTabBadge(tabName: TabName, count: number): void {
        const tabRootId = this.findTabRootId(tabName);
        if (tabRootId) {
            this.queue.enqueue(() => this.host.setTabBadge(tabRootId, formatBadge(count)));
        }
    }

    selectTab(tabName: TabName): void {
        this.queue.enqueue(() => this.showTab(tabName));
    }

    open(name: ScreenName, props?: object): void {
        this.queue.enqueueOnce(name, async () => {
            const screen = this.createScreen(name, screenDefinitions[name].presentation, props);
            if (screen.presentation === 'modal') {
                await this.host.showModal(screen);
                this.modalIds.push(screen.id);
            } else {
                await this.host.push(this.modalIds.at(-1) ?? this.selectedRootId, screen);
            }
        });
    }

    private async closeScreen(screenId: string, presentation: Presentation): Promise<void> {
        // A save can finish after the user has gone back, and a second pop would close the screen beneath.
        if (presentation === 'root' || !this.openScreens.delete(screenId)) {
            return;
        }
        this.modalIds = this.modalIds.filter(modalId => modalId !== screenId);
        await (presentation === 'modal' ? this.host.dismissModal(screenId) : this.host.pop(screenId));
    }

    private async showTab(tabName: TabName): Promise<void> {
        const tabRootId = this.findTabRootId(tabName);
        if (!tabRootId) {
            throw new Error(`The current root has no such tab: tabName=${tabName}`);
        }
        for (const modalId of [...this.modalIds].reverse()) {
            await this.closeScreen(modalId, 'modal');
        }
        this.selectedRootId = tabRootId;
        await this.host.selectTab(tabRootId);
    }

    private findTabRootId(tabName: TabName): string | undefined {
        return this.tabs.find(tab => tab.name === tabName)?.screen.id;
    }

    private createScreenNavigation(screenId: string, presentation: Presentation): ScreenNavigation {
        return {
            open: (name: ScreenName, props?: object) => this.open(name, props),
            close: () => this.queue.enqueue(() => this.closeScreen(screenId, presentation)),
            selectTab: tabName => this.selectTab(tabName),
            setTitle: title => this.host.setTitle(screenId, title),
        };
    }

    private createScreen(name: ScreenName, presentation: Presentation, props?: object): ScreenInstance {
        screenCount += 1;
        const id = `${name}#${screenCount}`;
        const navigation = this.createScreenNavigation(id, presentation);
        const controller = createScreenController(navigation, presentation === 'root', isGuarded => {
            // A modal's close actions always arrive as requests; only a stack pops without asking.
            if (presentation === 'push' && this.openScreens.has(id)) {
                this.host.setBackIntercepted(id, isGuarded);
            }
        });
        const trackScreen = () => {
            this.openScreens.set(id, controller);
            return () => this.openScreens.delete(id);
        };
        // The host can report an appearance before React has mounted the screen.
        trackScreen();

        // OpenArguments has already matched `props` to `name` at the call site.
        const Screen = this.withProviders(screenDefinitions[name].getComponent() as ComponentType<object>);
        // ScreenRoot is outside the providers, so that content rendered in a Paper Portal can navigate.
        const element = (
            <ScreenRoot controller={controller} onMount={trackScreen}>
                <Screen {...props} />
            </ScreenRoot>
        );
        return {id, name, presentation, element};
    }
}
