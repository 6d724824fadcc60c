import {calculateDistanceKm} from '../calculateDistanceKm';
import type {RoutePlanInput, Schedule, StopEstimate} from './RoutePlan';
import {MAX_COLD_MINUTES, MS_PER_MINUTE, SERVICE_MINUTES, TRAVEL_MINUTES_PER_KM} from './travelModel';

function calculateMinutesAfter(time: number, deadline: number): number {
    return Math.max(0, (time - deadline) / MS_PER_MINUTE);
}

/** Estimates arrivals and costs for `input.stops` in their given order. */
export function estimateSchedule(input: RoutePlanInput): Schedule {
    const pickupTimesByDonationId = new Map<string, number>();
    const estimates: StopEstimate[] = [];
    let position = input.startPosition;
    let arrivalTime = input.startTime;
    let departureTime = input.startTime;
    let distanceKm = 0;

    input.stops.forEach((stop, index) => {
        const isSameVisit = stop.kind === 'dropoff' && input.stops[index - 1]?.kind === 'dropoff';
        if (!isSameVisit) {
            const stopPosition = stop.kind === 'pickup' ? stop.position : input.organizationPosition;
            const legKm = calculateDistanceKm(position, stopPosition);
            const earliestArrivalTime = departureTime + legKm * TRAVEL_MINUTES_PER_KM * MS_PER_MINUTE;
            arrivalTime = Math.max(earliestArrivalTime, stop.kind === 'pickup' ? stop.window.start : -Infinity);
            departureTime = arrivalTime + SERVICE_MINUTES * MS_PER_MINUTE;
            distanceKm += legKm;
            position = stopPosition;
        }

        const estimate = {stopId: stop.id, arrivalTime: Math.round(arrivalTime), lateMinutes: 0, coldExcessMinutes: 0};
        if (stop.kind === 'pickup') {
            pickupTimesByDonationId.set(stop.donationId, arrivalTime);
            estimate.lateMinutes = calculateMinutesAfter(arrivalTime, stop.window.end);
        } else if (stop.isCold) {
            const pickupTime = pickupTimesByDonationId.get(stop.donationId) ?? stop.pickedUpAt ?? input.startTime;
            const coldDeadline = pickupTime + MAX_COLD_MINUTES * MS_PER_MINUTE;
            estimate.coldExcessMinutes = calculateMinutesAfter(arrivalTime, coldDeadline);
        }
        estimates.push(estimate);
    });

    return {
        stops: estimates,
        endTime: Math.round(departureTime),
        coldExcessMinutes: estimates.reduce((sum, estimate) => sum + estimate.coldExcessMinutes, 0),
        lateMinutes: estimates.reduce((sum, estimate) => sum + estimate.lateMinutes, 0),
        distanceKm,
    };
}
