import type {Jobs} from '../jobs/Job';

export const recordJobs: Jobs = {};
