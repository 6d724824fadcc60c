import type {Donation} from '../../../../src/entities/Donation';
import type {TransactionContext} from '../../core/runTransaction';
import {attachPhotos} from '../../photos/attachPhotos';
import {enqueueBroadcast} from '../broadcasts/enqueueBroadcast';
import {donationMessages} from '../donationMessages';
import {rearmAlerts} from './alertSchedule';
import {applyAction} from './applyAction';
import {buildPublicLocation} from './buildPublicLocation';
import {pickEnteredFields, type DonationContent} from './DonationContent';
import {listChangeLabels} from './listChangeLabels';
import {notifyStaff} from './notifyStaff';
import type {Actor} from './recordEvent';

/** Edits an Open or Matched donation and tells its staff what changed. Unchanged `content` writes nothing. */
export async function editDonation(
    context: TransactionContext,
    donation: Donation,
    actor: Actor,
    content: DonationContent,
): Promise<Donation> {
    const {collections, documents} = context;
    const contactReference = collections.donationContacts.doc(donation.id);
    const contact = await documents.getExisting(contactReference);
    const changeLabels = listChangeLabels(donation, contact.address, content);
    if (changeLabels.length === 0) {
        return donation;
    }

    documents.set(contactReference, {...contact, address: content.address});
    const edited = await applyAction(context, donation, 'edit', {
        type: 'edited',
        actor,
        note: `Changed: ${changeLabels.join(', ')}`,
        changes: {
            ...pickEnteredFields(content),
            ...buildPublicLocation(donation.donorType, content.address),
            sentAlerts: rearmAlerts(donation, content),
        },
    });
    await attachPhotos(context, edited, donation.photoUrls);
    await notifyStaff(context, edited.orgId, actor, donationMessages.describeEdit(donation, edited, changeLabels));

    const {lat, lng} = donation;
    if (edited.status === 'open' && (edited.lat !== lat || edited.lng !== lng)) {
        enqueueBroadcast(context, edited, {type: 'donation_nearby', excludedPosition: {lat, lng}});
    }
    return edited;
}
