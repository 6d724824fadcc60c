import type {DocumentReference} from 'firebase-admin/firestore';
import {DAY_MS} from '../../../src/domain/durations';
import {OperationError} from '../../../src/entities/OperationError';
import type {OperationInput, OperationName, OperationResult} from '../../../src/entities/operations/operations';
import {isActiveUser, type ActiveUser, type Role, type User} from '../../../src/entities/User';
import {getCollections, type Collections} from './collections';
import type {Dependencies} from './Dependencies';
import {runTransaction, type TransactionContext} from './runTransaction';

const REQUEST_RECORD_TTL_MS = 30 * DAY_MS;

export interface Caller {
    /** The uid of the verified ID token, or null when signed out. */
    userId: string | null;
    ipAddress: string;
}

export interface OperationRequest extends Caller {
    dependencies: Dependencies;
    operation: OperationName;
    requestId: string;
}

export type OperationHandler<Name extends OperationName> = (
    request: OperationRequest,
    input: OperationInput<Name>,
) => Promise<OperationResult<Name>>;

export type OperationHandlers = {[Name in OperationName]: OperationHandler<Name>};

export interface RequestContext extends TransactionContext {
    requestId: string;
    userId: string;
    /** Undefined before Role Setup and after account deletion. */
    user: User | undefined;
}

export interface OperationContext extends RequestContext {
    user: ActiveUser;
}

export function requireUserId({userId, operation}: OperationRequest): string {
    if (userId === null) {
        throw new OperationError(`Missing ID token: operation=${operation}`, {
            code: 'unauthenticated',
            userMessage: 'Please sign in again.',
        });
    }
    return userId;
}

export function createForbiddenError(message: string): OperationError {
    return new OperationError(message, {code: 'forbidden', userMessage: 'Your account can’t do that.'});
}

/** Runs a signed-in caller's request in one transaction, at most once per request id. */
export function runRequestTransaction<Result>(
    request: OperationRequest,
    applyChanges: (context: RequestContext) => Promise<Result>,
    prefetchReferences: DocumentReference<unknown>[] = [],
): Promise<Result> {
    const {dependencies, operation, requestId} = request;
    const userId = requireUserId(request);

    return runTransaction(dependencies, async context => {
        const {collections, documents, now} = context;
        const userReference = collections.users.doc(userId);
        const recordReference = collections.requests.doc(`${userId}_${operation}_${requestId}`);
        await documents.prefetch([userReference, recordReference, ...prefetchReferences]);

        const record = await documents.get(recordReference);
        if (record) {
            return record.result as Result;
        }
        const result = await applyChanges({...context, requestId, userId, user: await documents.get(userReference)});
        documents.set(recordReference, {userId, operation, result, expiresAt: now + REQUEST_RECORD_TTL_MS});
        return result;
    });
}

interface OperationDefinition<Name extends OperationName> {
    roles: readonly Role[];
    /** Documents to read in the same round trip as the caller's profile. */
    prefetch?(collections: Collections, input: OperationInput<Name>, userId: string): DocumentReference<unknown>[];
    run(context: OperationContext, input: OperationInput<Name>): Promise<OperationResult<Name>>;
}

/** An operation for users who have one of `roles`. A deleted user's ID token stays valid, so the profile decides. */
export function defineOperation<Name extends OperationName>(
    definition: OperationDefinition<Name>,
): OperationHandler<Name> {
    return (request, input) =>
        runRequestTransaction(
            request,
            ({user, ...context}) => {
                if (!isActiveUser(user) || !definition.roles.includes(user.role)) {
                    throw createForbiddenError(`Role not allowed: operation=${request.operation} role=${user?.role}`);
                }
                return definition.run({...context, user}, input);
            },
            definition.prefetch?.(getCollections(request.dependencies.firestore), input, requireUserId(request)),
        );
}

export function requireOrgId(user: User): string {
    if (user.orgId === null) {
        throw createForbiddenError(`User has no organization: userId=${user.id}`);
    }
    return user.orgId;
}
