import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import Config from 'react-native-config';

import {projectId} from '../../dev/emulatorEnvironment';
import {host, ports} from '../../dev/ports';
import {readAppConfig} from '../../src/adapters/native/readAppConfig';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
    globalThis.__DEV__ = true;
    Object.assign(Config, parseEnv(readFileSync('.env.dist', 'utf8')));
});

test('.env.dist addresses the development emulators', () => {
    expect(readAppConfig()).toMatchObject({
        firebase: {projectId},
        emulator: {host, authPort: ports.auth, firestorePort: ports.firestore, functionsPort: ports.functions},
    });
});

test('uses the hosted project when EMULATOR_HOST is empty', () => {
    Config.EMULATOR_HOST = '';

    expect(readAppConfig().emulator).toBeUndefined();
});

test('names a missing setting', () => {
    delete Config.FIREBASE_API_KEY;

    expect(readAppConfig).toThrow('name=FIREBASE_API_KEY');
});

test('names a port that is not a number', () => {
    Config.EMULATOR_AUTH_PORT = 'localhost:9099';

    expect(readAppConfig).toThrow('name=EMULATOR_AUTH_PORT');
});

test('refuses the emulators in a release build', () => {
    globalThis.__DEV__ = false;

    expect(readAppConfig).toThrow('EMULATOR_HOST');
});
