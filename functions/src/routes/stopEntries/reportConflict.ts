import {ISSUE_REASON_LABELS} from '../../../../src/domain/labels';
import type {ConflictReport} from '../../../../src/entities/Report';
import {routeMessages} from '../routeMessages';
import type {StopRecord} from '../StopRecord';
import type {StopEntry, StopEntryContext} from './StopEntry';

/** Keeps an entry that cannot be applied, with its proof, and tells the staff who assigned the stop. */
export function reportConflict(context: StopEntryContext, record: StopRecord, entry: StopEntry): void {
    const {collections, documents, user, now} = context;
    const {failureReason, note, doneAt, photoUrl, measurement} = entry;
    const report: ConflictReport = {
        id: `${record.id}_${record.entries.length}`,
        type: 'offline_conflict',
        orgId: record.orgId,
        donationId: record.donationId,
        donationTitle: record.donationTitle,
        driverId: user.id,
        driverName: user.displayName,
        stopKind: record.kind,
        stopStatus: failureReason === null ? 'done' : 'failed',
        doneAt,
        note: [failureReason && ISSUE_REASON_LABELS[failureReason], note].filter(Boolean).join(': '),
        photoUrl,
        measurement,
        createdAt: now,
        resolvedAt: null,
    };
    documents.set(collections.reports.doc(report.id), report);
    context.notifyUsers(context.organization.staffIds, routeMessages.describeConflict(report));
}
