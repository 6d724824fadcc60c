import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useToast} from '../../components/useToast';
import {getUserMessage} from '../../entities/OperationError';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useNavigation} from '../../navigation/useNavigation';
import {useDiscardGuard} from '../shared/useDiscardGuard';

/** Submits `form` to the stop queue, and closes it only once the entry is stored. Spread the result into `FormScreen`. */
export function useQueuedForm<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    enqueueEntry: (values: Output) => Promise<void>,
    successMessage: string,
) {
    const {close} = useNavigation();
    const showToast = useToast();
    const isOffline = useIsOffline();
    const [submitError, setSubmitError] = useState<string | null>(null);
    const {isDirty, isSubmitting} = form.formState;
    useDiscardGuard(isDirty);

    const onSubmit = form.handleSubmit(async values => {
        setSubmitError(null);
        try {
            await enqueueEntry(values);
        } catch (error) {
            setSubmitError(getUserMessage(error));
            return;
        }
        showToast(isOffline ? 'Saved. It sends when you’re back online.' : successMessage);
        close();
    });

    return {onSubmit, isSubmitting, submitError};
}
