import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {OperationError} from '../entities/OperationError';
import {createConnectionStore} from '../stores/createConnectionStore';
import {createLiveQueryStore} from '../stores/createLiveQueryStore';
import {createQueryCache} from '../stores/createQueryCache';
import {createSessionStore} from '../stores/createSessionStore';
import type {FirebaseClient} from './createFirebaseClient';
import {createOperationCaller, type CallOperation} from './createOperationCaller';

/** The app's access to the server. It imports nothing from React Native, so benchmarks and tests run it in Node. */
export function createDataServices(firebase: FirebaseClient, cacheStorage: AsyncStorage) {
    const queryCache = createQueryCache(cacheStorage);
    const liveQueries = createLiveQueryStore(firebase.firestore, queryCache);
    const session = createSessionStore(firebase.auth, liveQueries, queryCache);
    const connection = createConnectionStore(session, liveQueries);
    const sendOperation = createOperationCaller(firebase, () => connection.getState().isNetworkConnected);

    /** Opens a new Firestore stream at once. The SDK would wait out its backoff, or keep a stream that has hung. */
    async function reconnect() {
        // The SDK runs the two calls in order, so the stream is never left disabled.
        await Promise.all([disableNetwork(firebase.firestore), enableNetwork(firebase.firestore)]);
        liveQueries.retryQueries();
    }

    function setNetworkConnected(isNetworkConnected: boolean) {
        if (isNetworkConnected !== connection.getState().isNetworkConnected) {
            connection.setState({isNetworkConnected});
            void reconnect();
        }
    }

    const callOperation: CallOperation = (operation, input, options) =>
        sendOperation(operation, input, options).catch((error: unknown) => {
            if (error instanceof OperationError && error.details.code === 'timeout') {
                void reconnect();
            }
            throw error;
        });

    return {firebase, queryCache, liveQueries, session, connection, callOperation, reconnect, setNetworkConnected};
}

export type DataServices = ReturnType<typeof createDataServices>;
