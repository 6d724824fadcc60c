import {readFileSync} from 'node:fs';
import path from 'node:path';
import {logDirectory, Supervisor} from '../../dev/stack/Supervisor';

let supervisor;

beforeEach(() => {
    supervisor = new Supervisor();
});

afterEach(() => supervisor.stop());

function buildNodeService(script) {
    return {
        name: 'supervisor-test',
        command: process.execPath,
        args: ['-e', script],
        readyPattern: /^ready/,
        errorPattern: /^error/,
    };
}

test('ends a running service when it stops', async () => {
    await supervisor.startService(buildNodeService('console.log("ready", process.pid); setInterval(() => {}, 1000)'));

    await supervisor.stop();

    const [processId] = readFileSync(path.join(logDirectory, 'supervisor-test.log'), 'utf8').match(/\d+/);
    expect(() => process.kill(Number(processId), 0)).toThrow('ESRCH');
});

test('reports the exit code and log file of a service that exits before it is ready', async () => {
    await expect(supervisor.startService(buildNodeService('process.exit(3)'))).rejects.toThrow(
        'The supervisor-test process exited with 3. See build/logs/supervisor-test.log.',
    );
});

test('starts no process after an abort', async () => {
    supervisor.abort(new Error('interrupted'));

    await expect(supervisor.runCommand(buildNodeService(''))).rejects.toThrow('interrupted');
});

test('runs cleanups in reverse order of registration', async () => {
    const order = [];
    supervisor.addCleanup(() => order.push('server'));
    supervisor.addCleanup(() => order.push('client'));

    await supervisor.stop();

    expect(order).toEqual(['client', 'server']);
});
