import type {Delivery} from '../../entities/Delivery';
import type {QuantityUnit} from '../../entities/Donation';
import {COUNTER_NAMES, type ImpactCounters, type StoredCounters} from '../../entities/ImpactTotals';
import {fromKilograms} from '../units';

/** Feeding America's factor. */
export const POUNDS_PER_MEAL = 1.2;

const MG_PER_KG = 1_000_000;
const THOUSANDTHS_PER_UNIT = 1000;

/** Counters in the units that people read. `servings` and `boxes` are those without a weight. */
export interface Impact {
    deliveryCount: number;
    onTimeCount: number;
    weightKg: number;
    mealCount: number;
    servings: number;
    boxes: number;
}

export function countDelivery({isOnTime, weightKg, quantity, unit}: Delivery): ImpactCounters {
    const countUnweighed = (countedUnit: QuantityUnit) =>
        weightKg === null && unit === countedUnit ? Math.round(quantity * THOUSANDTHS_PER_UNIT) : 0;
    return {
        deliveryCount: 1,
        onTimeCount: isOnTime ? 1 : 0,
        weightMg: Math.round((weightKg ?? 0) * MG_PER_KG),
        milliServings: countUnweighed('servings'),
        milliBoxes: countUnweighed('boxes'),
    };
}

export function sumCounters(countersList: readonly StoredCounters[]): Impact {
    const total = Object.fromEntries(
        COUNTER_NAMES.map(name => [name, countersList.reduce((sum, counters) => sum + (counters[name] ?? 0), 0)]),
    ) as ImpactCounters;
    const weightKg = total.weightMg / MG_PER_KG;
    return {
        deliveryCount: total.deliveryCount,
        onTimeCount: total.onTimeCount,
        weightKg,
        mealCount: Math.round(fromKilograms(weightKg, 'imperial') / POUNDS_PER_MEAL),
        servings: total.milliServings / THOUSANDTHS_PER_UNIT,
        boxes: total.milliBoxes / THOUSANDTHS_PER_UNIT,
    };
}

/** Uses the server's counters, so that a receipt and an export agree with the Impact tab. */
export function sumDeliveries(deliveries: readonly Delivery[]): Impact {
    return sumCounters(deliveries.map(countDelivery));
}
