import type {OperationErrorCode} from '../../src/entities/OperationError';
import type {OperationInput, OperationName} from '../../src/entities/operations/operations';
import {buildPhotoInput} from '../buildPhotoInput';
import {buildSeriesInput} from '../buildSeries';
import {buildAddressInput, buildDonationInput, buildOrganizationInput, buildProfileInput} from '../server/inputs';
import {
    ACTIVE_USERS,
    ALL_STAFF,
    CALLER_NAMES,
    DONORS,
    DRIVERS,
    NOBODY,
    SIGNED_IN_USERS,
    STAFF,
    type CallerName,
} from './callers';
import {findDocument} from './findDocument';
import type {Scenario} from './setUpScenario';

type RefusalCodes = Partial<Record<CallerName, OperationErrorCode>>;

export interface OperationCase {
    name: string;
    operation: OperationName;
    allowedCallers: readonly CallerName[];
    /** Exceptions to the usual refusals: `unauthenticated` when signed out, and otherwise `forbidden`. */
    refusalCodes: RefusalCodes;
    buildInput(scenario: Scenario): OperationInput<OperationName>;
}

function defineCase<Name extends OperationName>(
    operation: Name,
    allowedCallers: readonly CallerName[],
    buildInput: (scenario: Scenario) => OperationInput<Name>,
    {name = operation as string, refusalCodes = {} as RefusalCodes} = {},
): OperationCase {
    return {name, operation, allowedCallers, refusalCodes, buildInput};
}

function buildRefusalCodes(callerNames: CallerName[], code: OperationErrorCode): RefusalCodes {
    return Object.fromEntries(callerNames.map(name => [name, code]));
}

const USERS_WITHOUT_ROLE: CallerName[] = ['noProfile', 'removedMember'];
const ADMINS: CallerName[] = ['admin', 'otherStaff'];

const roleSetupInput = {profile: buildProfileInput(), unitSystem: 'metric'} as const;
const roleSetupOptions = {
    refusalCodes: {...buildRefusalCodes(ACTIVE_USERS, 'conflict'), deletedUser: 'unauthenticated'} as const,
};
// Another organization's admin is not told whether the invite or the member exists.
const teamOptions = {refusalCodes: {otherStaff: 'not-found'} as const};

const accountCases = [
    defineCase('sendSignInCode', CALLER_NAMES, ({signIn}) => ({phone: signIn.phone})),
    defineCase('verifySignInCode', CALLER_NAMES, ({signIn}) => signIn),
    defineCase('geocodeAddress', SIGNED_IN_USERS, () => ({text: 'Pittsburgh'})),
    defineCase('resolveAddress', SIGNED_IN_USERS, () => ({address: buildAddressInput()})),
    defineCase('registerDonor', USERS_WITHOUT_ROLE, () => ({...roleSetupInput, donorType: 'home'}), roleSetupOptions),
    defineCase(
        'registerOrganization',
        USERS_WITHOUT_ROLE,
        () => ({...roleSetupInput, organization: buildOrganizationInput()}),
        roleSetupOptions,
    ),
    defineCase(
        'joinOrganization',
        USERS_WITHOUT_ROLE,
        ({inviteCode}) => ({...roleSetupInput, inviteCode}),
        roleSetupOptions,
    ),
    defineCase('updateProfile', ACTIVE_USERS, () => ({profile: buildProfileInput(), donorType: null})),
    defineCase('registerPushToken', [...ACTIVE_USERS, 'removedMember'], () => ({pushToken: 'new-installation'})),
    defineCase(
        'checkAccountDeletion',
        SIGNED_IN_USERS.filter(name => name !== 'admin'),
        () => ({}),
        {refusalCodes: {admin: 'conflict'}},
    ),
];

const teamCases = [
    defineCase('createInvite', ADMINS, () => ({role: 'driver'})),
    defineCase('revokeInvite', ['admin'], ({inviteCode}) => ({inviteCode}), teamOptions),
    defineCase('removeMember', ['admin'], ({callers}) => ({memberId: callers.driver.id}), teamOptions),
    defineCase('transferAdminRole', ['admin'], ({callers}) => ({memberId: callers.member.id}), teamOptions),
    defineCase('updateOrganization', ADMINS, () => ({
        organization: {
            ...buildOrganizationInput(),
            timeZone: 'America/New_York',
            taxId: '',
            temperatureLimits: {chilled: 4, frozen: -18},
        },
    })),
    defineCase('setDayOff', DRIVERS, () => ({date: '2027-03-11', isDayOff: true})),
];

