import {formatDistance, formatQuantity, formatTemperature} from '../../src/domain/formatQuantity';
import {getDefaultUnitSystem, toCelsius, toKilograms} from '../../src/domain/units';

test('reads 25 lb back as 25 lb', () => {
    expect(formatQuantity(toKilograms(25, 'imperial'), 'kg', 'imperial')).toBe('25 lb');
});

test('reads 38 °F back as 38 °F', () => {
    expect(formatTemperature(toCelsius(38, 'imperial'), 'imperial')).toBe('38 °F');
});

test('converts 39.2 °F to exactly 4 °C', () => {
    expect(toCelsius(39.2, 'imperial')).toBe(4);
});

test('does not convert a count', () => {
    expect(formatQuantity(1, 'boxes', 'imperial')).toBe('1 box');
});

test('shows a distance in miles', () => {
    expect(formatDistance(15, 'imperial')).toBe('9.3 mi');
});

test.each([
    ['en-US', 'imperial'],
    ['es-US', 'imperial'],
    ['en-GB', 'metric'],
    ['fr', 'metric'],
])('defaults the locale %s to %s units', (locale, expected) => {
    expect(getDefaultUnitSystem(locale)).toBe(expected);
});
