import {once} from 'node:events';
import {createServer} from 'node:net';
import {host} from '../../dev/ports';
import {checkPortsAreFree} from '../../dev/stack/checkPortsAreFree';

let server;
let port;

beforeEach(async () => {
    server = createServer().listen(0, host);
    await once(server, 'listening');
    port = server.address().port;
});

afterEach(() => server.close());

test('names a busy port and its service', async () => {
    await expect(checkPortsAreFree({firestore: port})).rejects.toThrow(`Port in use: ${port} (firestore).`);
});

test('accepts a port that was released', async () => {
    await once(server.close(), 'close');

    await expect(checkPortsAreFree({firestore: port})).resolves.toBeUndefined();
});
