import type {OperationHandlers} from '../core/defineOperation';
import {endSeries} from './endSeries';
import {saveSeries} from './saveSeries';
import {setSeriesDateSkipped} from './setSeriesDateSkipped';
import {setSeriesPaused} from './setSeriesPaused';

export const seriesHandlers = {
    endSeries,
    saveSeries,
    setSeriesDateSkipped,
    setSeriesPaused,
} satisfies Partial<OperationHandlers>;
