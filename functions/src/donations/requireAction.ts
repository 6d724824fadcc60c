import {
    DONATION_ACTION_RULES,
    getDonationRelation,
    isActionAllowed,
    type DonationAction,
} from '../../../src/domain/donationActions';
import {getEffectiveStatus} from '../../../src/domain/donationDeadline';
import {CLAIMED_STATUSES, type Donation, type DonationStatus} from '../../../src/entities/Donation';
import {OperationError, type OperationErrorDetails} from '../../../src/entities/OperationError';
import type {Role} from '../../../src/entities/User';
import type {OperationContext} from '../core/defineOperation';

const UNRELATED_USER_MESSAGES: Record<Role, string> = {
    donor: 'This isn’t one of your donations.',
    npo_admin: 'This donation isn’t matched to your organization.',
    npo_member: 'This donation isn’t matched to your organization.',
    driver: 'This pickup isn’t on your route.',
};

const STATUS_MESSAGES: Record<DonationStatus, string> = {
    open: 'This donation is open: no organization has claimed it.',
    matched: 'This donation has no driver at the moment.',
    assigned: 'A driver is assigned to this donation but hasn’t picked it up yet.',
    picked_up: 'This donation has already been picked up.',
    delivered: 'This donation has already been delivered.',
    cancelled: 'This donation was cancelled.',
    expired: 'This donation has expired.',
};

/** For a refusal that the status alone does not explain. */
const CONDITION_MESSAGES: Partial<Record<DonationAction, string>> = {
    requestCancellation: 'You’ve already asked to cancel this donation.',
    answerCancellation: 'There’s no request to cancel this donation any more.',
    resendDriver: 'This donation has no failed dropoff to repeat.',
};

function explainRefusal(
    {user, now}: OperationContext,
    donation: Donation,
    action: DonationAction,
): OperationErrorDetails {
    const rule = DONATION_ACTION_RULES[action];
    const relation = getDonationRelation(donation, user);
    const status = getEffectiveStatus(donation, now);

    if (action === 'claim' && (CLAIMED_STATUSES.includes(status) || status === 'delivered')) {
        return relation === 'staff'
            ? {code: 'conflict', userMessage: 'Your organization has already claimed this donation.'}
            : {code: 'already-claimed', userMessage: 'Already claimed by another organization'};
    }
    if (action !== 'claim' && relation !== rule.relation) {
        return {code: 'forbidden', userMessage: UNRELATED_USER_MESSAGES[user.role]};
    }
    if (relation === 'donor' && status === 'assigned' && !rule.from.includes(status)) {
        return {code: 'conflict', userMessage: 'A driver is already assigned. Call the organization to make a change.'};
    }
    const conditionMessage = rule.from.includes(status) ? CONDITION_MESSAGES[action] : undefined;
    return {code: 'conflict', userMessage: conditionMessage ?? STATUS_MESSAGES[status]};
}

export async function requireDonation(context: OperationContext, donationId: string): Promise<Donation> {
    const donation = await context.documents.get(context.collections.donations.doc(donationId));
    if (!donation) {
        throw new OperationError(`Donation does not exist: donationId=${donationId}`, {
            code: 'not-found',
            userMessage: 'This donation no longer exists.',
        });
    }
    return donation;
}

/** Refuses, with the real cause, an action that the transition table does not allow the caller. */
export function requireAction(context: OperationContext, donation: Donation, action: DonationAction): void {
    if (!isActionAllowed(action, donation, context.user, context.now)) {
        throw new OperationError(
            `Action not allowed: donationId=${donation.id} action=${action} status=${donation.status}`,
            explainRefusal(context, donation, action),
        );
    }
}

export async function loadDonationForAction(
    context: OperationContext,
    donationId: string,
    action: DonationAction,
): Promise<Donation> {
    const donation = await requireDonation(context, donationId);
    requireAction(context, donation, action);
    return donation;
}
