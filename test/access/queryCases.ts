import {readdirSync} from 'node:fs';
import path from 'node:path';
import {onSnapshot} from 'firebase/firestore';
import {getDoc, getDocs, type Firestore} from 'firebase/firestore/lite';
import {rootDirectory} from '../../scripts/paths';
import {calculateBoundingBoxes} from '../../src/domain/calculateBoundingBoxes';
import {createRecordService} from '../../src/services/createRecordService';
import {buildAddressInput} from '../server/inputs';
import {ALL_STAFF, DONOR_AND_STAFF, DRIVERS, PARTICIPANTS, STAFF, type CallerName} from './callers';
import {findDocument} from './findDocument';
import type {AccessCase} from './setUpAccessMatrix';
import type {Scenario} from './setUpScenario';

// The app's builders then create Lite SDK queries, and a listener hands over its target instead of opening a stream.
jest.mock('firebase/firestore', () => {
    const lite = jest.requireActual('firebase/firestore/lite');
    return {...lite, getDocsFromServer: lite.getDocs, getCountFromServer: lite.getCount, onSnapshot: jest.fn()};
});

const QUERY_DIRECTORY = path.join(rootDirectory, 'src/services/queries');

/** The app's exported `build…Query` functions, by name. */
export const queryBuilders = Object.fromEntries(
    readdirSync(QUERY_DIRECTORY)
        .flatMap(fileName => Object.entries(require(path.join(QUERY_DIRECTORY, fileName))))
        .filter(([name]) => /^build\w+Query$/.test(name)),
);

type QueryRow = [builderName: string, buildArguments: (scenario: Scenario) => unknown[], readers: CallerName[]];

const PAGE_SIZE = 20;

function findPhotoId(scenario: Scenario): string {
    return findDocument(scenario, 'photos', {donationId: scenario.donationIds.assigned}).data.id;
}

function getDonorReader({callers}: Scenario) {
    return {id: callers.donor.id, role: 'donor', orgId: null};
}

function getStaffReader({callers, orgId}: Scenario) {
    return {id: callers.admin.id, role: 'npo_admin', orgId};
}

const rowsByCollectionId: Record<string, QueryRow[]> = {
    users: [['buildUserQuery', ({callers}) => [callers.noProfile.id], ['noProfile']]],
    organizations: [['buildOrganizationQuery', ({orgId}) => [orgId], [...STAFF, ...DRIVERS]]],
    members: [
        ['buildMembersQuery', ({orgId}) => [orgId], STAFF],
        ['buildMemberQuery', ({orgId, callers}) => [orgId, callers.driver.id], [...STAFF, 'driver']],
    ],
    invites: [['buildUnusedInvitesQuery', ({orgId}) => [orgId], ['admin']]],
    donations: [
        ['buildDonationQuery', ({donationIds}) => [donationIds.assigned], PARTICIPANTS],
        ['buildDonorActiveQuery', ({callers}) => [callers.donor.id], ['donor']],
        ['buildDonorPastQuery', ({callers}) => [callers.donor.id, PAGE_SIZE], ['donor']],
        ['buildFeedQuery', () => calculateBoundingBoxes(buildAddressInput(), 15), ALL_STAFF],
        ['buildClaimedDonationsQuery', ({orgId}) => [orgId], STAFF],
        ['buildDeliveredDonationsQuery', ({orgId}) => [orgId, PAGE_SIZE], STAFF],
        ['buildDriverDonationsQuery', ({orgId, callers}) => [orgId, callers.driver.id], [...STAFF, 'driver']],
        ['buildDriverDonationsQuery', ({orgId, callers}) => [orgId, callers.removedMember.id], STAFF],
    ],
    donationContacts: [['buildDonationContactQuery', ({donationIds}) => [donationIds.assigned], PARTICIPANTS]],
    donationSeries: [['buildDonorSeriesQuery', ({callers}) => [callers.donor.id], ['donor']]],
    statusEvents: [
        ['buildStatusEventsQuery', scenario => [scenario.donationIds.assigned, getDonorReader(scenario)], ['donor']],
        [
            'buildStatusEventsQuery',
            scenario => [scenario.donationIds.assigned, getStaffReader(scenario)],
            [...STAFF, 'driver'],
        ],
    ],
    routes: [
        ['buildRouteQuery', ({pendingPickup}) => [pendingPickup.routeId], [...STAFF, 'driver']],
        ['buildRoutesByDateQuery', ({orgId}) => [orgId, '2027-03-10'], STAFF],
        ['buildDriverRoutesQuery', ({orgId, callers}) => [orgId, callers.driver.id], [...STAFF, 'driver']],
        ['buildDriverRoutesQuery', ({orgId, callers}) => [orgId, callers.removedMember.id], STAFF],
    ],
    photos: [['buildPhotoQuery', scenario => [findPhotoId(scenario)], PARTICIPANTS]],
    thumbnails: [['buildThumbnailQuery', scenario => [findPhotoId(scenario)], PARTICIPANTS]],
    reports: [['buildUnresolvedReportsQuery', ({orgId}) => [orgId], STAFF]],
    deliveries: [['buildDeliveryQuery', ({donationIds}) => [donationIds.delivered], DONOR_AND_STAFF]],
    yearlyTotals: [
        ['buildYearlyTotalsQuery', scenario => [getDonorReader(scenario), 2027], ['donor']],
        ['buildYearlyTotalsQuery', scenario => [getStaffReader(scenario), 2027], STAFF],
    ],
    impactTotals: [
        ['buildImpactTotalsQuery', ({callers}) => [callers.donor.id, '2027-01'], ['donor']],
        ['buildImpactTotalsQuery', ({callers}) => [callers.driver.id, '2027-01'], ['driver']],
        ['buildImpactTotalsQuery', ({orgId}) => [orgId, '2027-01'], STAFF],
    ],
    notifications: [
        ['buildNotificationsQuery', ({callers}) => [callers.donor.id, PAGE_SIZE], ['donor']],
        ['buildUnreadNotificationsQuery', ({callers}) => [callers.driver.id], ['driver']],
    ],
};

function readOnce(client: Firestore, liveQuery) {
    liveQuery.listen(client, {});
    const [target] = jest.mocked(onSnapshot).mock.lastCall;
    return target.type === 'document' ? getDoc(target) : getDocs(target);
}

export const liveQueryCases: AccessCase[] = Object.entries(rowsByCollectionId).flatMap(([collectionId, rows]) =>
    rows.map(([builderName, buildArguments, readers]) => ({
        name: builderName,
        collectionId,
        allowedCallers: readers,
        sendRequest: (client, scenario) => readOnce(client, queryBuilders[builderName](...buildArguments(scenario))),
    })),
);

const deliveryReaders = [
    ['the donor', getDonorReader, ['donor']],
    ['the organization', getStaffReader, STAFF],
] as const;

const deliveryCases: AccessCase[] = deliveryReaders.flatMap(([description, getReader, readers]) =>
    [undefined, 'D-0000000000'].map(donorReference => ({
        name: `listDeliveries of ${description}, donorReference=${donorReference}`,
        collectionId: 'deliveries',
        allowedCallers: [...readers],
        sendRequest(client, scenario) {
            const filter = {firstDate: '2027-01-01', lastDate: '2027-12-31', donorReference};
            return createRecordService(client).listDeliveries(getReader(scenario), filter);
        },
    })),
);

export const queryCases = [...liveQueryCases, ...deliveryCases];
