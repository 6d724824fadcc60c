import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card, CARD_PADDING} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {formatCount} from '../../../domain/formatQuantity';
import type {EpochMs} from '../../../entities/fields';
import type {Member} from '../../../entities/Organization';
import type {Route, RouteStatus} from '../../../entities/Route';
import {useNavigation} from '../../../navigation/useNavigation';
import type {Tone} from '../../../styles/colors';
import {spacing} from '../../../styles/tokens';
import {useExternalLinks} from '../../shared/useExternalLinks';
import {CardActions} from '../CardActions';
import {RouteProgress} from './RouteProgress';
import {RouteStopRow} from './RouteStopRow';

const STATUS_TAGS: Record<RouteStatus, {label: string; tone: Tone}> = {
    planned: {label: 'Planned', tone: 'violet'},
    active: {label: 'On the road', tone: 'orange'},
    completed: {label: 'Completed', tone: 'success'},
};

interface RouteCardProps {
    route: Route;
    /** Undefined when the driver has left the team. */
    driver: Member | undefined;
    now: EpochMs;
}

export const RouteCard = memo(function RouteCard({route, driver, now}: RouteCardProps) {
    const {open} = useNavigation();
    const {callPhone} = useExternalLinks();
    const isLargeText = useIsLargeText();
    const [isExpanded, setIsExpanded] = useState(false);
    const driverName = driver?.displayName ?? 'Former driver';
    const pendingStops = route.stops.filter(stop => stop.status === 'pending');
    const finishedCount = route.stops.length - pendingStops.length;
    const listedStops = isExpanded ? route.stops : pendingStops.slice(0, 1);
    const canReorder = route.status === 'planned' && route.donationIds.length > 1;

    const toggleStops = {label: isExpanded ? 'Hide stops' : 'All stops', onPress: () => setIsExpanded(!isExpanded)};
    const suggestOrder = {label: 'Suggest best order', onPress: () => open('Driver/SuggestOrder', {routeId: route.id})};

    return (
        <Card>
            <Row>
                {!isLargeText && <Avatar name={driver?.displayName ?? ''} />}
                <View style={styles.texts}>
                    <Text role="heading" variant="cardTitle">
                        {driverName}
                    </Text>
                    <Row gap="sm" shouldWrap>
                        <Tag {...STATUS_TAGS[route.status]} />
                        <Text variant="caption" tone="secondary">
                            {finishedCount} of {formatCount(route.stops.length, 'stop')}
                        </Text>
                    </Row>
                </View>
                {driver && (
                    <IconButton
                        icon="phone"
                        accessibilityLabel={`Call ${driverName}`}
                        onPress={() => callPhone(driver.phone)}
                    />
                )}
            </Row>
            <RouteProgress stops={route.stops} />
            <View style={styles.stops}>
                {listedStops.map(stop => (
                    <RouteStopRow key={stop.id} stop={stop} now={now} />
                ))}
            </View>
            <CardActions
                subject={driverName}
                action={canReorder ? suggestOrder : toggleStops}
                secondaryAction={canReorder ? toggleStops : undefined}
            />
        </Card>
    );
});

const styles = StyleSheet.create({
    texts: {flex: 1, gap: spacing.xs},
    stops: {marginHorizontal: -CARD_PADDING, marginVertical: -spacing.sm},
});
