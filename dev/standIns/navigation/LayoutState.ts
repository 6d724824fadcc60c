import type {ScreenInstance} from '../../../src/navigation/NavigationHost';
import type {TabName} from '../../../src/navigation/tabs';

export interface Stack {
    rootId: string;
    tabName?: TabName;
    screens: ScreenInstance[];
}

export interface LayoutState {
    /** The root's stacks, followed by one stack per modal. */
    stacks: Stack[];
    selectedRootId: string;
    badgeByRootId: Record<string, string>;
    titleByScreenId: Record<string, string>;
}

export function getVisibleScreen({stacks, selectedRootId}: LayoutState): ScreenInstance | undefined {
    const modalStack = stacks.findLast(stack => stack.screens[0]?.presentation === 'modal');
    return (modalStack ?? stacks.find(stack => stack.rootId === selectedRootId))?.screens.at(-1);
}
