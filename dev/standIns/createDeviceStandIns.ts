import {browserLocalPersistence} from 'firebase/auth';

import type {DeviceAdapters} from '../../src/adapters/Adapters';
import {createInstallationPushToken} from '../../src/adapters/shared/createInstallationPushToken';
import {createLinkAdapter} from '../../src/adapters/shared/createLinkAdapter';
import {createLocalNotificationStandIn} from './createLocalNotificationStandIn';
import {createLocationStandIn} from './createLocationStandIn';
import {createPermissionStandIn} from './createPermissionStandIn';
import {createStoredList} from './createStoredList';
import {DateTimePickerStandIn} from './DateTimePickerStandIn';
import {fileStorageStandIn} from './fileStorageStandIn';
import {MapStandIn} from './map/MapStandIn';
import {sharingStandIn} from './sharingStandIn';
import {STAND_IN_KEYS} from './standInKeys';
import {ViewfinderStandIn} from './ViewfinderStandIn';

export function createDeviceStandIns(): DeviceAdapters {
    const openedLinks = createStoredList<string>(STAND_IN_KEYS.openedLinks);
    return {
        authPersistence: browserLocalPersistence,
        camera: {...createPermissionStandIn('camera'), Viewfinder: ViewfinderStandIn},
        dateTimePicker: {Dialog: DateTimePickerStandIn},
        fileStorage: fileStorageStandIn,
        links: createLinkAdapter({
            platform: 'android',
            openUrl: async url => openedLinks.appendItem(url),
            openAppSettings: async () => openedLinks.appendItem('app-settings:'),
        }),
        localNotifications: createLocalNotificationStandIn(),
        location: createLocationStandIn(),
        map: {MapView: MapStandIn},
        pushToken: createInstallationPushToken(),
        sharing: sharingStandIn,
    };
}
