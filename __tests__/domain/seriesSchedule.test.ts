import {toEndMinute} from '../../src/domain/drafts/seriesDraft';
import {formatWeekdays} from '../../src/domain/formatSchedule';
import {
    buildOccurrence,
    findNextUnpostedOccurrence,
    listOccurrences,
    listUpcomingOccurrences,
} from '../../src/domain/seriesSchedule';
import {buildSeries} from '../../test/buildSeries';

test.each([
    ['spans the skipped hour', '2027-03-13', 22 * 60, 28 * 60, '2027-03-13T22:00-05:00', '2027-03-14T04:00-04:00'],
    ['lies in the skipped hour', '2027-03-14', 120, 180, '2027-03-14T03:00-04:00', '2027-03-14T04:00-04:00'],
    ['spans the repeated hour', '2027-11-06', 22 * 60, 28 * 60, '2027-11-06T22:00-04:00', '2027-11-07T04:00-05:00'],
])('builds a window that %s', (_, date, startMinute, endMinute, expectedStart, expectedEnd) => {
    expect(buildOccurrence(buildSeries({startMinute, endMinute}), date)).toMatchObject({
        windowStart: Date.parse(expectedStart),
        windowEnd: Date.parse(expectedEnd),
    });
});

test('lists yesterday’s date while its overnight window is open', () => {
    const series = buildSeries({startMinute: 23 * 60, endMinute: 26 * 60});

    const occurrences = listOccurrences(series, Date.parse('2027-03-12T01:00-05:00'), 2);

    expect(occurrences.map(({date}) => date)).toEqual(['2027-03-11', '2027-03-18']);
});

test('does not post a window of which only 10 minutes remain', () => {
    expect(findNextUnpostedOccurrence(buildSeries(), Date.parse('2027-03-11T19:50-05:00')).date).toBe('2027-03-18');
});

test('an end time before the start is on the next day', () => {
    expect(toEndMinute(60, 23 * 60)).toBe(25 * 60);
});

test.each([
    [[2], 'Every Tuesday'],
    [[1, 3, 7], 'Mon, Wed, Sun'],
    [[1, 2, 3, 4, 5], 'Weekdays'],
])('formats the weekdays %j as "%s"', (weekdays, expectedText) => {
    expect(formatWeekdays(weekdays)).toBe(expectedText);
});

test('lists only the posted dates of a paused series as upcoming', () => {
    const series = buildSeries({isPaused: true, postedDates: [{date: '2027-03-11', donationId: 'donation'}]});

    const occurrences = listUpcomingOccurrences(series, Date.parse('2027-03-10T20:00-05:00'));

    expect(occurrences.map(({date}) => date)).toEqual(['2027-03-11']);
});
