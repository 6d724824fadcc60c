import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {Linking, Platform} from 'react-native';

import type {Adapters} from '../Adapters';
import {createInstallationPushToken} from '../shared/createInstallationPushToken';
import {createLinkAdapter} from '../shared/createLinkAdapter';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {createNativeLocalNotifications} from './createNativeLocalNotifications';
import {createNativeNavigation} from './createNativeNavigation';
import {IosDateTimePicker} from './IosDateTimePicker';
import {nativeCamera} from './nativeCamera';
import {nativeFileStorage} from './nativeFileStorage';
import {nativeLocation} from './nativeLocation';
import {NativeMapView} from './NativeMapView';
import {nativeSharing} from './nativeSharing';

export function createNativeAdapters(): Adapters {
    const isIos = Platform.OS === 'ios';
    return {
        authPersistence: getReactNativePersistence(AsyncStorage),
        camera: nativeCamera,
        dateTimePicker: {Dialog: isIos ? IosDateTimePicker : AndroidDateTimePicker},
        fileStorage: nativeFileStorage,
        links: createLinkAdapter({
            platform: isIos ? 'ios' : 'android',
            openUrl: url => Linking.openURL(url),
            openAppSettings: () => Linking.openSettings(),
        }),
        localNotifications: createNativeLocalNotifications(),
        location: nativeLocation,
        map: {MapView: NativeMapView},
        navigation: createNativeNavigation(),
        pushToken: createInstallationPushToken(),
        sharing: nativeSharing,
    };
}
