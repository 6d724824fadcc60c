import type {Coordinates} from '../entities/Address';
import {EARTH_RADIUS_KM, RADIANS_PER_DEGREE} from './calculateDistanceKm';

export interface BoundingBox {
    minLat: number;
    maxLat: number;
    minLng: number;
    maxLng: number;
}

// Keeps a point at exactly radiusKm inside the box despite floating-point rounding.
const ROUNDING_MARGIN_KM = 1e-6;

/** Returns the smallest box that contains the circle, split in two where it crosses the antimeridian. */
export function calculateBoundingBoxes(center: Coordinates, radiusKm: number): BoundingBox[] {
    const angularRadius = (radiusKm + ROUNDING_MARGIN_KM) / EARTH_RADIUS_KM;
    const minLat = Math.max(-90, center.lat - angularRadius / RADIANS_PER_DEGREE);
    const maxLat = Math.min(90, center.lat + angularRadius / RADIANS_PER_DEGREE);
    const containsPole = minLat === -90 || maxLat === 90;
    if (containsPole) {
        return [{minLat, maxLat, minLng: -180, maxLng: 180}];
    }

    const lngOffset =
        Math.asin(Math.sin(angularRadius) / Math.cos(center.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
    const minLng = center.lng - lngOffset;
    const maxLng = center.lng + lngOffset;
    if (minLng >= -180 && maxLng <= 180) {
        return [{minLat, maxLat, minLng, maxLng}];
    }
    return [
        {minLat, maxLat, minLng: minLng < -180 ? minLng + 360 : minLng, maxLng: 180},
        {minLat, maxLat, minLng: -180, maxLng: maxLng > 180 ? maxLng - 360 : maxLng},
    ];
}
