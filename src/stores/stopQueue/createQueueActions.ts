import type {z} from 'zod';
import type {IssueReason} from '../../entities/Issue';
import type {Measurement} from '../../entities/Measurement';
import {createInvalidInputError} from '../../entities/OperationError';
import {routeOperationSchemas} from '../../entities/operations/routeOperations';
import type {PhotoInput} from '../../entities/Photo';
import {listActionStops, type QueueAction, type QueuedStop, type QueueEntry} from '../../entities/QueueEntry';
import type {Route, Stop} from '../../entities/Route';
import type {EntryStore} from './createEntryStore';
import {toQueueError} from './toQueueError';

export interface StopProof {
    note: string;
    photo: PhotoInput | null;
    measurement: Measurement | null;
}

export interface StopIssue {
    reason: IssueReason;
    note: string;
}

function toQueuedStop({id, donationId, kind, donation}: Stop): QueuedStop {
    return {stopId: id, donationId, kind, title: donation.title};
}

function findOrganization({stops}: Route): QueueEntry['organization'] {
    const dropoff = stops.find(stop => stop.kind === 'dropoff' && stop.phone !== null);
    return dropoff ? {name: dropoff.name, phone: dropoff.phone} : null;
}

/** The driver can correct a mistake while the form is open, but not when the server refuses it hours later. */
function parseInput<Input>(schema: z.ZodType<Input>, input: Input): Input {
    const result = schema.safeParse(input);
    if (!result.success) {
        const {issues} = result.error;
        throw createInvalidInputError(Object.fromEntries(issues.map(({path, message}) => [path.join('.'), message])));
    }
    return result.data;
}

/** Each action resolves once its entry is stored, and rejects with an `OperationError` when nothing was stored. */
export function createQueueActions({store, addEntry}: EntryStore) {
    // A confirmed entry is soon removed, and a slow second tap must still find it.
    const confirmedStopIds = new Set<string>();
    store.subscribe(({entries}) => {
        for (const {action, outcome} of entries) {
            if (outcome.status === 'confirmed' && outcome.conflictStopIds.length === 0) {
                listActionStops(action).forEach(({stopId}) => confirmedStopIds.add(stopId));
            }
        }
    });

    function isStopFinished({stopId}: QueuedStop, actions: QueueAction[]): boolean {
        return confirmedStopIds.has(stopId) || actions.flatMap(listActionStops).some(stop => stop.stopId === stopId);
    }

    async function addAction(
        route: Route,
        buildAction: (storedActions: QueueAction[]) => QueueAction | null,
        photo: PhotoInput | null = null,
    ): Promise<void> {
        const buildContent = (entries: QueueEntry[]) => {
            const unrefusedEntries = entries.filter(({outcome}) => outcome.status !== 'refused');
            const action = buildAction(
                unrefusedEntries.filter(({routeId}) => routeId === route.id).map(entry => entry.action),
            );
            return action && {routeId: route.id, organization: findOrganization(route), action};
        };
        // The route names the account, so an entry is never stored under one that signed in meanwhile.
        await addEntry(route.driverId, buildContent, photo).catch((error: unknown) => {
            throw toQueueError(error);
        });
    }

    return {
        startRoute: (route: Route) =>
            addAction(route, actions =>
                actions.some(action => action.operation === 'startRoute' && action.routeCreatedAt === route.createdAt)
                    ? null
                    : {operation: 'startRoute', routeCreatedAt: route.createdAt},
            ),

        /** `stops` is one pickup, or several dropoffs that share `proof`. */
        async completeStops(route: Route, stops: Stop[], proof: StopProof): Promise<void> {
            const queuedStops = stops.map(toQueuedStop);
            const input = {routeId: route.id, stops: queuedStops, doneAt: Date.now(), ...proof};
            const {doneAt, note, photo, measurement} = parseInput(routeOperationSchemas.completeStops, input);
            const fields = {operation: 'completeStops', doneAt, note, hasPhoto: photo !== null, measurement} as const;
            const buildAction = (actions: QueueAction[]) => {
                const unfinishedStops = queuedStops.filter(stop => !isStopFinished(stop, actions));
                return unfinishedStops.length > 0 ? {...fields, stops: unfinishedStops} : null;
            };
            await addAction(route, buildAction, photo);
        },

        async failStop(route: Route, stop: Stop, issue: StopIssue): Promise<void> {
            const queuedStop = toQueuedStop(stop);
            const input = {routeId: route.id, stop: queuedStop, doneAt: Date.now(), ...issue};
            const {doneAt, note, reason} = parseInput(routeOperationSchemas.failStop, input);
            await addAction(route, actions =>
                isStopFinished(queuedStop, actions)
                    ? null
                    : {operation: 'failStop', stop: queuedStop, doneAt, note, reason},
            );
        },
    };
}
