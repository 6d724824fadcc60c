import {readFileSync} from 'node:fs';
import {findNearestLocality} from './findNearestLocality';
import {geocodeText} from './geocodeText';
import type {Geocoder} from './Geocoder';
import type {GeocoderIndex} from './GeocoderIndex';

/** Reads the file at `indexPath` on first use, so that a cold start that does not geocode is not delayed. */
export function createIndexGeocoder(indexPath: string): Geocoder {
    let index: GeocoderIndex | undefined;

    function loadIndex(): GeocoderIndex {
        index ??= JSON.parse(readFileSync(indexPath, 'utf8')) as GeocoderIndex;
        return index;
    }

    return {
        geocode: (text, countryCode) => geocodeText(loadIndex(), text, countryCode),
        findNearestTown(coordinates) {
            const locality = findNearestLocality(loadIndex(), coordinates);
            return locality && {town: locality.town, countryCode: locality.countryCode};
        },
    };
}
