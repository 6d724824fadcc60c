/** Codes that the server sends. Repeating the same request gives the same refusal. */
const REFUSAL_CODES = ['invalid-input', 'forbidden', 'not-found', 'conflict', 'already-claimed'] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** Codes for which the same request can succeed later. After `timeout` or `unknown` it may already have succeeded. */
export type TransientCode = 'unauthenticated' | 'rate-limited' | 'unavailable' | 'offline' | 'timeout' | 'unknown';

export type OperationErrorCode = RefusalCode | TransientCode;

/** User-facing messages by dotted input path, such as `donation.windowEnd`. */
export type FieldErrors = Record<string, string>;

export interface OperationErrorDetails {
    code: OperationErrorCode;
    userMessage: string;
    fieldErrors?: FieldErrors;
}

/** `message` is for developers and logs, so it names ids but never a phone number, address or code. */
export class OperationError extends Error {
    readonly details: OperationErrorDetails;

    constructor(message: string, details: OperationErrorDetails) {
        super(message);
        this.name = 'OperationError';
        this.details = details;
    }
}

export function createInvalidInputError(fieldErrors: FieldErrors): OperationError {
    return new OperationError(`Invalid input: fields=${Object.keys(fieldErrors).join(',')}`, {
        code: 'invalid-input',
        userMessage: Object.values(fieldErrors)[0] ?? 'Check what you entered.',
        fieldErrors,
    });
}

export function isRefusal(error: unknown): error is OperationError {
    return error instanceof OperationError && REFUSAL_CODES.some(code => code === error.details.code);
}

export function getUserMessage(error: unknown): string {
    return error instanceof OperationError ? error.details.userMessage : 'Something went wrong. Please try again.';
}
