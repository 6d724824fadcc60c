import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type {OperationInput, OperationName} from '../../entities/operations/operations';
import {useOperation} from '../../hooks/useOperation';
import {applyFieldErrors} from './applyFieldErrors';
import {useDiscardGuard} from './useDiscardGuard';

interface OperationFormOptions<Output, Name extends OperationName> {
    operation: Name;
    buildInput: (values: Output) => OperationInput<Name>;
    /** The input path under which the server reports this form's fields. */
    errorPrefix?: string;
    onSuccess?: () => void;
}

/** Submits `form` to one operation and guards its unsaved changes. Spread the result into `FormScreen`. */
export function useOperationForm<Values extends FieldValues, Output, Name extends OperationName>(
    form: UseFormReturn<Values, unknown, Output>,
    {operation, buildInput, errorPrefix, onSuccess}: OperationFormOptions<Output, Name>,
) {
    const {run, isPending} = useOperation(operation);
    const [submitError, setSubmitError] = useState<string | null>(null);
    useDiscardGuard(form.formState.isDirty);

    const onSubmit = form.handleSubmit(async values => {
        setSubmitError(null);
        const outcome = await run(buildInput(values));
        if (outcome.status === 'succeeded') {
            onSuccess?.();
        } else if (outcome.status === 'failed') {
            setSubmitError(applyFieldErrors(form, outcome.error, errorPrefix));
        }
    });

    return {onSubmit, isSubmitting: isPending, submitError};
}
