import type {Coordinates} from '../../entities/Address';
import type {MapCircle, MapProps} from '../MapAdapter';

/** A center and the spans, in degrees, that must be visible around it. */
export interface MapRegion {
    latitude: number;
    longitude: number;
    latitudeDelta: number;
    longitudeDelta: number;
}

type MapContent = Pick<MapProps, 'markers' | 'circle' | 'polyline' | 'pin'>;

const KM_PER_DEGREE = 111.195;
/** About 900 m, so that a single marker shows its neighborhood. */
const MIN_DELTA = 0.008;
/** Markers extend beyond their coordinate, so they need a wider margin than a circle's outline. */
const MARKER_MARGIN_FACTOR = 1.5;
const CIRCLE_MARGIN_FACTOR = 1.15;
const WORLD_REGION: MapRegion = {latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 180};

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(longitude: number): number {
    return longitude - 360 * Math.floor((longitude + 180) / 360);
}

function listCircleCorners({center, radiusKm}: MapCircle): Coordinates[] {
    const latitudeRadius = radiusKm / KM_PER_DEGREE;
    const longitudeRadius = latitudeRadius / Math.cos((center.lat * Math.PI) / 180);
    return [
        {lat: center.lat - latitudeRadius, lng: center.lng - longitudeRadius},
        {lat: center.lat + latitudeRadius, lng: center.lng + longitudeRadius},
    ];
}

export function calculateMapRegion({markers = [], circle, polyline = [], pin}: MapContent): MapRegion {
    const pinCenter = pin?.coordinate ?? pin?.fallbackCenter;
    const coordinates = [
        ...markers.map(marker => marker.coordinate),
        ...polyline,
        ...(circle ? listCircleCorners(circle) : []),
        ...(pinCenter ? [pinCenter] : []),
    ];
    const [origin] = coordinates;
    if (!origin) {
        return WORLD_REGION;
    }
    const latitudes = coordinates.map(({lat}) => lat);
    // Offsets from one coordinate keep content on both sides of the antimeridian together.
    const longitudeOffsets = coordinates.map(({lng}) => wrapLongitude(lng - origin.lng));
    const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
    const [westOffset, eastOffset] = [Math.min(...longitudeOffsets), Math.max(...longitudeOffsets)];
    const marginFactor = circle ? CIRCLE_MARGIN_FACTOR : MARKER_MARGIN_FACTOR;
    return {
        latitude: (south + north) / 2,
        longitude: wrapLongitude(origin.lng + (westOffset + eastOffset) / 2),
        latitudeDelta: Math.max((north - south) * marginFactor, MIN_DELTA),
        longitudeDelta: Math.max((eastOffset - westOffset) * marginFactor, MIN_DELTA),
    };
}
