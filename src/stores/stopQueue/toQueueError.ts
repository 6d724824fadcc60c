import {OperationError} from '../../entities/OperationError';

/** Returns an `OperationError` unchanged. Any other error comes from the device's storage. */
export function toQueueError(error: unknown): OperationError {
    if (error instanceof OperationError) {
        return error;
    }
    return new OperationError(`Stop queue storage failed: error=${String(error)}`, {
        code: 'unknown',
        userMessage: 'We couldn’t save that on this phone. Free up some space and try again.',
    });
}
