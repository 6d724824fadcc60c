import {useConfirm} from '../../components/useConfirm';
import type {OperationInput, OperationName} from '../../entities/operations/operations';
import {useOperationWithToast} from './useOperationWithToast';

interface ConfirmedOperationOptions<Name extends OperationName> {
    input: OperationInput<Name>;
    confirmation: Parameters<ReturnType<typeof useConfirm>>[0];
    successMessage: string;
    onSuccess?: () => void;
}

/** Returns the props of a button that asks, runs `operation`, and reports the outcome in a toast. */
export function useConfirmedOperation<Name extends OperationName>(
    operation: Name,
    {input, confirmation, successMessage, onSuccess}: ConfirmedOperationOptions<Name>,
) {
    const {run, isPending} = useOperationWithToast(operation);
    const confirm = useConfirm();

    async function confirmAndRun() {
        if ((await confirm(confirmation)) && (await run(input, successMessage))) {
            onSuccess?.();
        }
    }

    return {isLoading: isPending, onPress: () => void confirmAndRun()};
}
