import {createHash} from 'node:crypto';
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
import {getDonationReferences} from '../../donations/getDonationReferences';
import {storePhoto} from '../../photos/storePhoto';
import {getStopRecords, type StopRecord} from '../StopRecord';
import {applyStopEntry} from './applyStopEntry';
import {reportConflict} from './reportConflict';
import type {StopEntry, StopEntryContext} from './StopEntry';

// The app sends one entry for a stop, or two from two devices. The limit bounds what a former driver can store.
const MAX_ENTRIES_PER_STOP = 5;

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
    const donorIds = new Set<string>();

    for (const record of newRecords) {
        if (record.entries.length >= MAX_ENTRIES_PER_STOP) {
            throw new OperationError(`Entry limit exceeded: stopId=${record.id} maxCount=${MAX_ENTRIES_PER_STOP}`, {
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
        } else if (donation.donorId !== null) {
            donorIds.add(donation.donorId);
        }
        documents.set(getStopRecords(dependencies.firestore).doc(record.id), {
            ...record,
            entries: [...record.entries, {hash, isConflict: donation === null}],
        });
    }

    if (photo && photoUrl && newRecords.length > 0) {
        const readers = {ownerId: user.id, orgId: organization.id, donorIds: [...donorIds]};
        storePhoto(context, photo, {...readers, id: photoUrl, kind: 'proof'});
    }
    return {conflictStopIds};
}

/** Applies a driver's queued entry to each of its stops exactly once, or stores it as a conflict report. */
export function submitStopEntry(request: OperationRequest, submission: StopSubmission): Promise<StopOperationResult> {
    const {firestore} = request.dependencies;
    const collections = getCollections(firestore);
    return runRequestTransaction(
        request,
        async requestContext => {
            const {context, records} = await authorizeSubmission(requestContext, submission);
            return processSubmission(context, records, submission);
        },
        [
            collections.routes.doc(submission.routeId),
            ...submission.stops.flatMap(stop => [
                getStopRecords(firestore).doc(stop.stopId),
                ...getDonationReferences(collections, stop),
                ...(stop.kind === 'dropoff' ? [collections.deliveries.doc(stop.donationId)] : []),
            ]),
        ],
    );
}
