import {limit, orderBy, where} from 'firebase/firestore';
import type {BoundingBox} from '../../domain/calculateBoundingBoxes';
import {ACTIVE_STATUSES, CLAIMED_STATUSES, FINAL_STATUSES, type Donation} from '../../entities/Donation';
import type {StatusEvent} from '../../entities/StatusEvent';
import type {User} from '../../entities/User';
import {defineListQuery} from '../LiveQuery';

export function buildDonorActiveQuery(donorId: string) {
    return defineListQuery<Donation>(
        'donations',
        `active:${donorId}`,
        where('donorId', '==', donorId),
        where('status', 'in', ACTIVE_STATUSES),
    );
}

export function buildDonorPastQuery(donorId: string, maxCount: number) {
    return defineListQuery<Donation>(
        'donations',
        `past:${donorId}:${maxCount}`,
        where('donorId', '==', donorId),
        where('status', 'in', FINAL_STATUSES),
        orderBy('updatedAt', 'desc'),
        limit(maxCount),
    );
}

/** The box contains the service radius; the caller filters its corners out by distance. */
export function buildFeedQuery({minLat, maxLat, minLng, maxLng}: BoundingBox) {
    return defineListQuery<Donation>(
        'donations',
        `open:${minLat}:${maxLat}:${minLng}:${maxLng}`,
        where('status', '==', 'open'),
        where('lat', '>=', minLat),
        where('lat', '<=', maxLat),
        where('lng', '>=', minLng),
        where('lng', '<=', maxLng),
    );
}

export function buildClaimedDonationsQuery(orgId: string) {
    return defineListQuery<Donation>(
        'donations',
        `claimed:${orgId}`,
        where('orgId', '==', orgId),
        where('status', 'in', CLAIMED_STATUSES),
    );
}

export function buildDeliveredDonationsQuery(orgId: string, maxCount: number) {
    return defineListQuery<Donation>(
        'donations',
        `delivered:${orgId}:${maxCount}`,
        where('orgId', '==', orgId),
        where('status', '==', 'delivered'),
        orderBy('deliveredAt', 'desc'),
        limit(maxCount),
    );
}

/** The driver's donations that are not yet delivered, so that their details are cached for offline use. */
export function buildDriverDonationsQuery(orgId: string, driverId: string) {
    return defineListQuery<Donation>(
        'donations',
        `driver:${orgId}:${driverId}`,
        where('orgId', '==', orgId),
        where('driverId', '==', driverId),
        where('status', 'in', CLAIMED_STATUSES),
    );
}

/** A donor reads every event of the donation; staff and the assigned driver read those of their organization. */
export function buildStatusEventsQuery(donationId: string, user: Pick<User, 'id' | 'role' | 'orgId'>) {
    return defineListQuery<StatusEvent>(
        'statusEvents',
        `donation:${donationId}`,
        where('donationId', '==', donationId),
        user.role === 'donor' ? where('donorId', '==', user.id) : where('orgId', '==', user.orgId),
    );
}
