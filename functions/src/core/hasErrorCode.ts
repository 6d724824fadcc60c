/** Firestore errors have a numeric gRPC status as `code`, and Auth errors a string such as `auth/user-not-found`. */
export function hasErrorCode(error: unknown, ...codes: readonly (string | number)[]): boolean {
    return typeof error === 'object' && error !== null && 'code' in error && codes.some(code => code === error.code);
}
