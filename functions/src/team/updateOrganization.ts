import {isDeepStrictEqual} from 'node:util';
import type {Address} from '../../../src/entities/Address';
import type {Organization} from '../../../src/entities/Organization';
import {listActiveDonations} from '../accounts/listActiveDonations';
import {updatePendingStops} from '../accounts/updatePendingStops';
import {defineOperation, requireOrgId} from '../core/defineOperation';
import {isSamePhoneNumber} from '../core/isSamePhoneNumber';
import type {TransactionContext} from '../core/runTransaction';
import {getDriverRecipientId} from '../donations/getDriverRecipientId';
import {saveDonation} from '../donations/steps/saveDonation';
import {resolveAddress} from '../geocoding/resolveAddress';
import {buildStopLocation} from '../routes/steps/stopLocations';
import {teamMessages} from './teamMessages';

function isRelocated(previous: Address, updated: Address): boolean {
    return updated.text !== previous.text || updated.lat !== previous.lat || updated.lng !== previous.lng;
}

async function updateCopies(context: TransactionContext, previous: Organization, updated: Organization): Promise<void> {
    const {id, name, phone} = updated;
    const isContactChanged = name !== previous.name || !isSamePhoneNumber(phone, previous.phone);
    if (!isContactChanged && isDeepStrictEqual(updated.address, previous.address)) {
        return;
    }

    const donations = await listActiveDonations(context, 'orgId', id);
    await updatePendingStops(context, donations, 'dropoff', buildStopLocation(updated));
    if (isContactChanged) {
        for (const donation of donations) {
            await saveDonation(context, {...donation, organization: {name, phone}});
        }
    }
    if (isRelocated(previous.address, updated.address)) {
        context.notifyUsers(donations.map(getDriverRecipientId), teamMessages.describeMovedDropoff(updated));
    }
}

export const updateOrganization = defineOperation<'updateOrganization'>({
    roles: ['npo_admin'],
    async run(context, {organization: settings}) {
        const {dependencies, collections, documents, user} = context;
        const reference = collections.organizations.doc(requireOrgId(user));
        const previous = await documents.getExisting(reference);
        const address = resolveAddress(dependencies, settings.address);
        // A time zone that the admin has never changed follows the address.
        const isZoneDerived =
            settings.timeZone === previous.timeZone && previous.timeZone === previous.address.timeZone;

        const updated = {
            ...previous,
            ...settings,
            address,
            timeZone: isZoneDerived ? address.timeZone : settings.timeZone,
        };
        documents.set(reference, updated);
        await updateCopies(context, previous, updated);
        return null;
    },
});
