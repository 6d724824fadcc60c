import type {Jobs} from '../jobs/Job';

export const photoJobs: Jobs = {};
