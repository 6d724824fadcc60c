import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useQueuedPhotoUri} from '../../hooks/useQueuedPhotoUri';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {PhotoThumbnail} from '../Photo/PhotoThumbnail';

interface ProofPreviewProps {
    note: string | null | undefined;
    /** The queue entry that holds the photo on this device. */
    entryId: string | undefined;
    photoId?: string | null;
}

export function ProofPreview({note, entryId, photoId}: ProofPreviewProps) {
    const {open} = useNavigation();
    const uri = useQueuedPhotoUri(entryId);
    const storedPhoto = photoId ? {photoId} : null;
    const photo = uri ? {uri} : storedPhoto;

    if (!photo && !note) {
        return null;
    }
    return (
        <Row>
            {photo && (
                <PhotoThumbnail
                    photo={photo}
                    accessibilityLabel="View proof photo"
                    onPress={() => open('Photo/Viewer', {photos: [photo]})}
                />
            )}
            {note ? <Text style={screenStyles.fill}>“{note}”</Text> : null}
        </Row>
    );
}
