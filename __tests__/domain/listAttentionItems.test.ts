import {HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {listAttentionItems, listAttentionReasons} from '../../src/domain/listAttentionItems';
import {buildDonation} from '../../test/buildEntities';

const NOW = Date.UTC(2027, 2, 10, 15);
const overdue = {windowStart: NOW - 3 * HOUR_MS, windowEnd: NOW - HOUR_MS, bestBefore: NOW + HOUR_MS};
const cancellationRequest = {note: '', at: NOW};
const issue = {type: 'handed_back', reason: 'unwell', note: '', at: NOW};

function buildLaterDonation(overrides) {
    return buildDonation({windowStart: NOW + 5 * HOUR_MS, ...overrides});
}

test.each([
    ['no driver, 61 minutes ahead', {status: 'matched', windowStart: NOW + 61 * MINUTE_MS}, []],
    ['no driver, 60 minutes ahead', {status: 'matched', windowStart: NOW + HOUR_MS}, ['no_driver']],
    ['a driver within the window', {status: 'assigned', windowStart: NOW}, []],
    ['a driver after the window', {status: 'assigned', ...overdue}, ['pickup_overdue']],
    ['no driver after the window', {status: 'matched', ...overdue}, ['pickup_overdue', 'no_driver']],
    ['food on board after the window', {status: 'picked_up', ...overdue}, []],
    ['food on board past best-before', {status: 'picked_up', ...overdue, bestBefore: NOW}, ['past_best_before']],
    ['an issue', {status: 'matched', issue}, ['issue_reported']],
    ['a cancellation request', {status: 'assigned', cancellationRequest}, ['cancellation_requested']],
    ['a cancellation request after pickup', {status: 'picked_up', cancellationRequest}, []],
    ['an issue on a delivered donation', {status: 'delivered', issue}, []],
])('lists the reasons for %s', (_description, overrides, expected) => {
    expect(listAttentionReasons(buildLaterDonation(overrides), NOW)).toEqual(expected);
});

test('lists each donation once, by priority and window, before the reports', () => {
    const donations = [
        buildLaterDonation({id: 'on-time', status: 'assigned'}),
        buildLaterDonation({id: 'no-driver-later', status: 'matched', windowStart: NOW + HOUR_MS}),
        buildLaterDonation({id: 'no-driver-sooner', status: 'matched', windowStart: NOW}),
        buildLaterDonation({id: 'overdue', status: 'matched', ...overdue}),
        buildLaterDonation({id: 'cancellation', status: 'assigned', cancellationRequest}),
    ];
    const reports = [{id: 'report', type: 'temperature', createdAt: 0}];

    const ids = listAttentionItems(donations, reports, NOW).map(({id}) => id);

    expect(ids).toEqual(['cancellation', 'overdue', 'no-driver-sooner', 'no-driver-later', 'report']);
});
