import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, CARD_PADDING} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import type {DriverStop} from '../../domain/applyQueueEntries';
import type {Donation} from '../../entities/Donation';
import type {EpochMs} from '../../entities/fields';
import {useNavigation} from '../../navigation/useNavigation';
import {sizes, spacing} from '../../styles/tokens';
import {MoveButtons} from './MoveButtons';
import {ProofPreview} from './ProofPreview';
import {StopActions} from './StopActions';
import {StopDetails} from './StopDetails';
import {CompactStopHeader, ExpandedStopHeader} from './StopHeader';

interface StopCardProps {
    routeId: string;
    stop: DriverStop;
    donation: Donation | undefined;
    index: number;
    stopCount: number;
    now: EpochMs;
    isNext: boolean;
    isWorkable: boolean;
    isExpanded: boolean;
    isDragging: boolean;
    onExpandedChange: (stop: DriverStop, isExpanded: boolean) => void;
    /** `onDragStart` and `onMove` are present while the route is Planned. */
    onDragStart?: () => void;
    onMove?: (fromIndex: number, toIndex: number) => void;
}

export const StopCard = memo(function StopCard(props: StopCardProps) {
    const {routeId, stop, donation, index, now, isNext, isExpanded, onExpandedChange, onDragStart, onMove} = props;
    const {open} = useNavigation();
    const isPending = stop.status === 'pending';
    const headerProps = {stop, stopNumber: index + 1, now};
    // A failed pickup is no longer the driver's donation, so the driver cannot read it.
    const hasDetails = !(stop.kind === 'pickup' && stop.status === 'failed');

    function moveToIndex(toIndex: number) {
        // The first stop is expanded by default, and its buttons must stay under the finger when it moves down.
        onExpandedChange(stop, true);
        onMove?.(index, toIndex);
    }

    return (
        <Card testID={`stop-${index + 1}`} isHighlighted={isNext || props.isDragging} contentStyle={styles.content}>
            <View style={styles.headerRow}>
                <Touchable
                    aria-expanded={isExpanded}
                    onPress={() => onExpandedChange(stop, !isExpanded)}
                    onLongPress={onDragStart}
                    style={[
                        styles.header,
                        onDragStart && styles.headerBesideHandle,
                        isExpanded && styles.headerAboveBody,
                    ]}>
                    {isExpanded && isPending ? (
                        <ExpandedStopHeader {...headerProps} isNext={isNext} hasTile={!onDragStart} />
                    ) : (
                        <CompactStopHeader
                            {...headerProps}
                            hasCancellationRequest={
                                isPending && stop.kind === 'pickup' && Boolean(donation?.cancellationRequest)
                            }
                        />
                    )}
                </Touchable>
                {onDragStart && (
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        testID="drag-handle"
                        onPressIn={onDragStart}
                        style={styles.handle}>
                        <Icon name="drag-horizontal-variant" size={24} tone="secondary" />
                    </Pressable>
                )}
            </View>
            {isExpanded && isPending && (
                <Stack gap="sm" style={styles.body}>
                    <StopDetails stop={stop} donation={donation} />
                    <StopActions
                        routeId={routeId}
                        stop={stop}
                        isWorkable={props.isWorkable}
                        isPrimary={isNext && !onMove}
                    />
                    {onMove && <MoveButtons index={index} stopCount={props.stopCount} onMove={moveToIndex} />}
                </Stack>
            )}
            {isExpanded && !isPending && (
                <Stack gap="sm" style={styles.body}>
                    <ProofPreview note={stop.note} entryId={stop.queuedEntryId} photoId={stop.photoUrl} />
                    {hasDetails && (
                        <Button
                            label="Donation details"
                            variant="text"
                            isCompact
                            onPress={() => open('Donation/Detail', {donationId: stop.donationId})}
                        />
                    )}
                </Stack>
            )}
        </Card>
    );
});

const styles = StyleSheet.create({
    content: {padding: 0, gap: 0},
    headerRow: {flexDirection: 'row'},
    header: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: CARD_PADDING},
    headerBesideHandle: {paddingRight: 0},
    headerAboveBody: {paddingBottom: spacing.sm},
    handle: {alignItems: 'center', justifyContent: 'center', width: sizes.control},
    body: {paddingHorizontal: CARD_PADDING, paddingBottom: spacing.sm},
});
