import {findTemperatureFlag} from '../../../../src/domain/measurements';
import type {Donation} from '../../../../src/entities/Donation';
import type {Organization} from '../../../../src/entities/Organization';
import type {TransactionContext} from '../../core/runTransaction';
import {donationMessages} from '../donationMessages';
import {notifyInUserUnits} from './notifyInUserUnits';
import {saveDonation} from './saveDonation';

/**
 * Brings `temperatureFlag` and the donation's one temperature report in line with its readings. `recipientIds` are
 * notified when the flag is first set; a corrected reading that is within the limit removes the flag and the report.
 */
export async function checkTemperature(
    context: TransactionContext,
    donation: Donation,
    organization: Organization,
    recipientIds: readonly string[],
): Promise<Donation> {
    if (donation.storage === 'ambient') {
        return donation;
    }
    const previousFlag = donation.temperatureFlag;
    const limitC = previousFlag?.limitC ?? organization.temperatureLimits[donation.storage];
    const temperatureFlag = findTemperatureFlag(donation, limitC);
    if (temperatureFlag?.temperatureC === previousFlag?.temperatureC) {
        return donation;
    }

    const {collections, documents, now} = context;
    const reference = collections.reports.doc(`${donation.id}_temperature`);
    if (temperatureFlag === null) {
        documents.delete(reference);
    } else if (previousFlag !== null) {
        documents.set(reference, {...(await documents.getExisting(reference)), ...temperatureFlag});
    } else {
        documents.set(reference, {
            ...temperatureFlag,
            id: reference.id,
            type: 'temperature',
            orgId: organization.id,
            donationId: donation.id,
            donationTitle: donation.title,
            createdAt: now,
            resolvedAt: null,
        });
        await notifyInUserUnits(context, recipientIds, unitSystem =>
            donationMessages.describeTemperature(donation, temperatureFlag, unitSystem),
        );
    }
    return saveDonation(context, {...donation, temperatureFlag});
}
