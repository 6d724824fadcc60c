import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {saveRoute} from './saveRoute';

/** Removes the donation's pending stops from its route, if it has one. Finished stops stay as the driver's history. */
export async function removePendingStops(context: TransactionContext, {id, routeId}: Donation): Promise<void> {
    const route = routeId === null ? undefined : await context.documents.get(context.collections.routes.doc(routeId));
    if (route) {
        const stops = route.stops.filter(stop => stop.donationId !== id || stop.status !== 'pending');
        saveRoute(context, {...route, stops});
    }
}
