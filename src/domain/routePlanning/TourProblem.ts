import type {Coordinates} from '../../entities/Address';
import {calculateDistanceKm} from '../calculateDistanceKm';
import type {PlanningPickup, RouteCost, RoutePlanInput} from './RoutePlan';
import {MS_PER_MINUTE} from './travelModel';

/** A location of the search. Its times are minutes since the start of the route. */
export interface TourNode {
    index: number;
    /** Indexed by the `index` of the other node. */
    distancesKm: number[];
    windowStartMinute: number;
    windowEndMinute: number;
    isCold: boolean;
    /** Null for the start and the organization. */
    pickup: PlanningPickup | null;
}

/**
 * The nodes visited after the start: each pickup once, and the organization for each return, including the last node.
 * A return unloads everything, which is never worse than a partial unload, so dropoffs need no nodes of their own.
 */
export type Tour = TourNode[];

export interface Solution {
    tour: Tour;
    cost: RouteCost;
}

export interface TourProblem {
    startNode: TourNode;
    organizationNode: TourNode;
    pickupNodes: TourNode[];
    hasColdFood: boolean;
    hasInitialLoad: boolean;
    initialColdPickupMinutes: number[];
}

export function getDistanceKm(from: TourNode, to: TourNode): number {
    return from.distancesKm[to.index] ?? Infinity;
}

export function buildTourProblem(input: RoutePlanInput): TourProblem {
    const convertToMinute = (time: number) => (time - input.startTime) / MS_PER_MINUTE;
    const pickups = input.stops.filter(stop => stop.kind === 'pickup');
    const dropoffs = input.stops.filter(stop => stop.kind === 'dropoff');
    const initialLoad = dropoffs.filter(dropoff => !pickups.some(pickup => pickup.donationId === dropoff.donationId));
    const positions = [...pickups.map(pickup => pickup.position), input.startPosition, input.organizationPosition];
    const buildNode = (index: number, position: Coordinates, pickup: PlanningPickup | null): TourNode => ({
        index,
        distancesKm: positions.map(otherPosition => calculateDistanceKm(position, otherPosition)),
        windowStartMinute: pickup ? convertToMinute(pickup.window.start) : -Infinity,
        windowEndMinute: pickup ? convertToMinute(pickup.window.end) : Infinity,
        isCold: pickup?.isCold ?? false,
        pickup,
    });
    return {
        pickupNodes: pickups.map((pickup, index) => buildNode(index, pickup.position, pickup)),
        startNode: buildNode(pickups.length, input.startPosition, null),
        organizationNode: buildNode(pickups.length + 1, input.organizationPosition, null),
        hasColdFood: input.stops.some(stop => stop.isCold),
        hasInitialLoad: initialLoad.length > 0,
        initialColdPickupMinutes: initialLoad
            .filter(dropoff => dropoff.isCold)
            .map(dropoff => convertToMinute(dropoff.pickedUpAt ?? input.startTime)),
    };
}
