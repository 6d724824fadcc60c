import type {NotificationType} from '../entities/Notification';
import type {Role} from '../entities/User';

export interface NotificationSetting {
    type: NotificationType;
    title: string;
    description: string;
}

const STAFF_SETTINGS: NotificationSetting[] = [
    {type: 'donation_nearby', title: 'New donation nearby', description: 'Food is posted within your radius'},
    {type: 'expiring', title: 'Expiring soon', description: 'Unclaimed food has an hour left'},
    {type: 'needs_attention', title: 'Needs attention', description: 'No driver, a late pickup or a reported problem'},
    {type: 'plan_changed', title: 'Changes of plan', description: 'A donation or your team changes'},
    {type: 'cancelled', title: 'Cancelled', description: 'A donor withdraws food you claimed'},
    {type: 'picked_up', title: 'Picked up', description: 'A driver has the food'},
    {type: 'delivered', title: 'Delivered', description: 'The food has arrived'},
];

/** The notification types that each role receives. */
export const NOTIFICATION_SETTINGS_BY_ROLE: Record<Role, NotificationSetting[]> = {
    donor: [
        {type: 'matched', title: 'Matched', description: 'A nonprofit claims your food'},
        {type: 'assigned', title: 'Driver assigned', description: 'A pickup is arranged'},
        {type: 'picked_up', title: 'Picked up', description: 'The driver has your food'},
        {type: 'delivered', title: 'Delivered', description: 'Your food has arrived'},
        {type: 'expiring', title: 'Expiring soon', description: 'Unclaimed food has an hour left'},
        {type: 'plan_changed', title: 'Changes of plan', description: 'A pickup is delayed or a claim is released'},
        {type: 'cancelled', title: 'Cancelled', description: 'A nonprofit agrees to cancel a pickup'},
    ],
    npo_admin: STAFF_SETTINGS,
    npo_member: STAFF_SETTINGS,
    driver: [
        {type: 'assigned', title: 'New stops', description: 'A pickup is added to your route'},
        {type: 'pickup_reminder', title: 'Pickup reminders', description: 'A pickup window is about to start'},
        {type: 'plan_changed', title: 'Route changes', description: 'A stop is changed or taken off your route'},
        {type: 'cancelled', title: 'Cancelled', description: 'A donor withdraws a pickup'},
        {type: 'delivered', title: 'Delivered', description: 'Staff confirm receipt of your delivery'},
    ],
};

/** "5 of 7 on" */
export function formatNotificationSummary(role: Role, mutedTypes: NotificationType[]): string {
    const settings = NOTIFICATION_SETTINGS_BY_ROLE[role];
    return `${settings.filter(({type}) => !mutedTypes.includes(type)).length} of ${settings.length} on`;
}
