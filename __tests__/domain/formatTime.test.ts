import {Settings} from 'luxon';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/durations';
import {formatDate, formatDuration, formatTime, formatWindow} from '../../src/domain/formatTime';

const timeZone = 'America/New_York';
const ninePm = Date.parse('2027-01-31T21:00-05:00');

// ICU separates a time from its day period with a narrow no-break space.
const normalizeSpaces = text => text.replace(/\s/g, ' ');

beforeEach(() => {
    Settings.defaultZone = timeZone;
    Settings.defaultLocale = 'en-US';
});

test('shows a New York time with its zone on a phone set to Chicago', () => {
    Settings.defaultZone = 'America/Chicago';

    expect(normalizeSpaces(formatTime(ninePm, timeZone))).toBe('9:00 PM EST');
});

test('omits the zone when the device shows the same time', () => {
    expect(normalizeSpaces(formatTime(ninePm, 'America/Toronto'))).toBe('9:00 PM');
});

test('labels a zone without an abbreviation by its offset', () => {
    expect(normalizeSpaces(formatTime(ninePm, 'Asia/Kolkata'))).toBe('7:30 AM GMT+5:30');
});

test.each([
    ['within one day period', -2, 0, 'Today, 7:00–9:00 PM'],
    ['across noon', -10, -8, 'Today, 11:00 AM–1:00 PM'],
    ['across midnight', 0, 4, 'Today, 9:00 PM – Tomorrow, 1:00 AM'],
])('formats a window %s', (_description, startHours, endHours, expected) => {
    const window = {windowStart: ninePm + startHours * HOUR_MS, windowEnd: ninePm + endHours * HOUR_MS, timeZone};

    expect(normalizeSpaces(formatWindow(window, ninePm))).toBe(expected);
});

test('formats a window in a 24-hour locale', () => {
    Settings.defaultLocale = 'en-GB';

    expect(formatWindow({windowStart: ninePm, windowEnd: ninePm + HOUR_MS, timeZone}, ninePm)).toBe(
        'Today, 21:00–22:00',
    );
});

test.each([
    ['2027-02-01', 'Tomorrow'],
    ['2027-01-30', 'Yesterday'],
    ['2027-01-08', 'Fri, Jan 8'],
    ['2026-12-24', 'Dec 24, 2026'],
])('formats %s as %s on 31 January', (date, expected) => {
    expect(formatDate(date, '2027-01-31')).toBe(expected);
});

test.each([
    [1, '1 min'],
    [45 * MINUTE_MS, '45 min'],
    [HOUR_MS - 1, '1 h'],
    [125 * MINUTE_MS, '2 h 5 min'],
    [3 * DAY_MS, '3 days'],
])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});