const donationCases = [
    defineCase('uploadPhoto', DONORS, () => ({photo: buildPhotoInput()})),
    defineCase('createDonation', DONORS, ({now}) => ({donationId: 'unused', donation: buildDonationInput(now)})),
    defineCase(
        'createDonation',
        ['donor'],
        ({now, donationIds}) => ({donationId: donationIds.open, donation: buildDonationInput(now)}),
        {name: 'createDonation with the id of the donor’s donation'},
    ),
    defineCase(
        'createDonation',
        ['donor'],
        ({now, unattachedPhotoId}) => ({
            donationId: 'unused',
            donation: buildDonationInput(now, {photoUrls: [unattachedPhotoId]}),
        }),
        {name: 'createDonation with the donor’s photo', refusalCodes: {otherDonor: 'invalid-input'}},
    ),
    defineCase('updateDonation', ['donor'], ({now, donationIds}) => ({
        donationId: donationIds.matched,
        donation: buildDonationInput(now),
    })),
    defineCase('cancelDonation', ['donor'], ({donationIds}) => ({donationId: donationIds.matched})),
    defineCase('cancelDonation', NOBODY, ({donationIds}) => ({donationId: donationIds.ofDeletedUser}), {
        name: 'cancelDonation of a deleted donor’s donation',
    }),
    defineCase('requestCancellation', ['donor'], ({donationIds}) => ({donationId: donationIds.assigned, note: ''})),
    defineCase('answerCancellation', STAFF, ({donationIds}) => ({
        donationId: donationIds.cancellationRequested,
        isAccepted: true,
    })),
    defineCase('claimDonation', ALL_STAFF, ({donationIds}) => ({donationId: donationIds.open})),
    defineCase('claimDonation', NOBODY, ({donationIds}) => ({donationId: donationIds.matched}), {
        name: 'claimDonation of a Matched donation',
        refusalCodes: {...buildRefusalCodes(STAFF, 'conflict'), otherStaff: 'already-claimed'},
    }),
    defineCase('unmatchDonation', STAFF, ({donationIds}) => ({donationId: donationIds.assigned})),
    defineCase('confirmReceipt', STAFF, ({donationIds}) => ({
        donationId: donationIds.dropoffFailed,
        measurement: null,
    })),
    defineCase(
        'confirmReceipt',
        STAFF,
        ({donationIds}) => ({
            donationId: donationIds.delivered,
            measurement: {quantity: 5, weightKg: null, temperatureC: null},
        }),
        {name: 'confirmReceipt as a correction'},
    ),
    defineCase('resolveReport', STAFF, scenario => ({reportId: findDocument(scenario, 'reports').data.id})),
];

const seriesCases = [
    defineCase('saveSeries', DONORS, () => ({seriesId: 'unused', series: buildSeriesInput()})),
    defineCase('saveSeries', ['donor'], ({seriesId}) => ({seriesId, series: buildSeriesInput({quantity: 3})}), {
        name: 'saveSeries with the id of the donor’s series',
    }),
    defineCase('setSeriesPaused', ['donor'], ({seriesId}) => ({seriesId, isPaused: true})),
    defineCase('setSeriesDateSkipped', ['donor'], ({seriesId}) => ({seriesId, date: '2027-03-18', isSkipped: true})),
    defineCase('endSeries', ['donor'], ({seriesId}) => ({seriesId})),
];

const routeCases = [
    defineCase('assignDriver', STAFF, ({donationIds, callers}) => ({
        donationIds: [donationIds.matched],
        driverId: callers.driver.id,
        date: null,
    })),
    defineCase(
        'assignDriver',
        NOBODY,
        ({donationIds, callers}) => ({
            donationIds: [donationIds.matched],
            driverId: callers.removedMember.id,
            date: null,
        }),
        {name: 'assignDriver of a removed driver', refusalCodes: buildRefusalCodes(STAFF, 'conflict')},
    ),
    defineCase('resendDriver', STAFF, ({donationIds}) => ({donationId: donationIds.dropoffFailed})),
    defineCase('handBackPickup', ['driver'], ({donationIds}) => ({
        donationId: donationIds.assigned,
        reason: 'unwell',
        note: '',
    })),
    defineCase('reorderStops', [...STAFF, 'driver'], ({pendingPickup}) => ({
        routeId: pendingPickup.routeId,
        stopIds: [pendingPickup.stop.stopId],
    })),
    defineCase('startRoute', ['driver'], ({pendingPickup}) => ({routeId: pendingPickup.routeId})),
    defineCase('completeStops', ['driver'], ({pendingPickup: {stop, ...entry}}) => ({
        ...entry,
        stops: [stop],
        photo: null,
        measurement: null,
    })),
    defineCase('failStop', ['driver'], ({pendingPickup}) => ({...pendingPickup, reason: 'nobody_there'})),
];

const recordCases = [
    defineCase('confirmReceiptStatement', ADMINS, () => ({})),
    defineCase('getReceiptIssuer', ['donor'], ({orgId}) => ({orgId})),
];

export const operationCases = [
    ...accountCases,
    ...teamCases,
    ...donationCases,
    ...seriesCases,
    ...routeCases,
    ...recordCases,
];
