import type {QuantityUnit} from '../entities/Donation';
import type {Measurement} from '../entities/Measurement';
import type {UnitSystem} from '../entities/User';
import {formatQuantity, formatTemperature, formatWeight} from './formatQuantity';

/** "12 boxes · 30 kg · 4 °C". The quantity is left out when its `unit` is unknown. */
export function formatMeasurement(
    measurement: Measurement | null,
    unit: QuantityUnit | undefined,
    unitSystem: UnitSystem,
): string {
    const {quantity = null, weightKg = null, temperatureC = null} = measurement ?? {};
    return [
        quantity !== null && unit && formatQuantity(quantity, unit, unitSystem),
        weightKg !== null && formatWeight(weightKg, unitSystem),
        temperatureC !== null && formatTemperature(temperatureC, unitSystem),
    ]
        .filter(Boolean)
        .join(' · ');
}
