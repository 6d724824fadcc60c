import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {emulatorEnvironment} from '../../dev/emulatorEnvironment';
import {cleanUpAccount} from '../../functions/src/accounts/deletion/cleanUpAccount';
import {getCollections} from '../../functions/src/core/collections';
import {connectFirebase} from '../../functions/src/core/connectFirebase';
import type {Dependencies, Services} from '../../functions/src/core/Dependencies';
import {executeJobs} from '../../functions/src/jobs/executeJobs';
import {scheduledJobs} from '../../functions/src/jobs/scheduledJobs';
import {createSignInPolicy} from '../../functions/src/signIn/createSignInPolicy';
import {createFakeGeocoder} from '../createFakeGeocoder';
import {createActor} from './createActor';
import {createBuilders, type TestUser} from './createBuilders';
import {createReaders} from './createReaders';
import {createFakeClock, createFakePushSender, createFakeSmsSender, START_TIME} from './fakeServices';

async function clearFirestore(projectId: string): Promise<void> {
    const host = emulatorEnvironment.FIRESTORE_EMULATOR_HOST;
    const url = `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
    const response = await fetch(url, {method: 'DELETE'});
    if (!response.ok) {
        throw new Error(`Clearing Firestore failed: projectId=${projectId} status=${response.status}`);
    }
}

/**
 * Creates a server with its own emulator project, so its clock and jobs affect no other test file. Call it at the top
 * level of a test file: it registers the `afterAll` hook that closes it.
 */
export function setUpTestServer(overrides: Partial<Services> = {}, {shouldClearOnClose = true} = {}) {
    const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
    const app = initializeApp({projectId}, projectId);
    const fakes = {clock: createFakeClock(), smsSender: createFakeSmsSender(), pushSender: createFakePushSender()};
    const dependencies: Dependencies = {
        ...connectFirebase(app),
        ...fakes,
        geocoder: createFakeGeocoder(),
        getSignInPolicy: () => createSignInPolicy(['US', 'CA']),
        ...overrides,
    };
    const {firestore} = dependencies;

    afterAll(async () => {
        await firestore.terminate();
        await deleteApp(app);
        if (shouldClearOnClose) {
            await clearFirestore(projectId);
        }
    });

    return {
        ...fakes,
        ...createBuilders(dependencies),
        ...createReaders(firestore),
        projectId,
        dependencies,
        firestore,
        collections: getCollections(firestore),
        signedOut: createActor(dependencies, null),
        getActor: (userId: string) => createActor(dependencies, userId),
        runJobs: () => executeJobs(dependencies, scheduledJobs),
        /** Deletes the Auth user and runs the cleanup, since no trigger fires in a test project. */
        async deleteAccount({id, phone}: TestUser) {
            // Unlike deleteUser, this accepts a user whom an earlier test of the file has deleted.
            await dependencies.auth.deleteUsers([id]);
            await cleanUpAccount(dependencies, {uid: id, phoneNumber: phone});
        },
        /** Deletes all documents and recorded messages, and rewinds the clock. */
        async reset() {
            await clearFirestore(projectId);
            fakes.clock.setTime(START_TIME);
            fakes.smsSender.messages.length = 0;
            fakes.pushSender.messages.length = 0;
        },
    };
}

export type TestServer = ReturnType<typeof setUpTestServer>;
