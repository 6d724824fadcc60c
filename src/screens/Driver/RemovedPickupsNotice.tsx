import {Notice} from '../../components/Notice';
import {formatDate} from '../../domain/formatTime';
import {isStopPending} from '../../domain/routeStops';
import type {KnownPickup} from '../../domain/trackPickups';
import type {IsoDate} from '../../entities/fields';
import type {Route} from '../../entities/Route';

interface RemovedPickupsNoticeProps {
    pickups: KnownPickup[];
    routes: Route[];
    today: IsoDate;
    onDismiss: () => void;
}

export function RemovedPickupsNotice({pickups, routes, today, onDismiss}: RemovedPickupsNoticeProps) {
    function describeRemoval({donationId, title, donorName}: KnownPickup): string {
        // A pickup that moves to another day, or is assigned again, gets a new stop.
        const newRoute = routes.find(route =>
            route.stops.some(stop => stop.donationId === donationId && isStopPending(stop)),
        );
        return newRoute
            ? `${title} at ${donorName} is now on your route for ${formatDate(newRoute.date, today)}.`
            : `You no longer need to pick up ${title} at ${donorName}.`;
    }

    if (pickups.length === 0) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="map-marker-remove-outline"
            title="Your route changed"
            message={[...new Set(pickups.map(describeRemoval))].join('\n')}
            action={{label: 'Got it', onPress: onDismiss}}
        />
    );
}
