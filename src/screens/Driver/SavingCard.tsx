import {Card} from '../../components/Card';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatDistance} from '../../domain/formatQuantity';
import {listRouteSavings} from '../../domain/listRouteSavings';
import type {StopOrderSuggestion} from '../../domain/routePlanning/RoutePlan';
import {useCurrentUser} from '../../hooks/useCurrentUser';

export function SavingCard({suggestion}: {suggestion: StopOrderSuggestion}) {
    const {unitSystem} = useCurrentUser().preferences;
    const {isImprovement, currentSchedule, suggestedSchedule} = suggestion;
    const [mainSaving = 'A slightly better order', ...otherSavings] = listRouteSavings(suggestion, unitSystem);
    const currentDistance = formatDistance(currentSchedule.distanceKm, unitSystem);
    const suggestedDistance = formatDistance(suggestedSchedule.distanceKm, unitSystem);

    return (
        <Card variant="brand">
            <Stack gap="xs">
                <Text role="heading" variant="headline" tone="onBrand">
                    {isImprovement ? mainSaving : 'This order is already the best'}
                </Text>
                {otherSavings.map(saving => (
                    <Text key={saving} variant="bodyStrong" tone="onBrand">
                        {saving}
                    </Text>
                ))}
                <Text tone="onBrandSecondary">
                    {suggestedDistance === currentDistance
                        ? `About ${currentDistance} in all.`
                        : `About ${suggestedDistance} in all, instead of ${currentDistance}.`}
                </Text>
            </Stack>
        </Card>
    );
}
