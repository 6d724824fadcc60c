import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useToast} from '../../components/useToast';
import {SECOND_MS} from '../../domain/durations';
import type {Coordinates} from '../../entities/Address';
import {useAdapters} from '../../hooks/useAdapters';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

function subscribeToAppState(listener: () => void) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** Reads the position only with permission, and only while the screen is visible with the app in the foreground. */
export function useUserPosition() {
    const {location, links} = useAdapters();
    const showToast = useToast();
    const isVisible = useIsScreenVisible();
    const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
    const [isGranted, setIsGranted] = useState<boolean>();
    const [position, setPosition] = useState<Coordinates | null>(null);
    const isActive = isVisible && isForeground;

    useEffect(() => {
        if (isActive) {
            location.getPermission().then(status => setIsGranted(status === 'granted'), console.warn);
        }
    }, [isActive, location]);

    useEffect(() => {
        if (!isActive || !isGranted) {
            return;
        }
        function refreshPosition() {
            // A dialog would reopen on each refresh. An old position would mislead, so a failed fix hides the marker.
            location.getCurrentPosition({isSilent: true}).then(setPosition, () => setPosition(null));
        }
        refreshPosition();
        const timer = setInterval(refreshPosition, REFRESH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isActive, isGranted, location]);

    async function requestPermission() {
        if ((await location.requestPermission()) === 'granted') {
            setIsGranted(true);
        } else {
            showToast('Location is off for Gleanway. Your route works without it.', {
                tone: 'info',
                action: {label: 'Settings', onPress: () => void links.openAppSettings()},
            });
        }
    }

    return {position: isGranted ? position : null, isPermissionMissing: isGranted === false, requestPermission};
}
