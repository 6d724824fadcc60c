import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {DAY_MS} from '../domain/durations';
import type {EpochMs} from '../entities/fields';
import type {Entity} from '../factories/createEntity';
import {createTaskQueue} from '../utils/createTaskQueue';
import {parseStoredJson} from '../utils/parseStoredJson';

const CACHE_FORMAT_VERSION = 1;
const OWNER_KEY = 'owner';
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

export interface CacheEntry {
    items: Entity[];
    updatedAt: EpochMs;
}

type EntryPredicate = (entry: CacheEntry) => boolean;

const storedEntrySchema = z.object({
    version: z.literal(CACHE_FORMAT_VERSION),
    items: z.array(z.looseObject({id: z.string()})),
    updatedAt: z.number(),
});

function logAccessFailure(error: unknown): undefined {
    console.warn(`Query cache access failed: error=${String(error)}`);
}

/**
 * The last server result of each query, for one account. The server can supply every entry again, so an entry that
 * cannot be read or written counts as absent and no method rejects.
 */
export function createQueryCache(storage: AsyncStorage) {
    // Tasks run in order, so a write that precedes `reset` cannot land after it.
    const enqueueTask = createTaskQueue();
    let lastCleanupAt = -Infinity;

    function runTask<Value>(task: () => Promise<Value>): Promise<Value | undefined> {
        return enqueueTask(task).catch(logAccessFailure);
    }

    /** Waits for the earlier tasks without joining the queue, so the reads of a cold start run concurrently. */
    function runRead<Value>(read: () => Promise<Value>): Promise<Value | undefined> {
        return enqueueTask(() => Promise.resolve())
            .then(read)
            .catch(logAccessFailure);
    }

    async function readEntry(key: string): Promise<CacheEntry | undefined> {
        return parseStoredJson(storedEntrySchema, await storage.getItem(key));
    }

    /** Removes each entry with a selected key that is obsolete or unreadable. */
    async function removeEntries(isKeySelected: (key: string) => boolean, isObsolete: EntryPredicate) {
        // One task per key, so that a screen's read does not wait for the whole cleanup.
        for (const key of (await runTask(() => storage.getAllKeys())) ?? []) {
            if (key !== OWNER_KEY && isKeySelected(key)) {
                await runTask(async () => {
                    const entry = await readEntry(key);
                    if (!entry || isObsolete(entry)) {
                        await storage.removeItem(key);
                    }
                });
            }
        }
    }

    return {
        readOwnerId: () => runTask(() => storage.getItem(OWNER_KEY)),

        reset: (ownerId: string | null) =>
            runTask(async () => {
                await storage.clear();
                if (ownerId !== null) {
                    await storage.setItem(OWNER_KEY, ownerId);
                }
            }),

        readEntry: (key: string) => runRead(() => readEntry(key)),

        writeEntry: (key: string, entry: CacheEntry) =>
            runTask(() => storage.setItem(key, JSON.stringify({version: CACHE_FORMAT_VERSION, ...entry}))),

        removeEntry: (key: string) => runTask(() => storage.removeItem(key)),

        removeEntries,

        /** Keeps the cache from growing with the number of details that were ever opened. It runs once a day at most. */
        async removeOldEntries(now: EpochMs, isKeyInUse: (key: string) => boolean) {
            if (now - lastCleanupAt < DAY_MS) {
                return;
            }
            lastCleanupAt = now;
            await removeEntries(
                key => !isKeyInUse(key),
                entry => entry.updatedAt < now - MAX_ENTRY_AGE_MS,
            );
        },
    };
}

export type QueryCache = ReturnType<typeof createQueryCache>;
