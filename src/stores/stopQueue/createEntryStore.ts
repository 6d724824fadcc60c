import {createStore} from 'zustand/vanilla';
import type {OperationError} from '../../entities/OperationError';
import type {PhotoInput} from '../../entities/Photo';
import {isEntryPending, type QueueEntry, type QueueOutcome} from '../../entities/QueueEntry';
import {createRandomId} from '../../utils/createRandomId';
import {createTaskQueue} from '../../utils/createTaskQueue';
import type {QueueStorage} from './createQueueStorage';

export interface StopQueueState {
    userId: string | null;
    isLoaded: boolean;
    /** In the order in which they are sent. */
    entries: QueueEntry[];
    unreadableEntryIds: string[];
    /** Why the latest attempt to load or send failed. Null after a success. */
    lastError: OperationError | null;
}

export type EntryContent = Pick<QueueEntry, 'routeId' | 'organization' | 'action'>;

function buildInitialState(userId: string | null): StopQueueState {
    return {userId, isLoaded: false, entries: [], unreadableEntryIds: [], lastError: null};
}

/** The current account's entries, in memory and in `storage`. Changes run one at a time. */
export function createEntryStore(storage: QueueStorage) {
    const store = createStore(() => buildInitialState(null));
    const enqueueTask = createTaskQueue();

    function updateState(userId: string, getChanges: (state: StopQueueState) => Partial<StopQueueState>) {
        store.setState(state => (state.userId === userId ? getChanges(state) : state));
    }

    /** The account can change while a task waits, so any other account's entries are read from `storage`. */
    async function readEntries(userId: string) {
        const state = store.getState();
        if (state.userId === userId && state.isLoaded) {
            return state;
        }
        const storedEntries = await storage.readEntries(userId);
        updateState(userId, () => ({...storedEntries, isLoaded: true}));
        return storedEntries;
    }

    async function removeEntry(userId: string, entryId: string) {
        await storage.removeEntry(userId, entryId);
        updateState(userId, ({entries, unreadableEntryIds}) => ({
            entries: entries.filter(({id}) => id !== entryId),
            unreadableEntryIds: unreadableEntryIds.filter(id => id !== entryId),
        }));
    }

    return {
        store,

        selectAccount: (userId: string | null) => store.setState(buildInitialState(userId)),

        loadEntries: (userId: string) => enqueueTask(() => readEntries(userId)),

        /** `buildContent` receives the stored entries, and returns null when they already contain the action. */
        addEntry: (
            userId: string,
            buildContent: (entries: QueueEntry[]) => EntryContent | null,
            photo: PhotoInput | null,
        ) =>
            enqueueTask(async () => {
                const {entries} = await readEntries(userId);
                const content = buildContent(entries);
                if (content) {
                    const seq = (entries.at(-1)?.seq ?? 0) + 1;
                    const entry: QueueEntry = {id: createRandomId(), seq, ...content, outcome: {status: 'pending'}};
                    await storage.addEntry(userId, entry, photo);
                    updateState(userId, state => ({entries: [...state.entries, entry]}));
                }
            }),

        saveOutcome: (userId: string, entryId: string, outcome: QueueOutcome) =>
            enqueueTask(async () => {
                const entry = (await readEntries(userId)).entries.find(({id}) => id === entryId);
                if (!entry || !isEntryPending(entry)) {
                    return;
                }
                // A full storage must not hold up the queue. After a restart, the entry is replayed to no effect.
                await storage.writeEntry(userId, {...entry, outcome}).catch((error: unknown) => {
                    console.warn(`Queue outcome was not stored: entryId=${entryId} error=${String(error)}`);
                });
                updateState(userId, ({entries}) => ({
                    entries: entries.map(other => (other.id === entryId ? {...entry, outcome} : other)),
                }));
            }),

        /** `selectEntryIds` receives the account's entries as they are when the task runs. */
        removeEntries: (
            userId: string,
            selectEntryIds: (state: Pick<StopQueueState, 'entries' | 'unreadableEntryIds'>) => string[],
        ) =>
            enqueueTask(async () => {
                for (const entryId of selectEntryIds(await readEntries(userId))) {
                    await removeEntry(userId, entryId);
                }
            }),

        deleteOrphanFiles: () => enqueueTask(storage.deleteOrphanFiles),
    };
}

export type EntryStore = ReturnType<typeof createEntryStore>;
