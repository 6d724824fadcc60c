import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {Spinner} from '../../components/Spinner';
import {useIsOffline} from '../../hooks/useIsOffline';
import {screenStyles} from '../../styles/screenStyles';
import {useAppTheme} from '../../styles/theme';
import {MediaMessage} from './MediaMessage';
import {getPhotoId, type PhotoSource} from './PhotoSource';
import {usePhotoUri} from './usePhotoUri';

export function ViewerPage({photo, label}: {photo: PhotoSource; label: string}) {
    const {colors} = useAppTheme();
    const isOffline = useIsOffline();
    const {uri: storedUri, status, isMissing} = usePhotoUri(getPhotoId(photo));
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
    if (isMissing) {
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
