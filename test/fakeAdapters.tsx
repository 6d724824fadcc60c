import type {Persistence} from 'firebase/auth';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

import type {DeviceAdapters} from '../src/adapters/Adapters';
import type {ViewfinderProps} from '../src/adapters/CameraAdapter';
import type {DateTimePickerProps} from '../src/adapters/DateTimePickerAdapter';
import type {MapProps} from '../src/adapters/MapAdapter';
import {createLinkAdapter} from '../src/adapters/shared/createLinkAdapter';
import type {SharedFile} from '../src/adapters/SharingAdapter';
import {createFakeFileStorage} from './createFakeFileStorage';
import {createFakeLocalNotifications} from './createFakeLocalNotifications';
import {createFakePermission} from './createFakePermission';

export const FAKE_PHOTO_URI = 'file:///cache/photo.jpg';

function FakeViewfinder({ref, onReady}: ViewfinderProps) {
    const reportReady = useEffectEvent(() => onReady?.());
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({takePhoto: async () => FAKE_PHOTO_URI}));
    return <View testID="viewfinder" />;
}

/** `getByTestId('map').props` holds the map's props. `fireEvent(map, 'pinChange', coordinate)` moves the pin. */
function FakeMapView({markers = [], ...props}: MapProps) {
    return (
        <View testID="map" {...props} {...{onPinChange: props.pin?.onChange}}>
            {markers.map(({id, accessibilityLabel, content, isSelected, onPress}) => (
                <Pressable key={id} aria-label={accessibilityLabel} aria-selected={isSelected} onPress={onPress}>
                    {content}
                </Pressable>
            ))}
        </View>
    );
}

/** `fireEvent(getByTestId('date-time-picker'), 'confirm', instant)` picks a value. */
function FakeDateTimePicker(props: DateTimePickerProps) {
    return <View testID="date-time-picker" {...props} />;
}

function createFakeLocation() {
    const permissionAdapter = createFakePermission();
    const position = {lat: 40.4487, lng: -79.9621, accuracyMeters: 12};
    return {
        ...permissionAdapter,
        position,
        async getCurrentPosition() {
            if (permissionAdapter.permission.status !== 'granted') {
                throw new Error(`Position unavailable: permission=${permissionAdapter.permission.status}`);
            }
            return {...position};
        },
    };
}

function createFakeLinks() {
    const openedUrls: string[] = [];
    async function openUrl(url: string) {
        openedUrls.push(url);
    }
    return {
        ...createLinkAdapter({platform: 'android', openUrl, openAppSettings: () => openUrl('app-settings:')}),
        openedUrls,
    };
}

function createFakeSharing() {
    const sharedFiles: SharedFile[] = [];
    const sharedTexts: string[] = [];
    return {
        sharedFiles,
        sharedTexts,
        async shareFile(file: SharedFile) {
            sharedFiles.push(file);
        },
        async shareText(text: string) {
            sharedTexts.push(text);
        },
        async deleteSharedFiles() {
            sharedFiles.length = 0;
        },
    };
}

/** In-memory device adapters. Each exposes what it recorded, such as `links.openedUrls`. */
export function createFakeAdapters() {
    return {
        // A test that starts Firebase Auth replaces this with `inMemoryPersistence`.
        authPersistence: {type: 'NONE'} as Persistence,
        camera: {...createFakePermission(), Viewfinder: FakeViewfinder},
        dateTimePicker: {Dialog: FakeDateTimePicker},
        fileStorage: createFakeFileStorage(),
        links: createFakeLinks(),
        localNotifications: createFakeLocalNotifications(),
        location: createFakeLocation(),
        map: {MapView: FakeMapView},
        pushToken: {getToken: async () => 'fake-installation-id', deleteToken: async () => {}},
        sharing: createFakeSharing(),
    } satisfies DeviceAdapters;
}
