import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AndroidStyle,
    AuthorizationStatus,
    type Event,
    EventType,
    type Notification,
    TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {lightColors} from '../../styles/colors';
import type {LocalNotification, LocalNotificationAdapter, LocalNotificationData} from '../LocalNotificationAdapter';
import type {PermissionStatus} from '../PermissionStatus';
import {createTapDispatcher} from '../shared/createTapDispatcher';

const UPDATES_CHANNEL = {id: 'updates', name: 'Donation updates'};
const REMINDERS_CHANNEL = {id: 'reminders', name: 'Pickup reminders'};
const DUPLICATE_TAP_WINDOW_MS = 5000;

async function buildNotification(
    {id, title, body, data}: LocalNotification,
    channel: {id: string; name: string},
): Promise<Notification> {
    // Creating a channel again keeps the user's settings for it, and does nothing on iOS.
    await notifee.createChannel({...channel, importance: AndroidImportance.HIGH, sound: 'default'});
    return {
        id,
        title: escapeAndroidMarkup(title),
        body: escapeAndroidMarkup(body),
        data,
        android: {
            channelId: channel.id,
            smallIcon: 'ic_notification',
            color: lightColors.brand,
            style: {type: AndroidStyle.BIGTEXT, text: escapeAndroidMarkup(body)},
            // Without a press action, a tap does not open the app.
            pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
    };
}

/** On Android, notifee parses notification text as HTML, and the text holds titles and names that users typed. */
function escapeAndroidMarkup(text: string): string {
    return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function getPermission(): Promise<PermissionStatus> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
        return 'granted';
    }
    // Android reports DENIED before the first prompt too.
    return Platform.OS === 'ios' && authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
    const {authorizationStatus} = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

async function schedule(notification: LocalNotification, fireAt: number): Promise<void> {
    // Android drops an exact alarm unless the user has allowed "Alarms & reminders".
    const {android} = await notifee.getNotificationSettings();
    const alarmType =
        android.alarm === AndroidNotificationSetting.ENABLED
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(await buildNotification(notification, REMINDERS_CHANNEL), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: {type: alarmType},
    });
}

function listenForTaps(dispatchTap: (data: LocalNotificationData) => void): void {
    let lastTap: {id?: string; time: number} = {time: -Infinity};

    // The tap that launches the app can arrive both as an event and as the initial notification.
    function handleTap({id, data = {}}: Notification) {
        if (id !== lastTap.id || Date.now() - lastTap.time > DUPLICATE_TAP_WINDOW_MS) {
            lastTap = {id, time: Date.now()};
            dispatchTap(Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)])));
        }
    }

    async function handleEvent({type, detail}: Event) {
        if (type === EventType.PRESS && detail.notification) {
            handleTap(detail.notification);
        }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    notifee.getInitialNotification().then(initial => initial && handleTap(initial.notification), console.warn);
}

/** Call once while the bundle loads: notifee needs its background handler before any screen exists. */
export function createNativeLocalNotifications(): LocalNotificationAdapter {
    const {dispatchTap, subscribeToTaps} = createTapDispatcher();
    listenForTaps(dispatchTap);
    return {
        getPermission,
        requestPermission,
        schedule,
        subscribeToTaps,
        async show(notification) {
            await notifee.displayNotification(await buildNotification(notification, UPDATES_CHANNEL));
        },
        cancel: id => notifee.cancelNotification(id),
        cancelAll: () => notifee.cancelAllNotifications(),
        listScheduledIds: () => notifee.getTriggerNotificationIds(),
    };
}
