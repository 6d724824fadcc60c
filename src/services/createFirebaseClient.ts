import {initializeApp, type FirebaseApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore, type Firestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions, type Functions} from 'firebase/functions';
import type {AppConfig} from '../adapters/AppConfig';

export interface FirebaseClient {
    app: FirebaseApp;
    auth: Auth;
    firestore: Firestore;
    functions: Functions;
}

/** `appName` distinguishes several clients in one process. */
export function createFirebaseClient(config: AppConfig, persistence: Persistence, appName?: string): FirebaseClient {
    const app = initializeApp(config.firebase, appName);
    const auth = initializeAuth(app, {persistence});
    const firestore = getFirestore(app);
    const functions = getFunctions(app, config.functionsRegion);

    if (config.emulator) {
        const {host, authPort, firestorePort, functionsPort} = config.emulator;
        connectAuthEmulator(auth, `http://${host}:${authPort}`, {disableWarnings: true});
        connectFirestoreEmulator(firestore, host, firestorePort);
        connectFunctionsEmulator(functions, host, functionsPort);
    }
    return {app, auth, firestore, functions};
}
