import {getDonationRelation, listAllowedActions} from '../../domain/donationActions';
import {getEffectiveStatus} from '../../domain/donationDeadline';
import {CLAIMED_STATUSES, type Donation} from '../../entities/Donation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDriverRoutes} from '../../hooks/useDriverRoutes';
import {useLiveDocument} from '../../hooks/useLiveDocument';
import {useNow} from '../../hooks/useNow';
import {buildDonationContactQuery} from '../../services/queries/documentQueries';

/** The driver's stops for the donation. They come from the route, which is cached and includes queued entries. */
function useDriverStops(donationId: string) {
    const {routes = []} = useDriverRoutes();
    const stops = routes.flatMap(route =>
        route.stops.filter(stop => stop.donationId === donationId).map(stop => ({...stop, routeId: route.id})),
    );
    return {nextStop: stops.find(stop => stop.status === 'pending'), isQueued: stops.some(stop => stop.queuedEntryId)};
}

/** What the current user may see and do on one donation. */
export function useDonationDetail(donation: Donation) {
    const user = useCurrentUser();
    const now = useNow();
    const relation = getDonationRelation(donation, user);
    const isClaimed = CLAIMED_STATUSES.includes(donation.status);
    const canReadContact =
        relation === 'donor' ||
        (relation === 'staff' && donation.status !== 'cancelled') ||
        (relation === 'driver' && isClaimed);
    const {item: storedContact} = useLiveDocument(canReadContact ? buildDonationContactQuery(donation.id) : null);
    const {nextStop, isQueued} = useDriverStops(donation.id);

    return {
        donation,
        user,
        now,
        relation,
        status: getEffectiveStatus(donation, now),
        allowedActions: listAllowedActions(donation, user, now),
        contact: storedContact ?? (nextStop?.kind === 'pickup' ? nextStop : null),
        nextStop,
        isQueued,
    };
}

export type DonationDetail = ReturnType<typeof useDonationDetail>;
