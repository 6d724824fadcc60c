import {CLAIMED_STATUSES, type Donation, type TimedAlert} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import type {Report} from '../entities/Report';
import {listTimedAlerts} from './timedAlerts';

export type AttentionReason = 'cancellation_requested' | 'issue_reported' | Exclude<TimedAlert, 'expiring'>;

export interface DonationAttentionItem {
    type: 'donation';
    id: string;
    donation: Donation;
    /** Highest priority first. */
    reasons: [AttentionReason, ...AttentionReason[]];
}

export interface ReportAttentionItem {
    type: 'report';
    id: string;
    report: Report;
}

export type AttentionItem = DonationAttentionItem | ReportAttentionItem;

/** Food that can still be saved comes before the records of what has already happened. */
const PRIORITY_ORDER: readonly (AttentionReason | Report['type'])[] = [
    'cancellation_requested',
    'issue_reported',
    'past_best_before',
    'pickup_overdue',
    'no_driver',
    'temperature',
    'offline_conflict',
];

export function listAttentionReasons(donation: Donation, now: EpochMs): AttentionReason[] {
    if (!CLAIMED_STATUSES.includes(donation.status)) {
        return [];
    }
    const reasons: AttentionReason[] = listTimedAlerts(donation).flatMap(({alert, dueAt}) =>
        alert !== 'expiring' && now >= dueAt ? alert : [],
    );
    if (donation.issue) {
        reasons.push('issue_reported');
    }
    if (donation.cancellationRequest && donation.status !== 'picked_up') {
        reasons.push('cancellation_requested');
    }
    return reasons.sort((first, second) => PRIORITY_ORDER.indexOf(first) - PRIORITY_ORDER.indexOf(second));
}

function getPriority(item: AttentionItem): number {
    return PRIORITY_ORDER.indexOf(item.type === 'donation' ? item.reasons[0] : item.report.type);
}

function getSortTime(item: AttentionItem): EpochMs {
    return item.type === 'donation' ? item.donation.windowEnd : item.report.createdAt;
}

/** One item per donation at risk and per unresolved report, by priority and then by time. */
export function listAttentionItems(
    donations: readonly Donation[],
    unresolvedReports: readonly Report[],
    now: EpochMs,
): AttentionItem[] {
    const donationItems = donations.flatMap((donation): AttentionItem[] => {
        const [reason, ...otherReasons] = listAttentionReasons(donation, now);
        return reason ? [{type: 'donation', id: donation.id, donation, reasons: [reason, ...otherReasons]}] : [];
    });
    const reportItems = unresolvedReports.map((report): AttentionItem => ({type: 'report', id: report.id, report}));
    return [...donationItems, ...reportItems].sort(
        (first, second) => getPriority(first) - getPriority(second) || getSortTime(first) - getSortTime(second),
    );
}
