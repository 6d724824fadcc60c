import {z} from 'zod';
import type {QuantityUnit} from '../entities/Donation';
import {measurementSchema, type Measurement} from '../entities/Measurement';
import type {UnitSystem} from '../entities/User';
import {formatNumberForInput} from './formatQuantity';
import {parseDecimal} from './parseDecimal';
import {fromCelsius, fromKilograms, toCelsius, toKilograms} from './units';

type MeasurementKey = keyof Measurement;

/** A measurement as it is typed, in the user's units. */
export type MeasurementText = Record<MeasurementKey, string>;

export interface MeasurementTextOptions {
    /** The metric values with which the fields are prefilled. */
    initialMeasurement: Measurement;
    unit: QuantityUnit;
    unitSystem: UnitSystem;
    locale: string;
}

const DISPLAY_DECIMAL_COUNT = 2;
const MINUS_SIGN_PATTERN = /^\s*[-−]\s*/;

function getConversion(key: MeasurementKey, {unit, unitSystem}: MeasurementTextOptions) {
    if (key === 'temperatureC') {
        return {toMetric: toCelsius, fromMetric: fromCelsius, unitSystem};
    }
    const isWeight = key === 'weightKg' || unit === 'kg';
    return {toMetric: toKilograms, fromMetric: fromKilograms, unitSystem: isWeight ? unitSystem : 'metric'} as const;
}

function getInitialDisplayValue(key: MeasurementKey, options: MeasurementTextOptions): number | null {
    const value = options.initialMeasurement[key];
    const {fromMetric, unitSystem} = getConversion(key, options);
    return value === null ? null : Number(fromMetric(value, unitSystem).toFixed(DISPLAY_DECIMAL_COUNT));
}

export function formatMeasurementText(options: MeasurementTextOptions): MeasurementText {
    function formatField(key: MeasurementKey): string {
        const value = getInitialDisplayValue(key, options);
        return value === null ? '' : formatNumberForInput(value);
    }

    return {
        quantity: formatField('quantity'),
        weightKg: formatField('weightKg'),
        temperatureC: formatField('temperatureC'),
    };
}

function buildFieldSchema(key: MeasurementKey, options: MeasurementTextOptions) {
    const {toMetric, unitSystem} = getConversion(key, options);

    return z.string().transform((text, context): number | null => {
        if (key !== 'quantity' && text.replace(MINUS_SIGN_PATTERN, '').trim() === '') {
            return null;
        }
        const value = parseDecimal(text, options.locale);
        if (value === null) {
            context.addIssue(text.trim() === '' ? 'Enter an amount.' : 'Enter just the number, such as 12.');
            return z.NEVER;
        }
        // The prefilled value is rounded, so converting it back would record a full load as a partial one.
        const isUnchanged = value === getInitialDisplayValue(key, options);
        return isUnchanged ? options.initialMeasurement[key] : toMetric(value, unitSystem);
    });
}

/** Parses `MeasurementText` to a metric `Measurement`. Only the quantity is required. */
export function buildMeasurementTextSchema(options: MeasurementTextOptions) {
    return z.object({
        quantity: buildFieldSchema('quantity', options).pipe(measurementSchema.shape.quantity),
        weightKg: buildFieldSchema('weightKg', options).pipe(measurementSchema.shape.weightKg),
        temperatureC: buildFieldSchema('temperatureC', options).pipe(measurementSchema.shape.temperatureC),
    });
}

export function toggleMinusSign(text: string): string {
    return MINUS_SIGN_PATTERN.test(text) ? text.replace(MINUS_SIGN_PATTERN, '') : `-${text.trim()}`;
}
