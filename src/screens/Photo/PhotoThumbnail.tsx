import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useThumbnailUri} from '../../hooks/useThumbnailUri';
import {useAppTheme} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {getPhotoId, type PhotoSource} from './PhotoSource';

const THUMBNAIL_SIZE = 78;

interface PhotoThumbnailProps {
    photo: PhotoSource;
    accessibilityLabel: string;
    onPress: () => void;
    size?: number;
    /** Drawn over the image. */
    children?: ReactNode;
}

export function PhotoThumbnail({
    photo,
    accessibilityLabel,
    onPress,
    size = THUMBNAIL_SIZE,
    children,
}: PhotoThumbnailProps) {
    const {colors} = useAppTheme();
    const storedUri = useThumbnailUri(getPhotoId(photo));
    const uri = 'uri' in photo ? photo.uri : storedUri;

    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={[styles.thumbnail, {width: size, height: size, backgroundColor: colors.surfaceVariant}]}>
            {uri ? (
                <Image
                    source={{uri}}
                    accessibilityLabel=""
                    cachePolicy="memory"
                    contentFit="cover"
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon name="image-outline" size={28} tone="secondary" />
            )}
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    thumbnail: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile, overflow: 'hidden'},
});
