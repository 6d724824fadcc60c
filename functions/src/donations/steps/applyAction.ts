import {DONATION_ACTION_RULES, type DonationAction} from '../../../../src/domain/donationActions';
import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {recordEvent, type EventDetails} from './recordEvent';

/** Takes one step of the transition table. The caller has checked the actor, so a wrong status is a defect. */
export function applyAction(
    context: TransactionContext,
    donation: Donation,
    action: DonationAction,
    details: EventDetails,
): Promise<Donation> {
    const {from, to = donation.status} = DONATION_ACTION_RULES[action];
    if (!from.includes(donation.status)) {
        throw new Error(`Invalid transition: donationId=${donation.id} action=${action} from=${donation.status}`);
    }
    return recordEvent(context, donation, {...details, changes: {...details.changes, status: to}});
}
