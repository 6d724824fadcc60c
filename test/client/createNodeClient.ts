import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';
import {disableNetwork} from 'firebase/firestore';
import {projectId as developmentProjectId} from '../../dev/emulatorEnvironment';
import {host, ports} from '../../dev/ports';
import {createDataServices} from '../../src/services/createDataServices';
import {createDriverServices} from '../../src/services/createDriverServices';
import {createFirebaseClient} from '../../src/services/createFirebaseClient';
import {createFakeFileStorage} from '../createFakeFileStorage';
import {createFakeLocalNotifications} from '../createFakeLocalNotifications';
import {createMemoryStorage} from '../createMemoryStorage';
import {reconnectOnCorruptStream} from './reconnectOnCorruptStream';
import {waitForState} from './waitForState';

const EMULATOR_PORTS: Record<'authPort' | 'firestorePort' | 'functionsPort', number> = {
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
};

/** What a phone keeps when the app restarts. Firebase Auth stores the signed-in user under `appName`. */
export function createDeviceState() {
    return {
        appName: randomUUID(),
        cacheStorage: createMemoryStorage(),
        queueStorage: createMemoryStorage(),
        fileStorage: createFakeFileStorage(),
        localNotifications: createFakeLocalNotifications(),
    };
}

/** Starts the app's real data layer and stop queue in Node, against the emulators. */
export function createNodeClient({
    projectId = developmentProjectId,
    emulatorPorts = EMULATOR_PORTS,
    deviceState = createDeviceState(),
} = {}) {
    const config = {
        firebase: {projectId, apiKey: 'emulator'},
        functionsRegion: 'us-central1',
        emulator: {host, ...emulatorPorts},
    };
    let isClosed = false;

    /** A killed process never finishes an access, so a closed client cannot change the device's state. */
    function suspendOnClose<Target extends object>(target: Target): Target {
        return new Proxy(target, {
            get: (_target, name) => (isClosed ? () => new Promise(() => {}) : Reflect.get(target, name)),
        });
    }

    const firebase = createFirebaseClient(config, inMemoryPersistence, deviceState.appName);
    const dataServices = createDataServices(firebase, suspendOnClose(deviceState.cacheStorage));
    const driverServices = createDriverServices(dataServices, suspendOnClose(deviceState.queueStorage), {
        fileStorage: suspendOnClose(deviceState.fileStorage),
        localNotifications: suspendOnClose(deviceState.localNotifications),
    });
    const {session} = dataServices;
    const stopReconnecting = reconnectOnCorruptStream(dataServices);

    return {
        ...dataServices,
        ...driverServices,

        /** Resolves when the profile has loaded. */
        async signIn(userId: string) {
            // The Auth emulator accepts unsigned JSON as a custom token.
            await signInWithCustomToken(firebase.auth, JSON.stringify({uid: userId}));
            await waitForState(session, state => state.userId === userId && state.status !== 'loading');
        },

        /** Ends the client as killing the app would: the device's state stays as it is. */
        async close() {
            isClosed = true;
            stopReconnecting();
            // The session starts listeners when Auth reports its user, which must not happen after they are stopped.
            await firebase.auth.authStateReady();
            await setImmediate();
            // Without an account, the stores cancel their timers.
            session.setState({status: 'signedOut', userId: null, user: null});
            dataServices.liveQueries.stopListeners();
            // Waits for a reconnection that is under way, which a deleted app would reject.
            await disableNetwork(firebase.firestore);
            await deleteApp(firebase.app);
        },
    };
}

export type NodeClient = ReturnType<typeof createNodeClient>;
