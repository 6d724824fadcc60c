import type {Donation, DonationStatus} from '../../../../src/entities/Donation';
import type {Stop} from '../../../../src/entities/Route';
import {getCollections} from '../../core/collections';
import type {Dependencies} from '../../core/Dependencies';
import {runTransaction, type TransactionContext} from '../../core/runTransaction';
import {buildPublicLocation} from '../../donations/steps/buildPublicLocation';
import {withdrawDonation} from '../../donations/steps/withdrawDonation';
import {forEachDocument} from '../../jobs/forEachDocument';
import {saveRoute} from '../../routes/steps/saveRoute';
import {buildPublicStopLocation} from '../../routes/steps/stopLocations';

const CANCELLABLE_STATUSES: readonly DonationStatus[] = ['open', 'matched', 'assigned'];

function anonymizeStop(stop: Stop, donation: Donation): Stop {
    const withoutNotes = {...stop, donation: {...stop.donation, notes: ''}};
    return stop.kind === 'pickup' ? {...withoutNotes, ...buildPublicStopLocation(donation)} : withoutNotes;
}

async function anonymizeRoutes(context: TransactionContext, donation: Donation): Promise<void> {
    const {collections, documents} = context;
    for (const route of await documents.list(collections.routes.where('donationIds', 'array-contains', donation.id))) {
        const stops = route.stops.map(stop => (stop.donationId === donation.id ? anonymizeStop(stop, donation) : stop));
        saveRoute(context, {...route, stops});
    }
}

async function anonymizeDonation(context: TransactionContext, donationId: string): Promise<void> {
    const {collections, documents} = context;
    const reference = collections.donations.doc(donationId);
    const contactReference = collections.donationContacts.doc(donationId);
    await documents.prefetch([reference, contactReference]);
    const stored = await documents.getExisting(reference);
    const contact = await documents.get(contactReference);

    const donation = CANCELLABLE_STATUSES.includes(stored.status)
        ? await withdrawDonation(context, stored, null)
        : stored;
    const anonymized: Donation = {
        ...donation,
        // A business's address is reduced to the town as well, since it would identify the donor.
        ...(contact && buildPublicLocation('home', contact.address)),
        donorId: null,
        donorName: null,
        notes: '',
        photoUrls: [],
        seriesId: null,
        cancellationRequest: null,
    };
    // Not saveDonation, which would move an old donation to the top of lists that are ordered by `updatedAt`.
    documents.set(reference, anonymized);
    documents.delete(contactReference);
    await anonymizeRoutes(context, anonymized);
}

/** Cancels the donor's donations that are not yet picked up, and removes the donor from all of them. */
export function anonymizeDonorDonations(dependencies: Dependencies, donorId: string): Promise<void> {
    return forEachDocument(getCollections(dependencies.firestore).donations.where('donorId', '==', donorId), ({id}) =>
        runTransaction(dependencies, context => anonymizeDonation(context, id)),
    );
}
