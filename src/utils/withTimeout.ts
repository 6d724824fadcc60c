/** Rejects with the result of `createError` when `promise` has not settled within `timeoutMs`. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number, createError: () => Error) {
    return new Promise<Value>((resolve, reject) => {
        const timer = setTimeout(() => reject(createError()), timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
