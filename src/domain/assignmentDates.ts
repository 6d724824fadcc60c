import type {Donation} from '../entities/Donation';
import type {EpochMs, IsoDate} from '../entities/fields';
import type {Member} from '../entities/Organization';
import {getDefaultRouteDate, listRouteDates} from './routeDates';

/** The `date` input of `assignDriver`. Null puts each donation on its own default route date. */
export type AssignmentDate = IsoDate | null;

/** The days within every donation's window, after null when the donations' default route dates differ. */
export function listAssignmentDates(donations: readonly Donation[], timeZone: string, now: EpochMs): AssignmentDate[] {
    const [firstDates = [], ...otherDateLists] = donations.map(donation => listRouteDates(donation, timeZone, now));
    const commonDates = firstDates.filter(date => otherDateLists.every(dates => dates.includes(date)));
    const hasCommonDefault = otherDateLists.every(([defaultDate]) => defaultDate === firstDates[0]);
    return hasCommonDefault ? commonDates : [null, ...commonDates];
}

/** A change of driver keeps the day that the staff chose earlier, while that day is still among `dates`. */
export function getDefaultAssignmentDate(donations: readonly Donation[], dates: AssignmentDate[]): AssignmentDate {
    return dates.find(date => donations.every(donation => donation.routeDate === date)) ?? dates[0] ?? null;
}

/** The route dates that an assignment on `date` affects, in ascending order, each with its donations. */
export function groupByRouteDate(donations: readonly Donation[], date: AssignmentDate, timeZone: string, now: EpochMs) {
    const getRouteDate = (donation: Donation) => date ?? getDefaultRouteDate(donation, timeZone, now);
    return [...new Set(donations.map(getRouteDate))].sort().map(routeDate => ({
        date: routeDate,
        donations: donations.filter(donation => getRouteDate(donation) === routeDate),
    }));
}

export function hasDayOff(driver: Pick<Member, 'daysOff'>, dates: IsoDate[]): boolean {
    return dates.some(date => driver.daysOff.includes(date));
}
