import {createHash} from 'node:crypto';
import type {Donation} from '../../../../src/entities/Donation';
import {LIMITS} from '../../../../src/entities/limits';
import {OperationError} from '../../../../src/entities/OperationError';
import type {StopOperationResult, StopReference} from '../../../../src/entities/operations/routeOperations';
import type {PhotoInput} from '../../../../src/entities/Photo';
import {getCollections} from '../../core/collections';
import {
    createForbiddenError,
    runRequestTransaction,
    type OperationRequest,
    type RequestContext,
} from '../../core/defineOperation';
import {donationMessages} from '../../donations/donationMessages';
import {getDonationReferences} from '../../donations/getDonationReferences';
import {storePhoto} from '../../photos/storePhoto';
import {getStopRecords, type StopRecord} from '../StopRecord';
import {applyStopEntry} from './applyStopEntry';
import {reportConflict} from './reportConflict';
import type {StopEntry, StopEntryContext} from './StopEntry';

interface StopSubmission extends Omit<StopEntry, 'photoUrl'> {
    routeId: string;
    stops: StopReference[];
    photo: PhotoInput | null;
}

/** Omits the time and the request id, so that a double tap has the same hash as a replay. */
function hashSubmission({failureReason, note, photo, measurement}: StopSubmission): string {
    const content = JSON.stringify([failureReason, note, photo?.imageBase64, measurement]);
    return createHash('sha256').update(content).digest('base64url');
}

async function requireStopRecord(context: RequestContext, routeId: string, reference: StopReference) {
    const {stopId, donationId, kind} = reference;
    const record = await context.documents.get(getStopRecords(context.dependencies.firestore).doc(stopId));
    const isCallersStop = record?.driverId === context.userId && record.routeId === routeId;
    if (!isCallersStop || record.donationId !== donationId || record.kind !== kind) {
        throw createForbiddenError(`Stop was not assigned to the caller: routeId=${routeId} stopId=${stopId}`);
    }
    return record;
}

/** Authorizes by the stop records and not by the role, because the caller may have left the organization since. */
async function authorizeSubmission(context: RequestContext, {routeId, stops}: StopSubmission) {
    const {collections, documents, user} = context;
    const records = await Promise.all(stops.map(stop => requireStopRecord(context, routeId, stop)));
    const orgId = records[0]?.orgId;
    if (!user || orgId === undefined) {
        throw createForbiddenError(`Caller has no profile: routeId=${routeId}`);
    }
    const organization = await documents.getExisting(collections.organizations.doc(orgId));
    return {context: {...context, user, organization}, records: [...new Set(records)]};
}

/** `previousDonations` are the states before the entry. One notification covers all that the entry delivered. */
async function notifyStaffOfDeliveries(context: StopEntryContext, previousDonations: Donation[]): Promise<void> {
    const donations = await Promise.all(
        previousDonations
            .filter(({status}) => status !== 'delivered')
            .map(({id}) => context.documents.getExisting(context.collections.donations.doc(id))),
    );
    const [first, ...others] = donations.filter(({status}) => status === 'delivered');
    if (first) {
        context.notifyUsers(context.organization.staffIds, donationMessages.describeDelivery(first, ...others));
    }
}

async function processSubmission(
    context: StopEntryContext,
    records: StopRecord[],
    submission: StopSubmission,
): Promise<StopOperationResult> {
    const {dependencies, collections, documents, organization, user, now} = context;
    const {failureReason, note, measurement, photo} = submission;
    const hash = hashSubmission(submission);
    const photoUrl = photo && collections.photos.doc().id;
    const conflictStopIds = records
        .filter(({entries}) => entries.some(entry => entry.hash === hash && entry.isConflict))
        .map(record => record.id);
    const newRecords = records.filter(({entries}) => !entries.some(entry => entry.hash === hash));
    const previousDonations: Donation[] = [];

    for (const record of newRecords) {
        // The app sends one entry for a stop, or two from two devices. This bounds what a former driver can store.
        if (record.entries.length >= LIMITS.entriesPerStop) {
            throw new OperationError(`Entry limit exceeded: stopId=${record.id} maxCount=${LIMITS.entriesPerStop}`, {
                code: 'conflict',
                userMessage: 'This stop has already been recorded.',
            });
        }
        const doneAt = Math.min(Math.max(submission.doneAt, record.assignedAt), now);
        const entry = {failureReason, doneAt, note, photoUrl, measurement};
        const donation = await applyStopEntry(context, record, entry);
        if (donation === null) {
            reportConflict(context, record, entry);
            conflictStopIds.push(record.id);
        } else {
            previousDonations.push(donation);
        }
        documents.set(getStopRecords(dependencies.firestore).doc(record.id), {
            ...record,
            entries: [...record.entries, {hash, isConflict: donation === null}],
        });
    }

    await notifyStaffOfDeliveries(context, previousDonations);
    if (photo && photoUrl && newRecords.length > 0) {
        const donorIds = new Set(previousDonations.flatMap(({donorId}) => donorId ?? []));
        const readers = {ownerId: user.id, orgId: organization.id, donorIds: [...donorIds]};
        storePhoto(context, photo, {...readers, id: photoUrl, kind: 'proof'});
    }
    return {conflictStopIds};
}

/** Applies a driver's queued entry to each of its stops exactly once, or stores it as a conflict report. */
export function submitStopEntry(request: OperationRequest, submission: StopSubmission): Promise<StopOperationResult> {
    const {firestore} = request.dependencies;
    const collections = getCollections(firestore);
    // A route id begins with its organization's id. Only the prefetch trusts that, to save a round trip.
    const [likelyOrgId] = submission.routeId.split('_');
    return runRequestTransaction(
        request,
        async requestContext => {
            const {context, records} = await authorizeSubmission(requestContext, submission);
            return processSubmission(context, records, submission);
        },
        [
            collections.routes.doc(submission.routeId),
            ...(likelyOrgId ? [collections.organizations.doc(likelyOrgId)] : []),
            ...submission.stops.flatMap(stop => [
                getStopRecords(firestore).doc(stop.stopId),
                ...getDonationReferences(collections, stop),
                ...(stop.kind === 'dropoff' ? [collections.deliveries.doc(stop.donationId)] : []),
            ]),
        ],
    );
}
