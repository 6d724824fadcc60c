import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import type {FileStorageAdapter} from '../../adapters/FileStorageAdapter';
import {photoInputSchema, type PhotoInput} from '../../entities/Photo';
import {queueEntrySchema, type QueueEntry} from '../../entities/QueueEntry';
import {parseStoredJson} from '../../utils/parseStoredJson';

const QUEUE_FORMAT_VERSION = 1;
const FILE_NAME_PREFIX = 'proof-';

const storedEntrySchema = z.object({version: z.literal(QUEUE_FORMAT_VERSION), entry: queueEntrySchema});

function buildKey(userId: string, entryId: string): string {
    return `${userId}/${entryId}`;
}

function getEntryId(key: string): string {
    return key.slice(key.lastIndexOf('/') + 1);
}

function buildFileNames(entryId: string): [image: string, thumbnail: string] {
    return [`${FILE_NAME_PREFIX}${entryId}.jpg`, `${FILE_NAME_PREFIX}${entryId}-thumbnail.jpg`];
}

/** One key per entry and two files per photo. A key is written after its files and removed before them. */
export function createQueueStorage(storage: AsyncStorage, files: FileStorageAdapter) {
    async function deleteFiles(fileNames: string[]) {
        // A file that cannot be deleted now is an orphan, which the next `deleteOrphanFiles` finds.
        await Promise.allSettled(fileNames.map(fileName => files.deleteFile(fileName)));
    }

    function writeEntry(userId: string, entry: QueueEntry) {
        return storage.setItem(buildKey(userId, entry.id), JSON.stringify({version: QUEUE_FORMAT_VERSION, entry}));
    }

    return {
        writeEntry,

        async readEntries(userId: string) {
            const keys = (await storage.getAllKeys()).filter(key => key.startsWith(buildKey(userId, '')));
            const textsByKey = await storage.getMany(keys);
            const entries = keys.map(key => parseStoredJson(storedEntrySchema, textsByKey[key])?.entry);
            return {
                entries: entries.filter(entry => entry !== undefined).sort((a, b) => a.seq - b.seq),
                unreadableEntryIds: keys.filter((_key, index) => !entries[index]).map(getEntryId),
            };
        },

        /** Stores the entry and its photo, or rejects and stores neither. */
        async addEntry(userId: string, entry: QueueEntry, photo: PhotoInput | null) {
            const [imageFileName, thumbnailFileName] = buildFileNames(entry.id);
            try {
                if (photo) {
                    await files.writeBase64(imageFileName, photo.imageBase64);
                    await files.writeBase64(thumbnailFileName, photo.thumbnailBase64);
                }
                await writeEntry(userId, entry);
            } catch (error) {
                await deleteFiles([imageFileName, thumbnailFileName]);
                throw error;
            }
        },

        async removeEntry(userId: string, entryId: string) {
            await storage.removeItem(buildKey(userId, entryId));
            await deleteFiles(buildFileNames(entryId));
        },

        /** Resolves to null when a file is missing or is not a JPEG. */
        async readPhoto(entryId: string): Promise<PhotoInput | null> {
            const [imageBase64, thumbnailBase64] = await Promise.all(
                buildFileNames(entryId).map(fileName => files.readBase64(fileName)),
            );
            return photoInputSchema.safeParse({imageBase64, thumbnailBase64}).data ?? null;
        },

        getPhotoUri: (entryId: string) => files.getDisplayUri(buildFileNames(entryId)[0]),

        /** Deletes the photos that no account's entry refers to. A crash between two writes leaves them. */
        async deleteOrphanFiles() {
            const usedFileNames = new Set((await storage.getAllKeys()).map(getEntryId).flatMap(buildFileNames));
            const fileNames = await files.listFileNames();
            await deleteFiles(fileNames.filter(name => name.startsWith(FILE_NAME_PREFIX) && !usedFileNames.has(name)));
        },
    };
}

export type QueueStorage = ReturnType<typeof createQueueStorage>;
