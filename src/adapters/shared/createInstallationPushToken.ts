import AsyncStorage from '@react-native-async-storage/async-storage';

import {createRandomId} from '../../utils/createRandomId';
import {createTaskQueue} from '../../utils/createTaskQueue';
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
    // The calls run in order, so that two of them cannot create two ids or return a deleted one.
    const enqueueTask = createTaskQueue();
    return {
        getToken: () => enqueueTask(loadInstallationId),
        deleteToken: () => enqueueTask(() => AsyncStorage.removeItem(STORAGE_KEY)),
    };
}
