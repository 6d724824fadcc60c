import type {Jobs} from '../jobs/Job';
import {deleteUnattachedPhotos} from './deleteUnattachedPhotos';

export const photoJobs: Jobs = {deleteUnattachedPhotos};
