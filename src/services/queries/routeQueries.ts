import {where} from 'firebase/firestore';
import type {IsoDate} from '../../entities/fields';
import type {Report} from '../../entities/Report';
import type {Route} from '../../entities/Route';
import {defineListQuery} from '../LiveQuery';

/** Every driver's route on one date, for staff. */
export function buildRoutesByDateQuery(orgId: string, date: IsoDate) {
    return defineListQuery<Route>(
        'routes',
        `date:${orgId}:${date}`,
        where('orgId', '==', orgId),
        where('date', '==', date),
    );
}

export function buildUnresolvedReportsQuery(orgId: string) {
    return defineListQuery<Report>(
        'reports',
        `unresolved:${orgId}`,
        where('orgId', '==', orgId),
        where('resolvedAt', '==', null),
    );
}
