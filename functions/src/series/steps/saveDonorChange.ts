import type {DonationSeries} from '../../../../src/entities/DonationSeries';
import {consumeRateLimit} from '../../core/consumeRateLimit';
import type {OperationContext} from '../../core/defineOperation';
import {DONATION_RATE_LIMIT} from '../../donations/createDonation';
import {advanceSeries} from './advanceSeries';

/**
 * Stores a series that its donor changed. Each date that this posts at once counts toward the daily limit, because
 * pausing and resuming would otherwise notify the nearby organizations without bound.
 */
export async function saveDonorChange(context: OperationContext, series: DonationSeries): Promise<null> {
    const postCount = await advanceSeries(context, context.user, series);
    for (let index = 0; index < postCount; index++) {
        await consumeRateLimit(context, DONATION_RATE_LIMIT, context.user.id);
    }
    return null;
}
