import {createStore} from 'zustand/vanilla';
import type {Route} from '../../src/entities/Route';
import {createQueueStorage} from '../../src/stores/stopQueue/createQueueStorage';
import {createStopQueue} from '../../src/stores/stopQueue/createStopQueue';
import {buildUser} from '../buildEntities';
import {createFakeFileStorage} from '../createFakeFileStorage';
import {createMemoryStorage} from '../createMemoryStorage';

interface QueueFixtureOptions {
    routes?: Route[];
    storage?: ReturnType<typeof createMemoryStorage>;
    files?: ReturnType<typeof createFakeFileStorage>;
    callOperation?: jest.Mock;
}

/** The real stop queue of the user `driver`, without emulators. By default the server never answers. */
export function createQueueFixture({
    routes,
    storage = createMemoryStorage(),
    files = createFakeFileStorage(),
    callOperation = jest.fn(() => new Promise(() => {})),
}: QueueFixtureOptions = {}) {
    const session = createStore(() => ({status: 'ready', userId: 'driver', user: buildUser('driver')}));
    const connection = createStore(() => ({isNetworkConnected: true, isServerReachable: true}));
    const serverRoutes = createStore(() => ({routes}));
    const queue = createStopQueue(
        {session, connection, callOperation},
        serverRoutes,
        createQueueStorage(storage, files),
    );
    return {queue, session, connection, serverRoutes, storage, files, callOperation};
}
