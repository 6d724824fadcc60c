import {useCallback} from 'react';
import {useToast} from '../../components/useToast';
import type {OperationInput, OperationName} from '../../entities/operations/operations';
import {useOperation} from '../../hooks/useOperation';

/** For a button outside a form: shows the outcome as a toast, and resolves to whether the operation succeeded. */
export function useOperationWithToast<Name extends OperationName>(operation: Name) {
    const {run: runOperation, isPending} = useOperation(operation);
    const showToast = useToast();

    const run = useCallback(
        async (input: OperationInput<Name>, successMessage?: string): Promise<boolean> => {
            const outcome = await runOperation(input);
            if (outcome.status === 'failed') {
                showToast(outcome.error.details.userMessage, {tone: 'error'});
            } else if (outcome.status === 'succeeded' && successMessage) {
                showToast(successMessage);
            }
            return outcome.status === 'succeeded';
        },
        [runOperation, showToast],
    );

    return {run, isPending};
}
