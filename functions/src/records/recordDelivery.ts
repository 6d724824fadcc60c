import type {Donation} from '../../../src/entities/Donation';
import type {TransactionContext} from '../core/runTransaction';

/** Called with the saved donation whenever it becomes Delivered or its receipt is corrected. */
export async function recordDelivery(_context: TransactionContext, _donation: Donation): Promise<void> {}
