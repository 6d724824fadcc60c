import type {Persistence} from 'firebase/auth';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

import type {DeviceAdapters} from '../src/adapters/Adapters';
import type {ViewfinderProps} from '../src/adapters/CameraAdapter';
import type {DateTimePickerProps} from '../src/adapters/DateTimePickerAdapter';
import type {LocalNotification} from '../src/adapters/LocalNotificationAdapter';
import type {MapProps} from '../src/adapters/MapAdapter';
import type {PermissionStatus} from '../src/adapters/PermissionStatus';
import {createLinkAdapter} from '../src/adapters/shared/createLinkAdapter';
import {createTapDispatcher} from '../src/adapters/shared/createTapDispatcher';
import type {SharedFile} from '../src/adapters/SharingAdapter';
import {createFakeFileStorage} from './createFakeFileStorage';

export const FAKE_PHOTO_URI = 'file:///cache/photo.jpg';

/** A test sets `permission.status`, or `permission.promptResponse` to choose the answer to the prompt. */
function createFakePermission() {
    const permission: Record<'status' | 'promptResponse', PermissionStatus> = {
        status: 'undetermined',
        promptResponse: 'granted',
    };
    return {
        permission,
        getPermission: async () => permission.status,
        async requestPermission() {
            if (permission.status === 'undetermined') {
                permission.status = permission.promptResponse;
            }
            return permission.status;
        },
    };
}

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

function createFakeLocalNotifications() {
    const shown = new Map<string, LocalNotification>();
    const scheduled = new Map<string, LocalNotification & {fireAt: number}>();
    return {
        ...createFakePermission(),
        ...createTapDispatcher(),
        shown,
        scheduled,
        async show(notification: LocalNotification) {
            shown.set(notification.id, notification);
        },
        async schedule(notification: LocalNotification, fireAt: number) {
            scheduled.set(notification.id, {...notification, fireAt});
        },
        async cancel(id: string) {
            shown.delete(id);
            scheduled.delete(id);
        },
        async cancelAll() {
            shown.clear();
            scheduled.clear();
        },
        listScheduledIds: async () => [...scheduled.keys()],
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
        pushToken: {getToken: async () => 'fake-installation-id'},
        sharing: createFakeSharing(),
    } satisfies DeviceAdapters;
}
