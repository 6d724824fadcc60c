import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Field} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {LIMITS} from '../../../entities/limits';
import {useNavigation} from '../../../navigation/useNavigation';
import type {PhotoUpload, PhotoUploadStore} from '../../../stores/createPhotoUploadStore';
import {useAppTheme} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';
import type {PhotoSource} from '../../Photo/PhotoSource';
import {PhotoUploadTile, UPLOAD_TILE_SIZE} from './PhotoUploadTile';

function toPhotoSource({key, uri, photoId = key}: PhotoUpload): PhotoSource {
    return uri ? {uri} : {photoId};
}

export function PhotoFields({store, isDisabled}: {store: PhotoUploadStore; isDisabled: boolean}) {
    const {colors} = useAppTheme();
    const {open} = useNavigation();
    const {uploads, addPhoto, retryUpload, removePhoto} = useStore(store);
    const errorMessage = uploads.find(upload => upload.status === 'failed')?.errorMessage;

    return (
        <Field
            label="Photos"
            hint={`Optional, up to ${LIMITS.photosPerDonation}.`}
            error={errorMessage && `A photo didn’t upload. ${errorMessage}`}>
            <Row gap="sm" shouldWrap>
                {uploads.map((upload, index) => (
                    <PhotoUploadTile
                        key={upload.key}
                        upload={upload}
                        photo={toPhotoSource(upload)}
                        photoNumber={index + 1}
                        onView={() => open('Photo/Viewer', {photos: uploads.map(toPhotoSource), initialIndex: index})}
                        onRetry={() => retryUpload(upload.key)}
                        onRemove={() => removePhoto(upload.key)}
                    />
                ))}
                {uploads.length < LIMITS.photosPerDonation && (
                    <Touchable
                        aria-label="Add photo"
                        isDisabled={isDisabled}
                        onPress={() => open('Photo/Camera', {onPhoto: addPhoto})}
                        style={[styles.addButton, {borderColor: colors.outline, backgroundColor: colors.surface}]}>
                        <Icon name="camera-plus-outline" size={28} tone="primary" />
                        <Text variant="captionStrong" tone="primary" isCentered>
                            Add photo
                        </Text>
                    </Touchable>
                )}
            </Row>
        </Field>
    );
}

const styles = StyleSheet.create({
    addButton: {
        minWidth: UPLOAD_TILE_SIZE,
        padding: spacing.sm,
        minHeight: UPLOAD_TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: radius.tile,
    },
});
