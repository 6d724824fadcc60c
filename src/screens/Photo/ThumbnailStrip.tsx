import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import type {PhotoSource} from './PhotoSource';
import {PhotoThumbnail} from './PhotoThumbnail';

interface ThumbnailStripProps {
    photos: PhotoSource[];
    /** Names the buttons: "View proof photo", or "View photo 2 of 3". */
    label?: string;
    size?: number;
}

/** Each thumbnail opens the viewer at its photo. */
export function ThumbnailStrip({photos, label = 'photo', size}: ThumbnailStripProps) {
    const {open} = useNavigation();

    return (
        <Row gap="sm" shouldWrap>
            {photos.map((photo, index) => (
                <PhotoThumbnail
                    key={index}
                    photo={photo}
                    size={size}
                    accessibilityLabel={
                        photos.length > 1 ? `View ${label} ${index + 1} of ${photos.length}` : `View ${label}`
                    }
                    onPress={() => open('Photo/Viewer', {photos, initialIndex: index})}
                />
            ))}
        </Row>
    );
}
