import {IconButton} from '../../components/IconButton';
import {useNavigation} from '../../navigation/useNavigation';

export function BackButton() {
    const {close} = useNavigation();
    return <IconButton icon="arrow-left" variant="surface" accessibilityLabel="Back" onPress={close} />;
}
