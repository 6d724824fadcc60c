import {isEntryReflected} from '../../domain/applyQueueEntries';
import {findEntryProblem, listQueueProblems} from '../../domain/listQueueProblems';
import {isEntryPending, type QueueEntry} from '../../entities/QueueEntry';
import type {Route} from '../../entities/Route';
import type {DataServices} from '../../services/createDataServices';
import {logFailure} from '../../utils/logFailure';
import type {ServerRoutesStore} from '../createServerRoutesStore';
import {createEntryStore} from './createEntryStore';
import {createQueueActions} from './createQueueActions';
import {createQueueSender} from './createQueueSender';
import type {QueueStorage} from './createQueueStorage';
import {toQueueError} from './toQueueError';

/** Until the routes show a confirmed entry, removing it would turn its stop back to pending. */
function isEntryObsolete(entry: QueueEntry, routes: Route[]): boolean {
    return !isEntryPending(entry) && !findEntryProblem(entry) && isEntryReflected(entry, routes);
}

/** The signed-in account's route actions, from the tap until the server has them. See doc/offline.md. */
export function createStopQueue(
    {session, connection, callOperation}: Pick<DataServices, 'session' | 'connection' | 'callOperation'>,
    serverRoutes: ServerRoutesStore,
    storage: QueueStorage,
) {
    const entryStore = createEntryStore(storage);
    const {store, removeEntries} = entryStore;
    const sender = createQueueSender(entryStore, {callOperation, readPhoto: storage.readPhoto});

    function removeObsoleteEntries() {
        const {userId, entries} = store.getState();
        const {routes} = serverRoutes.getState();
        const entryIds = entries.filter(entry => routes && isEntryObsolete(entry, routes)).map(({id}) => id);
        if (userId !== null && entryIds.length > 0) {
            const removal = removeEntries(userId, state =>
                entryIds.filter(id => state.entries.some(entry => entry.id === id)),
            );
            void logFailure('removeObsoleteEntries', removal);
        }
    }

    function followSession() {
        const {userId} = session.getState();
        if (userId !== store.getState().userId) {
            entryStore.selectAccount(userId);
        }
    }

    store.subscribe(removeObsoleteEntries);
    serverRoutes.subscribe(removeObsoleteEntries);
    session.subscribe(followSession);
    connection.subscribe((state, previousState) => {
        if (state.isNetworkConnected && !previousState.isNetworkConnected) {
            // A request that was started on the lost network can hang until its timeout.
            sender.restart();
        } else if (state.isServerReachable && !previousState.isServerReachable) {
            sender.retryNow();
        }
    });
    followSession();
    void logFailure('deleteOrphanFiles', entryStore.deleteOrphanFiles());

    return {
        store,
        ...createQueueActions(entryStore),
        retryNow: sender.retryNow,
        sendAll: sender.sendAll,
        getPhotoUri: storage.getPhotoUri,

        /** Removes a problem's entry and its photo. An entry that is still to be sent cannot be dismissed. */
        async dismissProblem(entryId: string): Promise<void> {
            const {userId} = store.getState();
            if (userId !== null) {
                await removeEntries(userId, ({entries, unreadableEntryIds}) =>
                    listQueueProblems(entries, unreadableEntryIds).some(problem => problem.entryId === entryId)
                        ? [entryId]
                        : [],
                ).catch((error: unknown) => {
                    throw toQueueError(error);
                });
            }
        },

        /** Removes every entry and photo of an account that has been deleted. */
        eraseAccount: (userId: string) =>
            logFailure(
                'eraseAccount',
                removeEntries(userId, ({entries, unreadableEntryIds}) => [
                    ...entries.map(({id}) => id),
                    ...unreadableEntryIds,
                ]),
            ),
    };
}

export type StopQueue = ReturnType<typeof createStopQueue>;
