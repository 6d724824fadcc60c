import {DAY_MS, MINUTE_MS} from '../../src/domain/durations';
import {validateDonationTimes} from '../../src/domain/validateDonationTimes';

const NOW = Date.UTC(2027, 2, 10, 15);
const addMinutes = minutes => NOW + minutes * MINUTE_MS;

function listInvalidFields(overrides, savedWindowStart) {
    const times = {windowStart: NOW, windowEnd: addMinutes(60), bestBefore: addMinutes(60), ...overrides};
    return Object.keys(validateDonationTimes(times, NOW, savedWindowStart));
}

test.each([
    ['a start 5 minutes ago', {windowStart: addMinutes(-5)}],
    ['a window just over 15 minutes', {windowEnd: addMinutes(15) + 1}],
    ['a best-before time at the start', {windowStart: addMinutes(10), bestBefore: addMinutes(10)}],
    ['a window that ends in 60 days', {windowEnd: NOW + 60 * DAY_MS}],
])('accepts %s', (_description, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([]);
});

test.each([
    ['a start just over 5 minutes ago', {windowStart: addMinutes(-5) - 1}, 'windowStart'],
    ['a window of exactly 15 minutes', {windowEnd: addMinutes(15)}, 'windowEnd'],
    ['a window that ends after 60 days', {windowEnd: NOW + 60 * DAY_MS + 1}, 'windowEnd'],
    ['a best-before time before the start', {windowStart: addMinutes(10), bestBefore: addMinutes(9)}, 'bestBefore'],
    ['a best-before time that has passed', {windowStart: addMinutes(-3), bestBefore: addMinutes(-1)}, 'bestBefore'],
])('refuses %s', (_description, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

test('accepts an edit that keeps a start in the past', () => {
    expect(listInvalidFields({windowStart: addMinutes(-90)}, addMinutes(-90))).toEqual([]);
});

test('refuses an edit whose window has ended', () => {
    expect(listInvalidFields({windowStart: addMinutes(-90), windowEnd: NOW}, addMinutes(-90))).toEqual(['windowEnd']);
});
