import {isEntryPending} from '../../entities/QueueEntry';
import {getBackoffDelay} from '../../utils/getBackoffDelay';
import type {EntryStore, StopQueueState} from './createEntryStore';
import {sendEntry, type SendDependencies} from './sendEntry';
import {toQueueError} from './toQueueError';

function hasWork({userId, isLoaded, entries}: StopQueueState): boolean {
    return userId !== null && (!isLoaded || entries.some(isEntryPending));
}

/** Sends the current account's pending entries in order, one at a time, and backs off after a failure. */
export function createQueueSender({store, loadEntries, saveOutcome}: EntryStore, dependencies: SendDependencies) {
    let activeAttempt: Promise<void> | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    async function sendFirstEntry(userId: string) {
        const entry = (await loadEntries(userId)).entries.find(isEntryPending);
        if (entry) {
            await saveOutcome(userId, entry.id, await sendEntry(dependencies, userId, entry));
        }
    }

    function cancelRetry() {
        clearTimeout(retryTimer);
        retryTimer = undefined;
    }

    function finishAttempt(attempt: Promise<void>, lastError: StopQueueState['lastError']) {
        if (attempt !== activeAttempt) {
            return;
        }
        activeAttempt = undefined;
        failureCount = lastError ? failureCount + 1 : 0;
        if (lastError) {
            retryTimer = setTimeout(() => {
                cancelRetry();
                startAttempt();
            }, getBackoffDelay(failureCount));
        }
        store.setState({lastError});
    }

    function startAttempt() {
        const state = store.getState();
        if (activeAttempt || retryTimer || state.userId === null || !hasWork(state)) {
            return;
        }
        const attempt = sendFirstEntry(state.userId);
        activeAttempt = attempt;
        attempt.then(
            () => finishAttempt(attempt, null),
            (error: unknown) => finishAttempt(attempt, toQueueError(error)),
        );
    }

    /** Ends the backoff. A request that is under way continues. */
    function retryNow() {
        cancelRetry();
        failureCount = 0;
        startAttempt();
    }

    /** Also stops waiting for a request that is under way. If it does arrive, its request id keeps it single. */
    function restart() {
        activeAttempt = undefined;
        retryNow();
    }

    /** Resolves when no entry is pending. Rejects with the `OperationError` of the first attempt that fails. */
    async function sendAll(): Promise<void> {
        retryNow();
        while (activeAttempt) {
            await activeAttempt.catch((error: unknown) => {
                throw toQueueError(error);
            });
        }
    }

    store.subscribe((state, previousState) => (state.userId === previousState.userId ? startAttempt() : restart()));

    return {retryNow, restart, sendAll};
}
