import {useMemo, useState} from 'react';
import {
    getDefaultAssignmentDate,
    groupByRouteDate,
    listAssignmentDates,
    type AssignmentDate,
} from '../../../domain/assignmentDates';
import {findScheduleConflict, type ProposedAssignment} from '../../../domain/findScheduleConflict';
import type {Donation} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import type {Member, Organization} from '../../../entities/Organization';
import {useCombinedLiveQuery} from '../../../hooks/useCombinedLiveQuery';
import {useDeferredCalculation} from '../../../hooks/useDeferredCalculation';
import {buildRoutesByDateQuery} from '../../../services/queries/routeQueries';

export interface AssignmentInput {
    donations: Donation[];
    drivers: Member[];
    organization: Organization;
    now: EpochMs;
}

interface ScheduleCheck {
    assignments: ProposedAssignment[];
    organization: Organization;
}

// The time is not part of the input, so that the solver does not run again on each tick of the clock.
function listScheduleConflicts({assignments, organization}: ScheduleCheck) {
    return assignments.flatMap(assignment => findScheduleConflict(assignment, organization, Date.now()) ?? []);
}

/** The chosen day and driver, with what follows from them. A choice that is no longer offered reverts to its default. */
export function useAssignment({donations, drivers, organization, now}: AssignmentInput) {
    const {timeZone} = organization;
    const [chosenDate, chooseDate] = useState<AssignmentDate>();
    const [chosenDriverId, chooseDriver] = useState<string>();

    const dates = useMemo(() => listAssignmentDates(donations, timeZone, now), [donations, timeZone, now]);
    const isChosenDateOffered = chosenDate !== undefined && dates.includes(chosenDate);
    const date = isChosenDateOffered ? chosenDate : getDefaultAssignmentDate(donations, dates);
    const days = useMemo(() => groupByRouteDate(donations, date, timeZone, now), [donations, date, timeZone, now]);
    const routeDates = days.map(day => day.date);
    const {status: routesStatus, items: routes} = useCombinedLiveQuery(
        routeDates.map(routeDate => buildRoutesByDateQuery(organization.id, routeDate)),
    );

    const currentDriver = drivers.find(({id}) => donations.every(donation => donation.driverId === id));
    const onlyDriver = drivers.length === 1 ? drivers[0] : undefined;
    const driver = drivers.find(({id}) => id === chosenDriverId) ?? currentDriver ?? onlyDriver;
    const isUnchanged =
        driver === currentDriver && days.every(day => day.donations.every(({routeDate}) => routeDate === day.date));

    const assignments = days.map(day => ({
        ...day,
        existingStops: routes?.find(route => route.driverId === driver?.id && route.date === day.date)?.stops ?? [],
    }));
    const check = driver && routes && !isUnchanged ? {assignments, organization} : undefined;
    const conflicts = useDeferredCalculation(listScheduleConflicts, check);

    return {
        dates,
        date,
        chooseDate,
        routeDates,
        routes,
        currentDriver,
        driver,
        chooseDriver,
        isUnchanged,
        conflicts: conflicts ?? [],
        isCheckingSchedule: check ? !conflicts : driver !== undefined && !isUnchanged && routesStatus === 'pending',
    };
}
