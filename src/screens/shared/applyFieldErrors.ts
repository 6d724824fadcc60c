import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import type {OperationError} from '../../entities/OperationError';

/**
 * Shows each server error at `prefix.name` (or below it) beside the top-level form field `name`. Returns the message
 * for the form as a whole, or null when a field shows the error.
 */
export function applyFieldErrors<Values extends FieldValues>(
    form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
    error: OperationError,
    prefix?: string,
): string | null {
    const pathPrefix = prefix ? `${prefix}.` : '';
    const values = form.getValues();
    let hasFieldError = false;

    for (const [path, message] of Object.entries(error.details.fieldErrors ?? {})) {
        const [name = ''] = (path.startsWith(pathPrefix) ? path.slice(pathPrefix.length) : path).split('.');
        if (name in values) {
            form.setError(name as FieldPath<Values>, {type: 'server', message});
            hasFieldError = true;
        }
    }
    return hasFieldError ? null : error.details.userMessage;
}
