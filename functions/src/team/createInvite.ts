import {randomInt} from 'node:crypto';
import {DAY_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {consumeRateLimit, type RateLimit} from '../core/consumeRateLimit';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import type {TransactionContext} from '../core/runTransaction';

// Omits both sides of each look-alike group: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V.
const CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

const INVITE_LIMIT: RateLimit = {
    name: 'invites',
    maxCount: LIMITS.invitesPerDay,
    windowMs: DAY_MS,
    userMessage: `You can create ${LIMITS.invitesPerDay} invites a day. Please try again tomorrow.`,
};

async function generateUnusedCode({collections, documents}: TransactionContext): Promise<string> {
    let code: string;
    do {
        code = Array.from({length: LIMITS.inviteCodeLength}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
            '',
        );
    } while (await documents.get(collections.invites.doc(code)));
    return code;
}

export const createInvite = defineOperation<'createInvite'>({
    roles: ['npo_admin'],
    async run(context, {role}) {
        const {collections, documents, now, user} = context;
        const orgId = requireOrgId(user);
        await consumeRateLimit(context, INVITE_LIMIT, orgId);

        const id = await generateUnusedCode(context);
        const invite = {id, orgId, role, expiresAt: now + LIMITS.inviteValidDays * DAY_MS, usedBy: null};
        documents.set(collections.invites.doc(id), invite);
        return {invite};
    },
});
