import {isEntryPending} from '../../src/entities/QueueEntry';
import type {StopQueue} from '../../src/stores/stopQueue/createStopQueue';

export function countPendingEntries({store}: StopQueue): number {
    return store.getState().entries.filter(isEntryPending).length;
}
