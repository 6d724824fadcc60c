import {initializeApp} from 'firebase-admin/app';
import type {Firestore} from 'firebase-admin/firestore';
import {connectFirebase} from '../functions/src/core/connectFirebase';
import {emulatorEnvironment, projectId} from './emulatorEnvironment';

let connection: ReturnType<typeof connectFirebase> | undefined;

/** The Admin SDK's Firestore and Auth clients for the development project in the local emulators. */
export function getEmulatorConnection(): ReturnType<typeof connectFirebase> {
    if (!connection) {
        Object.assign(process.env, emulatorEnvironment);
        connection = connectFirebase(initializeApp({projectId}, 'emulator'));
    }
    return connection;
}

export function getEmulatorFirestore(): Firestore {
    return getEmulatorConnection().firestore;
}
