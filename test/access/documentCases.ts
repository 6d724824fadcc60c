import type {DocumentData} from 'firebase-admin/firestore';
import {doc, getDoc} from 'firebase/firestore/lite';
import {ALL_STAFF, DONOR_AND_STAFF, DRIVERS, NOBODY, PARTICIPANTS, STAFF, type CallerName} from './callers';
import {findDocument} from './findDocument';
import type {AccessCase} from './setUpAccessMatrix';
import type {Scenario} from './setUpScenario';

type FilterBuilder = (scenario: Scenario) => DocumentData;
type DonationState = keyof Scenario['donationIds'];
type DocumentRow = [description: string, buildFilters: FilterBuilder, readers: CallerName[]];

function matchCaller(field: string, name: CallerName): FilterBuilder {
    return ({callers}) => ({[field]: callers[name].id});
}

function matchDonation(field: string, state: DonationState, otherFilters: DocumentData = {}): FilterBuilder {
    return ({donationIds}) => ({[field]: donationIds[state], ...otherFilters});
}

const photoRows: DocumentRow[] = [
    ['an upload of an unsaved form', ({unattachedPhotoId}) => ({id: unattachedPhotoId}), ['donor']],
    ['of an Open donation', matchDonation('donationId', 'open'), ['donor', ...ALL_STAFF]],
    ['of an Assigned donation', matchDonation('donationId', 'assigned'), PARTICIPANTS],
    ['a proof', matchCaller('ownerId', 'driver'), PARTICIPANTS],
    ['a proof by a removed driver', matchCaller('ownerId', 'removedMember'), DONOR_AND_STAFF],
];

const serverOnlyRows: DocumentRow[] = [['any', () => ({}), NOBODY]];

const rowsByCollectionId: Record<string, DocumentRow[]> = {
    users: [
        ['the donor', matchCaller('id', 'donor'), ['donor']],
        ['a driver', matchCaller('id', 'driver'), ['driver']],
        ['a removed member', matchCaller('id', 'removedMember'), ['removedMember']],
    ],
    organizations: [['the matched one', ({orgId}) => ({id: orgId}), [...STAFF, ...DRIVERS]]],
    members: [
        ['a driver', matchCaller('id', 'driver'), [...STAFF, 'driver']],
        ['the admin', matchCaller('id', 'admin'), STAFF],
    ],
    invites: [['unused', ({inviteCode}) => ({id: inviteCode}), ['admin']]],
    donations: [
        ['Open', matchDonation('id', 'open'), ['donor', ...ALL_STAFF]],
        ['Matched', matchDonation('id', 'matched'), DONOR_AND_STAFF],
        ['Assigned', matchDonation('id', 'assigned'), PARTICIPANTS],
        ['In transit', matchDonation('id', 'dropoffFailed'), PARTICIPANTS],
        ['In transit with a removed driver', matchDonation('id', 'withRemovedDriver'), DONOR_AND_STAFF],
        ['Delivered', matchDonation('id', 'delivered'), PARTICIPANTS],
        ['cancelled while Matched', matchDonation('id', 'cancelled'), DONOR_AND_STAFF],
        ['of a deleted donor', matchDonation('id', 'ofDeletedUser'), STAFF],
    ],
    donationContacts: [
        ['Open', matchDonation('id', 'open'), ['donor']],
        ['Matched', matchDonation('id', 'matched'), DONOR_AND_STAFF],
        ['Assigned', matchDonation('id', 'assigned'), PARTICIPANTS],
        ['In transit', matchDonation('id', 'dropoffFailed'), PARTICIPANTS],
        ['In transit with a removed driver', matchDonation('id', 'withRemovedDriver'), DONOR_AND_STAFF],
        ['Delivered', matchDonation('id', 'delivered'), DONOR_AND_STAFF],
        ['cancelled while Matched', matchDonation('id', 'cancelled'), ['donor']],
        ['of a deleted donor', matchDonation('id', 'ofDeletedUser'), STAFF],
    ],
    donationSeries: [['the donor’s', matchCaller('donorId', 'donor'), ['donor']]],
    statusEvents: [
        ['the creation of an Open donation', matchDonation('donationId', 'open'), ['donor']],
        ['the claim of a Matched donation', matchDonation('donationId', 'matched', {type: 'claimed'}), DONOR_AND_STAFF],
        ['the claim of an Assigned one', matchDonation('donationId', 'assigned', {type: 'claimed'}), PARTICIPANTS],
        ['a pickup by a removed driver', matchCaller('actorId', 'removedMember'), DONOR_AND_STAFF],
        [
            'one without an organization, of a donation that names a removed driver',
            matchDonation('donationId', 'withRemovedDriver', {orgId: null}),
            ['donor'],
        ],
    ],
    routes: [
        ['the driver’s', matchCaller('driverId', 'driver'), [...STAFF, 'driver']],
        ['a removed driver’s', matchCaller('driverId', 'removedMember'), STAFF],
    ],
    photos: photoRows,
    thumbnails: photoRows,
    reports: [['a temperature report', matchDonation('donationId', 'delivered'), STAFF]],
    notifications: [
        ['the donor’s', matchCaller('userId', 'donor'), ['donor']],
        ['a staff member’s', matchCaller('userId', 'member'), ['member']],
        ['a deleted user’s', matchCaller('userId', 'deletedUser'), NOBODY],
    ],
    deliveries: [['the donor’s', matchDonation('id', 'delivered'), DONOR_AND_STAFF]],
    yearlyTotals: [['the donor’s', matchCaller('donorId', 'donor'), DONOR_AND_STAFF]],
    impactTotals: [
        ['the donor’s', matchCaller('ownerId', 'donor'), ['donor']],
        ['the driver’s', matchCaller('ownerId', 'driver'), ['driver']],
        ['the organization’s', ({orgId}) => ({ownerId: orgId}), STAFF],
    ],
    accountDeletions: serverOnlyRows,
    broadcasts: serverOnlyRows,
    rateLimits: serverOnlyRows,
    requests: [['the donor’s', matchCaller('userId', 'donor'), NOBODY]],
    signInCodes: serverOnlyRows,
    stopRecords: [['the driver’s', matchCaller('driverId', 'driver'), NOBODY]],
};

export const COLLECTION_IDS = Object.keys(rowsByCollectionId);

/** The document of the collection's first row. */
export function findSampleDocument(scenario: Scenario, collectionId: string) {
    const [[, buildFilters]] = rowsByCollectionId[collectionId];
    return findDocument(scenario, collectionId, buildFilters(scenario));
}

export const documentCases: AccessCase[] = Object.entries(rowsByCollectionId).flatMap(([collectionId, rows]) =>
    rows.map(([description, buildFilters, readers]) => ({
        name: `get ${collectionId}: ${description}`,
        collectionId,
        allowedCallers: readers,
        sendRequest: (client, scenario) =>
            getDoc(doc(client, findDocument(scenario, collectionId, buildFilters(scenario)).path)),
    })),
);
