import {DAY_MS, MINUTE_MS} from '../../src/domain/durations';
import {findScheduleConflict} from '../../src/domain/findScheduleConflict';
import {buildDonation, buildOrganization, buildStopPair} from '../../test/buildEntities';

const NOW = Date.parse('2027-03-10T10:00-05:00');
const KM_PER_DEGREE = 111.195;
const organization = buildOrganization();

function buildPickup(id, northKm, startMinutes, endMinutes, overrides = {}) {
    return buildDonation({
        id,
        lat: organization.address.lat + northKm / KM_PER_DEGREE,
        lng: organization.address.lng,
        windowStart: NOW + startMinutes * MINUTE_MS,
        windowEnd: NOW + endMinutes * MINUTE_MS,
        ...overrides,
    });
}

function findConflict(donations, existingStops = [], date = '2027-03-10') {
    return findScheduleConflict({date, donations, existingStops}, organization, NOW);
}

const north = buildPickup('north', 10, 60, 80);
const south = buildPickup('south', -10, 60, 80);

test('double booking: two 20-minute windows at once, 20 km apart, cannot both be met', () => {
    expect(findConflict([north, south])).toMatchObject({
        type: 'late',
        latePickupCount: 1,
        lateMinutes: expect.closeTo(33, 1),
    });
});

test('counts the stops that the driver already has', () => {
    expect(findConflict([south], buildStopPair(north))).toMatchObject({type: 'late'});
});

test('ignores the window of a finished pickup', () => {
    const finishedStops = buildStopPair(north).map(stop => ({...stop, status: 'done', doneAt: NOW}));

    expect(findConflict([south], finishedStops)).toBeNull();
});

test('counts a donation that is already on the route once', () => {
    expect(findConflict([north], buildStopPair(north))).toBeNull();
});

test('asks for a reorder when only the appended order is late', () => {
    const evening = buildPickup('evening', 2, 400, 460);

    expect(findConflict([north], buildStopPair(evening))).toEqual({type: 'reorder_required'});
});

test('starts a later route on its own date, not now', () => {
    const untilPastMidnight = buildPickup('overnight', 10, 0, 14 * 60 + 5);

    expect(findConflict([untilPastMidnight], [], '2027-03-11')).toMatchObject({type: 'late'});
});

test('reports a route that would exceed the stop limit', () => {
    const donations = Array.from({length: 50}, (_, index) => buildPickup(`${index}`, 1, 0, DAY_MS / MINUTE_MS));

    expect(findConflict([north], donations.flatMap(buildStopPair))).toEqual({type: 'route_full'});
});
