import NetInfo, {type NetInfoStateType} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {DataServices} from './createDataServices';
import type {DriverServices} from './createDriverServices';

/** Reconnects the listeners and the stop queue when the network changes and when the app resumes. */
export function subscribeToDeviceEvents(
    {liveQueries, reconnect, setNetworkConnected}: DataServices,
    {stopQueue, pickupReminders}: DriverServices,
): void {
    let connectedNetworkType: NetInfoStateType | undefined;
    let wasInBackground = false;

    function retryConnections() {
        void reconnect();
        stopQueue.retryNow();
    }

    NetInfo.addEventListener(({isConnected, type}) => {
        setNetworkConnected(isConnected !== false);
        // A change from Wi-Fi to cellular breaks the open connections without reporting a disconnection.
        if (isConnected && connectedNetworkType !== undefined && type !== connectedNetworkType) {
            retryConnections();
        }
        connectedNetworkType = isConnected ? type : undefined;
    });

    AppState.addEventListener('change', appState => {
        if (appState === 'background') {
            wasInBackground = true;
            liveQueries.markSuspended();
            void liveQueries.removeOldCacheEntries();
        } else if (appState === 'active' && wasInBackground) {
            // iOS also reports "active" after a system prompt, during which the connections stay open.
            wasInBackground = false;
            retryConnections();
            void pickupReminders.syncReminders();
        }
    });
}
