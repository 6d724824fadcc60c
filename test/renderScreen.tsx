import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {createStore} from 'zustand/vanilla';
import {createToastStore} from '../src/components/createToastStore';
import {UiProvider} from '../src/components/UiProvider';
import {ServicesContext} from '../src/hooks/useServices';
import {ScreenContext} from '../src/navigation/ScreenContext';
import {INITIAL_QUERY_STATE} from '../src/stores/createLiveQueryStore';
import {createQueryCache} from '../src/stores/createQueryCache';
import {createQueueStorage} from '../src/stores/stopQueue/createQueueStorage';
import {createStopQueue} from '../src/stores/stopQueue/createStopQueue';
import {createMemoryStorage} from './createMemoryStorage';
import {createFakeAdapters} from './fakeAdapters';

function toQueryState(items, status = 'live') {
    return {status, items, updatedAt: Date.now()};
}

/** The real queue over a server that never answers, so every entry stays queued. */
function createUnsentStopQueue({session, connection, adapters}) {
    const stopQueue = createStopQueue(
        {session, connection, callOperation: () => new Promise(() => {})},
        createStore(() => ({routes: undefined})),
        createQueueStorage(createMemoryStorage(), adapters.fileStorage),
    );
    stopQueue.store.setState({isLoaded: true});
    return stopQueue;
}

/**
 * Renders a screen over fake services. `queries` holds `[liveQuery, items, status?]` entries; any other query stays
 * pending. `services` replaces or adds services.
 */
export function renderScreen(screen: ReactElement, {user = null, queries = [], isOffline = false, services = {}} = {}) {
    const queryStore = createStore(() =>
        Object.fromEntries(queries.map(([query, items, status]) => [query.key, toQueryState(items, status)])),
    );
    const fakeServices = {
        adapters: createFakeAdapters(),
        callOperation: jest.fn().mockResolvedValue(null),
        queryCache: createQueryCache(createMemoryStorage()),
        reconnect: jest.fn(),
        session: createStore(() => ({status: user ? 'ready' : 'signedOut', userId: user?.id ?? null, user})),
        connection: createStore(() => ({
            isNetworkConnected: !isOffline,
            isServerReachable: true,
            lastUpdatedAt: Date.now(),
        })),
        liveQueries: {
            store: queryStore,
            getQueryState: ({key}) => queryStore.getState()[key] ?? INITIAL_QUERY_STATE,
            retainQuery: () => () => {},
        },
        ...services,
    };
    fakeServices.stopQueue ??= createUnsentStopQueue(fakeServices);
    const navigation = {
        open: jest.fn(),
        close: jest.fn(),
        selectTab: jest.fn(),
        setTitle: jest.fn(),
    };
    const closeGuards = new Set<() => void>();
    const controller = {
        navigation,
        addCloseGuard(onAttempt) {
            closeGuards.add(onAttempt);
            return () => closeGuards.delete(onAttempt);
        },
        isVisible: () => true,
        subscribeToVisibility: () => () => {},
    };

    render(
        <ScreenContext value={controller}>
            <ServicesContext value={fakeServices}>
                <UiProvider toastStore={createToastStore()}>{screen}</UiProvider>
            </ServicesContext>
        </ScreenContext>,
    );

    return {
        ...fakeServices,
        navigation,
        /** Delivers a listener result. */
        emitItems: (query, items, status?) =>
            act(() => queryStore.setState({[query.key]: toQueryState(items, status)})),
        /** The close button or the Android back button. */
        pressBack: () => act(async () => ([...closeGuards].at(-1) ?? navigation.close)()),
    };
}
