import {StyleSheet, View} from 'react-native';
import {CategoryTile} from '../../../components/CategoryTile';
import {ROW_LAYOUT} from '../../../components/ListRow';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {CATEGORY_LABELS} from '../../../domain/labels';
import {formatDeliveryCount, formatRoundedWeight, formatUnweighed} from '../../../domain/records/formatImpact';
import type {CategoryImpact} from '../../../domain/records/summarizeImpact';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {screenStyles} from '../../../styles/screenStyles';
import {FractionBar} from '../FractionBar';

function CategoryRow({impact, totalWeightKg}: {impact: CategoryImpact; totalWeightKg: number}) {
    const {unitSystem} = useCurrentUser().preferences;
    const {category, weightKg, deliveryCount} = impact;
    const unweighed = formatUnweighed(impact);

    return (
        <View accessible style={ROW_LAYOUT}>
            <CategoryTile category={category} size={52} />
            <Stack gap="xs" style={screenStyles.fill}>
                <Row shouldWrap gap="xs" style={styles.titleLine}>
                    <Text variant="bodyStrong">{CATEGORY_LABELS[category]}</Text>
                    {weightKg > 0 && <Text variant="bodyStrong">{formatRoundedWeight(weightKg, unitSystem)}</Text>}
                </Row>
                {weightKg > 0 && <FractionBar fraction={weightKg / totalWeightKg} />}
                <Text variant="caption" tone="secondary">
                    {formatDeliveryCount(deliveryCount)}
                    {unweighed === '' ? null : ` · ${unweighed} not weighed`}
                </Text>
            </Stack>
        </View>
    );
}

export function CategoryBreakdown({categories, totalWeightKg}: {categories: CategoryImpact[]; totalWeightKg: number}) {
    return (
        <RowGroup>
            {categories.map(impact => (
                <CategoryRow key={impact.category} impact={impact} totalWeightKg={totalWeightKg} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    titleLine: {justifyContent: 'space-between'},
});
