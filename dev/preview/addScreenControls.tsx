import {type ComponentType, type ReactNode, useMemo} from 'react';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import type {NavigationAdapter} from '../../src/adapters/NavigationAdapter';
import {ServicesContext, useServices} from '../../src/hooks/useServices';
import type {Services} from '../../src/services/createServices';
import {INITIAL_QUERY_STATE, type QueryStatus} from '../../src/stores/createLiveQueryStore';
import {OPEN_SCREEN_EVENT, SCREEN_FAULT_EVENT, type ScreenFault} from '../standIns/standInKeys';

const faultStore = createStore<ScreenFault | null>(() => null);

/** Services in which every query has `status` and no items. */
function overrideQueryStatus(services: Services, status: QueryStatus): Services {
    const state = {...INITIAL_QUERY_STATE, status};
    return {
        ...services,
        liveQueries: {...services.liveQueries, store: createStore(() => ({})), getQueryState: () => state},
    };
}

function FaultInjector({children}: {children: ReactNode}) {
    const fault = useStore(faultStore);
    const services = useServices();
    const screenServices = useMemo(
        () => (fault === 'pending' || fault === 'failed' ? overrideQueryStatus(services, fault) : services),
        [fault, services],
    );

    if (fault === 'renderError') {
        throw new Error(`Injected screen fault: fault=${fault}`);
    }
    return <ServicesContext value={screenServices}>{children}</ServicesContext>;
}

function withFaultInjector<Props extends object>(Screen: ComponentType<Props>) {
    return function ScreenWithFaultInjector(props: Props) {
        return (
            <FaultInjector>
                <Screen {...props} />
            </FaultInjector>
        );
    };
}

/** Lets a browser script open any screen, and put the screens in states that the emulators cannot produce on demand. */
export function addScreenControls(navigation: NavigationAdapter): NavigationAdapter {
    window.addEventListener(SCREEN_FAULT_EVENT, event => faultStore.setState((event as CustomEvent).detail, true));
    window.addEventListener(OPEN_SCREEN_EVENT, event => {
        const {name, props} = (event as CustomEvent).detail;
        navigation.open(name, props);
    });

    return {
        ...navigation,
        registerScreens: withProviders =>
            navigation.registerScreens(Screen => withProviders(withFaultInjector(Screen))),
    };
}
