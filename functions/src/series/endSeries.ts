import {defineOperation} from '../core/defineOperation';
import {getSeriesReferences, requireSeries} from './requireSeries';
import {reviseOpenDates} from './steps/reviseOpenDates';

export const endSeries = defineOperation<'endSeries'>({
    roles: ['donor'],
    prefetch: getSeriesReferences,
    async run(context, {seriesId}) {
        await reviseOpenDates(context, await requireSeries(context, seriesId), () => 'withdraw');
        context.documents.delete(context.collections.donationSeries.doc(seriesId));
        return null;
    },
});
