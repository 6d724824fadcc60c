import {buildRoutePlanInput} from '../../src/domain/buildRoutePlanInput';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {formatPickupDeadline} from '../../src/domain/formatStop';
import {listRouteSavings} from '../../src/domain/listRouteSavings';
import {getInitialRouteDate, isStopWorkable, listStopsSharingProof, sortStops} from '../../src/domain/routeStops';
import {listRemovedPickups, trackPickups} from '../../src/domain/trackPickups';
import {buildDonation, buildRoute, buildStopPair} from '../../test/buildEntities';

const NOW = Date.parse('2027-03-10T15:00:00Z');
const [pickupA, dropoffA] = buildStopPair(buildDonation({id: 'a', windowStart: NOW, storage: 'chilled'}));
const [pickupB, dropoffB] = buildStopPair(buildDonation({id: 'b', windowStart: NOW}));
const [pickupC] = buildStopPair(buildDonation({id: 'c', windowStart: NOW}));

const finishStop = stop => ({...stop, status: 'done', doneAt: NOW});

describe('isStopWorkable', () => {
    test('accepts a later pickup', () => {
        expect(isStopWorkable(pickupB, [pickupA, dropoffA, pickupB, dropoffB])).toBe(true);
    });

    test('rejects a dropoff whose pickup is pending', () => {
        expect(isStopWorkable(dropoffA, [pickupA, dropoffA])).toBe(false);
    });

    test('accepts a dropoff whose pickup is on an earlier route', () => {
        expect(isStopWorkable(dropoffA, [dropoffA])).toBe(true);
    });
});

describe('listStopsSharingProof', () => {
    test('groups dropoffs that only finished stops separate', () => {
        const stops = [finishStop(pickupA), dropoffA, finishStop(pickupB), dropoffB];

        expect(listStopsSharingProof(dropoffB, stops)).toEqual([dropoffA, dropoffB]);
    });

    test('ends the group at a pending pickup', () => {
        const stops = [finishStop(pickupA), finishStop(pickupB), dropoffA, pickupC, dropoffB];

        expect(listStopsSharingProof(dropoffA, stops)).toEqual([dropoffA]);
    });

    test('omits a dropoff whose pickup is pending', () => {
        expect(listStopsSharingProof(dropoffA, [finishStop(pickupA), pickupB, dropoffA, dropoffB])).toEqual([dropoffA]);
    });

    test('never groups pickups', () => {
        expect(listStopsSharingProof(pickupA, [pickupA, pickupB, dropoffA, dropoffB])).toEqual([pickupA]);
    });
});

test('sortStops puts stops that the order omits at the end', () => {
    expect(sortStops([pickupC, pickupA, pickupB], [pickupB.id, pickupA.id])).toEqual([pickupB, pickupA, pickupC]);
});

test('listRemovedPickups omits a finished pickup whose route is no longer listed', () => {
    const knownPickups = trackPickups([], [buildRoute({stops: [finishStop(pickupA), pickupB, dropoffB]})]);

    expect(listRemovedPickups(knownPickups, []).map(stop => stop.id)).toEqual([pickupB.id]);
});

test.each([
    ['a started earlier route', 'active', 'planned', '2027-03-09'],
    ['today over an earlier route that was never started', 'planned', 'planned', '2027-03-10'],
    ['an earlier planned route once today is completed', 'planned', 'completed', '2027-03-09'],
])('getInitialRouteDate selects %s', (_, earlierStatus, todayStatus, expectedDate) => {
    const routes = [
        buildRoute({date: '2027-03-09', status: earlierStatus}),
        buildRoute({date: '2027-03-10', status: todayStatus}),
        buildRoute({date: '2027-03-11'}),
    ];

    expect(getInitialRouteDate(routes, '2027-03-10')).toBe(expectedDate);
});

test.each([
    ['before the window', NOW - HOUR_MS, /^Today, 10:00\sAM–12:00\sPM/],
    ['during the window', NOW + HOUR_MS, /^by 12:00\sPM/],
    ['after the window', NOW + 2 * HOUR_MS + 20 * MINUTE_MS, /^20 min late$/],
])('formatPickupDeadline %s', (_, now, expectedText) => {
    expect(formatPickupDeadline(pickupA, now)).toMatch(expectedText);
});

describe('buildRoutePlanInput', () => {
    const organizationPosition = {lat: 1, lng: 2};

    test('starts an untouched route at the organization', () => {
        expect(buildRoutePlanInput([pickupA, dropoffA], organizationPosition, NOW)).toMatchObject({
            startPosition: organizationPosition,
            stops: [
                {id: pickupA.id, isCold: true, position: pickupA.address, window: {start: NOW, end: NOW + 2 * HOUR_MS}},
                {id: dropoffA.id, isCold: true},
            ],
        });
    });

    test('continues from the last finished stop, with its food on board', () => {
        expect(buildRoutePlanInput([finishStop(pickupA), dropoffA], organizationPosition, NOW + HOUR_MS)).toMatchObject(
            {
                startPosition: pickupA.address,
                stops: [{id: dropoffA.id, pickedUpAt: NOW}],
            },
        );
    });
});

test('listRouteSavings names the distance that a punctual order adds', () => {
    const suggestion = {
        currentSchedule: {coldExcessMinutes: 0, lateMinutes: 25, distanceKm: 10},
        suggestedSchedule: {coldExcessMinutes: 0, lateMinutes: 0, distanceKm: 12},
    };

    expect(listRouteSavings(suggestion, 'metric')).toEqual(['25 min less time running late', '2 km more driving']);
});
