import {connect, createServer, type Socket} from 'node:net';
import {host} from '../../dev/ports';
import {listenLocally} from './listenLocally';

/** A TCP proxy to a local emulator. While it is paused, connections stay open and carry nothing. */
export async function startPausableProxy(targetPort: number) {
    let isPaused = false;
    const delayedWrites: (() => void)[] = [];

    function forwardData(source: Socket, target: Socket) {
        source.setNoDelay();
        source.on('data', data => (isPaused ? delayedWrites.push(() => target.write(data)) : target.write(data)));
        source.on('error', () => target.destroy());
        source.on('close', () => target.destroy());
    }

    const server = createServer(clientSocket => {
        const emulatorSocket = connect(targetPort, host);
        forwardData(clientSocket, emulatorSocket);
        forwardData(emulatorSocket, clientSocket);
    });

    return {
        ...(await listenLocally(server)),
        pause() {
            isPaused = true;
        },
        resume() {
            isPaused = false;
            delayedWrites.splice(0).forEach(write => write());
        },
    };
}
