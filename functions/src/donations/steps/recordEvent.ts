import type {Donation} from '../../../../src/entities/Donation';
import type {StatusEvent} from '../../../../src/entities/StatusEvent';
import type {User} from '../../../../src/entities/User';
import type {TransactionContext} from '../../core/runTransaction';
import {saveDonation} from './saveDonation';

/** Null for a scheduled job or a deleted account. */
export type Actor = Pick<User, 'id' | 'role' | 'displayName'> | null;

export interface EventDetails extends Partial<Pick<StatusEvent, 'at' | 'reason' | 'note' | 'photoUrl'>> {
    type: StatusEvent['type'];
    actor: Actor;
    changes?: Partial<Donation>;
}

/** Saves `donation` with `changes` and appends the event to its timeline. A status change goes through `applyAction`. */
export function recordEvent(context: TransactionContext, donation: Donation, details: EventDetails): Promise<Donation> {
    const {collections, documents, now} = context;
    const {type, actor, changes, at = now, reason = null, note, photoUrl = null} = details;
    const seq = donation.eventCount;
    const changed = {...donation, ...changes, eventCount: seq + 1};
    const id = `${donation.id}_${seq}`;

    documents.set(collections.statusEvents.doc(id), {
        id,
        donationId: donation.id,
        seq,
        type,
        fromStatus: type === 'created' ? null : donation.status,
        toStatus: changed.status,
        donorId: donation.donorId,
        orgId: changed.orgId ?? donation.orgId,
        orgName: (changed.organization ?? donation.organization)?.name ?? null,
        actorId: actor?.id ?? null,
        actorRole: actor?.role ?? null,
        actorName: actor && actor.role !== 'donor' ? actor.displayName : null,
        at,
        reason,
        note: note || null,
        photoUrl,
    });
    return saveDonation(context, changed);
}
