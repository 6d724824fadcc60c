import type {IsoDate} from '../entities/fields';
import type {DriverRoute} from './applyQueueEntries';

/** Leaves out the completed routes of earlier days, unless a stop is still queued. The result is ordered by date. */
export function selectCurrentRoutes(routes: DriverRoute[], today: IsoDate): DriverRoute[] {
    return routes
        .filter(
            ({status, date, stops}) =>
                status !== 'completed' || date >= today || stops.some(stop => stop.queuedEntryId),
        )
        .sort((a, b) => a.date.localeCompare(b.date));
}
