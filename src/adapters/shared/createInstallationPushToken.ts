import AsyncStorage from '@react-native-async-storage/async-storage';

import {createRandomId} from '../../utils/createRandomId';
import type {PushTokenAdapter} from '../PushTokenAdapter';

const STORAGE_KEY = 'installationId';

async function loadInstallationId(): Promise<string> {
    const storedId = await AsyncStorage.getItem(STORAGE_KEY);
    if (storedId) {
        return storedId;
    }
    const installationId = createRandomId();
    await AsyncStorage.setItem(STORAGE_KEY, installationId);
    return installationId;
}

/** With no push vendor, the token is a random installation id. */
export function createInstallationPushToken(): PushTokenAdapter {
    // Concurrent first calls share one load, so that they cannot create two ids.
    let pendingLoad: Promise<string> | null = null;
    return {
        getToken() {
            pendingLoad ??= loadInstallationId().finally(() => {
                pendingLoad = null;
            });
            return pendingLoad;
        },
    };
}
