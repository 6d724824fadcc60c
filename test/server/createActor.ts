import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../../functions/src/core/Dependencies';
import {handleRequest} from '../../functions/src/handleRequest';
import type {OperationInput, OperationName, OperationResult} from '../../src/entities/operations/operations';

interface CallOptions {
    requestId?: string;
    ipAddress?: string;
}

export interface Actor<Id = string> {
    id: Id;
    /** Rejects with an `OperationError`. */
    call<Name extends OperationName>(
        operation: Name,
        input: OperationInput<Name>,
        options?: CallOptions,
    ): Promise<OperationResult<Name>>;
}

export function createActor<Id extends string | null>(dependencies: Dependencies, id: Id): Actor<Id> {
    return {
        id,
        call: async (operation, input, {requestId = randomUUID(), ipAddress = '192.0.2.1'} = {}) =>
            (await handleRequest(dependencies, {userId: id, ipAddress}, {operation, requestId, input})) as never,
    };
}
