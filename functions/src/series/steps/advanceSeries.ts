import {
    findNextUnpostedOccurrence,
    getEarliestCurrentDate,
    POSTING_LEAD_MS,
} from '../../../../src/domain/seriesSchedule';
import type {DonationSeries} from '../../../../src/entities/DonationSeries';
import type {IsoDate} from '../../../../src/entities/fields';
import type {User} from '../../../../src/entities/User';
import type {TransactionContext} from '../../core/runTransaction';
import {postDonation} from '../../donations/steps/postDonation';

/** Cancelled is final, so a date that is posted again after a withdrawal takes the next revision of its id. */
async function findUnusedDonationId(context: TransactionContext, seriesId: string, date: IsoDate): Promise<string> {
    const baseId = `${seriesId}_${date}`;
    let donationId = baseId;
    for (let revision = 2; await context.documents.get(context.collections.donations.doc(donationId)); revision++) {
        donationId = `${baseId}-r${revision}`;
    }
    return donationId;
}

/** Posts the dates that are due, and stores `series` with its next posting time. Returns the number of new posts. */
export async function advanceSeries(context: TransactionContext, donor: User, series: DonationSeries): Promise<number> {
    const {collections, documents, now} = context;
    const postedDates = [...series.postedDates];
    const findNextOccurrence = () => findNextUnpostedOccurrence({...series, postedDates}, now);

    let occurrence = findNextOccurrence();
    while (occurrence && occurrence.windowStart - POSTING_LEAD_MS <= now) {
        const id = await findUnusedDonationId(context, series.id, occurrence.date);
        const content = {...series, ...occurrence, windowStart: Math.max(occurrence.windowStart, now), photoUrls: []};
        await postDonation(context, donor, {id, seriesId: series.id}, content);
        postedDates.push({date: occurrence.date, donationId: id});
        occurrence = findNextOccurrence();
    }

    const earliestDate = getEarliestCurrentDate(series, now);
    documents.set(collections.donationSeries.doc(series.id), {
        ...series,
        skippedDates: series.skippedDates.filter(date => date >= earliestDate),
        postedDates: postedDates.filter(({date}) => date >= earliestDate),
        nextPostAt: occurrence ? occurrence.windowStart - POSTING_LEAD_MS : null,
    });
    return postedDates.length - series.postedDates.length;
}
