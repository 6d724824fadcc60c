export type PermissionName = 'camera' | 'location' | 'notifications';

/** The localStorage keys through which a browser test controls and inspects the stand-ins. */
export const STAND_IN_KEYS = {
    /** `granted`, `denied` or `undetermined` (the default). */
    getPermissionKey: (name: PermissionName) => `standIn.permission.${name}`,
    /** The answer to the permission prompt: `granted` (the default) or `denied`. */
    getPromptResponseKey: (name: PermissionName) => `standIn.promptResponse.${name}`,
    /** JSON `{lat, lng, accuracyMeters?}`, or `unavailable`. Defaults to central Pittsburgh. */
    position: 'standIn.position',
    /** `true` makes each file write fail. */
    isStorageFull: 'standIn.isStorageFull',
    /** The system's text size as a factor, such as `2`. It is read when the page loads. */
    fontScale: 'standIn.fontScale',
    /** JSON array of URLs. */
    openedLinks: 'standIn.openedLinks',
    /** JSON array of strings. */
    sharedTexts: 'standIn.sharedTexts',
    /** JSON array of `LocalNotification`. */
    shownNotifications: 'standIn.shownNotifications',
    /** JSON array of `LocalNotification` with `fireAt`. */
    scheduledNotifications: 'standIn.scheduledNotifications',
} as const;

/** Dispatch this `CustomEvent` on `window`, with a notification's `data` as `detail`, to tap the notification. */
export const NOTIFICATION_TAP_EVENT = 'standIn.notificationTap';

/** Dispatch this `CustomEvent` on `window`, with `{name, props}` as `detail`, to open a screen. */
export const OPEN_SCREEN_EVENT = 'standIn.openScreen';

/** `pending` and `failed` give every query that status and no items. `renderError` makes every screen throw. */
export type ScreenFault = 'pending' | 'failed' | 'renderError';

/** Dispatch this `CustomEvent` on `window`, with a `ScreenFault` or null as `detail`. */
export const SCREEN_FAULT_EVENT = 'standIn.screenFault';
