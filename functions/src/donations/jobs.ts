import type {Jobs} from '../jobs/Job';

export const donationJobs: Jobs = {};
