import {type ReactElement, useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {type RenderItemParams} from 'react-native-draggable-flatlist';
import {Button} from '../../components/Button';
import {EntryAnimation} from '../../components/EntryAnimation';
import {IconText} from '../../components/IconText';
import {Stack} from '../../components/Stack';
import type {DriverRoute, DriverStop} from '../../domain/applyQueueEntries';
import {isStopPending, isStopWorkable} from '../../domain/routeStops';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useNow} from '../../hooks/useNow';
import {buildDriverDonationsQuery} from '../../services/queries/donationQueries';
import {screenStyles} from '../../styles/screenStyles';
import {spacing} from '../../styles/tokens';
import {SpringBack} from './SpringBack';
import {StopCard} from './StopCard';
import {useDragActivation} from './useDragActivation';
import {useScrollToNextStop} from './useScrollToNextStop';
import {useStopOrder} from './useStopOrder';

const DROP_ANIMATION_CONFIG = {stiffness: 400, damping: 30, mass: 0.5, energyThreshold: 1e-4};
const MIN_HIDDEN_STOP_COUNT = 2;

interface StopListProps {
    route: DriverRoute;
    renderHeader: (stops: DriverStop[]) => ReactElement;
    footer: ReactElement;
}

export function StopList({route, renderHeader, footer}: StopListProps) {
    const now = useNow();
    const {stops, rejectedMove, moveStopToIndex} = useStopOrder(route);
    const {items: donations} = useLiveQuery(buildDriverDonationsQuery(route.orgId, route.driverId));
    const [expansionsByKey, setExpansionsByKey] = useState<Record<string, boolean>>({});
    const [isHistoryVisible, setIsHistoryVisible] = useState(false);
    const isPlanned = route.status === 'planned';
    const {activationDistance, beginDrag, endDrag} = useDragActivation(stops, isPlanned);
    const nextIndex = stops.findIndex(isStopPending);
    // Only the latest finished stop stays above the next one, which is therefore on screen all day.
    const hiddenCount = !isHistoryVisible && nextIndex - 1 >= MIN_HIDDEN_STOP_COUNT ? nextIndex - 1 : 0;
    const hiddenQueuedCount = stops.slice(0, hiddenCount).filter(stop => stop.queuedEntryId).length;
    const finishedCount = stops.filter(stop => !isStopPending(stop)).length;
    const progressKey = `${route.status}:${finishedCount}`;
    const listRef = useScrollToNextStop(progressKey, nextIndex - hiddenCount);

    // A manual expansion lasts until the route progresses, so that each next stop starts expanded.
    const setStopExpanded = useCallback(
        (stop: DriverStop, isExpanded: boolean) => {
            setExpansionsByKey(expansions => ({...expansions, [`${progressKey}:${stop.id}`]: isExpanded}));
        },
        [progressKey],
    );

    function renderStop({item: stop, drag, isActive}: RenderItemParams<DriverStop>) {
        const index = stops.indexOf(stop);
        return (
            <EntryAnimation style={styles.item}>
                <SpringBack move={rejectedMove?.stopId === stop.id ? rejectedMove : null}>
                    <StopCard
                        routeId={route.id}
                        stop={stop}
                        donation={donations?.find(donation => donation.id === stop.donationId)}
                        index={index}
                        stopCount={stops.length}
                        now={now}
                        isNext={index === nextIndex}
                        isWorkable={isStopWorkable(stop, stops)}
                        isExpanded={expansionsByKey[`${progressKey}:${stop.id}`] ?? index === nextIndex}
                        isDragging={isActive}
                        onExpandedChange={setStopExpanded}
                        onDragStart={isPlanned ? drag : undefined}
                        onMove={isPlanned ? moveStopToIndex : undefined}
                    />
                </SpringBack>
            </EntryAnimation>
        );
    }

    return (
        <DraggableFlatList
            ref={listRef}
            data={stops.slice(hiddenCount)}
            keyExtractor={stop => stop.id}
            renderItem={renderStop}
            onDragBegin={beginDrag}
            onDragEnd={({from, to}) => {
                endDrag();
                moveStopToIndex(from, to);
            }}
            onScrollToIndexFailed={() => listRef.current?.scrollToOffset({offset: 0})}
            activationDistance={activationDistance}
            animationConfig={DROP_ANIMATION_CONFIG}
            containerStyle={screenStyles.fill}
            contentContainerStyle={[screenStyles.content, styles.content]}
            ListHeaderComponent={
                <Stack style={styles.item}>
                    {renderHeader(stops)}
                    {isPlanned && <IconText text="Drag to reorder, or tap a stop to see more." />}
                    {hiddenCount > 0 && (
                        <Button
                            label={`Show ${hiddenCount} earlier stops${hiddenQueuedCount > 0 ? ` (${hiddenQueuedCount} queued)` : ''}`}
                            icon="chevron-down"
                            variant="secondaryText"
                            isCompact
                            onPress={() => setIsHistoryVisible(true)}
                        />
                    )}
                </Stack>
            }
            ListFooterComponent={footer}
        />
    );
}

const styles = StyleSheet.create({
    // The list measures its cells to animate a drag, and would not count a gap between them.
    content: {gap: 0},
    item: {paddingBottom: spacing.md},
});
