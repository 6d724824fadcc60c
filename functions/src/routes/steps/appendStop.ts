import {buildRouteId} from '../../../../src/domain/routeDates';
import type {Donation} from '../../../../src/entities/Donation';
import {LIMITS} from '../../../../src/entities/limits';
import {OperationError} from '../../../../src/entities/OperationError';
import type {Route, Stop, StopKind} from '../../../../src/entities/Route';
import type {TransactionContext} from '../../core/runTransaction';
import {getStopRecords} from '../StopRecord';
import {saveRoute} from './saveRoute';
import type {StopLocation} from './stopLocations';

export type RouteKey = Pick<Route, 'orgId' | 'driverId' | 'date'>;

export function getRouteId({orgId, driverId, date}: RouteKey): string {
    return buildRouteId(orgId, driverId, date);
}

/** Adds a pending stop at the end of a driver's route for a date, and creates the route if there is none. */
export async function appendStop(
    context: TransactionContext,
    key: RouteKey,
    donation: Donation,
    kind: StopKind,
    location: StopLocation,
): Promise<void> {
    const {dependencies, collections, documents, now} = context;
    const routeId = getRouteId(key);
    const emptyRoute: Route = {...key, id: routeId, status: 'planned', stops: [], donationIds: [], createdAt: now};
    const route = (await documents.get(collections.routes.doc(routeId))) ?? emptyRoute;
    if (route.stops.length >= LIMITS.stopsPerRoute) {
        throw new OperationError(`Stop limit exceeded: routeId=${routeId} maxCount=${LIMITS.stopsPerRoute}`, {
            code: 'conflict',
            userMessage: `A route can have up to ${LIMITS.stopsPerRoute} stops, and this driver’s is full that day.`,
        });
    }

    const recordReference = getStopRecords(dependencies.firestore).doc();
    const {title, category, quantity, unit, storage, notes, windowStart, windowEnd, timeZone} = donation;
    const sharedFields = {id: recordReference.id, donationId: donation.id, kind, assignedAt: now};
    const stop: Stop = {
        ...sharedFields,
        ...location,
        seq: route.stops.length,
        status: 'pending',
        donation: {title, category, quantity, unit, storage, notes, windowStart, windowEnd, timeZone},
        doneAt: null,
        note: null,
        photoUrl: null,
        requestId: null,
    };
    saveRoute(context, {...route, stops: [...route.stops, stop]});
    documents.set(recordReference, {
        ...sharedFields,
        routeId,
        orgId: key.orgId,
        driverId: key.driverId,
        donationTitle: title,
        entries: [],
    });
}
