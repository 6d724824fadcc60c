import type {Donation} from '../../../src/entities/Donation';
import type {TransactionContext} from '../core/runTransaction';
import {buildDelivery, getDeliveredAmounts} from './buildDelivery';
import {incrementTotals} from './incrementTotals';

/**
 * Called with the saved donation whenever it becomes Delivered or its receipt is corrected. Idempotent. Prefetch
 * `deliveries/{id}` to save a round trip.
 */
export async function recordDelivery(context: TransactionContext, donation: Donation): Promise<void> {
    const reference = context.collections.deliveries.doc(donation.id);
    const previous = await context.documents.get(reference);
    const delivery = previous
        ? {...previous, ...getDeliveredAmounts(donation)}
        : await buildDelivery(context, donation);
    context.documents.set(reference, delivery);
    incrementTotals(context, delivery, previous);
}
