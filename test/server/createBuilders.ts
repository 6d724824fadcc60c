import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../../functions/src/core/Dependencies';
import type {DonationInput} from '../../src/entities/Donation';
import type {InviteRole} from '../../src/entities/Organization';
import type {DonorType} from '../../src/entities/User';
import {createActor, type Actor} from './createActor';
import {
    buildDonationInput,
    buildOrganizationInput,
    buildProfileInput,
    generatePhone,
    type OrganizationInput,
    type ProfileInput,
} from './inputs';

export interface TestUser extends Actor {
    /** The sign-in number, which is also the default contact number. */
    phone: string;
}

export interface TestOrganization {
    id: string;
    admin: TestUser;
}

/** Builders that create data through the real operations. */
export function createBuilders(dependencies: Dependencies, generateSignInPhone = generatePhone) {
    /** A user who has verified a phone number and has not completed Role Setup. */
    async function createSignedInUser(): Promise<TestUser> {
        const phone = generateSignInPhone();
        const {uid} = await dependencies.auth.createUser({phoneNumber: phone});
        return {...createActor(dependencies, uid), phone};
    }

    function buildRoleSetupInput(user: TestUser, profile: Partial<ProfileInput>) {
        return {profile: buildProfileInput({phone: {e164: user.phone}, ...profile}), unitSystem: 'metric' as const};
    }

    async function createDonor({
        donorType = 'business',
        ...profile
    }: Partial<ProfileInput> & {donorType?: DonorType} = {}) {
        const donor = await createSignedInUser();
        await donor.call('registerDonor', {
            ...buildRoleSetupInput(donor, {displayName: 'Corner Bakery', ...profile}),
            donorType,
        });
        return donor;
    }

    async function createOrganization(overrides: Partial<OrganizationInput> = {}): Promise<TestOrganization> {
        const admin = await createSignedInUser();
        const {orgId} = await admin.call('registerOrganization', {
            ...buildRoleSetupInput(admin, {displayName: 'Ada Okafor'}),
            organization: buildOrganizationInput(overrides),
        });
        return {id: orgId, admin};
    }

    async function addInvitedUser({admin}: TestOrganization, role: InviteRole, profile: Partial<ProfileInput>) {
        const [user, {invite}] = await Promise.all([createSignedInUser(), admin.call('createInvite', {role})]);
        await user.call('joinOrganization', {...buildRoleSetupInput(user, profile), inviteCode: invite.id});
        return user;
    }

    function addMember(organization: TestOrganization, profile: Partial<ProfileInput> = {}) {
        return addInvitedUser(organization, 'npo_member', {displayName: 'Mina Patel', ...profile});
    }

    function addDriver(organization: TestOrganization, profile: Partial<ProfileInput> = {}) {
        return addInvitedUser(organization, 'driver', {displayName: 'Diego Novak', ...profile});
    }

    /** Returns the donation's id. */
    async function postDonation(donor: Actor, overrides: Partial<DonationInput> = {}): Promise<string> {
        const donationId = randomUUID();
        await donor.call('createDonation', {
            donationId,
            donation: buildDonationInput(dependencies.clock.getTime(), overrides),
        });
        return donationId;
    }

    return {createSignedInUser, createDonor, createOrganization, addMember, addDriver, postDonation};
}
