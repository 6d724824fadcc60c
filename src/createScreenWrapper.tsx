import type {ComponentType} from 'react';
import type {ScreenWrapper} from './adapters/NavigationAdapter';
import type {ToastStore} from './components/createToastStore';
import {UiProvider} from './components/UiProvider';
import {ServicesContext} from './hooks/useServices';
import {useScreenController} from './navigation/ScreenContext';
import type {Services} from './services/createServices';

/** Each screen is a separate React root, so each needs the providers, all holding the same stores. */
export function createScreenWrapper(services: Services, toastStore: ToastStore): ScreenWrapper {
    return function withProviders<Props extends object>(Screen: ComponentType<Props>) {
        return function ScreenWithProviders(props: Props) {
            const {navigation, isRoot} = useScreenController();
            return (
                <ServicesContext value={services}>
                    <UiProvider toastStore={toastStore} onCloseScreen={isRoot ? undefined : navigation.close}>
                        <Screen {...props} />
                    </UiProvider>
                </ServicesContext>
            );
        };
    };
}
