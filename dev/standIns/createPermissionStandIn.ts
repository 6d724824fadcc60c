import type {PermissionAdapter} from '../../src/adapters/PermissionAdapter';
import type {PermissionStatus} from '../../src/adapters/PermissionStatus';
import {type PermissionName, STAND_IN_KEYS} from './standInKeys';

export function createPermissionStandIn(name: PermissionName): PermissionAdapter {
    const permissionKey = STAND_IN_KEYS.getPermissionKey(name);

    async function getPermission(): Promise<PermissionStatus> {
        const status = localStorage.getItem(permissionKey);
        return status === 'granted' || status === 'denied' ? status : 'undetermined';
    }

    async function requestPermission(): Promise<PermissionStatus> {
        if ((await getPermission()) === 'undetermined') {
            const response = localStorage.getItem(STAND_IN_KEYS.getPromptResponseKey(name));
            localStorage.setItem(permissionKey, response ?? 'granted');
        }
        return getPermission();
    }

    return {getPermission, requestPermission};
}
