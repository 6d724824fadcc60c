import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters} from '../adapters/Adapters';
import {createServerRoutesStore} from '../stores/createServerRoutesStore';
import {createQueueStorage} from '../stores/stopQueue/createQueueStorage';
import {createStopQueue} from '../stores/stopQueue/createStopQueue';
import type {DataServices} from './createDataServices';

/** What keeps a driver working without a connection. Like `createDataServices`, it also runs in Node. */
export function createDriverServices(
    dataServices: DataServices,
    queueStorage: AsyncStorage,
    {fileStorage}: Pick<Adapters, 'fileStorage' | 'localNotifications'>,
) {
    const serverRoutes = createServerRoutesStore(dataServices.session, dataServices.liveQueries);
    const stopQueue = createStopQueue(dataServices, serverRoutes, createQueueStorage(queueStorage, fileStorage));
    return {stopQueue};
}
