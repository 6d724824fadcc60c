import {getDonationRelation} from '../../../../src/domain/donationActions';
import type {Donation} from '../../../../src/entities/Donation';
import {OperationError} from '../../../../src/entities/OperationError';
import type {Route, Stop} from '../../../../src/entities/Route';
import {recordEvent} from '../../donations/steps/recordEvent';
import {buildPublicStopLocation} from '../steps/stopLocations';
import {updateStop} from '../steps/updateStop';
import type {StopRecord} from '../StopRecord';
import type {StopEntry, StopEntryContext} from './StopEntry';
import {completeDropoff, completePickup, failDropoff, failPickup, getEntryEventDetails} from './stopOutcomes';

interface StopTarget {
    route: Route;
    stop: Stop;
    donation: Donation;
}

function attachProof(stop: Stop, {note, photoUrl}: StopEntry, requestId: string): Stop {
    return {...stop, note: note || null, photoUrl, requestId};
}

function finishStop(context: StopEntryContext, {route, stop, donation}: StopTarget, entry: StopEntry): Promise<void> {
    const {failureReason, doneAt} = entry;
    const isPickup = stop.kind === 'pickup';
    if (!isPickup && donation.status === 'assigned') {
        throw new OperationError(`Dropoff precedes its pickup: stopId=${stop.id} donationId=${donation.id}`, {
            code: 'conflict',
            userMessage: 'Mark the pickup as done before its dropoff.',
        });
    }

    updateStop(context, route, {
        ...attachProof(stop, entry, context.requestId),
        ...(isPickup && buildPublicStopLocation(donation)),
        status: failureReason === null ? 'done' : 'failed',
        doneAt,
    });
    return failureReason === null
        ? (isPickup ? completePickup : completeDropoff)(context, donation, entry)
        : (isPickup ? failPickup : failDropoff)(context, donation, entry, failureReason);
}

/** For a stop that the staff's receipt, or the same driver with another proof, has already completed. */
async function addProof(context: StopEntryContext, {route, stop, donation}: StopTarget, entry: StopEntry) {
    if (stop.requestId === null) {
        updateStop(context, route, attachProof(stop, entry, context.requestId));
    }
    await recordEvent(context, donation, {...getEntryEventDetails(context, entry), type: 'proof_added'});
}

/** Returns the donation to which the entry was applied, or null if the entry no longer fits the stop. */
export async function applyStopEntry(
    context: StopEntryContext,
    record: StopRecord,
    entry: StopEntry,
): Promise<Donation | null> {
    const {collections, documents, user} = context;
    const route = await documents.get(collections.routes.doc(record.routeId));
    const donation = await documents.get(collections.donations.doc(record.donationId));
    const stop = route?.stops.find(({id}) => id === record.id);
    if (!route || !stop || !donation || getDonationRelation(donation, user) !== 'driver') {
        return null;
    }

    if (stop.status === 'pending') {
        // The device's clock may have been corrected between the two stops.
        const doneAt = Math.max(entry.doneAt, donation.pickedUpAt ?? 0);
        await finishStop(context, {route, stop, donation}, {...entry, doneAt});
        return donation;
    }
    if (stop.status === 'done' && entry.failureReason === null) {
        await addProof(context, {route, stop, donation}, entry);
        return donation;
    }
    return null;
}
