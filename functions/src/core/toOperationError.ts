import {GrpcStatus} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {OperationError} from '../../../src/entities/OperationError';
import {describeError} from './describeError';
import {hasErrorCode} from './hasErrorCode';
import {isContentionError} from './isContentionError';

const OUTAGE_CODES = [
    GrpcStatus.DEADLINE_EXCEEDED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    GrpcStatus.UNAVAILABLE,
    'app/network-error',
    'app/network-timeout',
];

/** Returns a refusal unchanged. Logs any other error and replaces it with one that reveals nothing about the server. */
export function toOperationError(error: unknown, operation: string): OperationError {
    if (error instanceof OperationError) {
        return error;
    }
    if (isContentionError(error) || hasErrorCode(error, ...OUTAGE_CODES)) {
        logger.warn(`Backend unavailable: operation=${operation} error=${describeError(error)}`);
        return new OperationError(`Backend unavailable: operation=${operation}`, {
            code: 'unavailable',
            userMessage: 'Gleanway is busy right now. Please try again.',
        });
    }
    logger.error(`Unexpected error: operation=${operation} error=${describeError(error)}`);
    return new OperationError(`Unexpected error: operation=${operation}`, {
        code: 'unknown',
        userMessage: 'Something went wrong. Please try again.',
    });
}
