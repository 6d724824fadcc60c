import {ROLES, type User} from '../../../src/entities/User';
import {defineOperation} from '../core/defineOperation';
import {isSamePhoneNumber} from '../core/isSamePhoneNumber';
import type {TransactionContext} from '../core/runTransaction';
import {buildPublicLocation} from '../donations/steps/buildPublicLocation';
import {saveDonation} from '../donations/steps/saveDonation';
import {resolveAddress} from '../geocoding/resolveAddress';
import {requireMember} from '../team/membership';
import {listActiveDonations} from './listActiveDonations';
import {updatePendingStops} from './updatePendingStops';

/** Each donation has its own pickup address, so a change of the profile's address is not copied. */
async function updateDonorCopies(context: TransactionContext, previous: User, donor: User): Promise<void> {
    const {collections, documents} = context;
    const {displayName: name, phone} = donor;
    // The opposite change is not copied, because it would publish an address that was posted as private.
    const becomesHome = previous.donorType === 'business' && donor.donorType === 'home';
    if (name === previous.displayName && isSamePhoneNumber(phone, previous.phone) && !becomesHome) {
        return;
    }

    const donations = await listActiveDonations(context, 'donorId', donor.id);
    for (const donation of donations) {
        const reference = collections.donationContacts.doc(donation.id);
        const contact = await documents.getExisting(reference);
        documents.set(reference, {...contact, name, phone});
        await saveDonation(
            context,
            becomesHome ? {...donation, donorType: 'home', ...buildPublicLocation('home', contact.address)} : donation,
        );
    }
    await updatePendingStops(context, donations, 'pickup', {name, phone});
}

async function updateMemberCopies(context: TransactionContext, orgId: string, user: User): Promise<void> {
    const {id, displayName, phone} = user;
    const member = await requireMember(context, orgId, id);
    context.documents.set(context.collections.getMembers(orgId).doc(id), {...member, displayName, phone});

    if (member.role === 'driver' && displayName !== member.displayName) {
        for (const donation of await listActiveDonations(context, 'driverId', id)) {
            await saveDonation(context, {...donation, driverName: displayName});
        }
    }
}

export const updateProfile = defineOperation<'updateProfile'>({
    roles: ROLES,
    async run(context, {profile, donorType}) {
        const {dependencies, collections, documents, user} = context;
        const updatedUser: User = {
            ...user,
            ...profile,
            address: resolveAddress(dependencies, profile.address),
            donorType: user.role === 'donor' ? (donorType ?? user.donorType) : null,
        };
        documents.set(collections.users.doc(user.id), updatedUser);

        if (user.orgId === null) {
            await updateDonorCopies(context, user, updatedUser);
        } else {
            await updateMemberCopies(context, user.orgId, updatedUser);
        }
        return null;
    },
});
