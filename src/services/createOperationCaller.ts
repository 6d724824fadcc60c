import {FunctionsError, httpsCallable} from 'firebase/functions';
import {OperationError, type OperationErrorDetails} from '../entities/OperationError';
import {
    CALLABLE_NAME,
    type OperationInput,
    type OperationName,
    type OperationPayload,
    type OperationResult,
} from '../entities/operations/operations';
import {withTimeout} from '../utils/withTimeout';
import type {FirebaseClient} from './createFirebaseClient';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface CallOptions {
    /** Reuse it for a retry, so that the server applies the request once. */
    requestId: string;
    timeoutMs?: number;
    /** The request is sent only with this account's ID token. It defaults to the account that is signed in. */
    userId?: string;
}

/** Rejects only with an `OperationError`. */
export type CallOperation = <Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    options: CallOptions,
) => Promise<OperationResult<Name>>;

export function createTimeoutError(operation: string): OperationError {
    return new OperationError(`Request timed out: operation=${operation}`, {
        code: 'timeout',
        userMessage: 'This is taking too long. Check your connection and try again.',
    });
}

function toOperationError(operation: OperationName, error: unknown): OperationError {
    if (error instanceof OperationError) {
        return error;
    }
    if (error instanceof FunctionsError && error.details) {
        return new OperationError(error.message, error.details as OperationErrorDetails);
    }
    if (error instanceof FunctionsError && error.code === 'functions/deadline-exceeded') {
        return createTimeoutError(operation);
    }
    // The SDK reports a failed connection and a server fault alike, as "internal".
    const isUnauthenticated = error instanceof FunctionsError && error.code === 'functions/unauthenticated';
    return new OperationError(`Request failed: operation=${operation} error=${String(error)}`, {
        code: isUnauthenticated ? 'unauthenticated' : 'unknown',
        userMessage: 'We couldn’t reach Gleanway. Check your connection and try again.',
    });
}

export function createOperationCaller(
    {auth, functions}: Pick<FirebaseClient, 'auth' | 'functions'>,
    isNetworkConnected: () => boolean,
): CallOperation {
    async function sendPayload(payload: OperationPayload, timeout: number, userId?: string): Promise<unknown> {
        await auth.authStateReady();
        const expectedUserId = userId ?? auth.currentUser?.uid;

        async function callFunction() {
            if (auth.currentUser?.uid !== expectedUserId) {
                throw new OperationError(`Account changed: operation=${payload.operation} userId=${expectedUserId}`, {
                    code: 'unauthenticated',
                    userMessage: 'Please sign in again.',
                });
            }
            return (await httpsCallable<OperationPayload>(functions, CALLABLE_NAME, {timeout})(payload)).data;
        }

        try {
            return await callFunction();
        } catch (error) {
            if (toOperationError(payload.operation, error).details.code !== 'unauthenticated' || !auth.currentUser) {
                throw error;
            }
            // The SDK judges a token's expiry by the device clock, so it can send one that the server rejects.
            await auth.currentUser.getIdToken(true);
            return callFunction();
        }
    }

    return async (operation, input, {requestId, userId, timeoutMs = REQUEST_TIMEOUT_MS}) => {
        if (!isNetworkConnected()) {
            throw new OperationError(`No network connection: operation=${operation}`, {
                code: 'offline',
                userMessage: 'You’re offline. Try again when you have a connection.',
            });
        }
        try {
            // The SDK's own timeout starts only after it has an ID token, and refreshing one can hang too.
            const result = sendPayload({operation, requestId, input}, timeoutMs, userId);
            return (await withTimeout(result, timeoutMs, () => createTimeoutError(operation))) as never;
        } catch (error) {
            throw toOperationError(operation, error);
        }
    };
}
