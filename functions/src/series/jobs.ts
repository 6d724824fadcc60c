import type {Jobs} from '../jobs/Job';
import {postDueSeries} from './postDueSeries';

export const seriesJobs: Jobs = {postDueSeries};
