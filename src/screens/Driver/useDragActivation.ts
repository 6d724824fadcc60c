import {useState} from 'react';
import type {Stop} from '../../entities/Route';

/** The pan gesture competes with scrolling: it has to lose unless a stop is held, and win once one is. */
const ACTIVATION_DISTANCES = {disabled: 10_000, idle: 24, dragging: 1};

/** The distance after which the draggable list's pan gesture activates, with the handlers that track a drag. */
export function useDragActivation(stops: readonly Stop[], isEnabled: boolean) {
    // The list cancels a drag without calling `onDragEnd` when its data changes, so a drag belongs to one order.
    const orderKey = stops.map(stop => stop.id).join();
    const [draggedOrderKey, setDraggedOrderKey] = useState<string | null>(null);
    const dragState = draggedOrderKey === orderKey ? 'dragging' : 'idle';

    return {
        activationDistance: ACTIVATION_DISTANCES[isEnabled ? dragState : 'disabled'],
        beginDrag: () => setDraggedOrderKey(orderKey),
        endDrag: () => setDraggedOrderKey(null),
    };
}
