import {GrpcStatus} from 'firebase-admin/firestore';
import {hasErrorCode} from './hasErrorCode';

/** A read that the SDK repeats after a lock timeout finds its transaction closed, and fails as INVALID_ARGUMENT. */
function isClosedTransactionError(error: unknown): boolean {
    return hasErrorCode(error, GrpcStatus.INVALID_ARGUMENT) && /transaction.*(closed|expired)/i.test(String(error));
}

export function isContentionError(error: unknown): boolean {
    return hasErrorCode(error, GrpcStatus.ABORTED) || isClosedTransactionError(error);
}
