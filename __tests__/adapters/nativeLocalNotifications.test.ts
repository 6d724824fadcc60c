import notifee, {AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createNativeLocalNotifications} from '../../src/adapters/native/createNativeLocalNotifications';

const notification = {id: 'n1', title: 'Picked up', body: 'Bread is on its way', data: {donationId: 'd1'}};
const pressEvent = {type: EventType.PRESS, detail: {notification}};

function mockSettings({
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    alarm = AndroidNotificationSetting.ENABLED,
}) {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus, android: {alarm}});
}

async function startAdapter() {
    const adapter = createNativeLocalNotifications();
    await notifee.getInitialNotification.mock.results[0].value;
    return {
        adapter,
        emitForegroundEvent: notifee.onForegroundEvent.mock.calls[0][0],
        emitBackgroundEvent: notifee.onBackgroundEvent.mock.calls[0][0],
    };
}

function recordTaps(adapter) {
    const taps = [];
    adapter.subscribeToTaps(data => taps.push(data));
    return taps;
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers();
    Platform.OS = 'android';
    notifee.getInitialNotification.mockResolvedValue(null);
});

describe('show', () => {
    test('creates the channel that the notification uses', async () => {
        const {adapter} = await startAdapter();

        await adapter.show(notification);

        const [[{android}]] = notifee.displayNotification.mock.calls;
        expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({id: android.channelId}));
    });

    test.each([
        ['android', 'Mac &amp; cheese &lt;b>'],
        ['ios', 'Mac & cheese <b>'],
    ])('keeps markup in typed text literal on %s', async (platform, expectedBody) => {
        Platform.OS = platform;
        const {adapter} = await startAdapter();

        await adapter.show({...notification, body: 'Mac & cheese <b>'});

        expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({body: expectedBody}));
    });
});

test.each([
    ['an exact alarm when it is allowed', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact alarm otherwise', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s', async (_description, alarm, expectedType) => {
    mockSettings({alarm});
    const {adapter} = await startAdapter();

    await adapter.schedule(notification, 1_800_000_000_000);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
        expect.objectContaining({id: 'n1', data: {donationId: 'd1'}}),
        expect.objectContaining({timestamp: 1_800_000_000_000, alarmManager: {type: expectedType}}),
    );
});

test.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'DENIED', 'undetermined'],
    ['android', 'AUTHORIZED', 'granted'],
])('on %s maps the authorization status %s to %s', async (platform, statusName, expectedStatus) => {
    Platform.OS = platform;
    mockSettings({authorizationStatus: AuthorizationStatus[statusName]});
    const {adapter} = await startAdapter();

    expect(await adapter.getPermission()).toBe(expectedStatus);
});

describe('taps', () => {
    test.each(['emitForegroundEvent', 'emitBackgroundEvent'])('delivers a press from %s', async emitterName => {
        const started = await startAdapter();
        const taps = recordTaps(started.adapter);

        await started[emitterName](pressEvent);

        expect(taps).toEqual([{donationId: 'd1'}]);
    });

    test('ignores a dismissal', async () => {
        const {adapter, emitForegroundEvent} = await startAdapter();
        const taps = recordTaps(adapter);

        await emitForegroundEvent({...pressEvent, type: EventType.DISMISSED});

        expect(taps).toEqual([]);
    });

    test('holds the tap that launched the app for the first listener only', async () => {
        notifee.getInitialNotification.mockResolvedValue({notification});
        const {adapter} = await startAdapter();

        expect([recordTaps(adapter), recordTaps(adapter)]).toEqual([[{donationId: 'd1'}], []]);
    });

    test('delivers the launch tap once when it also arrives as an event', async () => {
        notifee.getInitialNotification.mockResolvedValue({notification});
        const {adapter, emitBackgroundEvent} = await startAdapter();
        const taps = recordTaps(adapter);

        await emitBackgroundEvent(pressEvent);

        expect(taps).toHaveLength(1);
    });

    test('delivers a later tap on a notification that reuses an id', async () => {
        const {adapter, emitForegroundEvent} = await startAdapter();
        const taps = recordTaps(adapter);

        await emitForegroundEvent(pressEvent);
        jest.advanceTimersByTime(60_000);
        await emitForegroundEvent(pressEvent);

        expect(taps).toHaveLength(2);
    });

    test('stops delivering after unsubscribe', async () => {
        const {adapter, emitForegroundEvent} = await startAdapter();
        const listener = jest.fn();
        adapter.subscribeToTaps(listener)();

        await emitForegroundEvent(pressEvent);

        expect(listener).not.toHaveBeenCalled();
    });
});
