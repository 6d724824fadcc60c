import {getEffectiveStatus} from '../../../../src/domain/donationDeadline';
import type {DonationSeries} from '../../../../src/entities/DonationSeries';
import type {OperationContext} from '../../core/defineOperation';
import type {DonationContent} from '../../donations/steps/DonationContent';
import {editDonation} from '../../donations/steps/editDonation';
import {withdrawDonation} from '../../donations/steps/withdrawDonation';
import {listPostedDonations, type PostedDonation} from './listPostedDonations';

export type Revision = DonationContent | 'keep' | 'withdraw';

/**
 * Applies `getRevision` to each posted date that is still Open. An organization counts on a claimed date, so no change
 * to the series touches one. Returns `series` without the withdrawn dates, which can then be posted again.
 */
export async function reviseOpenDates(
    context: OperationContext,
    series: DonationSeries,
    getRevision: (posted: PostedDonation) => Revision,
): Promise<DonationSeries> {
    const withdrawnDates = new Set<string>();
    for (const posted of await listPostedDonations(context, series)) {
        const revision = getEffectiveStatus(posted.donation, context.now) === 'open' ? getRevision(posted) : 'keep';
        if (revision === 'withdraw') {
            await withdrawDonation(context, posted.donation, context.user);
            withdrawnDates.add(posted.date);
        } else if (revision !== 'keep') {
            await editDonation(context, posted.donation, context.user, revision);
        }
    }
    return {...series, postedDates: series.postedDates.filter(({date}) => !withdrawnDates.has(date))};
}
