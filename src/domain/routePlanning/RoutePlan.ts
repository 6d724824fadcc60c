import type {Coordinates} from '../../entities/Address';

// Every timestamp in this module is in epoch milliseconds.

export interface PlanningPickup {
    id: string;
    donationId: string;
    kind: 'pickup';
    position: Coordinates;
    window: {start: number; end: number};
    /** True for chilled or frozen food. */
    isCold: boolean;
}

/** A dropoff is at `organizationPosition`. If its pickup is not among the stops, its food is already on board. */
export interface PlanningDropoff {
    id: string;
    donationId: string;
    kind: 'dropoff';
    isCold: boolean;
    /** Applies to food already on board. Defaults to `startTime`. */
    pickedUpAt?: number | null;
}

export type PlanningStop = PlanningPickup | PlanningDropoff;

export interface RoutePlanInput {
    startPosition: Coordinates;
    startTime: number;
    organizationPosition: Coordinates;
    /** The pending stops in their current order. Every pickup needs its dropoff. */
    stops: readonly PlanningStop[];
}

/** The ranking criteria, in order of priority. */
export interface RouteCost {
    /** Minutes on board beyond MAX_COLD_MINUTES, summed over the cold donations. */
    coldExcessMinutes: number;
    lateMinutes: number;
    distanceKm: number;
}

export interface StopEstimate {
    stopId: string;
    /** Includes any wait for the pickup window to start. */
    arrivalTime: number;
    lateMinutes: number;
    coldExcessMinutes: number;
}

export interface Schedule extends RouteCost {
    stops: StopEstimate[];
    endTime: number;
}

export interface StopOrderSuggestion {
    stopIds: string[];
    /** If false, `stopIds` is the current order. */
    isImprovement: boolean;
    currentSchedule: Schedule;
    suggestedSchedule: Schedule;
}
