import type {AppConfig} from '../../src/adapters/AppConfig';
import {startApp} from '../../src/startApp';
import {projectId} from '../emulatorEnvironment';
import {host, ports} from '../ports';
import {createDeviceStandIns} from '../standIns/createDeviceStandIns';
import {mountPreview} from './mountPreview';

const config: AppConfig = {
    // The SDK requires an API key, and the Auth emulator accepts any value.
    firebase: {projectId, apiKey: 'emulator'},
    functionsRegion: 'us-central1',
    emulator: {host, authPort: ports.auth, firestorePort: ports.firestore, functionsPort: ports.functions},
};

void mountPreview().then(navigation => startApp({...createDeviceStandIns(), navigation}, config));
