import {MINUTE_MS} from '../../../domain/durations';
import type {ScheduleConflict} from '../../../domain/findScheduleConflict';
import {formatCount} from '../../../domain/formatQuantity';
import {formatDuration} from '../../../domain/formatTime';
import {LIMITS} from '../../../entities/limits';

interface AssignmentNotice {
    /** `error` blocks the assignment. */
    tone: 'error' | 'warning' | 'info';
    title: string;
    message: string;
}

/** The most serious of the reasons against an assignment, or null. */
export function describeAssignmentNotice(conflicts: ScheduleConflict[], isDayOff: boolean): AssignmentNotice | null {
    if (conflicts.some(({type}) => type === 'route_full')) {
        const message = `A route holds at most ${LIMITS.stopsPerRoute} stops. Choose another driver.`;
        return {tone: 'error', title: 'This route is full', message};
    }
    const late = conflicts.find(conflict => conflict.type === 'late');
    if (late) {
        const delay = formatDuration(late.lateMinutes * MINUTE_MS);
        const otherCount = late.latePickupCount - 1;
        const others = otherCount > 0 ? ` ${formatCount(otherCount, 'other pickup')} would be late too.` : '';
        const message = `Even in the best order, “${late.title}” would be about ${delay} late.${others}`;
        return {tone: 'warning', title: 'Not every window can be met', message};
    }
    if (isDayOff) {
        return {tone: 'warning', title: 'This driver has the day off', message: 'Check with them before you assign.'};
    }
    if (conflicts.length > 0) {
        const message = 'New stops go to the end of the route. Change the order afterwards to meet every window.';
        return {tone: 'info', title: 'On time in another order', message};
    }
    return null;
}
