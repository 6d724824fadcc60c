import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {PermissionStatus} from '../../adapters/PermissionStatus';
import {useAdapters} from '../../hooks/useAdapters';

/** Prompts once on mount, and reads the permission again when the user returns from the system settings. */
export function useCameraPermission(): PermissionStatus {
    const {camera} = useAdapters();
    const [permission, setPermission] = useState<PermissionStatus>('undetermined');

    useEffect(() => {
        async function refreshPermission() {
            // Android reports a refusal as undetermined while it still allows another prompt.
            const isGranted = (await camera.getPermission()) === 'granted';
            setPermission(previous => (isGranted ? 'granted' : previous));
        }

        camera.requestPermission().then(setPermission, () => setPermission('denied'));
        const subscription = AppState.addEventListener('change', () => void refreshPermission());
        return () => subscription.remove();
    }, [camera]);

    return permission;
}
