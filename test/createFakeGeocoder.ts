import type {Geocoder} from '../functions/src/geocoding/Geocoder';
import {calculateDistanceKm} from '../src/domain/calculateDistanceKm';
import type {GeocodeCandidate} from '../src/entities/Address';

const DEFAULT_CANDIDATES: GeocodeCandidate[] = [
    {label: 'Pittsburgh, PA', town: 'Pittsburgh, PA', lat: 40.4406, lng: -79.9959},
    {label: 'Springfield, IL', town: 'Springfield, IL', lat: 39.8017, lng: -89.6437},
    {label: 'Springfield, MA', town: 'Springfield, MA', lat: 42.1015, lng: -72.5898},
];

/** Matches a candidate when the text contains its town name, so "Springfield" is ambiguous by default. */
export function createFakeGeocoder(candidates = DEFAULT_CANDIDATES): Geocoder {
    return {
        geocode: text =>
            candidates.filter(({town}) => text.toLowerCase().includes(town.replace(/,.*/, '').toLowerCase())),
        findNearestTown(coordinates) {
            const [nearest] = [...candidates].sort(
                (first, second) => calculateDistanceKm(coordinates, first) - calculateDistanceKm(coordinates, second),
            );
            return nearest ? {town: nearest.town, countryCode: 'US'} : null;
        },
    };
}
