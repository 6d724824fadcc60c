import {z} from 'zod';
import {idSchema} from '../../../src/entities/fields';
import {createInvalidInputError, OperationError, type FieldErrors} from '../../../src/entities/OperationError';
import {operationSchemas, type OperationName, type OperationPayload} from '../../../src/entities/operations/operations';

const MAX_FIELD_ERROR_COUNT = 20;

const envelopeSchema = z.object({
    operation: z.enum(Object.keys(operationSchemas) as OperationName[]),
    requestId: idSchema,
    input: z.unknown(),
});

function collectFieldErrors(error: z.ZodError): FieldErrors {
    const fieldErrors: FieldErrors = {};
    for (const {path, message} of error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
        fieldErrors[path.join('.')] ??= message;
    }
    return fieldErrors;
}

export function parsePayload(payload: unknown): OperationPayload {
    const envelope = envelopeSchema.safeParse(payload);
    if (!envelope.success) {
        throw new OperationError(`Invalid envelope: fields=${Object.keys(collectFieldErrors(envelope.error))}`, {
            code: 'invalid-input',
            userMessage: 'That request wasn’t understood. Please update Gleanway and try again.',
        });
    }

    const {operation, requestId} = envelope.data;
    // The fallback applies only where a schema has no message of its own, so that users never read zod's wording.
    const input = operationSchemas[operation].safeParse(envelope.data.input, {error: () => 'Check what you entered.'});
    if (!input.success) {
        throw createInvalidInputError(collectFieldErrors(input.error));
    }
    return {operation, requestId, input: input.data};
}
