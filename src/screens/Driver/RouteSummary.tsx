import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import type {DriverStop} from '../../domain/applyQueueEntries';
import {formatCount} from '../../domain/formatQuantity';
import {useOrganization} from '../../hooks/useOrganization';
import {screenStyles} from '../../styles/screenStyles';
import {useExternalLinks} from '../shared/useExternalLinks';

/** The result of a completed route. */
export function RouteSummary({stops}: {stops: DriverStop[]}) {
    const {item: organization} = useOrganization();
    const {callPhone} = useExternalLinks();
    const deliveredStops = stops.filter(stop => stop.kind === 'dropoff' && stop.status === 'done');
    const failedStops = stops.filter(stop => stop.status === 'failed');
    const queuedCount = stops.filter(stop => stop.queuedEntryId).length;
    const hasUndeliveredFood = failedStops.some(
        ({kind, donationId}) => kind === 'dropoff' && !deliveredStops.some(stop => stop.donationId === donationId),
    );
    const totals = [
        formatCount(deliveredStops.length, 'delivery', 'deliveries'),
        ...(failedStops.length > 0 ? [`${formatCount(failedStops.length, 'issue')} reported`] : []),
    ];

    return (
        <>
            <Card variant="brand">
                <Row>
                    <View style={screenStyles.fill}>
                        <Text role="heading" variant="label" tone="onBrandSecondary">
                            Route complete
                        </Text>
                        <Text variant="headline" tone="onBrand">
                            {totals.join(' · ')}
                        </Text>
                        <Text tone="onBrandSecondary">
                            {queuedCount > 0
                                ? `${formatCount(queuedCount, 'stop')} still to send. Keep Gleanway open once you have signal.`
                                : 'Your team has every update. Thank you for driving.'}
                        </Text>
                    </View>
                    <Icon name="flag-checkered" size={40} tone="accent" />
                </Row>
            </Card>
            {hasUndeliveredFood && organization && (
                <Notice
                    tone="warning"
                    message="A dropoff didn’t work out. If you still have the food, ask your team where it should go."
                    action={{label: `Call ${organization.name}`, onPress: () => callPhone(organization.phone)}}
                />
            )}
        </>
    );
}
