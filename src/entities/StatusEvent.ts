import type {DonationStatus} from './Donation';
import type {EpochMs} from './fields';
import type {IssueReason} from './Issue';
import type {Role} from './User';

export type StatusEventType =
    | 'created'
    | 'edited'
    | 'claimed'
    | 'assigned'
    | 'unassigned'
    | 'handed_back'
    | 'unmatched'
    | 'picked_up'
    | 'pickup_failed'
    | 'delivered'
    | 'dropoff_failed'
    | 'driver_resent'
    | 'receipt_confirmed'
    | 'proof_added'
    | 'amount_corrected'
    | 'cancellation_requested'
    | 'cancellation_declined'
    | 'cancelled'
    | 'expired';

/** `statusEvents/{id}`. A step that keeps the status has `fromStatus` equal to `toStatus`. */
export interface StatusEvent {
    id: string;
    donationId: string;
    /** Orders the timeline, independently of any device clock. */
    seq: number;
    type: StatusEventType;
    fromStatus: DonationStatus | null;
    toStatus: DonationStatus;
    donorId: string | null;
    /** The organization that held the donation during this step. No other organization can read the event. */
    orgId: string | null;
    orgName: string | null;
    actorId: string | null;
    actorRole: Role | null;
    /** Null for the donor, because the event stays readable to an organization after it unmatches. */
    actorName: string | null;
    at: EpochMs;
    reason: IssueReason | null;
    note: string | null;
    photoUrl: string | null;
}
