import type {Firestore} from 'firebase-admin/firestore';
import {calculateBoundingBoxes} from '../../../../src/domain/calculateBoundingBoxes';
import {calculateDistanceKm} from '../../../../src/domain/calculateDistanceKm';
import type {Coordinates} from '../../../../src/entities/Address';
import {LIMITS} from '../../../../src/entities/limits';
import type {Organization} from '../../../../src/entities/Organization';
import {getCollections} from '../../core/collections';
import type {Broadcast} from './enqueueBroadcast';

function isInServiceArea({address, serviceRadiusKm}: Organization, position: Coordinates | null): boolean {
    return position !== null && calculateDistanceKm(address, position) <= serviceRadiusKm;
}

/** Returns sorted ids. Only organizations within the largest service radius are read. */
export async function listRecipientOrgIds(firestore: Firestore, broadcast: Broadcast): Promise<string[]> {
    const {position, excludedPosition, excludedOrgId} = broadcast;
    const snapshots = await Promise.all(
        calculateBoundingBoxes(position, LIMITS.maxServiceRadiusKm).map(box =>
            getCollections(firestore)
                .organizations.where('address.lat', '>=', box.minLat)
                .where('address.lat', '<=', box.maxLat)
                .where('address.lng', '>=', box.minLng)
                .where('address.lng', '<=', box.maxLng)
                .get(),
        ),
    );
    return snapshots
        .flatMap(({docs}) => docs.map(snapshot => snapshot.data()))
        .filter(({id, closedAt}) => closedAt === null && id !== excludedOrgId)
        .filter(organization => isInServiceArea(organization, position))
        .filter(organization => !isInServiceArea(organization, excludedPosition))
        .map(organization => organization.id)
        .sort();
}
