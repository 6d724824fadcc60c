import type {Coordinates} from '../entities/Address';

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
    const haversine =
        latSine ** 2 + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngSine ** 2;
    // Rounding can exceed 1 for antipodal points, where asin returns NaN.
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
