import type {OperationName, OperationPayload} from '../../src/entities/operations/operations';
import {accountHandlers} from './accounts/operations';
import type {Caller, OperationHandlers} from './core/defineOperation';
import type {Dependencies} from './core/Dependencies';
import {parsePayload} from './core/parsePayload';
import {toOperationError} from './core/toOperationError';
import {donationHandlers} from './donations/operations';
import {geocodingHandlers} from './geocoding/operations';
import {photoHandlers} from './photos/operations';
import {recordHandlers} from './records/operations';
import {routeHandlers} from './routes/operations';
import {seriesHandlers} from './series/operations';
import {signInHandlers} from './signIn/operations';
import {teamHandlers} from './team/operations';

const handlers: OperationHandlers = {
    ...signInHandlers,
    ...accountHandlers,
    ...geocodingHandlers,
    ...teamHandlers,
    ...donationHandlers,
    ...photoHandlers,
    ...routeHandlers,
    ...seriesHandlers,
    ...recordHandlers,
};

function dispatchOperation<Name extends OperationName>(
    dependencies: Dependencies,
    caller: Caller,
    {operation, requestId, input}: OperationPayload<Name>,
) {
    return handlers[operation]({...caller, dependencies, operation, requestId}, input);
}

/** Validates `payload` and runs its operation. Rejects only with an `OperationError`. */
export async function handleRequest(dependencies: Dependencies, caller: Caller, payload: unknown): Promise<unknown> {
    const parsedPayload = parsePayload(payload);
    try {
        return await dispatchOperation(dependencies, caller, parsedPayload);
    } catch (error) {
        throw toOperationError(error, parsedPayload.operation);
    }
}
