import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {DAY_MS} from '../domain/durations';
import type {EpochMs} from '../entities/fields';
import type {Entity} from '../factories/createEntity';

const CACHE_FORMAT_VERSION = 1;
const OWNER_KEY = 'owner';
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

export interface CacheEntry {
    items: Entity[];
    updatedAt: EpochMs;
}

const storedEntrySchema = z.object({
    version: z.literal(CACHE_FORMAT_VERSION),
    items: z.array(z.looseObject({id: z.string()})),
    updatedAt: z.number(),
});

function parseEntry(text: string | null | undefined): CacheEntry | undefined {
    try {
        return storedEntrySchema.parse(JSON.parse(text ?? ''));
    } catch {
        return undefined;
    }
}

/**
 * The last server result of each query, for one account. The server can supply every entry again, so an entry that
 * cannot be read or written counts as absent and no method rejects.
 */
export function createQueryCache(storage: AsyncStorage) {
    let lastTask: Promise<unknown> = Promise.resolve();

    // Tasks run in order, so a write that precedes `reset` cannot land after it.
    function enqueueTask<Value>(runTask: () => Promise<Value>): Promise<Value | undefined> {
        const result = lastTask.then(runTask).catch((error: unknown) => {
            console.warn(`Query cache access failed: error=${String(error)}`);
            return undefined;
        });
        lastTask = result;
        return result;
    }

    return {
        readOwnerId: () => enqueueTask(() => storage.getItem(OWNER_KEY)),

        reset: (ownerId: string | null) =>
            enqueueTask(async () => {
                await storage.clear();
                if (ownerId !== null) {
                    await storage.setItem(OWNER_KEY, ownerId);
                }
            }),

        readEntry: (key: string) => enqueueTask(async () => parseEntry(await storage.getItem(key))),

        writeEntry: (key: string, entry: CacheEntry) =>
            enqueueTask(() => storage.setItem(key, JSON.stringify({version: CACHE_FORMAT_VERSION, ...entry}))),

        removeEntry: (key: string) => enqueueTask(() => storage.removeItem(key)),

        /** Keeps the cache from growing with the number of details that were ever opened. */
        removeOldEntries: (now: EpochMs, isKeyInUse: (key: string) => boolean) =>
            enqueueTask(async () => {
                const keys = (await storage.getAllKeys()).filter(key => key !== OWNER_KEY && !isKeyInUse(key));
                const textsByKey = await storage.getMany(keys);
                await storage.removeMany(
                    keys.filter(key => (parseEntry(textsByKey[key])?.updatedAt ?? 0) < now - MAX_ENTRY_AGE_MS),
                );
            }),
    };
}

export type QueryCache = ReturnType<typeof createQueryCache>;
