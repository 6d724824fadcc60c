import type {OperationError, OperationErrorCode} from '../../entities/OperationError';

const CONNECTION_ERROR_CODES: OperationErrorCode[] = ['offline', 'timeout', 'unknown'];

/** True when the request got no answer, so repeating it unchanged is the user's next step. */
export function isConnectionError(error: OperationError | undefined): boolean {
    return error !== undefined && CONNECTION_ERROR_CODES.includes(error.details.code);
}
