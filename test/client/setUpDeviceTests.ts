import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {host, ports} from '../../dev/ports';
import {rootDirectory} from '../../scripts/paths';
import {setUpTestServer} from '../server/setUpTestServer';
import {startTestDevice, type TestDevice} from './startTestDevice';

/** A test server with the real rules and the real clock. Call it at the top level: it closes each test's devices. */
export function setUpDeviceTests() {
    // Tests mock `Date.now` to set the device clock, which the `Date` constructor does not read.
    const clock = {getTime: () => new Date().getTime()};
    // The emulator keeps the listeners of a closed stream, and clearing their project then fails.
    const server = setUpTestServer({clock}, {shouldClearOnClose: false});
    const devices: TestDevice[] = [];

    beforeAll(async () => {
        const rules = await readFile(path.join(rootDirectory, 'firestore.rules'), 'utf8');
        const firestore = {host, port: ports.firestore, rules};
        await (await initializeTestEnvironment({projectId: server.projectId, firestore})).cleanup();
    });

    async function closeDevices() {
        await Promise.all(devices.splice(0).map(device => device.close()));
    }

    afterEach(async () => {
        jest.restoreAllMocks();
        await closeDevices();
    });

    async function startDevice(userId: string) {
        const device = await startTestDevice(server);
        devices.push(device);
        await device.client.signIn(userId);
        return device;
    }

    return {server, startDevice, closeDevices};
}

export type DeviceTests = ReturnType<typeof setUpDeviceTests>;
