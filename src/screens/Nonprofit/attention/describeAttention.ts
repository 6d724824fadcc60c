import type {IconName} from '../../../components/Icon';
import {describeIssue, ISSUE_TITLES} from '../../../domain/describeIssue';
import {formatMeasurement} from '../../../domain/formatMeasurement';
import {formatTemperature} from '../../../domain/formatQuantity';
import {DEVICE_TIME_ZONE, formatDayAndTime, formatDuration, formatWindow} from '../../../domain/formatTime';
import type {AttentionReason} from '../../../domain/listAttentionItems';
import type {Donation, QuantityUnit} from '../../../entities/Donation';
import type {EpochMs} from '../../../entities/fields';
import type {ConflictReport, Report} from '../../../entities/Report';
import type {UnitSystem} from '../../../entities/User';

export interface AttentionText {
    icon: IconName;
    heading: string;
    detail: string;
}

function joinParts(parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}

export function describeAttentionReason(reason: AttentionReason, donation: Donation, now: EpochMs): AttentionText {
    const {issue, cancellationRequest, driverName, windowEnd, bestBefore} = donation;
    switch (reason) {
        case 'cancellation_requested':
            return {
                icon: 'cancel',
                heading: 'The donor asked to cancel',
                detail: cancellationRequest?.note ? `“${cancellationRequest.note}”` : formatWindow(donation, now),
            };
        case 'issue_reported':
            return {
                icon: 'alert-outline',
                heading: issue ? ISSUE_TITLES[issue.type] : 'Issue reported',
                detail: joinParts([issue && describeIssue(issue), donation.status === 'picked_up' && 'Still on board']),
            };
        case 'past_best_before':
            return {
                icon: 'calendar-alert',
                heading: 'Past best-before',
                detail: joinParts([`Passed ${formatDuration(now - bestBefore)} ago`, driverName]),
            };
        case 'pickup_overdue':
            return {
                icon: 'clock-alert-outline',
                heading: 'Pickup overdue',
                detail: joinParts([`Window closed ${formatDuration(now - windowEnd)} ago`, driverName]),
            };
        case 'no_driver':
            return {icon: 'account-question-outline', heading: 'No driver yet', detail: formatWindow(donation, now)};
    }
}

interface ReportContext {
    /** The donation's unit, unknown when the staff can no longer read the donation. */
    unit: QuantityUnit | undefined;
    unitSystem: UnitSystem;
    now: EpochMs;
}

function describeConflict(report: ConflictReport, {unit, unitSystem, now}: ReportContext): string {
    const {driverName, stopKind, stopStatus, doneAt, note, measurement} = report;
    const action = stopStatus === 'done' ? `marked the ${stopKind} done` : `reported an issue at the ${stopKind}`;
    const record = joinParts([
        formatDayAndTime(doneAt, DEVICE_TIME_ZONE, now),
        formatMeasurement(measurement, unit, unitSystem),
        note && `“${note}”`,
    ]);
    return `${driverName ?? 'A former driver'} ${action}, but it was no longer on their route.\n${record}`;
}

export function describeReport(report: Report, context: ReportContext): AttentionText {
    if (report.type === 'offline_conflict') {
        return {icon: 'sync-alert', heading: 'Offline conflict', detail: describeConflict(report, context)};
    }
    const reading = formatTemperature(report.temperatureC, context.unitSystem);
    const limit = formatTemperature(report.limitC, context.unitSystem);
    return {icon: 'thermometer-alert', heading: 'Too warm', detail: `Measured ${reading}. Your limit is ${limit}.`};
}
