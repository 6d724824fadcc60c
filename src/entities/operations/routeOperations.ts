import {z} from 'zod';
import {buildTextSchema, epochMsSchema, idSchema, isoDateSchema} from '../fields';
import {HAND_BACK_REASONS, ISSUE_REASONS} from '../Issue';
import {LIMITS} from '../limits';
import {measurementSchema} from '../Measurement';
import {photoInputSchema} from '../Photo';

const routeId = idSchema;
const noteSchema = buildTextSchema(LIMITS.noteLength);

/** Names the donation too, because an unmatch or a driver change removes the stop from the route. */
export const stopReferenceSchema = z.object({
    stopId: idSchema,
    donationId: idSchema,
    kind: z.enum(['pickup', 'dropoff']),
});
export type StopReference = z.infer<typeof stopReferenceSchema>;

export const routeOperationSchemas = {
    /** Assigns Matched donations, and moves Assigned ones to this driver. A null `date` is each donation's default. */
    assignDriver: z.object({
        donationIds: z
            .array(idSchema)
            .min(1)
            .max(LIMITS.donationsPerAssignment, `Assign at most ${LIMITS.donationsPerAssignment} at a time.`),
        driverId: idSchema,
        date: isoDateSchema.nullable(),
    }),
    resendDriver: z.object({donationId: idSchema}),
    handBackPickup: z.object({donationId: idSchema, reason: z.enum(HAND_BACK_REASONS), note: noteSchema}),
    /** Stops that `stopIds` omits keep their order after the listed ones. Ids that the route lacks are ignored. */
    reorderStops: z.object({routeId, stopIds: z.array(idSchema).max(LIMITS.stopsPerRoute)}),
    startRoute: z.object({routeId}),
    /** One pickup, or several dropoffs that share a proof. `measurement` applies to a pickup. */
    completeStops: z
        .object({
            routeId,
            stops: z.array(stopReferenceSchema).min(1).max(LIMITS.stopsPerRoute),
            doneAt: epochMsSchema,
            note: noteSchema,
            photo: photoInputSchema.nullable(),
            measurement: measurementSchema.nullable(),
        })
        .refine(({note, photo}) => note !== '' || photo !== null, {path: ['note'], error: 'Add a photo or a note.'})
        .refine(({stops}) => stops.length === 1 || stops.every(stop => stop.kind === 'dropoff'), {
            path: ['stops'],
            error: 'Only dropoffs can be marked done together.',
        }),
    failStop: z.object({
        routeId,
        stop: stopReferenceSchema,
        doneAt: epochMsSchema,
        reason: z.enum(ISSUE_REASONS, 'Choose a reason.'),
        note: noteSchema,
    }),
};

/** The stops that the server could no longer apply. It has stored each as a `ConflictReport`, with its proof. */
export interface StopOperationResult {
    conflictStopIds: string[];
}

export interface RouteOperationResults {
    assignDriver: null;
    resendDriver: null;
    handBackPickup: null;
    reorderStops: null;
    startRoute: null;
    completeStops: StopOperationResult;
    failStop: StopOperationResult;
}
