import {View} from 'react-native';
import {CategoryTile} from '../../components/CategoryTile';
import {Stack} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import type {DriverStop} from '../../domain/applyQueueEntries';
import {formatPickupDeadline, formatStopOutcome, isPickupLate, STOP_KIND_LABELS} from '../../domain/formatStop';
import type {EpochMs} from '../../entities/fields';
import {screenStyles} from '../../styles/screenStyles';
import {QueuedTag} from './QueuedTag';
import {StopBadge} from './StopBadge';

interface StopHeaderProps {
    stop: DriverStop;
    stopNumber: number;
    now: EpochMs;
}

function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function CompactStopHeader({
    stop,
    stopNumber,
    now,
    hasCancellationRequest,
}: StopHeaderProps & {hasCancellationRequest: boolean}) {
    const isNarrow = useIsNarrowLayout();
    const isPending = stop.status === 'pending';
    const isLate = isPickupLate(stop, now);
    const queuedTag = stop.queuedEntryId ? <QueuedTag /> : null;

    return (
        <>
            <StopBadge stopNumber={stopNumber} status={stop.status} />
            <Stack gap="xs" style={screenStyles.fill}>
                <View>
                    <Text variant="cardTitle" numberOfLines={2}>
                        {isPending || stop.kind === 'pickup' ? stop.name : stop.donation.title}
                    </Text>
                    <Text variant="caption" tone="secondary" numberOfLines={2}>
                        {isPending
                            ? `${STOP_KIND_LABELS[stop.kind]} · ${stop.donation.title}`
                            : formatStopOutcome(stop, stop.donation.timeZone)}
                    </Text>
                    {isPending && stop.kind === 'pickup' && (
                        <Text variant="captionStrong" tone={isLate ? 'error' : 'primary'}>
                            {capitalizeText(formatPickupDeadline(stop, now))}
                        </Text>
                    )}
                </View>
                {hasCancellationRequest && <Tag label="Donor asked to cancel" tone="error" icon="alert-outline" />}
                {isNarrow && queuedTag}
            </Stack>
            {!isNarrow && queuedTag}
        </>
    );
}

export function ExpandedStopHeader({
    stop,
    stopNumber,
    now,
    isNext,
    hasTile,
}: StopHeaderProps & {isNext: boolean; hasTile: boolean}) {
    const isNarrow = useIsNarrowLayout();
    const eyebrowParts = [
        isNext ? 'Next' : `Stop ${stopNumber}`,
        STOP_KIND_LABELS[stop.kind],
        ...(stop.kind === 'pickup' ? [formatPickupDeadline(stop, now)] : []),
    ];

    return (
        <>
            <View style={screenStyles.fill}>
                <Text variant="label" tone={isPickupLate(stop, now) ? 'error' : 'primary'}>
                    {eyebrowParts.join(' · ')}
                </Text>
                <Text variant="headline">{stop.name}</Text>
                <Text>{stop.address.text}</Text>
            </View>
            {hasTile && !isNarrow && <CategoryTile category={stop.donation.category} size={56} />}
        </>
    );
}
