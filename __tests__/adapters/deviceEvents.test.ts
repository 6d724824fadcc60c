import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {subscribeToDeviceEvents} from '../../src/services/subscribeToDeviceEvents';

function subscribeWithFakes() {
    const liveQueries = {markSuspended: jest.fn(), removeOldCacheEntries: jest.fn()};
    const dataServices = {liveQueries, reconnect: jest.fn(), setNetworkConnected: jest.fn()};
    const driverServices = {stopQueue: {retryNow: jest.fn()}, pickupReminders: {syncReminders: jest.fn()}};
    subscribeToDeviceEvents(dataServices, driverServices);
    return {
        ...dataServices,
        ...driverServices,
        emitNetworkState: NetInfo.addEventListener.mock.lastCall[0],
        emitAppState: AppState.addEventListener.mock.lastCall[1],
    };
}

test('reconnects, retries the queue and updates the reminders on resume', () => {
    const {emitAppState, reconnect, stopQueue, pickupReminders} = subscribeWithFakes();

    emitAppState('background');
    emitAppState('active');

    expect(reconnect).toHaveBeenCalledTimes(1);
    expect(stopQueue.retryNow).toHaveBeenCalledTimes(1);
    expect(pickupReminders.syncReminders).toHaveBeenCalledTimes(1);
});

test('does not reconnect after a system prompt', () => {
    const {emitAppState, reconnect} = subscribeWithFakes();

    emitAppState('inactive');
    emitAppState('active');

    expect(reconnect).not.toHaveBeenCalled();
});

test('reconnects when the network type changes, and not when only its details do', () => {
    const {emitNetworkState, reconnect} = subscribeWithFakes();

    ['wifi', 'wifi', 'cellular', 'cellular'].forEach(type => emitNetworkState({isConnected: true, type}));

    expect(reconnect).toHaveBeenCalledTimes(1);
});

test('counts an unknown network state as connected', () => {
    const {emitNetworkState, setNetworkConnected} = subscribeWithFakes();

    emitNetworkState({isConnected: null, type: 'unknown'});

    expect(setNetworkConnected).toHaveBeenCalledWith(true);
});
