import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {Spinner} from '../../components/Spinner';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useLiveDocument} from '../../hooks/useLiveDocument';
import {useThumbnailUri} from '../../hooks/useThumbnailUri';
import {buildPhotoQuery} from '../../services/queries/photoQueries';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {toJpegDataUri} from '../../utils/toJpegDataUri';
import {MediaMessage} from './MediaMessage';
import {getPhotoId, type PhotoSource} from './PhotoSource';

/** Shows the cached thumbnail until the full image arrives, and for as long as the device is offline. */
export function ViewerPage({photo, label}: {photo: PhotoSource; label: string}) {
    const {colors} = useAppTheme();
    const isOffline = useIsOffline();
    const photoId = getPhotoId(photo);
    const thumbnailUri = useThumbnailUri(photoId);
    const {item, status} = useLiveDocument(photoId === null ? null : buildPhotoQuery(photoId));
    const storedUri = item ? toJpegDataUri(item.base64) : thumbnailUri;
    const uri = 'uri' in photo ? photo.uri : storedUri;

    if (uri) {
        return (
            <Image
                source={{uri}}
                accessibilityLabel={label}
                cachePolicy="memory"
                contentFit="contain"
                style={screenStyles.fill}
            />
        );
    }
    if (item === null) {
        return (
            <MediaMessage icon="image-off-outline" title="Photo not available" message="It may have been removed." />
        );
    }
    if (isOffline || status === 'failed') {
        return (
            <MediaMessage
                icon="cloud-off-outline"
                title="Not saved on this phone yet"
                message="The photo will load as soon as you’re back online."
            />
        );
    }
    return (
        <View style={styles.loading}>
            <Spinner size="large" color={colors.onMedia} />
        </View>
    );
}

const styles = StyleSheet.create({loading: {flex: 1, justifyContent: 'center'}});
