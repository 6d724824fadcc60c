import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters} from '../adapters/Adapters';
import type {AppConfig} from '../adapters/AppConfig';
import {createAccountService} from './createAccountService';
import {createDataServices} from './createDataServices';
import {createDriverServices} from './createDriverServices';
import {createFirebaseClient} from './createFirebaseClient';
import {createRecordService} from './createRecordService';
import {createNotificationService} from './notifications/createNotificationService';
import {subscribeToDeviceEvents} from './subscribeToDeviceEvents';
import {watchDonorDataAccess} from './watchDonorDataAccess';
import {watchSharedFileAccess} from './watchSharedFileAccess';

/** Creates the stores and services that all screens share, and connects them to the device's events. */
export function createServices(adapters: Adapters, config: AppConfig) {
    const firebase = createFirebaseClient(config, adapters.authPersistence);
    const dataServices = createDataServices(firebase, createAsyncStorage('queryCache'));
    const driverServices = createDriverServices(dataServices, createAsyncStorage('stopQueue'), adapters);
    const account = createAccountService(dataServices, () => adapters.pushToken.getToken());
    const notifications = createNotificationService(firebase.firestore);
    const records = createRecordService(firebase.firestore);

    subscribeToDeviceEvents(dataServices, driverServices);
    watchDonorDataAccess(dataServices);
    watchSharedFileAccess(dataServices.session, adapters.sharing);

    return {...dataServices, stopQueue: driverServices.stopQueue, account, notifications, records, adapters};
}

export type Services = ReturnType<typeof createServices>;
