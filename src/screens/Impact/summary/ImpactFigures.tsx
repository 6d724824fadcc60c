import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {formatNumber, formatWeight} from '../../../domain/formatQuantity';
import {describeHeadline} from '../../../domain/records/describeHeadline';
import {formatUnweighed} from '../../../domain/records/formatImpact';
import {POUNDS_PER_MEAL} from '../../../domain/records/impactCounters';
import type {ImpactPeriod, ImpactSummary} from '../../../domain/records/summarizeImpact';
import {toKilograms} from '../../../domain/units';
import {isStaffRole} from '../../../entities/User';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {BrandCard} from '../BrandCard';
import {CategoryBreakdown} from './CategoryBreakdown';
import {MonthlyCard} from './MonthlyCard';
import {StatTiles} from './StatTiles';

export function ImpactFigures({summary, period}: {summary: ImpactSummary; period: ImpactPeriod}) {
    const {role, preferences} = useCurrentUser();
    const {unitSystem} = preferences;
    const {total, months, categories} = summary;
    const unweighed = formatUnweighed(total);
    const metricMeal = ` (${formatWeight(toKilograms(POUNDS_PER_MEAL, 'imperial'), 'metric')})`;
    const notes = [
        `A meal is ${formatNumber(POUNDS_PER_MEAL)} lb${unitSystem === 'metric' ? metricMeal : ''} of food, the factor Feeding America uses.`,
        'Only delivered food with a weight counts as meals.',
        isStaffRole(role) && 'On time means picked up by the end of the pickup window.',
    ];

    return (
        <>
            <BrandCard {...describeHeadline(total, period, role, unitSystem)} />
            <StatTiles impact={total} />
            {total.mealCount > 0 && unweighed !== '' && (
                <RowGroup>
                    <ListRow
                        icon="package-variant-closed"
                        title={`Plus ${unweighed}`}
                        subtitle="Not weighed, so counted separately"
                    />
                </RowGroup>
            )}
            <MonthlyCard months={months} />
            <Text variant="caption" tone="secondary">
                {notes.filter(Boolean).join(' ')}
            </Text>
            {categories.length > 0 && (
                <>
                    <SectionHeader title="By category" />
                    <CategoryBreakdown categories={categories} totalWeightKg={total.weightKg} />
                </>
            )}
        </>
    );
}
