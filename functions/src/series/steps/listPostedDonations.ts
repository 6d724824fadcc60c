import type {Donation} from '../../../../src/entities/Donation';
import type {DonationSeries} from '../../../../src/entities/DonationSeries';
import type {IsoDate} from '../../../../src/entities/fields';
import type {TransactionContext} from '../../core/runTransaction';
import {getDonationReferences} from '../../donations/getDonationReferences';

export interface PostedDonation {
    date: IsoDate;
    donation: Donation;
}

export async function listPostedDonations(
    {collections, documents}: TransactionContext,
    {postedDates}: DonationSeries,
): Promise<PostedDonation[]> {
    await documents.prefetch(postedDates.flatMap(postedDate => getDonationReferences(collections, postedDate)));
    return Promise.all(
        postedDates.map(async ({date, donationId}) => ({
            date,
            donation: await documents.getExisting(collections.donations.doc(donationId)),
        })),
    );
}
