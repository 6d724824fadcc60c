import {HOUR_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {createInvalidInputError} from '../../../src/entities/OperationError';
import type {OperationInput} from '../../../src/entities/operations/operations';
import {isStaffRole} from '../../../src/entities/User';
import {consumeRateLimit, type RateLimit} from '../core/consumeRateLimit';
import type {OperationHandler, RequestContext} from '../core/defineOperation';
import {runRoleSetup, saveMemberProfile} from './roleSetup';

type JoinOutcome = {orgId: string} | {refusalMessage: string};

const INVITE_GUESS_LIMIT: RateLimit = {
    name: 'inviteGuesses',
    maxCount: LIMITS.inviteGuessesPerHour,
    windowMs: HOUR_MS,
    userMessage: 'Too many invite codes were tried. Please try again in an hour.',
};

const UNKNOWN_INVITE_MESSAGE = 'That invite code isn’t valid. Check it, or ask your admin for a new one.';

async function redeemInvite(context: RequestContext, input: OperationInput<'joinOrganization'>): Promise<JoinOutcome> {
    const {collections, documents, now, userId} = context;
    const inviteReference = collections.invites.doc(input.inviteCode);
    const invite = await documents.get(inviteReference);
    if (!invite) {
        return {refusalMessage: UNKNOWN_INVITE_MESSAGE};
    }
    if (invite.usedBy !== null) {
        return {refusalMessage: 'That invite code was already used. Ask your admin for a new one.'};
    }
    if (invite.expiresAt <= now) {
        return {refusalMessage: 'That invite code has expired. Ask your admin for a new one.'};
    }

    const {orgId, role} = invite;
    const organizationReference = collections.organizations.doc(orgId);
    const organization = await documents.getExisting(organizationReference);
    if (organization.closedAt !== null) {
        return {refusalMessage: UNKNOWN_INVITE_MESSAGE};
    }
    if ((await documents.count(collections.getMembers(orgId))) >= LIMITS.membersPerOrganization) {
        return {refusalMessage: `This team is full: it has ${LIMITS.membersPerOrganization} people. Tell your admin.`};
    }

    documents.set(inviteReference, {...invite, usedBy: userId});
    saveMemberProfile(context, input, orgId, role);
    if (isStaffRole(role)) {
        documents.set(organizationReference, {...organization, staffIds: [...organization.staffIds, userId]});
    }
    return {orgId};
}

export const joinOrganization: OperationHandler<'joinOrganization'> = async (request, input) => {
    // A refusal is thrown only after the commit, because a rollback would undo the counted guess.
    const outcome = await runRoleSetup(request, async context => {
        await consumeRateLimit(context, INVITE_GUESS_LIMIT, context.userId);
        return redeemInvite(context, input);
    });
    if ('refusalMessage' in outcome) {
        throw createInvalidInputError({inviteCode: outcome.refusalMessage});
    }
    return outcome;
};
