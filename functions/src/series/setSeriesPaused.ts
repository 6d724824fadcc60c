import {defineOperation} from '../core/defineOperation';
import {getSeriesReferences, requireSeries} from './requireSeries';
import {reviseOpenDates} from './steps/reviseOpenDates';
import {saveDonorChange} from './steps/saveDonorChange';

export const setSeriesPaused = defineOperation<'setSeriesPaused'>({
    roles: ['donor'],
    prefetch: getSeriesReferences,
    async run(context, {seriesId, isPaused}) {
        const series = {...(await requireSeries(context, seriesId)), isPaused};
        return saveDonorChange(context, isPaused ? await reviseOpenDates(context, series, () => 'withdraw') : series);
    },
});
