import type {DonationIssue} from '../entities/Donation';
import {ISSUE_REASON_LABELS} from './labels';

export const ISSUE_TITLES: Record<DonationIssue['type'], string> = {
    pickup_failed: 'The pickup didn’t happen',
    dropoff_failed: 'The dropoff didn’t happen',
    handed_back: 'The driver handed it back',
    driver_removed: 'The driver left the team',
};

/** The reason and the quoted note, or an empty string when there is neither. */
export function describeIssue({reason, note}: {reason: DonationIssue['reason']; note: string | null}): string {
    return [reason && ISSUE_REASON_LABELS[reason], note && `“${note}”`].filter(Boolean).join(' · ');
}
