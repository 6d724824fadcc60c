import {and, or, where} from 'firebase/firestore';
import {addDays, toIsoDate} from '../../domain/routeDates';
import type {Route} from '../../entities/Route';
import {defineCompositeListQuery} from '../LiveQuery';

// Covers the organization's "today" in any time zone, with a day to spare for a wrong device clock.
const RECENT_DAY_COUNT = 2;

/**
 * The driver's unfinished and recent routes. One listener serves both, so a route is never absent while it becomes
 * completed. The key omits the date, so the cached result is still found offline after midnight.
 */
export function buildDriverRoutesQuery(orgId: string, driverId: string) {
    const earliestDate = addDays(toIsoDate(Date.now(), 'utc'), -RECENT_DAY_COUNT);
    return defineCompositeListQuery<Route>(
        'routes',
        `driver:${orgId}:${driverId}`,
        and(
            where('orgId', '==', orgId),
            where('driverId', '==', driverId),
            or(where('status', 'in', ['planned', 'active']), where('date', '>=', earliestDate)),
        ),
    );
}
