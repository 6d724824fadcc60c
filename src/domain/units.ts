import type {UnitSystem} from '../entities/User';

const KG_PER_POUND = 0.45359237;
const KM_PER_MILE = 1.609344;
const IMPERIAL_REGION_PATTERN = /[-_](US|LR|MM|PR|GU|VI|AS|MP)\b/i;

export const WEIGHT_UNIT_LABELS: Record<UnitSystem, string> = {metric: 'kg', imperial: 'lb'};
export const TEMPERATURE_UNIT_LABELS: Record<UnitSystem, string> = {metric: '°C', imperial: '°F'};
export const DISTANCE_UNIT_LABELS: Record<UnitSystem, string> = {metric: 'km', imperial: 'mi'};

export function getDefaultUnitSystem(locale: string): UnitSystem {
    return IMPERIAL_REGION_PATTERN.test(locale) ? 'imperial' : 'metric';
}

// Stored values are not rounded, so that 25 lb reads back as 25 lb.

export function toKilograms(weight: number, unitSystem: UnitSystem): number {
    return unitSystem === 'imperial' ? weight * KG_PER_POUND : weight;
}

export function fromKilograms(weightKg: number, unitSystem: UnitSystem): number {
    return unitSystem === 'imperial' ? weightKg / KG_PER_POUND : weightKg;
}

/** Rounds off the floating-point error, so that 39.2 °F does not exceed a limit of 4 °C. */
export function toCelsius(temperature: number, unitSystem: UnitSystem): number {
    return unitSystem === 'imperial' ? Number((((temperature - 32) * 5) / 9).toFixed(9)) : temperature;
}

export function fromCelsius(temperatureC: number, unitSystem: UnitSystem): number {
    return unitSystem === 'imperial' ? (temperatureC * 9) / 5 + 32 : temperatureC;
}

export function fromKilometers(distanceKm: number, unitSystem: UnitSystem): number {
    return unitSystem === 'imperial' ? distanceKm / KM_PER_MILE : distanceKm;
}
