import {listActionStops, type QueueAction, type QueuedStop, type QueueEntry} from '../entities/QueueEntry';

/** An entry that stays on the device, with its proof, until the driver dismisses it. */
export interface QueueProblem {
    entryId: string;
    /**
     * `conflict`: the server could no longer apply it and reported it to the staff. `refused`: the server stored
     * nothing. `photo_missing`: it was applied without its photo. `unreadable`: it could not be read, so it is unsent.
     */
    type: 'conflict' | 'refused' | 'photo_missing' | 'unreadable';
    /** The affected stops. Empty for an unreadable entry. */
    stops: QueuedStop[];
    action: Exclude<QueueAction, {operation: 'startRoute'}> | null;
    organization: QueueEntry['organization'];
    /** The server's reason for a refusal. */
    userMessage: string | null;
}

/** A route's start carries no proof, so a refused one is no problem for the driver to solve. */
export function findEntryProblem({id, action, outcome, organization}: QueueEntry): QueueProblem | null {
    if (action.operation === 'startRoute' || outcome.status === 'pending') {
        return null;
    }
    const problem = {entryId: id, stops: listActionStops(action), action, organization, userMessage: null};
    if (outcome.status === 'refused') {
        return {...problem, type: 'refused', userMessage: outcome.userMessage};
    }
    if (outcome.conflictStopIds.length > 0) {
        const stops = problem.stops.filter(({stopId}) => outcome.conflictStopIds.includes(stopId));
        return {...problem, type: 'conflict', stops};
    }
    return outcome.isPhotoMissing ? {...problem, type: 'photo_missing'} : null;
}

export function listQueueProblems(entries: QueueEntry[], unreadableEntryIds: string[]): QueueProblem[] {
    const unreadableProblems = unreadableEntryIds.map((entryId): QueueProblem => ({
        entryId,
        type: 'unreadable',
        stops: [],
        action: null,
        organization: null,
        userMessage: null,
    }));
    return [...entries.flatMap(entry => findEntryProblem(entry) ?? []), ...unreadableProblems];
}
