import type {Donation, DonationStatus} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import {isStaffRole, type User} from '../entities/User';
import {getEffectiveStatus} from './donationDeadline';

type Actor = Pick<User, 'id' | 'role' | 'orgId'>;

/** A user's relation to one donation. `otherStaff` is staff of an organization that does not hold it. */
export type DonationRelation = 'donor' | 'staff' | 'otherStaff' | 'driver' | 'none';

interface ActionRule {
    relation: DonationRelation | 'system';
    from: readonly DonationStatus[];
    /** Absent when the action keeps the status. */
    to?: DonationStatus;
    when?: (donation: Donation) => boolean;
}

const hasCancellationRequest = (donation: Donation) => donation.cancellationRequest !== null;
const hasFailedDropoff = (donation: Donation) => donation.issue?.type === 'dropoff_failed';

const RULES = {
    edit: {relation: 'donor', from: ['open', 'matched']},
    cancel: {relation: 'donor', from: ['open', 'matched'], to: 'cancelled'},
    requestCancellation: {relation: 'donor', from: ['assigned'], when: donation => !hasCancellationRequest(donation)},
    claim: {relation: 'otherStaff', from: ['open'], to: 'matched'},
    assignDriver: {relation: 'staff', from: ['matched'], to: 'assigned'},
    changeDriver: {relation: 'staff', from: ['assigned'], to: 'matched'},
    unmatch: {relation: 'staff', from: ['matched', 'assigned'], to: 'open'},
    answerCancellation: {relation: 'staff', from: ['matched', 'assigned'], when: hasCancellationRequest},
    confirmReceipt: {relation: 'staff', from: ['picked_up'], to: 'delivered'},
    resendDriver: {relation: 'staff', from: ['picked_up'], when: hasFailedDropoff},
    correctReceipt: {relation: 'staff', from: ['delivered']},
    pickUp: {relation: 'driver', from: ['assigned'], to: 'picked_up'},
    failPickup: {relation: 'driver', from: ['assigned'], to: 'matched'},
    handBack: {relation: 'driver', from: ['assigned'], to: 'matched'},
    deliver: {relation: 'driver', from: ['picked_up'], to: 'delivered', when: donation => !hasFailedDropoff(donation)},
    failDropoff: {relation: 'driver', from: ['picked_up'], when: donation => !hasFailedDropoff(donation)},
    expire: {relation: 'system', from: ['open'], to: 'expired'},
} satisfies Record<string, ActionRule>;

export type DonationAction = keyof typeof RULES;

/** The one transition table: it decides which buttons show and what the server accepts. */
export const DONATION_ACTION_RULES: Record<DonationAction, ActionRule> = RULES;

export function getDonationRelation(donation: Donation, actor: Actor): DonationRelation {
    if (actor.role === 'donor') {
        return donation.donorId === actor.id ? 'donor' : 'none';
    }
    const isHoldingOrganization = actor.orgId !== null && donation.orgId === actor.orgId;
    if (isStaffRole(actor.role)) {
        return isHoldingOrganization ? 'staff' : 'otherStaff';
    }
    return isHoldingOrganization && donation.driverId === actor.id ? 'driver' : 'none';
}

export function isActionAllowed(action: DonationAction, donation: Donation, actor: Actor, now: EpochMs): boolean {
    const rule = DONATION_ACTION_RULES[action];
    return (
        rule.relation === getDonationRelation(donation, actor) &&
        rule.from.includes(getEffectiveStatus(donation, now)) &&
        (rule.when?.(donation) ?? true)
    );
}

export function listAllowedActions(donation: Donation, actor: Actor, now: EpochMs): DonationAction[] {
    const actions = Object.keys(DONATION_ACTION_RULES) as DonationAction[];
    return actions.filter(action => isActionAllowed(action, donation, actor, now));
}
