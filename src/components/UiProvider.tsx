import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {screenStyles} from '../styles/screenStyles';
import {darkTheme, lightTheme} from '../styles/theme';
import {ConfirmProvider} from './ConfirmProvider';
import type {ToastStore} from './createToastStore';
import {ErrorBoundary} from './ErrorBoundary';
import {ToastHost} from './ToastHost';
import {ToastStoreContext} from './useToast';

interface UiProviderProps {
    /** The same store for every screen. */
    toastStore: ToastStore;
    /** Lets the user leave a failed screen that draws its own close button. */
    onCloseScreen?: () => void;
    children: ReactNode;
}

/** Wraps each screen's React root. Paper draws its own icons with the installed material-design-icons package. */
export function UiProvider({toastStore, onCloseScreen, children}: UiProviderProps) {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

    return (
        <GestureHandlerRootView style={[screenStyles.fill, {backgroundColor: theme.colors.background}]}>
            <SafeAreaProvider>
                <PaperProvider theme={theme}>
                    <ToastStoreContext value={toastStore}>
                        <ConfirmProvider>
                            <ErrorBoundary onCloseScreen={onCloseScreen}>{children}</ErrorBoundary>
                        </ConfirmProvider>
                        <ToastHost />
                    </ToastStoreContext>
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
