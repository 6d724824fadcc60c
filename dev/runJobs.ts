import {executeJobs} from '../functions/src/jobs/executeJobs';
import {scheduledJobs} from '../functions/src/jobs/scheduledJobs';
import {getEmulatorDependencies} from './emulatorDependencies';

/** Runs every scheduled job once against the emulators, which never fire `onSchedule`. */
export function runJobs(): Promise<void> {
    return executeJobs(getEmulatorDependencies(), scheduledJobs);
}
