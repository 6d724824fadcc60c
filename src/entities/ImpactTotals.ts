import type {DeliveryParties} from './Delivery';
import type {FoodCategory} from './Donation';
import type {IsoMonth} from './fields';

export const COUNTER_NAMES = ['deliveryCount', 'onTimeCount', 'weightMg', 'milliServings', 'milliBoxes'] as const;

/**
 * Integers, so that increments and corrections add up exactly. `milliServings` and `milliBoxes` are thousandths, and
 * count only food without a weight.
 */
export type ImpactCounters = Record<(typeof COUNTER_NAMES)[number], number>;

/** A counter that was never incremented is absent. */
export type StoredCounters = Partial<ImpactCounters>;

/** `impactTotals/{ownerId}_{month}`. The owner is a donor, a driver or an organization. */
export interface ImpactTotals {
    id: string;
    ownerId: string;
    month: IsoMonth;
    categories: Partial<Record<FoodCategory, StoredCounters>>;
}

/** `yearlyTotals/{orgId}_{donorReference}_{year}`: what one donor gave one organization. It lists the yearly summaries. */
export interface YearlyTotals extends DeliveryParties {
    id: string;
    year: number;
    counters: StoredCounters;
}
