import {buildMeasurementTextSchema, formatMeasurementText, toggleMinusSign} from '../../src/domain/measurementText';

function buildOptions(overrides = {}) {
    const initialMeasurement = {quantity: 10, weightKg: null, temperatureC: null};
    return {initialMeasurement, unit: 'kg', unitSystem: 'metric', locale: 'en-US', ...overrides};
}

function parseText(text, overrides?) {
    const options = buildOptions(overrides);
    return buildMeasurementTextSchema(options).safeParse({...formatMeasurementText(options), ...text});
}

test('returns the exact posted weight when its rounded value in pounds is unchanged', () => {
    expect(formatMeasurementText(buildOptions({unitSystem: 'imperial'})).quantity).toBe('22.05');
    expect(parseText({}, {unitSystem: 'imperial'}).data).toEqual({quantity: 10, weightKg: null, temperatureC: null});
});

test('converts pounds and Fahrenheit, but not a count of boxes', () => {
    const text = {quantity: '12', weightKg: '25', temperatureC: '-4'};

    expect(parseText(text, {unit: 'boxes', unitSystem: 'imperial'}).data).toEqual({
        quantity: 12,
        weightKg: expect.closeTo(11.3398, 4),
        temperatureC: -20,
    });
});

test('accepts a decimal comma and surrounding spaces', () => {
    expect(parseText({quantity: ' 7,5 '}).data.quantity).toBe(7.5);
});

test('keeps a reading of zero', () => {
    expect(parseText({temperatureC: '0'}).data.temperatureC).toBe(0);
});

test('treats a lone minus sign as no reading', () => {
    expect(parseText({temperatureC: '-'}).data.temperatureC).toBeNull();
});

test.each([
    [{quantity: ''}, 'Enter an amount.'],
    [{quantity: '0'}, 'Enter an amount above 0.'],
    [{quantity: '12 boxes'}, 'Enter just the number, such as 12.'],
    [{quantity: '10001'}, 'That amount is too large.'],
    [{weightKg: '-3'}, 'Enter a weight above 0.'],
    [{temperatureC: '-180'}, 'That temperature is too low.'],
])('rejects %j', (text, expectedMessage) => {
    expect(parseText(text).error.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

test.each([
    ['18', '-18'],
    ['-18', '18'],
    ['', '-'],
])('toggleMinusSign turns "%s" into "%s"', (text, expectedText) => {
    expect(toggleMinusSign(text)).toBe(expectedText);
});
