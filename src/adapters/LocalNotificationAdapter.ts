import type {PermissionAdapter} from './PermissionAdapter';

export type LocalNotificationData = Record<string, string>;

export interface LocalNotification {
    /** Showing or scheduling an id again replaces the earlier notification. */
    id: string;
    title: string;
    body: string;
    /** Handed to the tap listener. */
    data: LocalNotificationData;
}

export interface LocalNotificationAdapter extends PermissionAdapter {
    show(notification: LocalNotification): Promise<void>;
    /** Fires at `fireAt` (epoch milliseconds, in the future), also while the app is closed. */
    schedule(notification: LocalNotification, fireAt: number): Promise<void>;
    /** Removes the notification whether it is scheduled or already shown. */
    cancel(id: string): Promise<void>;
    /** Removes every scheduled and shown notification. */
    cancelAll(): Promise<void>;
    listScheduledIds(): Promise<string[]>;
    /**
     * Returns the unsubscribe function. A tap that happened without a listener, such as the one that launched the app,
     * is delivered once to the next listener.
     */
    subscribeToTaps(listener: (data: LocalNotificationData) => void): () => void;
}
