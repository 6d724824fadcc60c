import type {Jobs} from '../jobs/Job';
import {sweepBroadcasts} from './broadcasts/sweepBroadcasts';
import {checkDueDonations} from './checkDueDonations';

export const donationJobs: Jobs = {checkDueDonations, sweepBroadcasts};
