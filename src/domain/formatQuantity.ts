import type {QuantityUnit} from '../entities/Donation';
import type {UnitSystem} from '../entities/User';
import {
    DISTANCE_UNIT_LABELS,
    fromCelsius,
    fromKilograms,
    fromKilometers,
    TEMPERATURE_UNIT_LABELS,
    WEIGHT_UNIT_LABELS,
} from './units';

const integerFormat = new Intl.NumberFormat(undefined, {maximumFractionDigits: 0});
const oneDecimalFormat = new Intl.NumberFormat(undefined, {maximumFractionDigits: 1});
const twoDecimalFormat = new Intl.NumberFormat(undefined, {maximumFractionDigits: 2});
const inputFormat = new Intl.NumberFormat(undefined, {maximumFractionDigits: 3, useGrouping: false});

export function formatNumber(value: number): string {
    return twoDecimalFormat.format(value);
}

/** The text with which a number field is prefilled. */
export function formatNumberForInput(value: number): string {
    return inputFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatWeight(weightKg: number, unitSystem: UnitSystem): string {
    return `${formatNumber(fromKilograms(weightKg, unitSystem))} ${WEIGHT_UNIT_LABELS[unitSystem]}`;
}

export function formatQuantity(quantity: number, unit: QuantityUnit, unitSystem: UnitSystem): string {
    switch (unit) {
        case 'kg':
            return formatWeight(quantity, unitSystem);
        case 'servings':
            return formatCount(quantity, 'serving');
        case 'boxes':
            return formatCount(quantity, 'box', 'boxes');
    }
}

export function formatTemperature(temperatureC: number, unitSystem: UnitSystem): string {
    return `${oneDecimalFormat.format(fromCelsius(temperatureC, unitSystem))} ${TEMPERATURE_UNIT_LABELS[unitSystem]}`;
}

export function formatDistance(distanceKm: number, unitSystem: UnitSystem): string {
    const distance = fromKilometers(distanceKm, unitSystem);
    return `${(distance < 10 ? oneDecimalFormat : integerFormat).format(distance)} ${DISTANCE_UNIT_LABELS[unitSystem]}`;
}
