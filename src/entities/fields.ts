import {DateTime} from 'luxon';
import {z} from 'zod';

/** Milliseconds since the Unix epoch. Firestore, the device cache and operation payloads all store times this way. */
export type EpochMs = number;

/** A calendar day as `yyyy-MM-dd`. */
export type IsoDate = string;

/** A calendar month as `yyyy-MM`. */
export type IsoMonth = string;

const MAX_EPOCH_MS = Date.UTC(3000, 0, 1);

// An id becomes a Firestore path segment, so the pattern excludes "/" and the reserved "__name__" form.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'This item could not be identified.');

export const epochMsSchema = z.number('Choose a time.').int().min(0).max(MAX_EPOCH_MS, 'Choose an earlier time.');

export const isoDateSchema = z.iso.date('Choose a day.');

export const timeZoneSchema = z
    .string()
    .max(64)
    .refine(zone => DateTime.utc().setZone(zone).isValid, 'Choose a time zone.');

/** Trimmed, NFC-normalized text of at most `maxLength` characters. */
export function buildTextSchema(maxLength: number) {
    return z.string().trim().normalize('NFC').max(maxLength, `Use at most ${maxLength} characters.`);
}

/** An optional field that also accepts null, because the callable protocol encodes undefined as null. */
export function buildOptionalSchema<Schema extends z.ZodType>(schema: Schema) {
    return schema
        .nullable()
        .transform(value => value ?? undefined)
        .optional();
}
