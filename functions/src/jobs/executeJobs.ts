import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../core/Dependencies';
import {describeError} from '../core/describeError';
import type {Jobs} from './Job';

/** Runs the jobs concurrently, so that one job's failure or backlog delays no other. Rejects afterwards if any failed. */
export async function executeJobs(dependencies: Dependencies, jobs: Jobs): Promise<void> {
    const failedJobNames: string[] = [];
    await Promise.all(
        Object.entries(jobs).map(async ([name, job]) => {
            try {
                await job(dependencies);
            } catch (error) {
                failedJobNames.push(name);
                logger.error(`Job failed: name=${name} error=${describeError(error)}`);
            }
        }),
    );
    if (failedJobNames.length > 0) {
        throw new Error(`Scheduled jobs failed: names=${failedJobNames.join(',')}`);
    }
}
