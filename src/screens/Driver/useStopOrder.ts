import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useToast} from '../../components/useToast';
import type {DriverRoute} from '../../domain/applyQueueEntries';
import {SECOND_MS} from '../../domain/durations';
import {moveStop, sortStops} from '../../domain/routeStops';
import {DROPOFF_BEFORE_PICKUP_MESSAGE, validateStopOrder} from '../../domain/validateStopOrder';
import {useIsOffline} from '../../hooks/useIsOffline';
import {durationsMs} from '../../styles/tokens';
import {useOperationWithToast} from '../shared/useOperationWithToast';

const OFFLINE_REORDER_MESSAGE = 'Changing the order needs a connection. You can still open any stop and do it.';

/** How long a saved order stays on screen for the listener to deliver it. */
const LISTENER_DELAY_MS = 3 * SECOND_MS;

export interface RejectedMove {
    stopId: string;
    /** 1 if the stop was moved down, -1 if up. */
    direction: number;
}

interface DraftOrder {
    stopIds: string[];
    move: RejectedMove;
    status: 'saving' | 'saved' | 'rejected';
}

/**
 * Shows a move at once and saves it. A rejected move is shown briefly too, because the draggable list resets its
 * cells only when its data changes.
 */
export function useStopOrder(route: DriverRoute) {
    const showToast = useToast();
    const isOffline = useIsOffline();
    const {run} = useOperationWithToast('reorderStops');
    const [draft, setDraft] = useState<DraftOrder | null>(null);
    const [rejectedMove, setRejectedMove] = useState<RejectedMove | null>(null);
    const lastSave = useRef<Promise<unknown>>(Promise.resolve());
    const draftStopIds = draft?.stopIds;
    const stops = useMemo(
        () => (draftStopIds ? sortStops(route.stops, draftStopIds) : route.stops),
        [route.stops, draftStopIds],
    );

    useEffect(() => {
        if (!draft || draft.status === 'saving') {
            return;
        }
        const isRejected = draft.status === 'rejected';
        const timer = setTimeout(
            () => {
                setDraft(null);
                setRejectedMove(isRejected ? draft.move : null);
            },
            isRejected ? durationsMs.short : LISTENER_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, [draft]);

    const moveStopToIndex = useCallback(
        (fromIndex: number, toIndex: number) => {
            const movedStop = stops[fromIndex];
            if (!movedStop || fromIndex === toIndex) {
                return;
            }
            const movedStops = moveStop(stops, fromIndex, toIndex);
            const stopIds = movedStops.map(stop => stop.id);
            const move = {stopId: movedStop.id, direction: Math.sign(toIndex - fromIndex)};
            const isValid = validateStopOrder(movedStops).isValid;
            if (!isValid || isOffline) {
                setDraft({stopIds, move, status: 'rejected'});
                showToast(isValid ? OFFLINE_REORDER_MESSAGE : DROPOFF_BEFORE_PICKUP_MESSAGE, {tone: 'error'});
                return;
            }

            setDraft({stopIds, move, status: 'saving'});
            // Requests are sequential, so that the server ends with the last order.
            lastSave.current = lastSave.current.then(async () => {
                const status = (await run({routeId: route.id, stopIds})) ? 'saved' : 'rejected';
                setDraft(current => (current?.stopIds === stopIds ? {...current, status} : current));
            });
        },
        [stops, isOffline, route.id, run, showToast],
    );

    return {stops, rejectedMove, moveStopToIndex};
}
