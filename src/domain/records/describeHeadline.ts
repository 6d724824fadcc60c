import type {Role, UnitSystem} from '../../entities/User';
import {formatCount} from '../formatQuantity';
import {formatAmounts, formatDeliveryCount, formatRoundedWeight} from './formatImpact';
import type {Impact} from './impactCounters';
import type {ImpactPeriod} from './summarizeImpact';

const ROLE_PHRASES: Record<Role, string> = {
    donor: 'you gave',
    driver: 'you delivered',
    npo_admin: 'you received',
    npo_member: 'you received',
};

const PERIOD_PHRASES: Record<ImpactPeriod, string> = {
    month: 'this month',
    year: 'this year',
    twelveMonths: 'in 12 months',
};

/** Meals are derived from weight alone, so without a weight the headline counts deliveries. */
export function describeHeadline(impact: Impact, period: ImpactPeriod, role: Role, unitSystem: UnitSystem) {
    const {deliveryCount, mealCount, weightKg} = impact;
    const context = `${ROLE_PHRASES[role]} ${PERIOD_PHRASES[period]}`;
    if (deliveryCount === 0) {
        return {headline: 'A fresh start', caption: `Nothing delivered ${PERIOD_PHRASES[period]} yet`};
    }
    if (mealCount === 0) {
        const amounts = formatAmounts(impact, unitSystem, formatRoundedWeight);
        return {headline: formatDeliveryCount(deliveryCount), caption: `${PERIOD_PHRASES[period]}: ${amounts}`};
    }
    return {
        headline: formatCount(mealCount, 'meal'),
        caption: `from ${formatRoundedWeight(weightKg, unitSystem)} ${context}`,
    };
}
