import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {MINUTE_MS} from '../../domain/durations';
import {STOP_KIND_LABELS} from '../../domain/formatStop';
import {formatDuration, formatTime} from '../../domain/formatTime';
import type {StopEstimate} from '../../domain/routePlanning/RoutePlan';
import {MAX_COLD_MINUTES} from '../../domain/routePlanning/travelModel';
import type {Stop} from '../../entities/Route';
import {screenStyles} from '../../styles/screenStyles';
import {StopBadge} from './StopBadge';

interface ArrivalRowProps {
    stop: Stop;
    stopNumber: number;
    estimate: StopEstimate;
}

export function ArrivalRow({stop, stopNumber, estimate}: ArrivalRowProps) {
    const {arrivalTime, lateMinutes, coldExcessMinutes} = estimate;
    const {timeZone, title} = stop.donation;

    return (
        <Card>
            <Row accessible>
                <StopBadge stopNumber={stopNumber} status={stop.status} />
                <Stack gap="xs" style={screenStyles.fill}>
                    <View>
                        <Text variant="cardTitle">{stop.name}</Text>
                        <Text variant="caption" tone="secondary">
                            {STOP_KIND_LABELS[stop.kind]} · {title}
                        </Text>
                        <Text variant="captionStrong" tone="primary">
                            About {formatTime(arrivalTime, timeZone)}
                        </Text>
                    </View>
                    {lateMinutes >= 1 && <Tag tone="error" label={`${formatDuration(lateMinutes * MINUTE_MS)} late`} />}
                    {coldExcessMinutes >= 1 && (
                        <Tag
                            tone="warning"
                            icon="thermometer-alert"
                            label={`On board over ${formatDuration(MAX_COLD_MINUTES * MINUTE_MS)}`}
                        />
                    )}
                </Stack>
            </Row>
        </Card>
    );
}
