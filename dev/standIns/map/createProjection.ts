import type {Coordinates} from '../../../src/entities/Address';
import {type MapRegion, wrapLongitude} from '../../../src/adapters/shared/calculateMapRegion';

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;

function convertToMercatorY(latitude: number): number {
    return -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
}

/** A Web Mercator projection that fits `region` into `size`, shifted by `panOffset` pixels. */
export function createProjection(region: MapRegion, size: Size, panOffset: Point) {
    const mercatorHeight =
        convertToMercatorY(region.latitude - region.latitudeDelta / 2) -
        convertToMercatorY(region.latitude + region.latitudeDelta / 2);
    const pixelsPerRadian = Math.min(
        size.width / (region.longitudeDelta * RADIANS_PER_DEGREE),
        size.height / mercatorHeight,
    );
    const center = {x: size.width / 2 + panOffset.x, y: size.height / 2 + panOffset.y};
    const centerMercatorY = convertToMercatorY(region.latitude);

    return {
        center,
        projectCoordinate: ({lat, lng}: Coordinates): Point => ({
            x: center.x + wrapLongitude(lng - region.longitude) * RADIANS_PER_DEGREE * pixelsPerRadian,
            y: center.y + (convertToMercatorY(lat) - centerMercatorY) * pixelsPerRadian,
        }),
        unprojectPoint: ({x, y}: Point): Coordinates => ({
            lat: Math.atan(Math.sinh(-centerMercatorY - (y - center.y) / pixelsPerRadian)) / RADIANS_PER_DEGREE,
            lng: wrapLongitude(region.longitude + (x - center.x) / pixelsPerRadian / RADIANS_PER_DEGREE),
        }),
        convertKmToPixels: (distanceKm: number, latitude: number): number =>
            (distanceKm / EARTH_RADIUS_KM / Math.cos(latitude * RADIANS_PER_DEGREE)) * pixelsPerRadian,
    };
}
