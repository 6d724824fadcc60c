import {sortStops} from '../../../src/domain/routeStops';
import {DROPOFF_BEFORE_PICKUP_MESSAGE, validateStopOrder} from '../../../src/domain/validateStopOrder';
import {createInvalidInputError, OperationError} from '../../../src/entities/OperationError';
import type {Route} from '../../../src/entities/Route';
import {isStaffRole, STAFF_ROLES} from '../../../src/entities/User';
import {createForbiddenError, defineOperation, type OperationContext} from '../core/defineOperation';
import {routeMessages} from './routeMessages';
import {saveRoute} from './steps/saveRoute';

async function requirePlannedRoute({collections, documents, user}: OperationContext, routeId: string): Promise<Route> {
    const route = await documents.get(collections.routes.doc(routeId));
    if (!route) {
        throw new OperationError(`Route does not exist: routeId=${routeId}`, {
            code: 'not-found',
            userMessage: 'This route has no stops any more.',
        });
    }
    if (route.orgId !== user.orgId || !(isStaffRole(user.role) || route.driverId === user.id)) {
        throw createForbiddenError(`Route belongs to another driver or organization: routeId=${routeId}`);
    }
    if (route.status !== 'planned') {
        throw new OperationError(`Route is not planned: routeId=${routeId} status=${route.status}`, {
            code: 'conflict',
            userMessage: 'This route has started, so its order can’t be changed.',
        });
    }
    return route;
}

export const reorderStops = defineOperation<'reorderStops'>({
    roles: [...STAFF_ROLES, 'driver'],
    prefetch: (collections, {routeId}) => [collections.routes.doc(routeId)],
    async run(context, {routeId, stopIds}) {
        const route = await requirePlannedRoute(context, routeId);
        const stops = sortStops(route.stops, stopIds);
        if (!validateStopOrder(stops).isValid) {
            throw createInvalidInputError({stopIds: DROPOFF_BEFORE_PICKUP_MESSAGE});
        }

        saveRoute(context, {...route, stops});
        if (route.driverId !== context.user.id && stops.some((stop, index) => stop.seq !== index)) {
            context.notifyUsers([route.driverId], routeMessages.describeReorder(route.date));
        }
        return null;
    },
});
