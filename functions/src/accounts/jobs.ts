import type {Jobs} from '../jobs/Job';

export const accountJobs: Jobs = {};
