import {FOOD_CATEGORIES, type FoodCategory} from '../../entities/Donation';
import type {IsoMonth} from '../../entities/fields';
import type {ImpactTotals} from '../../entities/ImpactTotals';
import {sumCounters, type Impact} from './impactCounters';
import {addMonths, getYear} from './recordDates';

export const IMPACT_MONTH_COUNT = 12;

export type ImpactPeriod = 'month' | 'year' | 'twelveMonths';

export interface MonthImpact extends Impact {
    month: IsoMonth;
    isInPeriod: boolean;
}

export interface CategoryImpact extends Impact {
    category: FoodCategory;
}

export interface ImpactSummary {
    total: Impact;
    /** The last twelve months, oldest first, whatever the period. */
    months: MonthImpact[];
    /** The categories with a delivery in the period, heaviest first. */
    categories: CategoryImpact[];
}

function sumTotals(totalsList: readonly ImpactTotals[]): Impact {
    return sumCounters(totalsList.flatMap(({categories}) => Object.values(categories)));
}

export function summarizeImpact(
    totalsList: readonly ImpactTotals[],
    currentMonth: IsoMonth,
    period: ImpactPeriod,
): ImpactSummary {
    // An organization in a zone ahead of the device can already have a delivery in the next month.
    const lastMonth = totalsList.reduce((latest, {month}) => (month > latest ? month : latest), currentMonth);
    const firstMonth = addMonths(lastMonth, 1 - IMPACT_MONTH_COUNT);
    const periodStart = {month: lastMonth, year: `${getYear(lastMonth)}-01`, twelveMonths: firstMonth}[period];
    const periodTotals = totalsList.filter(({month}) => month >= periodStart);

    return {
        total: sumTotals(periodTotals),
        months: Array.from({length: IMPACT_MONTH_COUNT}, (_, index) => addMonths(firstMonth, index)).map(month => ({
            month,
            isInPeriod: month >= periodStart,
            ...sumTotals(totalsList.filter(totals => totals.month === month)),
        })),
        categories: FOOD_CATEGORIES.map(category => ({
            category,
            ...sumCounters(periodTotals.map(({categories}) => categories[category] ?? {})),
        }))
            .filter(({deliveryCount}) => deliveryCount > 0)
            .sort((first, second) => second.weightKg - first.weightKg || second.deliveryCount - first.deliveryCount),
    };
}
