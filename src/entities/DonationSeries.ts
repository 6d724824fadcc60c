import {z} from 'zod';
import {addressInputSchema, type Address} from './Address';
import {foodSchema} from './Donation';
import type {EpochMs, IsoDate} from './fields';
import {LIMITS} from './limits';

export const MINUTES_PER_DAY = 24 * 60;

export const seriesInputSchema = z
    .object({
        ...foodSchema.shape,
        address: addressInputSchema,
        /** ISO weekdays: 1 is Monday. */
        weekdays: z.array(z.number().int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
        /** Wall-clock minutes after midnight in the pickup's zone. An `endMinute` of 1440 or more is on the next day. */
        startMinute: z.number().int().min(0).lt(MINUTES_PER_DAY),
        endMinute: z
            .number()
            .int()
            .lt(2 * MINUTES_PER_DAY),
        /** Best-before, relative to the window's end. */
        bestBeforeOffsetMinutes: z
            .number()
            .int()
            .max(LIMITS.seriesBestBeforeDays * MINUTES_PER_DAY, 'Choose an earlier best-before time.'),
    })
    .refine(series => series.endMinute - series.startMinute > LIMITS.windowMinMinutes, {
        path: ['endMinute'],
        error: `The pickup window must be longer than ${LIMITS.windowMinMinutes} minutes.`,
    })
    .refine(series => series.endMinute + series.bestBeforeOffsetMinutes >= series.startMinute, {
        path: ['bestBeforeOffsetMinutes'],
        error: 'Best before can’t be earlier than the start of the pickup window.',
    });
export type SeriesInput = z.infer<typeof seriesInputSchema>;

export interface PostedDate {
    date: IsoDate;
    donationId: string;
}

/** `donationSeries/{id}`: a weekly donation. Ending it deletes the document. */
export interface DonationSeries extends SeriesInput {
    id: string;
    donorId: string;
    address: Address;
    isPaused: boolean;
    skippedDates: IsoDate[];
    /** The recent and upcoming dates that have a donation. A date leaves the list when the series withdraws it. */
    postedDates: PostedDate[];
    /** When the scheduled job next posts a date; null while paused. */
    nextPostAt: EpochMs | null;
    createdAt: EpochMs;
}
