import type {DevicePosition, LocationAdapter} from '../../src/adapters/LocationAdapter';
import {createPermissionStandIn} from './createPermissionStandIn';
import {STAND_IN_KEYS} from './standInKeys';

const DEFAULT_POSITION: DevicePosition = {lat: 40.4487, lng: -79.9621, accuracyMeters: 12};

export function createLocationStandIn(): LocationAdapter {
    const permission = createPermissionStandIn('location');
    return {
        ...permission,
        async getCurrentPosition() {
            const status = await permission.getPermission();
            const storedPosition = localStorage.getItem(STAND_IN_KEYS.position) ?? '{}';
            if (status !== 'granted' || storedPosition === 'unavailable') {
                throw new Error(`Position unavailable: permission=${status} position=${storedPosition}`);
            }
            return {...DEFAULT_POSITION, ...JSON.parse(storedPosition)};
        },
    };
}
