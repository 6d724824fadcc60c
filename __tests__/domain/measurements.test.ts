import {findTemperatureFlag, getEffectiveMeasurement, getRemainingQuantity} from '../../src/domain/measurements';

const buildMeasurement = values => ({quantity: null, weightKg: null, temperatureC: null, ...values});

function buildDonation(collected, received = null, quantity = 20) {
    return {
        quantity,
        collected: collected && buildMeasurement(collected),
        received: received && buildMeasurement(received),
    };
}

test('without a measurement the quantity is the posted one and the weight is unknown', () => {
    expect(getEffectiveMeasurement(buildDonation(null))).toEqual({quantity: 20, weightKg: null, temperatureC: null});
});

test('a receipt overrides only the values that it records', () => {
    const donation = buildDonation({quantity: 12, weightKg: 30, temperatureC: 4}, {quantity: 11, temperatureC: 0});

    expect(getEffectiveMeasurement(donation)).toEqual({quantity: 11, weightKg: 30, temperatureC: 0});
});

test.each([
    [20, 12, 8],
    [20, 25, 0],
    [0.1 + 0.2, 0.3, 0],
    [2.5, 2.2, 0.3],
])('posting %d and collecting %d leaves %d', (postedQuantity, quantity, expectedQuantity) => {
    expect(getRemainingQuantity(buildDonation({quantity}, null, postedQuantity))).toBe(expectedQuantity);
});

test('a cold reading at receipt does not clear a warm one at pickup', () => {
    const donation = buildDonation({temperatureC: 9}, {temperatureC: 3});

    expect(findTemperatureFlag(donation, 5)).toEqual({temperatureC: 9, limitC: 5});
});

test('a missing reading is not above a limit below zero', () => {
    expect(findTemperatureFlag(buildDonation({quantity: 12}), -12)).toBeNull();
});
