import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';

test.each([
    ['identical points', {lat: 40.44, lng: -80}, {lat: 40.44, lng: -80}, 0],
    ['one degree of latitude', {lat: 40, lng: -80}, {lat: 41, lng: -80}, 111.195],
    ['one degree of longitude at 60 degrees north', {lat: 60, lng: 10}, {lat: 60, lng: 11}, 55.597],
    ['points across the antimeridian', {lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}, 111.195],
    ['antipodal points', {lat: 12, lng: 30}, {lat: -12, lng: -150}, 20015.087],
])('calculates the distance for %s', (_description, from, to, expectedKm) => {
    expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 2);
});
