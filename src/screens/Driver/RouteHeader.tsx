import {DateTime} from 'luxon';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatCount, formatDistance} from '../../domain/formatQuantity';
import {formatDate} from '../../domain/formatTime';
import {addDays} from '../../domain/routeDates';
import {calculateRouteDistanceKm, isStopPending} from '../../domain/routeStops';
import type {IsoDate} from '../../entities/fields';
import type {Stop} from '../../entities/Route';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOrganization} from '../../hooks/useOrganization';

function formatRouteTitle(date: IsoDate, today: IsoDate): string {
    const isAdjacentDay = date >= addDays(today, -1) && date <= addDays(today, 1);
    return isAdjacentDay
        ? `${formatDate(date, today)}’s route`
        : DateTime.fromISO(date).toLocaleString({weekday: 'long', month: 'short', day: 'numeric'});
}

export function RouteHeader({date, today, stops}: {date: IsoDate; today: IsoDate; stops: Stop[]}) {
    const {unitSystem} = useCurrentUser().preferences;
    const {item: organization} = useOrganization();
    const finishedCount = stops.length - stops.filter(isStopPending).length;
    const progressParts = [
        `${finishedCount > 0 ? `${finishedCount} of ` : ''}${formatCount(stops.length, 'stop')}`,
        ...(organization ? [formatDistance(calculateRouteDistanceKm(organization.address, stops), unitSystem)] : []),
    ];

    return (
        <ScreenHeader
            title={formatRouteTitle(date, today)}
            trailing={stops.length > 0 ? progressParts.join(' · ') : undefined}
        />
    );
}
