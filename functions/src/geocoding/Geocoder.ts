import type {Coordinates, GeocodeCandidate} from '../../../src/entities/Address';

export interface NearestTown {
    /** A public label, such as "Pittsburgh, PA". */
    town: string;
    countryCode: string;
}

export interface Geocoder {
    /**
     * Returns no candidate for an unknown address, one for a certain address and several for an ambiguous one.
     * `countryCode` (ISO 3166-1 alpha-2) applies when `text` names no country or region.
     */
    geocode(text: string, countryCode?: string): GeocodeCandidate[];
    findNearestTown(coordinates: Coordinates): NearestTown | null;
}
