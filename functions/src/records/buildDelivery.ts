import {createHash} from 'node:crypto';
import {DateTime} from 'luxon';
import {getEffectiveMeasurement} from '../../../src/domain/measurements';
import {toIsoDate} from '../../../src/domain/routeDates';
import type {Delivery} from '../../../src/entities/Delivery';
import type {Donation} from '../../../src/entities/Donation';
import type {TransactionContext} from '../core/runTransaction';

const DONOR_REFERENCE_DIGIT_COUNT = 10;

/** The prefix keeps a spreadsheet from reading the reference as a number. */
function buildDonorReference(orgId: string, {id, donorId}: Donation): string {
    const digest = createHash('sha256')
        .update(`${orgId}/${donorId ?? id}`)
        .digest('hex');
    return `D-${digest.slice(0, DONOR_REFERENCE_DIGIT_COUNT).toUpperCase()}`;
}

export function getDeliveredAmounts(donation: Donation): Pick<Delivery, 'quantity' | 'weightKg' | 'temperatureC'> {
    const measurement = getEffectiveMeasurement(donation);
    return donation.unit === 'kg' ? {...measurement, weightKg: measurement.quantity} : measurement;
}

/** The operations that deliver a donation have already read its organization and contact, so this adds no round trip. */
export async function buildDelivery(context: TransactionContext, donation: Donation): Promise<Delivery> {
    const {collections, documents} = context;
    const {id, orgId, pickedUpAt, deliveredAt} = donation;
    if (orgId === null || pickedUpAt === null || deliveredAt === null) {
        throw new Error(`Donation is not delivered: donationId=${id} status=${donation.status}`);
    }
    const {name: organizationName, timeZone} = await documents.getExisting(collections.organizations.doc(orgId));
    const contact = await documents.get(collections.donationContacts.doc(id));
    const {donorId, donorName, driverId, driverName, title, category, storage, unit} = donation;

    return {
        id,
        orgId,
        organizationName,
        donorReference: buildDonorReference(orgId, donation),
        donorId,
        donorName,
        donorAddress: contact?.address.text ?? null,
        driverId,
        driverName,
        title,
        category,
        storage,
        unit,
        postedQuantity: donation.quantity,
        ...getDeliveredAmounts(donation),
        isOnTime: pickedUpAt <= donation.windowEnd,
        deliveredAt,
        date: toIsoDate(deliveredAt, timeZone),
        time: DateTime.fromMillis(deliveredAt, {zone: timeZone}).toFormat('HH:mm', {locale: 'en-US'}),
        timeZone,
    };
}
