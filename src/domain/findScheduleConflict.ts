import type {Donation} from '../entities/Donation';
import type {EpochMs, IsoDate} from '../entities/fields';
import {LIMITS} from '../entities/limits';
import type {Organization} from '../entities/Organization';
import type {Stop} from '../entities/Route';
import {buildRoutePlanInput, type PlannableStop} from './buildRoutePlanInput';
import {getRouteStartTime} from './routeDates';
import {estimateSchedule} from './routePlanning/estimateSchedule';
import {suggestStopOrder} from './routePlanning/suggestStopOrder';

export type ScheduleConflict =
    | {type: 'route_full'}
    /** No order meets every window. `title` and `lateMinutes` describe the latest pickup of the best order. */
    | {type: 'late'; title: string; lateMinutes: number; latePickupCount: number}
    /** Every window can be met, but not with the new stops appended. */
    | {type: 'reorder_required'};

export interface ProposedAssignment {
    date: IsoDate;
    donations: readonly Donation[];
    /** The stops that the driver already has on `date`, finished ones included. */
    existingStops: readonly Stop[];
}

type TitledStop = PlannableStop & {donation: {title: string}};

function buildProposedStops(donation: Donation): TitledStop[] {
    return (['pickup', 'dropoff'] as const).map(kind => ({
        id: `${donation.id}:${kind}`,
        donationId: donation.id,
        kind,
        status: 'pending',
        doneAt: null,
        address: donation,
        donation,
    }));
}

export function findScheduleConflict(
    {date, donations, existingStops}: ProposedAssignment,
    {address, timeZone}: Pick<Organization, 'address' | 'timeZone'>,
    now: EpochMs,
): ScheduleConflict | null {
    const retainedStops = existingStops.filter(
        stop => stop.status !== 'pending' || !donations.some(donation => donation.id === stop.donationId),
    );
    const stops: TitledStop[] = [...retainedStops, ...donations.flatMap(buildProposedStops)];
    if (stops.length > LIMITS.stopsPerRoute) {
        return {type: 'route_full'};
    }

    const input = buildRoutePlanInput(stops, address, getRouteStartTime(date, timeZone, now));
    if (estimateSchedule(input).lateMinutes === 0) {
        return null;
    }
    // The solver ranks the cold limit above lateness, so with it the best order could miss a window that can be met.
    const {suggestedSchedule} = suggestStopOrder({
        ...input,
        stops: input.stops.map(stop => ({...stop, isCold: false})),
    });

    const lateEstimates = suggestedSchedule.stops
        .filter(estimate => estimate.lateMinutes > 0)
        .sort((first, second) => second.lateMinutes - first.lateMinutes);
    const [latestEstimate] = lateEstimates;
    const latestStop = stops.find(stop => stop.id === latestEstimate?.stopId);
    if (latestEstimate && latestStop) {
        const {lateMinutes} = latestEstimate;
        return {type: 'late', title: latestStop.donation.title, lateMinutes, latePickupCount: lateEstimates.length};
    }
    return {type: 'reorder_required'};
}
