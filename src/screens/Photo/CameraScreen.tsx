import {Text} from 'react-native-paper';

export function CameraScreen() {
    return <Text>Photo/Camera</Text>;
}
