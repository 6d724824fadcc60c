import {useMemo} from 'react';
import {useStore} from 'zustand';
import {listQueueProblems} from '../domain/listQueueProblems';
import {isEntryPending} from '../entities/QueueEntry';
import {useServices} from './useServices';

/** The signed-in account's stop queue. It needs no role, so a removed driver's screens can use it too. */
export function useStopQueue() {
    const {store, startRoute, completeStops, failStop, dismissProblem, retryNow} = useServices().stopQueue;
    const entries = useStore(store, state => state.entries);
    const unreadableEntryIds = useStore(store, state => state.unreadableEntryIds);
    const lastError = useStore(store, state => state.lastError);
    const problems = useMemo(() => listQueueProblems(entries, unreadableEntryIds), [entries, unreadableEntryIds]);
    const pendingCount = entries.filter(isEntryPending).length;

    return {pendingCount, problems, lastError, startRoute, completeStops, failStop, dismissProblem, retryNow};
}
