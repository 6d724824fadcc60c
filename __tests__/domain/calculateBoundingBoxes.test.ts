import fc from 'fast-check';
import {calculateBoundingBoxes} from '../../src/domain/calculateBoundingBoxes';
import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';

const coordinatesArbitrary = fc.record({
    lat: fc.integer({min: -9000, max: 9000}).map(value => value / 100),
    lng: fc.integer({min: -18000, max: 18000}).map(value => value / 100),
});

test('contains every point on the circle', () => {
    const property = fc.property(coordinatesArbitrary, coordinatesArbitrary, (center, point) => {
        const boxes = calculateBoundingBoxes(center, calculateDistanceKm(center, point));

        return boxes.some(
            box =>
                box.minLat <= point.lat &&
                point.lat <= box.maxLat &&
                box.minLng <= point.lng &&
                point.lng <= box.maxLng,
        );
    });

    expect(fc.check(property, {seed: 1, numRuns: 2000}).counterexample).toBeNull();
});

test('extends no further than the radius', () => {
    const center = {lat: 40.44, lng: -80};

    const [box] = calculateBoundingBoxes(center, 15);

    expect(calculateDistanceKm(center, {...center, lat: box.maxLat})).toBeCloseTo(15, 3);
    expect(calculateDistanceKm(center, {...center, lng: box.minLng})).toBeCloseTo(15, 3);
});

test.each([179.95, -179.95])('splits at the antimeridian for longitude %d', lng => {
    const [westernBox, easternBox] = calculateBoundingBoxes({lat: -16.8, lng}, 15);

    expect(westernBox).toMatchObject({minLng: expect.closeTo(179.9, 0), maxLng: 180});
    expect(easternBox).toMatchObject({minLng: -180, maxLng: expect.closeTo(-179.9, 0)});
});

test('spans all longitudes when the circle contains a pole', () => {
    const boxes = calculateBoundingBoxes({lat: 89.9, lng: 20}, 50);

    expect(boxes).toEqual([{minLat: expect.closeTo(89.45), maxLat: 90, minLng: -180, maxLng: 180}]);
});
