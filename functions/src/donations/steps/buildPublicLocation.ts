import {RADIANS_PER_DEGREE} from '../../../../src/domain/calculateDistanceKm';
import type {Address, Coordinates} from '../../../../src/entities/Address';
import type {Donation} from '../../../../src/entities/Donation';
import type {DonorType} from '../../../../src/entities/User';

// 500 m of latitude. It divides 90, so no grid line lies beyond a pole.
const GRID_STEP_DEGREES = 0.0045;

function roundToStep(degrees: number, stepDegrees: number): number {
    return Number((Math.round(degrees / stepDegrees) * stepDegrees).toFixed(5));
}

/** A fixed grid, unlike random noise, cannot be averaged away over a household's repeated donations. */
function roundToGrid(coordinates: Coordinates): Coordinates {
    const lat = roundToStep(coordinates.lat, GRID_STEP_DEGREES);
    const lng = roundToStep(coordinates.lng, GRID_STEP_DEGREES / Math.cos(lat * RADIANS_PER_DEGREE));
    return {lat, lng: Math.max(-180, Math.min(180, lng))};
}

/** The part of a pickup address that every organization may read. */
export function buildPublicLocation(
    donorType: DonorType,
    address: Address,
): Pick<Donation, 'pickupAddress' | 'lat' | 'lng' | 'timeZone'> {
    const {text, town, lat, lng, timeZone} = address;
    return donorType === 'home'
        ? {pickupAddress: town, ...roundToGrid(address), timeZone}
        : {pickupAddress: text, lat, lng, timeZone};
}
