import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Adapters} from '../adapters/Adapters';
import type {AppConfig} from '../adapters/AppConfig';
import {createAccountService} from './createAccountService';
import {createDataServices} from './createDataServices';
import {createDriverServices} from './createDriverServices';
import {createFirebaseClient} from './createFirebaseClient';

/** Creates the stores and services that all screens share, and connects them to the device's events. */
export function createServices(adapters: Adapters, config: AppConfig) {
    const firebase = createFirebaseClient(config, adapters.authPersistence);
    const dataServices = createDataServices(firebase, createAsyncStorage('queryCache'));
    const {stopQueue} = createDriverServices(dataServices, createAsyncStorage('stopQueue'), adapters);
    const account = createAccountService(dataServices, () => adapters.pushToken.getToken());

    NetInfo.addEventListener(({isConnected}) => dataServices.setNetworkConnected(isConnected !== false));
    AppState.addEventListener('change', appState => {
        if (appState === 'active') {
            void dataServices.reconnect();
            stopQueue.retryNow();
        } else if (appState === 'background') {
            void dataServices.liveQueries.removeOldCacheEntries();
        }
    });

    return {...dataServices, stopQueue, account, adapters};
}

export type Services = ReturnType<typeof createServices>;
