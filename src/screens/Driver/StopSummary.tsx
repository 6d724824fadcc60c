import {View} from 'react-native';
import {CategoryTile} from '../../components/CategoryTile';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {STOP_KIND_LABELS} from '../../domain/formatStop';
import type {Stop} from '../../entities/Route';
import {screenStyles} from '../../styles/screenStyles';

/** Names the stop at the top of a form. */
export function StopSummary({stop, description = stop.donation.title}: {stop: Stop; description?: string}) {
    return (
        <Row>
            <View style={screenStyles.fill}>
                <Text variant="label" tone="primary">
                    {STOP_KIND_LABELS[stop.kind]}
                </Text>
                <Text variant="headline">{stop.name}</Text>
                <Text tone="secondary">{description}</Text>
            </View>
            <CategoryTile category={stop.donation.category} size={64} />
        </Row>
    );
}
