import {z} from 'zod';
import {donationInputSchema} from '../Donation';
import {seriesInputSchema} from '../DonationSeries';
import {buildTextSchema, idSchema, isoDateSchema} from '../fields';
import {LIMITS} from '../limits';
import {measurementSchema} from '../Measurement';
import {photoInputSchema} from '../Photo';

const donationId = idSchema;
// A posted date's donation id extends the series id, and must still satisfy `idSchema`.
const seriesId = idSchema.max(64, 'This item could not be identified.');

export const donationOperationSchemas = {
    uploadPhoto: z.object({photo: photoInputSchema}),
    /** The form generates `donationId` once, so a save that is changed and repeated after a timeout posts once. */
    createDonation: z.object({donationId, donation: donationInputSchema}),
    updateDonation: z.object({donationId, donation: donationInputSchema}),
    cancelDonation: z.object({donationId}),
    requestCancellation: z.object({donationId, note: buildTextSchema(LIMITS.noteLength)}),
    answerCancellation: z.object({donationId, isAccepted: z.boolean()}),
    claimDonation: z.object({donationId}),
    unmatchDonation: z.object({donationId}),
    /** Delivers a donation that is in transit, or corrects the measurement of a delivered one. */
    confirmReceipt: z.object({donationId, measurement: measurementSchema.nullable()}),
    resolveReport: z.object({reportId: idSchema}),
    /** Creates the series, or edits it when the donor already has one with `seriesId`. */
    saveSeries: z.object({seriesId, series: seriesInputSchema}),
    setSeriesPaused: z.object({seriesId, isPaused: z.boolean()}),
    setSeriesDateSkipped: z.object({seriesId, date: isoDateSchema, isSkipped: z.boolean()}),
    endSeries: z.object({seriesId}),
};

export interface DonationOperationResults {
    uploadPhoto: {photoId: string};
    createDonation: null;
    updateDonation: null;
    cancelDonation: null;
    requestCancellation: null;
    answerCancellation: null;
    claimDonation: null;
    unmatchDonation: null;
    confirmReceipt: null;
    resolveReport: null;
    saveSeries: null;
    setSeriesPaused: null;
    setSeriesDateSkipped: null;
    endSeries: null;
}
