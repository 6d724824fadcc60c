import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {PermissionStatus} from '../../adapters/PermissionStatus';
import {useAdapters} from '../../hooks/useAdapters';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';

/** `status` is read again when the user returns to the screen or from the system settings. */
export function useNotificationPermission() {
    const {localNotifications} = useAdapters();
    const isVisible = useIsScreenVisible();
    const [status, setStatus] = useState<PermissionStatus>();

    useEffect(() => {
        if (!isVisible) {
            return;
        }
        const readStatus = async () => {
            const nextStatus = await localNotifications.getPermission();
            // Android reports a refusal as undetermined, so a known refusal is kept.
            setStatus(previous => (previous === 'denied' && nextStatus === 'undetermined' ? previous : nextStatus));
        };
        void readStatus();
        const subscription = AppState.addEventListener('change', () => void readStatus());
        return () => subscription.remove();
    }, [isVisible, localNotifications]);

    return {status, requestPermission: async () => setStatus(await localNotifications.requestPermission())};
}
