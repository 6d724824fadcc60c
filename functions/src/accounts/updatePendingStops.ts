import type {Donation} from '../../../src/entities/Donation';
import type {Stop, StopKind} from '../../../src/entities/Route';
import type {TransactionContext} from '../core/runTransaction';
import {saveRoute} from '../routes/steps/saveRoute';
import type {StopLocation} from '../routes/steps/stopLocations';

/** Applies `changes` to the pending stops of one `kind` that belong to `donations`. */
export async function updatePendingStops(
    context: TransactionContext,
    donations: readonly Donation[],
    kind: StopKind,
    changes: Partial<StopLocation>,
): Promise<void> {
    const {collections, documents} = context;
    const donationIds = new Set(donations.map(({id}) => id));
    const routeIds = new Set(donations.map(({routeId}) => routeId).filter(id => id !== null));
    const references = [...routeIds].map(id => collections.routes.doc(id));
    const isAffected = (stop: Stop) =>
        stop.kind === kind && stop.status === 'pending' && donationIds.has(stop.donationId);

    await documents.prefetch(references);
    for (const reference of references) {
        const route = await documents.get(reference);
        if (route?.stops.some(isAffected)) {
            saveRoute(context, {
                ...route,
                stops: route.stops.map(stop => (isAffected(stop) ? {...stop, ...changes} : stop)),
            });
        }
    }
}
