import {once} from 'node:events';
import type {AddressInfo, Server, Socket} from 'node:net';
import {host} from '../../dev/ports';

/** Starts `server` on a free port. `close` also ends its open connections. */
export async function listenLocally(server: Server) {
    const sockets = new Set<Socket>();
    server.on('connection', socket => {
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
    });
    await once(server.listen(0, host), 'listening');

    return {
        port: (server.address() as AddressInfo).port,
        async close() {
            sockets.forEach(socket => socket.destroy());
            await once(server.close(), 'close');
        },
    };
}
