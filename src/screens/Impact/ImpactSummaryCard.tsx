import {describeHeadline} from '../../domain/records/describeHeadline';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigation} from '../../navigation/useNavigation';
import {BrandCard} from './BrandCard';
import {useImpactSummary} from './useImpactSummary';

/** This month's impact or, until the month's first delivery, that of the last twelve. It opens the Impact tab. */
export function ImpactSummaryCard() {
    const {role, preferences} = useCurrentUser();
    const {selectTab} = useNavigation();
    const {summary} = useImpactSummary('twelveMonths');
    if (!summary || summary.total.deliveryCount === 0) {
        return null;
    }

    const currentMonth = summary.months.at(-1);
    const texts = currentMonth?.deliveryCount
        ? describeHeadline(currentMonth, 'month', role, preferences.unitSystem)
        : describeHeadline(summary.total, 'twelveMonths', role, preferences.unitSystem);
    return <BrandCard {...texts} onPress={() => selectTab('Impact')} />;
}
