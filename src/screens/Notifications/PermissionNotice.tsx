import {Notice} from '../../components/Notice';
import {useAdapters} from '../../hooks/useAdapters';
import {useNotificationPermission} from './useNotificationPermission';

export function PermissionNotice() {
    const {links} = useAdapters();
    const {status, requestPermission} = useNotificationPermission();

    if (status === undefined || status === 'granted') {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="bell-off-outline"
            title="Notifications are off"
            message="Turn them on to hear about pickups as they happen."
            action={
                status === 'denied'
                    ? {label: 'Open Settings', onPress: () => void links.openAppSettings()}
                    : {label: 'Turn on', onPress: () => void requestPermission()}
            }
        />
    );
}
