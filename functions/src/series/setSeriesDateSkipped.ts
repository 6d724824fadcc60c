import {addDays} from '../../../src/domain/routeDates';
import {getEarliestCurrentDate, isScheduledWeekday} from '../../../src/domain/seriesSchedule';
import type {DonationSeries} from '../../../src/entities/DonationSeries';
import type {IsoDate} from '../../../src/entities/fields';
import {LIMITS} from '../../../src/entities/limits';
import {createInvalidInputError, OperationError} from '../../../src/entities/OperationError';
import {defineOperation, type OperationContext} from '../core/defineOperation';
import {getSeriesReferences, requireSeries} from './requireSeries';
import {listPostedDonations} from './steps/listPostedDonations';
import {reviseOpenDates} from './steps/reviseOpenDates';
import {saveDonorChange} from './steps/saveDonorChange';

async function requireSkippableDate(context: OperationContext, series: DonationSeries, date: IsoDate): Promise<void> {
    const earliestDate = getEarliestCurrentDate(series, context.now);
    const latestDate = addDays(earliestDate, LIMITS.windowAheadDays + 1);
    if (!isScheduledWeekday(series, date) || date < earliestDate || date > latestDate) {
        throw createInvalidInputError({date: `Choose a pickup day within the next ${LIMITS.windowAheadDays} days.`});
    }

    const donation = (await listPostedDonations(context, series)).find(posted => posted.date === date)?.donation;
    if (donation?.organization && donation.status !== 'cancelled') {
        throw new OperationError(`Date is claimed: seriesId=${series.id} date=${date} status=${donation.status}`, {
            code: 'conflict',
            userMessage: `${donation.organization.name} has already claimed this date. Open the donation to cancel it.`,
        });
    }
}

export const setSeriesDateSkipped = defineOperation<'setSeriesDateSkipped'>({
    roles: ['donor'],
    prefetch: getSeriesReferences,
    async run(context, {seriesId, date, isSkipped}) {
        const series = await requireSeries(context, seriesId);
        const otherSkippedDates = series.skippedDates.filter(skippedDate => skippedDate !== date);
        if (!isSkipped) {
            return saveDonorChange(context, {...series, skippedDates: otherSkippedDates});
        }
        await requireSkippableDate(context, series, date);
        const revised = await reviseOpenDates(context, series, posted => (posted.date === date ? 'withdraw' : 'keep'));
        return saveDonorChange(context, {...revised, skippedDates: [...otherSkippedDates, date]});
    },
});
