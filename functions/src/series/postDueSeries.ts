import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/Dependencies';
import {runTransaction, type TransactionContext} from '../core/runTransaction';
import {forEachDocument} from '../jobs/forEachDocument';
import {advanceSeries} from './steps/advanceSeries';

const CONCURRENCY = 10;

async function postDueDates(context: TransactionContext, seriesId: string): Promise<void> {
    const {collections, documents} = context;
    const reference = collections.donationSeries.doc(seriesId);
    const series = await documents.get(reference);
    const donor = series && (await documents.get(collections.users.doc(series.donorId)));
    if (series && donor) {
        await advanceSeries(context, donor, series);
    } else {
        // The donor's account is deleted, or the series has ended since the query ran.
        documents.delete(reference);
    }
}

/** Posts each date of each weekly donation once, a day before its window. */
export function postDueSeries(dependencies: Dependencies): Promise<void> {
    const {firestore, clock} = dependencies;
    const dueSeries = getCollections(firestore).donationSeries.where('nextPostAt', '<=', clock.getTime());
    return forEachDocument(
        dueSeries.select('nextPostAt'),
        ({id}) => runTransaction(dependencies, context => postDueDates(context, id)),
        {concurrency: CONCURRENCY},
    );
}
