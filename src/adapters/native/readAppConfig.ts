import Config from 'react-native-config';

import type {AppConfig, EmulatorConfig} from '../AppConfig';

function readSetting(name: string): string {
    const value = Config[name];
    if (!value) {
        throw new Error(`Missing setting: name=${name}. Set it in .env (see .env.dist) and rebuild the native app.`);
    }
    return value;
}

function readPort(name: string): number {
    const value = readSetting(name);
    if (!/^\d+$/.test(value)) {
        throw new Error(`Setting is not a port number: name=${name} value=${value}`);
    }
    return Number(value);
}

function readEmulatorConfig(): EmulatorConfig | undefined {
    const host = Config.EMULATOR_HOST;
    if (!host) {
        return undefined;
    }
    if (!__DEV__) {
        throw new Error(`A release build must not use the emulators: EMULATOR_HOST=${host}`);
    }
    return {
        host,
        authPort: readPort('EMULATOR_AUTH_PORT'),
        firestorePort: readPort('EMULATOR_FIRESTORE_PORT'),
        functionsPort: readPort('EMULATOR_FUNCTIONS_PORT'),
    };
}

/** Reads the values that the native build copied from .env. */
export function readAppConfig(): AppConfig {
    return {
        firebase: {apiKey: readSetting('FIREBASE_API_KEY'), projectId: readSetting('FIREBASE_PROJECT_ID')},
        functionsRegion: readSetting('FUNCTIONS_REGION'),
        emulator: readEmulatorConfig(),
    };
}
