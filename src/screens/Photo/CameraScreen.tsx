import {useState} from 'react';
import {Button} from '../../components/Button';
import {useAdapters} from '../../hooks/useAdapters';
import {useNavigation} from '../../navigation/useNavigation';
import {CaptureStep} from './CaptureStep';
import {MediaMessage} from './MediaMessage';
import {MediaScreen} from './MediaScreen';
import {ReviewStep} from './ReviewStep';
import {useCameraPermission} from './useCameraPermission';

export type CameraScreenProps = {
    /** Receives the URI of a temporary JPEG. Pass it to `compressPhoto` before storing or sending it. */
    onPhoto: (uri: string) => void;
};

export function CameraScreen({onPhoto}: CameraScreenProps) {
    const {links} = useAdapters();
    const {close} = useNavigation();
    const permission = useCameraPermission();
    const [photoUri, setPhotoUri] = useState<string | null>(null);

    if (permission === 'undetermined') {
        return <MediaScreen title="Take a photo">{null}</MediaScreen>;
    }
    if (permission === 'denied') {
        return (
            <MediaScreen
                title="Take a photo"
                footer={
                    <>
                        <Button label="Open Settings" variant="accent" onPress={() => void links.openAppSettings()} />
                        <Button label="Continue without a photo" variant="onBrand" onPress={close} />
                    </>
                }>
                <MediaMessage
                    icon="camera-off-outline"
                    title="Camera access is off"
                    message="Allow Gleanway to use the camera in Settings, or describe the food in a note."
                />
            </MediaScreen>
        );
    }
    if (photoUri === null) {
        return <CaptureStep onCapture={setPhotoUri} />;
    }
    return <ReviewStep uri={photoUri} onRetake={() => setPhotoUri(null)} onAccept={onPhoto} />;
}
