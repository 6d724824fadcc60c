import type {Persistence} from 'firebase/auth';

import type {CameraAdapter} from './CameraAdapter';
import type {DateTimePickerAdapter} from './DateTimePickerAdapter';
import type {FileStorageAdapter} from './FileStorageAdapter';
import type {LinkAdapter} from './LinkAdapter';
import type {LocalNotificationAdapter} from './LocalNotificationAdapter';
import type {LocationAdapter} from './LocationAdapter';
import type {MapAdapter} from './MapAdapter';
import type {NavigationAdapter} from './NavigationAdapter';
import type {PushTokenAdapter} from './PushTokenAdapter';
import type {SharingAdapter} from './SharingAdapter';

export interface DeviceAdapters {
    authPersistence: Persistence;
    camera: CameraAdapter;
    dateTimePicker: DateTimePickerAdapter;
    fileStorage: FileStorageAdapter;
    links: LinkAdapter;
    localNotifications: LocalNotificationAdapter;
    location: LocationAdapter;
    map: MapAdapter;
    pushToken: PushTokenAdapter;
    sharing: SharingAdapter;
}

export interface Adapters extends DeviceAdapters {
    navigation: NavigationAdapter;
}
