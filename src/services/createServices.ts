import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters} from '../adapters/Adapters';
import type {AppConfig} from '../adapters/AppConfig';
import {createAccountService} from './createAccountService';
import {createDataServices} from './createDataServices';
import {createDriverServices} from './createDriverServices';
import {createFirebaseClient} from './createFirebaseClient';
import {createNotificationService} from './notifications/createNotificationService';
import {subscribeToDeviceEvents} from './subscribeToDeviceEvents';

/** Creates the stores and services that all screens share, and connects them to the device's events. */
export function createServices(adapters: Adapters, config: AppConfig) {
    const firebase = createFirebaseClient(config, adapters.authPersistence);
    const dataServices = createDataServices(firebase, createAsyncStorage('queryCache'));
    const driverServices = createDriverServices(dataServices, createAsyncStorage('stopQueue'), adapters);
    const account = createAccountService(dataServices, () => adapters.pushToken.getToken());
    const notifications = createNotificationService(firebase.firestore);

    subscribeToDeviceEvents(dataServices, driverServices);

    return {...dataServices, stopQueue: driverServices.stopQueue, account, notifications, adapters};
}

export type Services = ReturnType<typeof createServices>;
