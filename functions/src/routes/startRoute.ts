import {getCollections} from '../core/collections';
import {createForbiddenError, runRequestTransaction, type OperationHandler} from '../core/defineOperation';
import {saveRoute} from './steps/saveRoute';

/** The request may have waited offline, so a route that is gone or no longer the caller's to drive is not an error. */
export const startRoute: OperationHandler<'startRoute'> = (request, {routeId}) => {
    const reference = getCollections(request.dependencies.firestore).routes.doc(routeId);
    return runRequestTransaction(
        request,
        async context => {
            const {documents, user} = context;
            if (!user || !routeId.includes(`_${user.id}_`)) {
                throw createForbiddenError(`Route id does not name the caller: routeId=${routeId}`);
            }
            const route = await documents.get(reference);
            const isCurrentDriver = user.role === 'driver' && route?.orgId === user.orgId && route.driverId === user.id;
            if (isCurrentDriver && route.status === 'planned') {
                saveRoute(context, {...route, status: 'active'});
            }
            return null;
        },
        [reference],
    );
};
