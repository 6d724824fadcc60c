import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../domain/formatQuantity';
import {formatOnTimeShare, formatRoundedWeight} from '../../../domain/records/formatImpact';
import type {Impact} from '../../../domain/records/impactCounters';
import {isStaffRole} from '../../../entities/User';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {spacing} from '../../../styles/tokens';

function StatTile({icon, value, label}: {icon: IconName; value: string; label: string}) {
    return (
        <Card style={styles.tile}>
            <View accessible>
                <Icon name={icon} size={22} tone="primary" />
                <Text variant="headline" style={styles.value}>
                    {value}
                </Text>
                <Text variant="caption" tone="secondary">
                    {label}
                </Text>
            </View>
        </Card>
    );
}

export function StatTiles({impact}: {impact: Impact}) {
    const {role, preferences} = useCurrentUser();
    const {weightKg, deliveryCount} = impact;
    if (deliveryCount === 0 || (weightKg === 0 && !isStaffRole(role))) {
        // The headline already states the number of deliveries.
        return null;
    }

    return (
        <Row shouldWrap gap="sm" style={styles.tiles}>
            {weightKg > 0 && (
                <StatTile
                    icon="weight"
                    value={formatRoundedWeight(weightKg, preferences.unitSystem)}
                    label="Delivered"
                />
            )}
            <StatTile
                icon="truck-check-outline"
                value={formatNumber(deliveryCount)}
                label={deliveryCount === 1 ? 'Delivery' : 'Deliveries'}
            />
            {isStaffRole(role) && (
                <StatTile icon="clock-check-outline" value={formatOnTimeShare(impact)} label="On time" />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    tiles: {alignItems: 'stretch'},
    tile: {flexGrow: 1},
    value: {marginTop: spacing.xs},
});
