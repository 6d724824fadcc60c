const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** The delay in milliseconds before the retry that follows `failureCount` consecutive failures. */
export function getBackoffDelay(failureCount: number): number {
    return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
