import type {Donation} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import type {StatusEvent, StatusEventType} from '../entities/StatusEvent';
import {describeIssue} from './describeIssue';
import {getDonationDeadline, getEffectiveStatus} from './donationDeadline';

export interface TimelineEntry {
    id: string;
    type: StatusEventType;
    title: string;
    /** The actor, then the reason and note. */
    detail: string;
    at: EpochMs;
    photoUrl: string | null;
}

const EVENT_TITLES: Record<StatusEventType, string> = {
    created: 'Created',
    edited: 'Edited',
    claimed: 'Claimed',
    assigned: 'Driver assigned',
    unassigned: 'Driver unassigned',
    handed_back: 'Handed back by the driver',
    unmatched: 'Unmatched',
    picked_up: 'Picked up',
    pickup_failed: 'Pickup didn’t happen',
    delivered: 'Delivered',
    dropoff_failed: 'Dropoff didn’t happen',
    driver_resent: 'Driver sent again',
    receipt_confirmed: 'Receipt confirmed',
    proof_added: 'Proof added',
    amount_corrected: 'Amount corrected',
    cancellation_requested: 'Cancellation requested',
    cancellation_declined: 'Cancellation declined',
    cancelled: 'Cancelled',
    expired: 'Expired',
};

function getDonorLabel(donation: Donation, readerId: string): string {
    return donation.donorId === readerId ? 'You' : (donation.donorName ?? 'The donor');
}

function getActorLabel(event: StatusEvent, donation: Donation, readerId: string): string | null {
    if (event.actorId === readerId) {
        return 'You';
    }
    if (event.actorRole === 'donor') {
        return getDonorLabel(donation, readerId);
    }
    return event.actorName ?? (event.actorRole && 'A former team member');
}

function toTimelineEntry(event: StatusEvent, donation: Donation, readerId: string): TimelineEntry {
    const {id, type, orgName, note, at, photoUrl} = event;
    const isByOrganization = orgName !== null && (type === 'claimed' || type === 'unmatched');
    // The server writes the note of an edit, so it is not a quotation.
    const remark = type === 'edited' ? note : describeIssue(event);
    return {
        id,
        type,
        title: isByOrganization ? `${EVENT_TITLES[type]} by ${orgName}` : EVENT_TITLES[type],
        detail: [getActorLabel(event, donation, readerId), remark].filter(Boolean).join(' · '),
        at,
        photoUrl,
    };
}

/**
 * The timeline, newest first. "Created" is derived from the donation, because only the donor may read that event, and
 * "Expired" appears from the clock before the job records it.
 */
export function buildTimeline(donation: Donation, events: StatusEvent[], readerId: string, now: EpochMs) {
    function buildEntry(type: StatusEventType, at: EpochMs, detail = ''): TimelineEntry {
        return {id: type, type, title: EVENT_TITLES[type], detail, at, photoUrl: null};
    }

    const isExpired = getEffectiveStatus(donation, now) === 'expired';
    const recordedEntries = events
        .filter(({type}) => type !== 'created' && type !== 'expired')
        .sort((first, second) => second.seq - first.seq)
        .map(event => toTimelineEntry(event, donation, readerId));

    return [
        ...(isExpired ? [buildEntry('expired', getDonationDeadline(donation), 'Nobody claimed it in time')] : []),
        ...recordedEntries,
        buildEntry('created', donation.createdAt, getDonorLabel(donation, readerId)),
    ];
}
