import {accountJobs} from '../accounts/jobs';
import {donationJobs} from '../donations/jobs';
import {photoJobs} from '../photos/jobs';
import {seriesJobs} from '../series/jobs';
import type {Jobs} from './Job';

export const scheduledJobs: Jobs = {
    ...donationJobs,
    ...photoJobs,
    ...seriesJobs,
    ...accountJobs,
};
