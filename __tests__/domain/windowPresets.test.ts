import fc from 'fast-check';
import {createTimesDraft, resolveTimes, selectPreset} from '../../src/domain/drafts/timesDraft';
import {HOUR_MS} from '../../src/domain/durations';
import {validateDonationTimes} from '../../src/domain/validateDonationTimes';
import {getPresetWindow, WINDOW_PRESET_LABELS} from '../../src/domain/windowPresets';

const NEW_YORK = 'America/New_York';

test.each([
    ['nextTwoHours', '2027-01-11T14:07:31-05:00', '2027-01-11T14:07-05:00', '2027-01-11T16:07-05:00'],
    ['tonight', '2027-01-11T14:00-05:00', '2027-01-11T18:00-05:00', '2027-01-11T22:00-05:00'],
    ['tonight', '2027-01-11T19:00-05:00', '2027-01-11T19:00-05:00', '2027-01-11T22:00-05:00'],
    ['tonight', '2027-01-11T23:30-05:00', '2027-01-11T23:30-05:00', '2027-01-12T01:30-05:00'],
    ['tonight', '2027-01-12T00:30-05:00', '2027-01-12T00:30-05:00', '2027-01-12T02:30-05:00'],
    ['tomorrow', '2027-01-11T23:30-05:00', '2027-01-12T09:00-05:00', '2027-01-12T12:00-05:00'],
    ['tomorrow', '2027-03-13T23:30-05:00', '2027-03-14T09:00-04:00', '2027-03-14T12:00-04:00'],
    ['tomorrow', '2027-11-07T00:30-04:00', '2027-11-08T09:00-05:00', '2027-11-08T12:00-05:00'],
])('%s at %s is from %s until %s', (preset, isoTime, expectedStart, expectedEnd) => {
    const now = Date.parse(isoTime);

    expect(getPresetWindow(preset, now, NEW_YORK, now)).toEqual({
        windowStart: Date.parse(expectedStart),
        windowEnd: Date.parse(expectedEnd),
    });
});

test('"Tomorrow" keeps its day when the form stays open past midnight', () => {
    const selectedAt = Date.parse('2027-01-11T23:50-05:00');

    const {windowStart} = getPresetWindow('tomorrow', selectedAt, NEW_YORK, selectedAt + HOUR_MS);

    expect(windowStart).toBe(Date.parse('2027-01-12T09:00-05:00'));
});

test('every preset is valid at any time, in any zone, however long the form was open', () => {
    const scenario = fc.record({
        preset: fc.constantFrom(...Object.keys(WINDOW_PRESET_LABELS)),
        timeZone: fc.constantFrom(NEW_YORK, 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'),
        selectedAt: fc.integer({min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1)}),
        openDurationMs: fc.integer({min: 0, max: 48 * HOUR_MS}),
        bestBeforeOffsetMs: fc.integer({min: -48 * HOUR_MS, max: 48 * HOUR_MS}),
    });

    fc.assert(
        fc.property(scenario, ({preset, timeZone, selectedAt, openDurationMs, bestBeforeOffsetMs}) => {
            const draft = {...createTimesDraft(selectedAt, bestBeforeOffsetMs), ...selectPreset(preset, selectedAt)};
            const now = selectedAt + openDurationMs;

            expect(validateDonationTimes(resolveTimes(draft, timeZone, now), now)).toEqual({});
        }),
        {seed: 1, numRuns: 500},
    );
});
