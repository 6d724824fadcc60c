import type {EpochMs} from './fields';

export const NOTIFICATION_TYPES = [
    'donation_nearby',
    'matched',
    'assigned',
    'picked_up',
    'delivered',
    'cancelled',
    'expiring',
    'plan_changed',
    'needs_attention',
    'pickup_reminder',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** `notifications/{id}`. The texts never name a home's donor or address. */
export interface Notification {
    id: string;
    userId: string;
    donationId: string | null;
    type: NotificationType;
    title: string;
    body: string;
    readAt: EpochMs | null;
    createdAt: EpochMs;
}
