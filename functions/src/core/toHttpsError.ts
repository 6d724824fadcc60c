import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {OperationError, OperationErrorCode} from '../../../src/entities/OperationError';

const HTTPS_ERROR_CODES: Record<OperationErrorCode, FunctionsErrorCode> = {
    'invalid-input': 'invalid-argument',
    forbidden: 'permission-denied',
    'not-found': 'not-found',
    conflict: 'failed-precondition',
    'already-claimed': 'failed-precondition',
    unauthenticated: 'unauthenticated',
    'rate-limited': 'resource-exhausted',
    unavailable: 'unavailable',
    offline: 'unavailable',
    timeout: 'deadline-exceeded',
    unknown: 'unknown',
};

/** The developer's message can name other users' ids, so only `details` reaches the client. */
export function toHttpsError({details}: OperationError): HttpsError {
    return new HttpsError(HTTPS_ERROR_CODES[details.code], details.userMessage, details);
}
