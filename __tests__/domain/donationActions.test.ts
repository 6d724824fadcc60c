import {listAllowedActions} from '../../src/domain/donationActions';

const DEADLINE = 1000;
const ACTORS = {
    donor: {id: 'donor', role: 'donor', orgId: null},
    otherDonor: {id: 'otherDonor', role: 'donor', orgId: null},
    staff: {id: 'staff', role: 'npo_member', orgId: 'pantry'},
    otherStaff: {id: 'otherStaff', role: 'npo_admin', orgId: 'shelter'},
    driver: {id: 'driver', role: 'driver', orgId: 'pantry'},
    otherDriver: {id: 'otherDriver', role: 'driver', orgId: 'pantry'},
    removedDriver: {id: 'driver', role: null, orgId: null},
};

/** Actors with no allowed action are omitted. */
function listActionsByActor(overrides, now = 0) {
    const donation = {
        donorId: 'donor',
        orgId: 'pantry',
        driverId: 'driver',
        issue: null,
        cancellationRequest: null,
        windowEnd: DEADLINE,
        bestBefore: DEADLINE,
        ...overrides,
    };
    const entries = Object.entries(ACTORS).map(([name, actor]) => [name, listAllowedActions(donation, actor, now)]);
    return Object.fromEntries(entries.filter(([, actions]) => actions.length > 0));
}

const OPEN = {status: 'open', orgId: null, driverId: null};

test.each([
    ['Open', OPEN, {donor: ['edit', 'cancel'], staff: ['claim'], otherStaff: ['claim']}],
    ['Matched', {status: 'matched', driverId: null}, {donor: ['edit', 'cancel'], staff: ['assignDriver', 'unmatch']}],
    [
        'Assigned',
        {status: 'assigned'},
        {
            donor: ['requestCancellation'],
            staff: ['changeDriver', 'unmatch'],
            driver: ['pickUp', 'failPickup', 'handBack'],
        },
    ],
    [
        'Assigned with a cancellation request',
        {status: 'assigned', cancellationRequest: {note: '', at: 0}},
        {staff: ['changeDriver', 'unmatch', 'answerCancellation'], driver: ['pickUp', 'failPickup', 'handBack']},
    ],
    ['In transit', {status: 'picked_up'}, {staff: ['confirmReceipt'], driver: ['deliver', 'failDropoff']}],
    [
        'In transit after a failed dropoff',
        {status: 'picked_up', issue: {type: 'dropoff_failed'}},
        {staff: ['confirmReceipt', 'resendDriver']},
    ],
    ['Delivered', {status: 'delivered'}, {staff: ['correctReceipt']}],
    ['Cancelled', {status: 'cancelled', driverId: null}, {}],
    ['Expired', {...OPEN, status: 'expired'}, {}],
])('lists exactly the allowed actions of a donation that is %s', (_description, overrides, expectedActions) => {
    expect(listActionsByActor(overrides)).toEqual(expectedActions);
});

test('allows nothing on an Open donation from its deadline on', () => {
    expect(listActionsByActor(OPEN, DEADLINE)).toEqual({});
});

test('keeps the actions of a Matched donation past its deadline', () => {
    const donation = {status: 'matched', driverId: null};

    expect(listActionsByActor(donation, DEADLINE)).toEqual(listActionsByActor(donation));
});
