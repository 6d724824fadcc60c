import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters} from '../adapters/Adapters';
import {createServerRoutesStore} from '../stores/createServerRoutesStore';
import {createQueueStorage} from '../stores/stopQueue/createQueueStorage';
import {createStopQueue} from '../stores/stopQueue/createStopQueue';
import type {DataServices} from './createDataServices';
import {createPickupReminders} from './createPickupReminders';

/** What keeps a driver working without a connection. Like `createDataServices`, it also runs in Node. */
export function createDriverServices(
    dataServices: DataServices,
    queueStorage: AsyncStorage,
    {fileStorage, localNotifications}: Pick<Adapters, 'fileStorage' | 'localNotifications'>,
) {
    const {session, liveQueries} = dataServices;
    const serverRoutes = createServerRoutesStore(session, liveQueries);
    const stopQueue = createStopQueue(dataServices, serverRoutes, createQueueStorage(queueStorage, fileStorage));
    const pickupReminders = createPickupReminders(session, serverRoutes, stopQueue.store, localNotifications);
    return {serverRoutes, stopQueue, pickupReminders};
}

export type DriverServices = ReturnType<typeof createDriverServices>;
