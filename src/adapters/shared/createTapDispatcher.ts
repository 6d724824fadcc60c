import type {LocalNotificationData} from '../LocalNotificationAdapter';

type TapListener = (data: LocalNotificationData) => void;

/** Delivers notification taps, and holds the latest one while there is no listener. */
export function createTapDispatcher() {
    const listeners = new Set<TapListener>();
    let pendingData: LocalNotificationData | null = null;

    function dispatchTap(data: LocalNotificationData): void {
        pendingData = listeners.size === 0 ? data : null;
        listeners.forEach(listener => listener(data));
    }

    function subscribeToTaps(listener: TapListener): () => void {
        listeners.add(listener);
        if (pendingData) {
            dispatchTap(pendingData);
        }
        return () => {
            listeners.delete(listener);
        };
    }

    return {dispatchTap, subscribeToTaps};
}
