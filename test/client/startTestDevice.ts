import {signOut} from 'firebase/auth';
import {ports} from '../../dev/ports';
import {applyQueueEntries} from '../../src/domain/applyQueueEntries';
import {listQueueProblems} from '../../src/domain/listQueueProblems';
import {isEntryPending} from '../../src/entities/QueueEntry';
import type {TestServer} from '../server/setUpTestServer';
import {createDeviceState, createNodeClient} from './createNodeClient';
import {startCallableServer} from './startCallableServer';
import {startPausableProxy} from './startPausableProxy';
import {waitForState} from './waitForState';

/** A phone that runs the app's services against `server`, over a network that the test controls. */
export async function startTestDevice({projectId, dependencies}: TestServer) {
    const deviceState = createDeviceState();
    const authProxy = await startPausableProxy(ports.auth);
    const firestoreProxy = await startPausableProxy(ports.firestore);
    const callableServer = await startCallableServer(dependencies);
    const emulatorPorts = {
        authPort: authProxy.port,
        firestorePort: firestoreProxy.port,
        functionsPort: callableServer.port,
    };
    let client = createNodeClient({projectId, emulatorPorts, deviceState});
    let isOnline = true;

    function setOnline(newIsOnline: boolean) {
        isOnline = newIsOnline;
        firestoreProxy[isOnline ? 'resume' : 'pause']();
        client.setNetworkConnected(isOnline);
    }

    /** Resolves when the routes and the queue are loaded, from the device or from the server. */
    async function waitForRoutes() {
        await waitForState(client.serverRoutes, ({routes}) => routes);
        await waitForState(client.stopQueue.store, ({isLoaded}) => isLoaded);
    }

    return {
        ...deviceState,
        authProxy,
        firestoreProxy,
        faults: callableServer.faults,
        setOnline,
        waitForRoutes,

        /** Replaced by each restart. */
        get client() {
            return client;
        },

        /** `changeDevice` runs while the app is not running. */
        async restart(changeDevice = () => {}) {
            await client.close();
            changeDevice();
            client = createNodeClient({projectId, emulatorPorts, deviceState});
            client.setNetworkConnected(isOnline);
        },

        async signOut() {
            await signOut(client.firebase.auth);
            await waitForState(client.session, ({status}) => status === 'signedOut');
        },

        /** The routes as the driver sees them. */
        getRoutes: () =>
            applyQueueEntries(client.serverRoutes.getState().routes ?? [], client.stopQueue.store.getState().entries),

        getProblems() {
            const {entries, unreadableEntryIds} = client.stopQueue.store.getState();
            return listQueueProblems(entries, unreadableEntryIds);
        },

        getRequests: () => callableServer.log.getState().requests,
        waitForRequests: (count: number) => waitForState(callableServer.log, ({requests}) => requests.length >= count),

        /** Resolves when the queue has sent every entry, without prompting it. */
        waitUntilSent: () =>
            waitForState(client.stopQueue.store, ({isLoaded, entries}) => isLoaded && !entries.some(isEntryPending)),

        waitUntilQueueIsEmpty: () =>
            waitForState(client.stopQueue.store, ({isLoaded, entries}) => isLoaded && entries.length === 0),

        async close() {
            authProxy.resume();
            firestoreProxy.resume();
            await client.close();
            await Promise.all([authProxy.close(), firestoreProxy.close(), callableServer.close()]);
        },
    };
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;
