import type {Jobs} from '../jobs/Job';

export const routeJobs: Jobs = {};
