import type {Jobs} from '../jobs/Job';

export const seriesJobs: Jobs = {};
