import {z} from 'zod';
import {ISSUE_REASONS} from './Issue';
import {measurementSchema} from './Measurement';
import {stopReferenceSchema} from './operations/routeOperations';
import {phoneNumberSchema} from './PhoneNumber';

// An entry outlasts sign-out and removal, so it holds no donor's name, phone or address.
const queuedStopSchema = z.object({...stopReferenceSchema.shape, title: z.string()});
export type QueuedStop = z.infer<typeof queuedStopSchema>;

const queueActionSchema = z.discriminatedUnion('operation', [
    /** A route that is deleted and created again has the same id, so `routeCreatedAt` tells the two apart. */
    z.object({operation: z.literal('startRoute'), routeCreatedAt: z.number()}),
    z.object({
        operation: z.literal('completeStops'),
        stops: z.array(queuedStopSchema).min(1),
        doneAt: z.number(),
        note: z.string(),
        hasPhoto: z.boolean(),
        measurement: measurementSchema.nullable(),
    }),
    z.object({
        operation: z.literal('failStop'),
        stop: queuedStopSchema,
        doneAt: z.number(),
        note: z.string(),
        reason: z.enum(ISSUE_REASONS),
    }),
]);
export type QueueAction = z.infer<typeof queueActionSchema>;

const queueOutcomeSchema = z.discriminatedUnion('status', [
    z.object({status: z.literal('pending')}),
    z.object({status: z.literal('confirmed'), conflictStopIds: z.array(z.string()), isPhotoMissing: z.boolean()}),
    z.object({status: z.literal('refused'), userMessage: z.string()}),
]);
export type QueueOutcome = z.infer<typeof queueOutcomeSchema>;

/** One action of a driver, as the device stores it. Later releases must still read what this schema accepts. */
export const queueEntrySchema = z.object({
    /** Also the request id, so the server applies a replayed entry once. */
    id: z.string(),
    /** The position in the account's queue. It does not depend on the device clock. */
    seq: z.number(),
    routeId: z.string(),
    /** Whom to call about a problem, also after the driver has lost access to the organization. */
    organization: z.object({name: z.string(), phone: phoneNumberSchema.nullable()}).nullable(),
    action: queueActionSchema,
    outcome: queueOutcomeSchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function listActionStops(action: QueueAction): QueuedStop[] {
    switch (action.operation) {
        case 'startRoute':
            return [];
        case 'completeStops':
            return action.stops;
        case 'failStop':
            return [action.stop];
    }
}

export function isEntryPending({outcome}: QueueEntry): boolean {
    return outcome.status === 'pending';
}
