import {initializeApp} from 'firebase-admin/app';
import {onCall} from 'firebase-functions/https';
import type {SecretParam} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {OperationError} from '../../src/entities/OperationError';
import {connectFirebase} from './core/connectFirebase';
import type {Dependencies, Services} from './core/Dependencies';
import {getCallerAddress} from './core/getCallerAddress';
import {toHttpsError} from './core/toHttpsError';
import {handleRequest} from './handleRequest';
import {executeJobs} from './jobs/executeJobs';
import {scheduledJobs} from './jobs/scheduledJobs';

/** `secrets` are those that `services` read. A deployed function can read only the secrets that are bound to it. */
export function createFunctions(services: Services, secrets: SecretParam[] = []) {
    const dependencies: Dependencies = {...services, ...connectFirebase(initializeApp())};

    return {
        // Requests mostly wait for Firestore, so one instance serves many, and they share its geocoder index.
        api: onCall({secrets, memory: '1GiB', concurrency: 40, maxInstances: 20, timeoutSeconds: 60}, async request => {
            const caller = {userId: request.auth?.uid ?? null, ipAddress: getCallerAddress(request.rawRequest)};
            try {
                return await handleRequest(dependencies, caller, request.data);
            } catch (error) {
                throw error instanceof OperationError ? toHttpsError(error) : error;
            }
        }),

        runScheduledJobs: onSchedule(
            {schedule: 'every 1 minutes', secrets, memory: '512MiB', timeoutSeconds: 300},
            () => executeJobs(dependencies, scheduledJobs),
        ),
    };
}
