import {once} from 'node:events';
import {createServer} from 'node:net';
import {host} from '../ports';
import {StackError} from './StackError';

export async function checkPortsAreFree(portsByService: Record<string, number>): Promise<void> {
    const busyPorts: string[] = [];
    for (const [service, port] of Object.entries(portsByService)) {
        if (!(await isPortFree(port))) {
            busyPorts.push(`${port} (${service})`);
        }
    }
    if (busyPorts.length > 0) {
        throw new StackError(`Port in use: ${busyPorts.join(', ')}. Stop the process that listens there and retry.`);
    }
}

async function isPortFree(port: number): Promise<boolean> {
    const server = createServer().listen(port, host);
    try {
        await once(server, 'listening');
    } catch {
        return false;
    }
    await once(server.close(), 'close');
    return true;
}
