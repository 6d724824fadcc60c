import {initializeApp} from 'firebase-admin/app';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {onCall} from 'firebase-functions/https';
import type {SecretParam} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {runWith} from 'firebase-functions/v1';
import {OperationError} from '../../src/entities/OperationError';
import {cleanUpAccount} from './accounts/deletion/cleanUpAccount';
import {connectFirebase} from './core/connectFirebase';
import type {Dependencies, Services} from './core/Dependencies';
import {getCallerAddress} from './core/getCallerAddress';
import {toHttpsError} from './core/toHttpsError';
import {deliverBroadcast} from './donations/broadcasts/deliverBroadcast';
import {BROADCAST_COLLECTION} from './donations/broadcasts/enqueueBroadcast';
import {handleRequest} from './handleRequest';
import {executeJobs} from './jobs/executeJobs';
import {scheduledJobs} from './jobs/scheduledJobs';

// Above the two minutes that the app allows for uploading the largest proof photo on a slow link.
const API_TIMEOUT_SECONDS = 150;

/** `secrets` are those that `services` read. A deployed function can read only the secrets that are bound to it. */
export function createFunctions(services: Services, secrets: SecretParam[] = []) {
    const dependencies: Dependencies = {...services, ...connectFirebase(initializeApp())};

    return {
        // Requests mostly wait for Firestore, so one instance serves many, and they share its geocoder index.
        api: onCall(
            {secrets, memory: '1GiB', concurrency: 40, maxInstances: 20, timeoutSeconds: API_TIMEOUT_SECONDS},
            async request => {
                const caller = {userId: request.auth?.uid ?? null, ipAddress: getCallerAddress(request.rawRequest)};
                try {
                    return await handleRequest(dependencies, caller, request.data);
                } catch (error) {
                    throw error instanceof OperationError ? toHttpsError(error) : error;
                }
            },
        ),

        onBroadcastCreated: onDocumentCreated(
            {
                document: `${BROADCAST_COLLECTION}/{broadcastId}`,
                secrets,
                memory: '512MiB',
                timeoutSeconds: 300,
                retry: true,
            },
            event => deliverBroadcast(dependencies, event.params.broadcastId),
        ),

        // The second generation of Cloud Functions has no trigger for a deleted user.
        onUserDeleted: runWith({secrets, memory: '512MB', timeoutSeconds: 540, failurePolicy: true})
            .auth.user()
            .onDelete(authUser => cleanUpAccount(dependencies, authUser)),

        runScheduledJobs: onSchedule(
            {schedule: 'every 1 minutes', secrets, memory: '512MiB', timeoutSeconds: 300},
            () => executeJobs(dependencies, scheduledJobs),
        ),
    };
}
