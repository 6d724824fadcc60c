import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewfinderHandle} from '../../adapters/CameraAdapter';
import {Button} from '../../components/Button';
import {Circle} from '../../components/Circle';
import {Touchable} from '../../components/Touchable';
import {useToast} from '../../components/useToast';
import {useAdapters} from '../../hooks/useAdapters';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {DISABLED_OPACITY, radius, spacing} from '../../styles/tokens';
import {MediaMessage} from './MediaMessage';
import {MediaScreen} from './MediaScreen';

type CaptureStatus = 'starting' | 'ready' | 'capturing' | 'failed';

export function CaptureStep({onCapture}: {onCapture: (uri: string) => void}) {
    const {camera} = useAdapters();
    const {colors} = useAppTheme();
    const showToast = useToast();
    const viewfinder = useRef<ViewfinderHandle>(null);
    const [status, setStatus] = useState<CaptureStatus>('starting');

    function takePhoto() {
        setStatus('capturing');
        viewfinder.current?.takePhoto().then(onCapture, () => {
            setStatus('ready');
            showToast('That photo didn’t work. Try again.', {tone: 'error'});
        });
    }

    if (status === 'failed') {
        return (
            <MediaScreen
                title="Take a photo"
                footer={<Button label="Retry" icon="refresh" variant="accent" onPress={() => setStatus('starting')} />}>
                <MediaMessage
                    icon="camera-off-outline"
                    title="The camera didn’t start"
                    message="Close any other app that is using it, then try again."
                />
            </MediaScreen>
        );
    }

    const shutter = (
        <Touchable
            aria-label="Take photo"
            isDisabled={status !== 'ready'}
            rippleColor={colors.pressedOverlayOnFill}
            onPress={takePhoto}
            style={[styles.shutter, {borderColor: colors.onMedia}, status !== 'ready' && styles.disabled]}>
            <Circle size={60} color={colors.onMedia} />
        </Touchable>
    );
    return (
        <MediaScreen title="Take a photo" footer={shutter}>
            <View style={styles.frame}>
                <camera.Viewfinder
                    ref={viewfinder}
                    style={screenStyles.fill}
                    onReady={() => setStatus('ready')}
                    onError={() => setStatus('failed')}
                />
            </View>
        </MediaScreen>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1, borderRadius: radius.card, overflow: 'hidden'},
    shutter: {
        alignSelf: 'center',
        marginVertical: spacing.sm,
        padding: spacing.xs,
        borderWidth: 4,
        borderRadius: radius.pill,
    },
    disabled: {opacity: DISABLED_OPACITY},
});
