import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {LIMITS} from '../../entities/limits';
import {useAdapters} from '../../hooks/useAdapters';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {PhotoThumbnail} from '../Photo/PhotoThumbnail';

const PHOTO_SIZE = 112;

interface ProofPhotoFieldProps {
    uri: string | null;
    isCameraDenied: boolean;
    onChange: (uri: string | null) => void;
}

export function ProofPhotoField({uri, isCameraDenied, onChange}: ProofPhotoFieldProps) {
    const {colors} = useAppTheme();
    const {links} = useAdapters();
    const {open} = useNavigation();
    const openCamera = () => open('Photo/Camera', {onPhoto: onChange});

    if (uri) {
        return (
            <Row>
                <PhotoThumbnail
                    photo={{uri}}
                    size={PHOTO_SIZE}
                    accessibilityLabel="View proof photo"
                    onPress={() => open('Photo/Viewer', {photos: [{uri}]})}
                />
                <Stack gap="sm" style={screenStyles.fill}>
                    <Button label="Retake" icon="camera-retake" variant="tonal" onPress={openCamera} />
                    <Button label="Remove photo" variant="secondaryText" isCompact onPress={() => onChange(null)} />
                </Stack>
            </Row>
        );
    }
    if (isCameraDenied) {
        return (
            <Notice
                tone="warning"
                icon="camera-off-outline"
                title="Camera access is off"
                message={`Write a note of at least ${LIMITS.proofNoteMinLength} characters instead, or allow the camera.`}
                action={{label: 'Open Settings', onPress: () => void links.openAppSettings()}}
            />
        );
    }
    return (
        <Touchable
            aria-label="Take photo"
            onPress={openCamera}
            style={[styles.button, {backgroundColor: colors.primaryContainer}]}>
            <Icon name="camera" size={32} tone="primary" />
            <Text variant="section" tone="primary">
                Take photo
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: PHOTO_SIZE,
        padding: spacing.md,
        borderRadius: radius.card,
    },
});
