import {calculateDistanceKm} from '../../../src/domain/calculateDistanceKm';
import type {Coordinates} from '../../../src/entities/Address';
import {listCellKeys, readShard, type GeocoderIndex, type Locality} from './GeocoderIndex';

// The first radius covers most populated positions and usually reads one cell.
const SEARCH_RADII_KM = [8, 40, 200];

export function findNearestLocality(
    index: GeocoderIndex,
    center: Coordinates,
    isEligible: (locality: Locality) => boolean = () => true,
): Locality | null {
    for (const radiusKm of SEARCH_RADII_KM) {
        const [nearest] = listCellKeys(center, radiusKm)
            .flatMap(cellKey => readShard(index.localitiesByCell, cellKey))
            .map(locality => ({locality, distanceKm: calculateDistanceKm(center, locality)}))
            .filter(({locality, distanceKm}) => distanceKm <= radiusKm && isEligible(locality))
            .sort((first, second) => first.distanceKm - second.distanceKm);
        if (nearest) {
            return nearest.locality;
        }
    }
    return null;
}
