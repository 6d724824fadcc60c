import {getCellKey, listCellKeys, type Locality} from '../../functions/src/geocoding/GeocoderIndex';
import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';
import {groupItems} from './groupItems';

const MIN_RURAL_SPACING_KM = 8;
const MAX_TOWN_DISTANCE_KM = 25;
const TOWN_WEIGHT = 2 / 3;

/**
 * Moves each isolated ZIP code toward its postal town. The centroid of such a large area often lies in empty land,
 * while most of its addresses are in or near the town.
 */
export function adjustRuralZipCodes(zipCodes: Locality[], towns: Locality[]): Locality[] {
    const townsByLabel = groupItems(towns, town => town.town);
    const zipCodesByCell = groupItems(zipCodes, getCellKey);
    const hasNeighbor = (zip: Locality) =>
        listCellKeys(zip, MIN_RURAL_SPACING_KM).some(cellKey =>
            zipCodesByCell
                .get(cellKey)
                ?.some(other => other !== zip && calculateDistanceKm(zip, other) < MIN_RURAL_SPACING_KM),
        );
    return zipCodes.map(zip => {
        const town = townsByLabel.get(zip.town)?.find(other => calculateDistanceKm(zip, other) <= MAX_TOWN_DISTANCE_KM);
        if (!town || hasNeighbor(zip)) {
            return zip;
        }
        return {
            ...zip,
            lat: zip.lat + TOWN_WEIGHT * (town.lat - zip.lat),
            lng: zip.lng + TOWN_WEIGHT * (town.lng - zip.lng),
        };
    });
}
