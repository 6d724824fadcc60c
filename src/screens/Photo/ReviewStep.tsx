import {Image} from 'expo-image';
import {useRef} from 'react';
import {Button} from '../../components/Button';
import {useCloseGuard} from '../../navigation/useCloseGuard';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {MediaScreen} from './MediaScreen';

interface ReviewStepProps {
    uri: string;
    onRetake: () => void;
    onAccept: (uri: string) => void;
}

export function ReviewStep({uri, onRetake, onAccept}: ReviewStepProps) {
    const {close} = useNavigation();
    const isAccepted = useRef(false);
    // Android's back button returns to the viewfinder. The close button calls `close`, which bypasses the guard.
    useCloseGuard(true, onRetake);

    function acceptPhoto() {
        // The button can be pressed again while the modal slides away.
        if (!isAccepted.current) {
            isAccepted.current = true;
            close();
            onAccept(uri);
        }
    }

    return (
        <MediaScreen
            title="Check the photo"
            footer={
                <>
                    <Button label="Use photo" icon="check" variant="accent" onPress={acceptPhoto} />
                    <Button label="Retake" icon="camera-retake-outline" variant="onBrand" onPress={onRetake} />
                </>
            }>
            <Image
                source={{uri}}
                accessibilityLabel="The photo you took"
                cachePolicy="none"
                contentFit="contain"
                style={screenStyles.fill}
            />
        </MediaScreen>
    );
}
