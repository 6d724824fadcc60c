import {onLog} from 'firebase/app';
import type {DataServices} from '../../src/services/createDataServices';

const clients = new Set<DataServices>();

/**
 * The emulator sometimes corrupts a gRPC stream (https://github.com/firebase/firebase-tools/issues/8654), and the SDK
 * then backs off for a minute without telling its listeners. A phone uses WebChannel instead of gRPC. Returns a function
 * that stops reconnecting `client`.
 */
export function reconnectOnCorruptStream(client: DataServices): () => void {
    clients.add(client);
    // The log has one handler and does not name the client, so all of them reconnect.
    onLog(({message}) => {
        if (message.includes('Using maximum backoff delay')) {
            clients.forEach(({reconnect}) => void reconnect());
        }
    });
    // A corrupt length prefix can also leave a new stream waiting for bytes that never come.
    client.connection.subscribe((state, previousState) => {
        if (previousState.isServerReachable && !state.isServerReachable) {
            void client.reconnect();
        }
    });
    return () => void clients.delete(client);
}
