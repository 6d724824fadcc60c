import fc from 'fast-check';
import {compareRouteCosts} from '../../src/domain/routePlanning/compareRouteCosts';
import {estimateSchedule} from '../../src/domain/routePlanning/estimateSchedule';
import {suggestStopOrder} from '../../src/domain/routePlanning/suggestStopOrder';

const START_TIME = Date.UTC(2030, 0, 7, 9);
const KM_PER_DEGREE = (6371 * Math.PI) / 180;

const buildTime = minute => START_TIME + minute * 60_000;
const buildPosition = (eastKm, northKm = 0) => ({lat: northKm / KM_PER_DEGREE, lng: eastKm / KM_PER_DEGREE});

function buildStopPair(name, {eastKm, northKm = 0, startMinute = 0, durationMinutes = 600, isCold = false}) {
    const window = {start: buildTime(startMinute), end: buildTime(startMinute + durationMinutes)};
    const position = buildPosition(eastKm, northKm);
    return [
        {id: `pickup-${name}`, donationId: name, kind: 'pickup', position, window, isCold},
        {id: `dropoff-${name}`, donationId: name, kind: 'dropoff', isCold},
    ];
}

function buildLoadedDropoff(name, pickupMinute) {
    return {
        id: `dropoff-${name}`,
        donationId: name,
        kind: 'dropoff',
        isCold: true,
        pickedUpAt: buildTime(pickupMinute),
    };
}

function buildInput(stops, startPosition = buildPosition(0)) {
    return {startPosition, startTime: START_TIME, organizationPosition: buildPosition(0), stops};
}

describe('estimateSchedule', () => {
    test('travels at 25 km/h and spends 5 minutes at each stop', () => {
        const schedule = estimateSchedule(buildInput(buildStopPair('a', {eastKm: 10})));

        expect(schedule.stops.map(stop => stop.arrivalTime)).toEqual([buildTime(24), buildTime(53)]);
        expect(schedule).toMatchObject({endTime: buildTime(58), distanceKm: expect.closeTo(20)});
    });

    test('waits for the window to start', () => {
        const schedule = estimateSchedule(buildInput(buildStopPair('a', {eastKm: 10, startMinute: 90})));

        expect(schedule.stops[0].arrivalTime).toBe(buildTime(90));
    });

    test('counts the minutes after the window end', () => {
        const schedule = estimateSchedule(buildInput(buildStopPair('a', {eastKm: 10, durationMinutes: 20})));

        expect(schedule.lateMinutes).toBeCloseTo(4);
    });

    test('counts cold minutes beyond 2 hours from the pickup', () => {
        const schedule = estimateSchedule(buildInput(buildStopPair('a', {eastKm: 50, isCold: true})));

        expect(schedule.coldExcessMinutes).toBeCloseTo(5);
    });

    test('counts cold minutes from pickedUpAt for food on board', () => {
        const schedule = estimateSchedule(buildInput([buildLoadedDropoff('a', -110)], buildPosition(10)));

        expect(schedule.coldExcessMinutes).toBeCloseTo(14);
    });

    test('treats consecutive dropoffs as one visit', () => {
        const schedule = estimateSchedule(buildInput([buildLoadedDropoff('a', 0), buildLoadedDropoff('b', 0)]));

        expect(schedule.endTime).toBe(buildTime(5));
    });
});

