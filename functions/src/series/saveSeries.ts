import {buildOccurrence, getPostableTimes, isScheduledWeekday} from '../../../src/domain/seriesSchedule';
import type {DonationSeries} from '../../../src/entities/DonationSeries';
import type {EpochMs} from '../../../src/entities/fields';
import {LIMITS} from '../../../src/entities/limits';
import {OperationError} from '../../../src/entities/OperationError';
import {defineOperation, type OperationContext} from '../core/defineOperation';
import {resolveAddress} from '../geocoding/resolveAddress';
import {findOwnSeries, getSeriesReferences} from './requireSeries';
import type {PostedDonation} from './steps/listPostedDonations';
import {reviseOpenDates, type Revision} from './steps/reviseOpenDates';
import {saveDonorChange} from './steps/saveDonorChange';

async function buildInitialState({collections, documents, user, now}: OperationContext, id: string) {
    const seriesCount = await documents.count(collections.donationSeries.where('donorId', '==', user.id));
    if (seriesCount >= LIMITS.seriesPerDonor) {
        throw new OperationError(`Too many series: donorId=${user.id} seriesCount=${seriesCount}`, {
            code: 'conflict',
            userMessage: `You can have up to ${LIMITS.seriesPerDonor} weekly donations. End one to add another.`,
        });
    }
    return {id, donorId: user.id, isPaused: false, skippedDates: [], postedDates: [], nextPostAt: null, createdAt: now};
}

function getEditRevision(series: DonationSeries, {date, donation}: PostedDonation, now: EpochMs): Revision {
    const times =
        isScheduledWeekday(series, date) && getPostableTimes(buildOccurrence(series, date), now, donation.windowStart);
    return times ? {...series, ...times, photoUrls: donation.photoUrls} : 'withdraw';
}

export const saveSeries = defineOperation<'saveSeries'>({
    roles: ['donor'],
    prefetch: getSeriesReferences,
    async run(context, {seriesId, series: input}) {
        const series: DonationSeries = {
            ...((await findOwnSeries(context, seriesId)) ?? (await buildInitialState(context, seriesId))),
            ...input,
            weekdays: [...new Set(input.weekdays)].sort((first, second) => first - second),
            address: resolveAddress(context.dependencies, input.address),
        };
        const revised = await reviseOpenDates(context, series, posted => getEditRevision(series, posted, context.now));
        return saveDonorChange(context, revised);
    },
});
