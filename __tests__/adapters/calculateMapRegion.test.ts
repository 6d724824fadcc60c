import {calculateMapRegion} from '../../src/adapters/shared/calculateMapRegion';
import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';

test('shows the neighborhood of a single coordinate', () => {
    const region = calculateMapRegion({polyline: [{lat: 40.44, lng: -79.96}]});

    expect(region.latitudeDelta).toBeGreaterThan(0.001);
});

test('contains a whole circle at a high latitude', () => {
    const center = {lat: 60, lng: 10};

    const {latitudeDelta, longitudeDelta} = calculateMapRegion({circle: {center, radiusKm: 15}});

    expect(calculateDistanceKm(center, {lat: 60 + latitudeDelta / 2, lng: 10})).toBeGreaterThan(15);
    expect(calculateDistanceKm(center, {lat: 60, lng: 10 + longitudeDelta / 2})).toBeGreaterThan(15);
});

test('spans the short way across the antimeridian', () => {
    const region = calculateMapRegion({
        polyline: [
            {lat: -16.8, lng: 179.9},
            {lat: -16.8, lng: -179.7},
        ],
    });

    expect(region.longitude).toBeCloseTo(-179.9);
    expect(region.longitudeDelta).toBeLessThan(1);
});

test('returns a finite region without content', () => {
    expect(Object.values(calculateMapRegion({})).every(Number.isFinite)).toBe(true);
});