describe('suggestStopOrder', () => {
    test('combines ambient pickups into one trip', () => {
        const input = buildInput([...buildStopPair('a', {eastKm: 10}), ...buildStopPair('b', {eastKm: 11})]);

        const {isImprovement, currentSchedule, suggestedSchedule} = suggestStopOrder(input);

        expect(isImprovement).toBe(true);
        expect(currentSchedule.distanceKm).toBeCloseTo(42);
        expect(suggestedSchedule.distanceKm).toBeCloseTo(22);
    });

    test('prefers fewer late minutes to a shorter distance', () => {
        const stops = [
            ...buildStopPair('a', {eastKm: 5, startMinute: 100, durationMinutes: 30}),
            ...buildStopPair('b', {eastKm: -5, startMinute: 50, durationMinutes: 30}),
            ...buildStopPair('c', {eastKm: 6, durationMinutes: 30}),
        ];

        expect(suggestStopOrder(buildInput(stops)).stopIds.slice(0, 3)).toEqual(['pickup-c', 'pickup-b', 'pickup-a']);
    });

    test('returns to the organization to keep cold food within 2 hours', () => {
        const [pickupA, dropoffA] = buildStopPair('a', {eastKm: 10, durationMinutes: 30, isCold: true});
        const [pickupB, dropoffB] = buildStopPair('b', {eastKm: 11, startMinute: 200});

        const {stopIds} = suggestStopOrder(buildInput([pickupA, pickupB, dropoffA, dropoffB]));

        expect(stopIds).toEqual(['pickup-a', 'dropoff-a', 'pickup-b', 'dropoff-b']);
    });

    test('prefers less cold excess to fewer late minutes', () => {
        const stops = [...buildStopPair('a', {eastKm: 15, durationMinutes: 20}), buildLoadedDropoff('b', -90)];

        const {stopIds} = suggestStopOrder(buildInput(stops, buildPosition(10)));

        expect(stopIds).toEqual(['dropoff-b', 'pickup-a', 'dropoff-a']);
    });

    test('reports late minutes for two simultaneous 20-minute windows 20 km apart', () => {
        const window = {startMinute: 60, durationMinutes: 20};
        const stops = [...buildStopPair('a', {eastKm: 10, ...window}), ...buildStopPair('b', {eastKm: -10, ...window})];

        expect(suggestStopOrder(buildInput(stops)).suggestedSchedule.lateMinutes).toBeCloseTo(33);
    });

    test('keeps the current order when no order ranks better', () => {
        const suggestion = suggestStopOrder(buildInput(buildStopPair('a', {eastKm: 10})));

        expect(suggestion).toMatchObject({isImprovement: false, stopIds: ['pickup-a', 'dropoff-a']});
    });

    test('accepts an empty route', () => {
        expect(suggestStopOrder(buildInput([]))).toMatchObject({isImprovement: false, stopIds: []});
    });

    test('accepts 100 stops and rejects 101', () => {
        const stops = Array.from({length: 50}, (_, index) => buildStopPair(`${index}`, {eastKm: index % 7})).flat();

        expect(suggestStopOrder(buildInput(stops)).stopIds).toHaveLength(100);
        expect(() => suggestStopOrder(buildInput([...stops, buildLoadedDropoff('a', 0)]))).toThrow('stopCount=101');
    });

    test('rejects a pickup without a later dropoff', () => {
        const stops = buildStopPair('a', {eastKm: 1}).reverse();

        expect(() => suggestStopOrder(buildInput(stops))).toThrow('stopId=pickup-a');
    });
});

describe('suggestStopOrder on generated routes', () => {
    const offsetArbitrary = fc.integer({min: -15, max: 15});
    const pickupArbitrary = fc.record({
        eastKm: offsetArbitrary,
        northKm: offsetArbitrary,
        startMinute: fc.integer({min: -30, max: 300}),
        durationMinutes: fc.integer({min: 16, max: 240}),
        isCold: fc.boolean(),
    });

    function sampleInputs(maxPickupCount) {
        const arbitrary = fc.tuple(
            fc.array(pickupArbitrary, {maxLength: maxPickupCount}),
            fc.array(fc.integer({min: -150, max: 0}), {maxLength: 1}),
            offsetArbitrary,
        );
        return fc.sample(arbitrary, {seed: 1, numRuns: 40}).map(([pickups, loadedMinutes, startEastKm]) => {
            const stops = pickups.flatMap((pickup, index) => buildStopPair(`${index}`, pickup));
            const loadedDropoffs = loadedMinutes.map(minute => buildLoadedDropoff('loaded', minute));
            return buildInput([...stops, ...loadedDropoffs], buildPosition(startEastKm));
        });
    }

    function applySuggestion(input) {
        return {...input, stops: suggestStopOrder(input).stopIds.map(id => input.stops.find(stop => stop.id === id))};
    }

    function listValidOrders(stops) {
        if (stops.length === 0) {
            return [[]];
        }
        return stops
            .filter(stop => stop.kind === 'pickup' || !stops.some(other => other.id === `pickup-${stop.donationId}`))
            .flatMap(first => listValidOrders(stops.filter(stop => stop !== first)).map(rest => [first, ...rest]));
    }

    test('returns each stop exactly once', () => {
        for (const input of sampleInputs(8)) {
            expect(suggestStopOrder(input).stopIds.sort()).toEqual(input.stops.map(stop => stop.id).sort());
        }
    });

    test('sequences each dropoff after its pickup', () => {
        for (const input of sampleInputs(8)) {
            const {stopIds} = suggestStopOrder(input);

            for (const {donationId} of input.stops) {
                expect(stopIds.indexOf(`dropoff-${donationId}`)).toBeGreaterThan(
                    stopIds.indexOf(`pickup-${donationId}`),
                );
            }
        }
    });

    test('never ranks worse than the current order, even an optimized one', () => {
        for (const input of sampleInputs(8).flatMap(sample => [sample, applySuggestion(sample)])) {
            const suggestedSchedule = estimateSchedule(applySuggestion(input));

            expect(compareRouteCosts(suggestedSchedule, estimateSchedule(input))).toBeLessThanOrEqual(0);
        }
    });

    test('gives the same result for the same input', () => {
        for (const input of sampleInputs(8)) {
            expect(suggestStopOrder(input)).toEqual(suggestStopOrder(input));
        }
    });

    test('equals an exhaustive search for up to 4 pickups', () => {
        for (const input of sampleInputs(4)) {
            const schedules = listValidOrders(input.stops).map(stops => estimateSchedule({...input, stops}));
            const [optimalSchedule] = schedules.sort(compareRouteCosts);

            expect(compareRouteCosts(suggestStopOrder(input).suggestedSchedule, optimalSchedule)).toBe(0);
        }
    });
});
