import {FieldValue} from 'firebase-admin/firestore';
import {countDelivery} from '../../../src/domain/records/impactCounters';
import {getYear, toIsoMonth} from '../../../src/domain/records/recordDates';
import type {Delivery} from '../../../src/entities/Delivery';
import {COUNTER_NAMES} from '../../../src/entities/ImpactTotals';
import type {TransactionContext} from '../core/runTransaction';

/** Omits unchanged counters, because Firestore allows 500 increments of one document in a commit. */
function buildIncrements(delivery: Delivery, previous: Delivery | undefined): Record<string, FieldValue> {
    const counters = countDelivery(delivery);
    const previousCounters = previous && countDelivery(previous);
    return Object.fromEntries(
        COUNTER_NAMES.map(name => ({name, difference: counters[name] - (previousCounters?.[name] ?? 0)}))
            .filter(({difference}) => difference !== 0)
            .map(({name, difference}) => [name, FieldValue.increment(difference)]),
    );
}

/** Adds the difference between `delivery` and its `previous` version to every total, without reading any of them. */
export function incrementTotals(context: TransactionContext, delivery: Delivery, previous: Delivery | undefined): void {
    const {collections, documents} = context;
    const increments = buildIncrements(delivery, previous);
    if (Object.keys(increments).length === 0) {
        // Merging an empty map would replace the stored counters.
        return;
    }

    const {orgId, organizationName, donorReference, donorId, donorName, driverId, category, date} = delivery;
    const month = toIsoMonth(date);
    for (const ownerId of [orgId, donorId, driverId].filter(id => id !== null)) {
        const reference = collections.impactTotals.doc(`${ownerId}_${month}`);
        documents.merge(reference, {id: reference.id, ownerId, month, categories: {[category]: increments}});
    }

    const year = getYear(date);
    const reference = collections.yearlyTotals.doc(`${orgId}_${donorReference}_${year}`);
    // A correction of an old delivery must not restore a name that has changed since.
    const parties = previous ? {} : {orgId, organizationName, donorReference, donorId, donorName};
    documents.merge(reference, {id: reference.id, year, ...parties, counters: increments});
}
