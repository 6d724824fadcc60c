import {StyleSheet, View} from 'react-native';
import {Circle} from '../../../components/Circle';
import {Icon} from '../../../components/Icon';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {isUploadPending, type PhotoUpload} from '../../../stores/createPhotoUploadStore';
import {useAppTheme} from '../../../styles/theme';
import {radius, sizes, spacing} from '../../../styles/tokens';
import type {PhotoSource} from '../../Photo/PhotoSource';
import {PhotoThumbnail} from '../../Photo/PhotoThumbnail';

/** Large enough that the remove button leaves a full touch target for the photo itself. */
export const UPLOAD_TILE_SIZE = 104;

const STATUS_LABELS = {compressing: 'Preparing', uploading: 'Uploading', failed: 'Retry'};

interface PhotoUploadTileProps {
    upload: PhotoUpload;
    photo: PhotoSource;
    photoNumber: number;
    onView: () => void;
    onRetry: () => void;
    onRemove: () => void;
}

export function PhotoUploadTile({upload, photo, photoNumber, onView, onRetry, onRemove}: PhotoUploadTileProps) {
    const {colors} = useAppTheme();
    const isFailed = upload.status === 'failed';
    const isPending = isUploadPending(upload);
    const viewLabel = `View photo ${photoNumber}${isPending ? ', uploading' : ''}`;

    return (
        <View>
            <PhotoThumbnail
                photo={photo}
                size={UPLOAD_TILE_SIZE}
                accessibilityLabel={isFailed ? `Retry photo ${photoNumber}` : viewLabel}
                onPress={isFailed ? onRetry : onView}>
                {upload.status !== 'uploaded' && (
                    <View aria-hidden style={[StyleSheet.absoluteFill, styles.status, {backgroundColor: colors.scrim}]}>
                        {isPending ? (
                            <Spinner color={colors.onMedia} />
                        ) : (
                            <Icon name="refresh" size={26} color={colors.onMedia} />
                        )}
                        <Text variant="captionStrong" color={colors.onMedia} isCentered>
                            {STATUS_LABELS[upload.status]}
                        </Text>
                    </View>
                )}
            </PhotoThumbnail>
            <Touchable aria-label={`Remove photo ${photoNumber}`} onPress={onRemove} style={styles.removeButton}>
                <Circle size={26} color={colors.surface}>
                    <Icon name="close" size={16} />
                </Circle>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    status: {alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs, paddingBottom: spacing.md},
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'flex-end',
        padding: 6,
        borderRadius: radius.tile,
    },
});
