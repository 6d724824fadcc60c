import {useCallback, useRef, useState} from 'react';
import type {OperationError} from '../entities/OperationError';
import type {OperationInput, OperationName, OperationResult} from '../entities/operations/operations';
import {createRandomId} from '../utils/createRandomId';
import {useServices} from './useServices';

export type OperationOutcome<Name extends OperationName> =
    | {status: 'succeeded'; result: OperationResult<Name>}
    | {status: 'failed'; error: OperationError}
    /** The second tap of a double tap. The first call reports the outcome. */
    | {status: 'ignored'};

/**
 * Calls an operation for a control. `run` never rejects and keeps its identity. After a failure, the same input is sent
 * with the same request id, so a retry repeats nothing that the server had already committed.
 */
export function useOperation<Name extends OperationName>(operation: Name) {
    const {callOperation} = useServices();
    const [state, setState] = useState<{isPending: boolean; error?: OperationError}>({isPending: false});
    const requestIdsByInput = useRef(new Map<string, string>());
    const pendingInputs = useRef(new Set<string>());

    const run = useCallback(
        async (input: OperationInput<Name>): Promise<OperationOutcome<Name>> => {
            const inputKey = JSON.stringify(input);
            if (pendingInputs.current.has(inputKey)) {
                return {status: 'ignored'};
            }
            const requestId = requestIdsByInput.current.get(inputKey) ?? createRandomId();
            requestIdsByInput.current.set(inputKey, requestId);
            pendingInputs.current.add(inputKey);
            setState({isPending: true});

            const outcome = await callOperation(operation, input, {requestId}).then(
                result => ({status: 'succeeded', result, error: undefined}) as const,
                (error: OperationError) => ({status: 'failed', error}) as const,
            );
            if (outcome.status === 'succeeded') {
                // A later success supersedes earlier failed inputs too, so sending one of them again is a new request.
                requestIdsByInput.current.clear();
            }
            pendingInputs.current.delete(inputKey);
            setState({isPending: pendingInputs.current.size > 0, error: outcome.error});
            return outcome;
        },
        [callOperation, operation],
    );

    return {run, ...state};
}
