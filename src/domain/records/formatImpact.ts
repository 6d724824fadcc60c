import type {UnitSystem} from '../../entities/User';
import {formatCount, formatNumber, formatQuantity, formatWeight} from '../formatQuantity';
import {fromKilograms, WEIGHT_UNIT_LABELS} from '../units';
import type {Impact} from './impactCounters';

const MIN_WHOLE_WEIGHT = 100;

/** "224 kg" or "12.5 kg", for a headline. Receipts and exports keep two decimals. */
export function formatRoundedWeight(weightKg: number, unitSystem: UnitSystem): string {
    const weight = fromKilograms(weightKg, unitSystem);
    const decimalCount = weight >= MIN_WHOLE_WEIGHT ? 0 : weight >= 1 ? 1 : 2;
    return `${formatNumber(Number(weight.toFixed(decimalCount)))} ${WEIGHT_UNIT_LABELS[unitSystem]}`;
}

export function formatDeliveryCount(deliveryCount: number): string {
    return formatCount(deliveryCount, 'delivery', 'deliveries');
}

/** "40 servings and 3 boxes", or empty when all food has a weight. */
export function formatUnweighed(impact: Impact): string {
    return (['servings', 'boxes'] as const)
        .filter(unit => impact[unit] > 0)
        .map(unit => formatQuantity(impact[unit], unit, 'metric'))
        .join(' and ');
}

/** "10 kg, plus 3 boxes not weighed". Without any weighed food it states no weight, because zero would be false. */
export function formatAmounts(impact: Impact, unitSystem: UnitSystem, formatWeightText = formatWeight): string {
    const weight = formatWeightText(impact.weightKg, unitSystem);
    const unweighed = formatUnweighed(impact);
    if (unweighed === '') {
        return weight;
    }
    return impact.weightKg > 0 ? `${weight}, plus ${unweighed} not weighed` : `${unweighed}, not weighed`;
}

/** Rounds down, so that "100%" means every pickup. `impact` has at least one delivery. */
export function formatOnTimeShare({onTimeCount, deliveryCount}: Impact): string {
    return `${Math.floor((100 * onTimeCount) / deliveryCount)}%`;
}

/** "3 deliveries · 10 kg, plus 3 boxes not weighed" */
export function formatImpact(impact: Impact, unitSystem: UnitSystem): string {
    return `${formatDeliveryCount(impact.deliveryCount)} · ${formatAmounts(impact, unitSystem, formatRoundedWeight)}`;
}
