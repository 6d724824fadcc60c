import {FirebaseError} from 'firebase/app';
import {AuthErrorCodes} from 'firebase/auth';
import {OperationError, type OperationErrorDetails} from '../entities/OperationError';
import {withTimeout} from '../utils/withTimeout';
import {createTimeoutError, REQUEST_TIMEOUT_MS} from './createOperationCaller';

const DETAILS_BY_AUTH_CODE: Record<string, OperationErrorDetails> = {
    [AuthErrorCodes.NETWORK_REQUEST_FAILED]: {
        code: 'offline',
        userMessage: 'We couldn’t reach Gleanway. Check your connection and try again.',
    },
    [AuthErrorCodes.USER_DISABLED]: {code: 'forbidden', userMessage: 'This account has been turned off.'},
    [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: {
        code: 'rate-limited',
        userMessage: 'Too many tries. Wait a few minutes and try again.',
    },
    [AuthErrorCodes.INVALID_CUSTOM_TOKEN]: {
        code: 'forbidden',
        userMessage: 'That sign-in is no longer valid. Ask for a new code.',
    },
    [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN]: {
        code: 'unauthenticated',
        userMessage: 'Confirm it’s you with a new code.',
    },
};

/** Applies the request timeout to a Firebase Auth call. Rejects only with an `OperationError`. */
export async function awaitAuthCall(callName: string, call: Promise<unknown>): Promise<void> {
    try {
        await withTimeout(call, REQUEST_TIMEOUT_MS, () => createTimeoutError(callName));
    } catch (error) {
        if (error instanceof OperationError) {
            throw error;
        }
        const details = error instanceof FirebaseError ? DETAILS_BY_AUTH_CODE[error.code] : undefined;
        throw new OperationError(
            `Auth call failed: call=${callName} error=${String(error)}`,
            details ?? {code: 'unknown', userMessage: 'Something went wrong. Please try again.'},
        );
    }
}
