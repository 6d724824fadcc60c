import {HOUR_MS} from '../../src/domain/durations';
import {listTimedAlerts} from '../../src/domain/timedAlerts';

function listDueHours(status, bestBeforeHour) {
    const times = {windowStart: 10 * HOUR_MS, windowEnd: 14 * HOUR_MS, bestBefore: bestBeforeHour * HOUR_MS};
    return Object.fromEntries(listTimedAlerts({status, ...times}).map(({alert, dueAt}) => [alert, dueAt / HOUR_MS]));
}

test.each([
    ['open', {expiring: 13}],
    ['matched', {no_driver: 9, pickup_overdue: 14, past_best_before: 20}],
    ['assigned', {pickup_overdue: 14, past_best_before: 20}],
    ['picked_up', {past_best_before: 20}],
    ['delivered', {}],
])('schedules the alerts of status %s', (status, expectedHours) => {
    expect(listDueHours(status, 20)).toEqual(expectedHours);
});

test('warns an hour before a best-before time that precedes the window’s end', () => {
    expect(listDueHours('open', 12)).toEqual({expiring: 11});
});

test('schedules one late alert when best-before is the window’s end', () => {
    expect(listDueHours('assigned', 14)).toEqual({pickup_overdue: 14});
});
