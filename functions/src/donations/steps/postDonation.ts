import type {Donation} from '../../../../src/entities/Donation';
import type {User} from '../../../../src/entities/User';
import type {TransactionContext} from '../../core/runTransaction';
import {attachPhotos} from '../../photos/attachPhotos';
import {enqueueBroadcast} from '../broadcasts/enqueueBroadcast';
import {buildPublicLocation} from './buildPublicLocation';
import {pickEnteredFields, type DonationContent} from './DonationContent';
import {recordEvent} from './recordEvent';
import {UNCLAIMED_FIELDS} from './unclaimedFields';

/** Creates an Open donation and announces it nearby. The caller has checked the times and that `id` is unused. */
export async function postDonation(
    context: TransactionContext,
    donor: User,
    {id, seriesId}: Pick<Donation, 'id' | 'seriesId'>,
    content: DonationContent,
): Promise<Donation> {
    const {collections, documents, now} = context;
    const donorType = donor.donorType ?? 'home';
    const donation: Donation = {
        ...pickEnteredFields(content),
        ...buildPublicLocation(donorType, content.address),
        ...UNCLAIMED_FIELDS,
        id,
        status: 'open',
        donorId: donor.id,
        donorType,
        donorName: null,
        seriesId,
        collected: null,
        received: null,
        temperatureFlag: null,
        pickedUpAt: null,
        deliveredAt: null,
        sentAlerts: [],
        nextCheckAt: null,
        eventCount: 0,
        createdAt: now,
        updatedAt: now,
    };

    documents.set(collections.donationContacts.doc(id), {
        id,
        donorId: donor.id,
        orgId: null,
        driverId: null,
        name: donor.displayName,
        phone: donor.phone,
        address: content.address,
    });
    await attachPhotos(context, donation, []);
    enqueueBroadcast(context, donation, {type: 'donation_nearby'});
    return recordEvent(context, donation, {type: 'created', actor: donor});
}
