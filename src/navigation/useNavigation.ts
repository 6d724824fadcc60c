import {useScreenController, type ScreenNavigation} from './ScreenContext';

/** The result and its functions keep their identity for the lifetime of the screen. */
export function useNavigation(): ScreenNavigation {
    return useScreenController().navigation;
}
