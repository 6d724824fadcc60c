import {OperationError} from '../../../src/entities/OperationError';
import type {OperationInput} from '../../../src/entities/operations/operations';
import type {Member} from '../../../src/entities/Organization';
import {isActiveUser, type User} from '../../../src/entities/User';
import {
    requireUserId,
    runRequestTransaction,
    type OperationRequest,
    type RequestContext,
} from '../core/defineOperation';
import {resolveAddress} from '../geocoding/resolveAddress';
import {findAuthUser} from './findAuthUser';

type RoleSetupInput = Pick<OperationInput<'registerDonor'>, 'profile' | 'unitSystem'>;

/** Runs a request of a caller who has verified a phone number and has no role: a new user or a removed member. */
export function runRoleSetup<Result>(
    request: OperationRequest,
    applyChanges: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
    const userId = requireUserId(request);

    return runRequestTransaction(request, async context => {
        if (isActiveUser(context.user)) {
            throw new OperationError(`User already has a role: userId=${userId}`, {
                code: 'conflict',
                userMessage: 'This account is already set up.',
            });
        }
        // An ID token outlives its user, and an old custom token recreates a deleted uid without a phone number. The
        // check runs while the profile is locked, so a concurrent account deletion sees the profile that is saved here.
        const authUser = await findAuthUser(request.dependencies.auth, {uid: userId});
        if (!authUser?.phoneNumber) {
            throw new OperationError(`No Auth user with a phone number: userId=${userId}`, {
                code: 'unauthenticated',
                userMessage: 'Please sign in again.',
            });
        }
        return applyChanges(context);
    });
}

export function saveProfile(
    {dependencies, collections, documents, now, userId, user}: RequestContext,
    {profile, unitSystem}: RoleSetupInput,
    roleFields: Pick<User, 'role' | 'orgId' | 'donorType'>,
): void {
    documents.set(collections.users.doc(userId), {
        ...profile,
        ...roleFields,
        id: userId,
        authSubject: userId,
        address: resolveAddress(dependencies, profile.address),
        preferences: {unitSystem, mutedNotificationTypes: user?.preferences.mutedNotificationTypes ?? []},
        pushToken: user?.pushToken ?? null,
        createdAt: user?.createdAt ?? now,
    });
}

export function saveMemberProfile(
    context: RequestContext,
    input: RoleSetupInput,
    orgId: string,
    role: Member['role'],
): void {
    const {collections, documents, now, userId} = context;
    const {displayName, phone} = input.profile;
    saveProfile(context, input, {role, orgId, donorType: null});
    documents.set(collections.getMembers(orgId).doc(userId), {
        id: userId,
        role,
        displayName,
        phone,
        daysOff: [],
        joinedAt: now,
    });
}
