import {host, ports} from './ports';

// The "demo-" prefix makes the Firebase CLI and SDKs refuse to contact a real project.
export const projectId = 'demo-gleanway';

/** Environment variables that point the Firebase Admin SDK at the local emulators. */
export const emulatorEnvironment = {
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    GCLOUD_PROJECT: projectId,
    METADATA_SERVER_DETECTION: 'none',
};
