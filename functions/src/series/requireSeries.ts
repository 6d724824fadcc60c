import type {DocumentReference} from 'firebase-admin/firestore';
import type {DonationSeries} from '../../../src/entities/DonationSeries';
import {OperationError} from '../../../src/entities/OperationError';
import type {Collections} from '../core/collections';
import {createForbiddenError, type OperationContext} from '../core/defineOperation';

export function getSeriesReferences(
    collections: Collections,
    {seriesId}: {seriesId: string},
): DocumentReference<unknown>[] {
    return [collections.donationSeries.doc(seriesId)];
}

/** Undefined when no series has `seriesId`. Another donor's series is refused. */
export async function findOwnSeries(context: OperationContext, seriesId: string): Promise<DonationSeries | undefined> {
    const series = await context.documents.get(context.collections.donationSeries.doc(seriesId));
    if (series && series.donorId !== context.user.id) {
        throw createForbiddenError(`Series belongs to another donor: seriesId=${seriesId}`);
    }
    return series;
}

export async function requireSeries(context: OperationContext, seriesId: string): Promise<DonationSeries> {
    const series = await findOwnSeries(context, seriesId);
    if (!series) {
        throw new OperationError(`Series does not exist: seriesId=${seriesId}`, {
            code: 'not-found',
            userMessage: 'This weekly donation has ended.',
        });
    }
    return series;
}
